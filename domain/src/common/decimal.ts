import { Decimal as BaseDecimal } from 'decimal.js';

/** 40 digits hold the product of the largest quantity and the largest unit price exactly. */
export const Decimal = BaseDecimal.clone({ precision: 40, rounding: BaseDecimal.ROUND_HALF_UP });
export type Decimal = BaseDecimal;
export type DecimalValue = BaseDecimal.Value;

export function sumDecimals(values: readonly DecimalValue[]): Decimal {
  return values.reduce<Decimal>((sum, value) => sum.plus(value), new Decimal(0));
}

/** The only place that rounds money: totals are sums of these amounts. */
export function calculateAmount(quantity: DecimalValue, unitPrice: DecimalValue): string {
  return new Decimal(quantity).times(unitPrice).toFixed(2);
}

export function sumAmounts(amounts: readonly DecimalValue[]): string {
  return sumDecimals(amounts).toFixed(2);
}
