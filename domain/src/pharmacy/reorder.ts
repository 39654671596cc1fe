import { shiftDay, type Day } from '../common/days';
import { Decimal, sumDecimals } from '../common/decimal';
import { isUsable, type StockBatch } from './allocation';
import type { BatchForecast } from './forecast';

const MIN_COVER_DAYS = 14;
const TARGET_COVER_DAYS = 30;

/** Returns null if the item needs no order. Stock that will expire unused does not count. */
export function planReorder(
  item: { reorderLevel: string; packSize: string | null },
  forecasts: readonly (StockBatch & BatchForecast)[],
  dailyUse: number,
  today: Day,
) {
  const usable = forecasts.filter((batch) => isUsable(batch, today));
  const usableQty = sumDecimals(usable.map((batch) => batch.qtyOnHand));
  const subtractUnused = (batches: typeof usable) =>
    usableQty.minus(sumDecimals(batches.map((batch) => batch.unusedQty)));

  const horizon = shiftDay(today, TARGET_COVER_DAYS);
  const countedQty = subtractUnused(usable.filter((batch) => batch.expiry <= horizon));
  const daysOfCover =
    dailyUse > 0
      ? subtractUnused(usable).div(dailyUse).toDecimalPlaces(2).floor().toNumber()
      : null;
  const hasEnoughCover = daysOfCover === null || daysOfCover >= MIN_COVER_DAYS;
  if (hasEnoughCover && countedQty.gt(item.reorderLevel)) return null;

  // At least twice the reorder level, so that a rarely used item leaves the low-stock list.
  const targetQty = Decimal.max(dailyUse * TARGET_COVER_DAYS, item.reorderLevel).plus(
    item.reorderLevel,
  );
  const packSize = item.packSize ?? 1;
  const packCount = Decimal.max(
    1,
    targetQty.minus(countedQty).toDecimalPlaces(3).div(packSize).ceil(),
  );
  return {
    daysOfCover,
    countedQty: countedQty.toFixed(),
    suggestedQty: packCount.times(packSize).toFixed(),
  };
}
