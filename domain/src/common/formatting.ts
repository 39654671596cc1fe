import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { Decimal, type DecimalValue } from './decimal';

const CURRENCY_SYMBOLS: Record<string, string> = {
  CNY: '¥',
  HKD: 'HK$',
  MOP: 'MOP$',
  TWD: 'NT$',
  SGD: 'S$',
  MYR: 'RM',
  USD: '$',
  EUR: '€',
  GBP: '£',
  AUD: 'A$',
  CAD: 'C$',
};
export const COMMON_CURRENCIES = Object.keys(CURRENCY_SYMBOLS);

/** Works on the digits, because Intl.NumberFormat on a device would round through a float. */
function groupThousands(digits: string): string {
  return digits.replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** Units are free text, so only the common English ones are inflected. */
function pluralizeUnit(unit: string): string {
  if (/^(box|patch)$/.test(unit)) return `${unit}es`;
  return /^(tablet|capsule|pill|sachet|bottle|tube|piece|pack|bag|vial)$/.test(unit)
    ? `${unit}s`
    : unit;
}

export function formatQuantity(value: DecimalValue, unit = ''): string {
  const quantity = new Decimal(value);
  const unitText = quantity.abs().eq(1) ? unit : pluralizeUnit(unit);
  return `${groupThousands(quantity.toFixed())} ${unitText}`.trim();
}

/** Shows two decimals, or more for a unit price that has them. */
export function formatMoney(value: DecimalValue, currency: string): string {
  const amount = new Decimal(value);
  const digits = groupThousands(amount.toFixed(Math.max(2, amount.decimalPlaces())));
  return `${CURRENCY_SYMBOLS[currency] ?? `${currency} `}${digits}`;
}

export function formatPhone(e164: string): string {
  const phone = parsePhoneNumberFromString(e164);
  if (!phone) return e164;
  return phone.country === 'CN' ? phone.formatNational() : phone.formatInternational();
}
