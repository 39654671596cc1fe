import { shiftDay } from '@loquat/domain/common/days';
import { calculateAmount } from '@loquat/domain/common/decimal';
import { compareAllocationOrder } from '@loquat/domain/pharmacy/allocation';
import {
  calculateDailyUse,
  forecastBatches,
  MIN_USAGE_WINDOW_DAYS,
} from '@loquat/domain/pharmacy/forecast';
import { planReorder } from '@loquat/domain/pharmacy/reorder';
import type { ExpiryRow, ReorderRow } from '@loquat/domain/pharmacy/stock.api';
import { subDays } from 'date-fns/subDays';
import { groupBy, keyBy, round, sortBy } from 'es-toolkit';
import type { StaffContext } from '../../shared/context';
import { selectAllBatchesInStock } from './batch.model';
import { selectCatalog } from './inventory.model';
import { selectForecastItems, selectRecentUse } from './usage.model';

async function forecastItems(context: StaffContext) {
  const { today } = context;
  const [usedQtyById, batches, items] = await Promise.all([
    selectRecentUse(context),
    selectAllBatchesInStock(context),
    selectForecastItems(context),
  ]);
  const batchesByItemId = groupBy(batches, (batch) => batch.itemId);
  return items.map(({ id, firstReceivedOn, ...label }) => {
    const dailyUse = calculateDailyUse(usedQtyById.get(id) ?? '0', firstReceivedOn ?? today, today);
    const forecasts = forecastBatches(batchesByItemId[id] ?? [], dailyUse, today);
    return { id, label, dailyUse, forecasts };
  });
}

function calculateCosts({ unitCost, qtyOnHand, unusedQty }: Omit<ExpiryRow, 'item'>) {
  if (unitCost === undefined) return {};
  return {
    cost: calculateAmount(qtyOnHand, unitCost),
    costAtRisk: calculateAmount(unusedQty, unitCost),
  };
}

export async function getExpiryForecast(context: StaffContext): Promise<{ items: ExpiryRow[] }> {
  const lastWarningDay = shiftDay(context.today, context.clinic.expiryWarnDays);
  const newSince = subDays(context.now, MIN_USAGE_WINDOW_DAYS).toISOString();
  const rows = (await forecastItems(context)).flatMap(({ label, dailyUse, forecasts }) => {
    // An item that has only just arrived is unused so far, but not yet idle.
    const isForecastKnown = dailyUse > 0 || forecasts.some((row) => row.receivedAt < newSince);
    return forecasts
      .filter(
        (row) =>
          row.expiry <= lastWarningDay || row.held || (isForecastKnown && row.unusedQty !== '0'),
      )
      .map((row) => Object.assign(row, { item: label }, calculateCosts(row)));
  });
  return { items: rows.sort(compareAllocationOrder) };
}

export async function getReorderList(context: StaffContext): Promise<{ items: ReorderRow[] }> {
  const [itemForecasts, catalog] = await Promise.all([
    forecastItems(context),
    selectCatalog(context),
  ]);
  const forecastsByItemId = keyBy(itemForecasts, ({ id }) => id);
  const rows = catalog.flatMap((item) => {
    const { dailyUse = 0, forecasts = [] } = forecastsByItemId[item.id] ?? {};
    const plan = planReorder(item, forecasts, dailyUse, context.today);
    return plan ? { ...item, ...plan, dailyUse: String(round(dailyUse, 2)) } : [];
  });
  return { items: sortBy(rows, [(row) => row.daysOfCover ?? Infinity]) };
}
