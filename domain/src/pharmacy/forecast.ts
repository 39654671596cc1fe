import { countDaysBetween, shiftDay, type Day } from '../common/days';
import { compareAllocationOrder, isUsable, type StockBatch } from './allocation';

export const USAGE_WINDOW_DAYS = 90;
export const MIN_USAGE_WINDOW_DAYS = 14;
/** Quantities have three decimals, so counts of thousandths are exact and need no Decimal. */
const SCALE = 1000;

/** `usedQty` is the net use in the window. A newer item is averaged over its own lifetime. */
export function calculateDailyUse(usedQty: string, firstReceivedOn: Day, today: Day): number {
  const daysInStock = countDaysBetween(firstReceivedOn, today);
  const dayCount = Math.min(USAGE_WINDOW_DAYS, Math.max(MIN_USAGE_WINDOW_DAYS, daysInStock));
  return Number(usedQty) / dayCount;
}

export interface BatchForecast {
  /** What will be left after the expiry day. All of it for an expired or held batch. */
  unusedQty: string;
  usedUpOn: Day | null;
}

/** Spends one item's daily use on its usable batches, in allocation order. */
export function forecastBatches<Batch extends StockBatch>(
  batches: readonly Batch[],
  dailyUse: number,
  today: Day,
): (Batch & BatchForecast)[] {
  const dailyDemand = dailyUse * SCALE;
  let consumed = 0;
  return [...batches].sort(compareAllocationOrder).map((batch) => {
    if (!isUsable(batch, today)) return { unusedQty: batch.qtyOnHand, usedUpOn: null, ...batch };

    const onHand = Math.round(Number(batch.qtyOnHand) * SCALE);
    const usableDayCount = countDaysBetween(today, batch.expiry) + 1;
    const used = Math.min(onHand, Math.round(dailyDemand * usableDayCount) - consumed);
    consumed += used;
    if (used < onHand)
      return { unusedQty: String((onHand - used) / SCALE), usedUpOn: null, ...batch };

    const dayCount = Math.ceil(Math.round((consumed / dailyDemand) * 100) / 100);
    return { unusedQty: '0', usedUpOn: shiftDay(today, Math.max(0, dayCount - 1)), ...batch };
  });
}
