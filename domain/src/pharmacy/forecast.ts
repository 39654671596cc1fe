import { countDaysBetween, shiftDay, type Day } from '../common/days';
import { Decimal } from '../common/decimal';
import { compareAllocationOrder, isUsable, type StockBatch } from './allocation';

export const USAGE_WINDOW_DAYS = 90;
export const MIN_USAGE_WINDOW_DAYS = 14;

/** `usedQty` is the net use in the window. A newer item is averaged over its own lifetime. */
export function calculateDailyUse(usedQty: string, firstReceivedOn: Day, today: Day): Decimal {
  const daysInStock = countDaysBetween(firstReceivedOn, today);
  const dayCount = Math.min(USAGE_WINDOW_DAYS, Math.max(MIN_USAGE_WINDOW_DAYS, daysInStock));
  return new Decimal(usedQty).div(dayCount);
}

export interface BatchForecast {
  /** What will be left after the expiry day. All of it for an expired or held batch. */
  unusedQty: string;
  usedUpOn: Day | null;
}

/** Spends one item's daily use on its usable batches, in allocation order. */
export function forecastBatches<Batch extends StockBatch>(
  batches: readonly Batch[],
  dailyUse: Decimal,
  today: Day,
): (Batch & BatchForecast)[] {
  let consumedQty = new Decimal(0);
  return [...batches].sort(compareAllocationOrder).map((batch) => {
    if (!isUsable(batch, today)) return { ...batch, unusedQty: batch.qtyOnHand, usedUpOn: null };

    const usableDayCount = countDaysBetween(today, batch.expiry) + 1;
    const demand = dailyUse.times(usableDayCount).toDecimalPlaces(3).minus(consumedQty);
    const usedQty = Decimal.min(batch.qtyOnHand, demand);
    consumedQty = consumedQty.plus(usedQty);

    const unusedQty = new Decimal(batch.qtyOnHand).minus(usedQty);
    if (unusedQty.gt(0)) return { ...batch, unusedQty: unusedQty.toFixed(), usedUpOn: null };
    const dayCount = consumedQty.div(dailyUse).toDecimalPlaces(2).ceil().toNumber();
    return { ...batch, unusedQty: '0', usedUpOn: shiftDay(today, Math.max(0, dayCount - 1)) };
  });
}
