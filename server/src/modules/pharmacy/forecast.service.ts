import { getClinicDay } from '@loquat/domain/clinic/clinicDay';
import { shiftDay } from '@loquat/domain/common/days';
import { calculateAmount, Decimal } from '@loquat/domain/common/decimal';
import { compareAllocationOrder } from '@loquat/domain/pharmacy/allocation';
import {
  calculateDailyUse,
  forecastBatches,
  MIN_USAGE_WINDOW_DAYS,
} from '@loquat/domain/pharmacy/forecast';
import { planReorder } from '@loquat/domain/pharmacy/reorder';
import type { ExpiryRow, ReorderRow } from '@loquat/domain/pharmacy/stock.api';
import { subDays } from 'date-fns/subDays';
import { groupBy, sortBy } from 'es-toolkit';
import type { StaffContext } from '../../shared/context';
import { selectAllBatchesInStock } from './batch.model';
import { selectCatalog } from './inventory.model';
import { selectRecentUse } from './ledger.model';

async function loadForecaster(context: StaffContext) {
  const { clinic, today } = context;
  const [batches, recentUse] = await Promise.all([
    selectAllBatchesInStock(context),
    selectRecentUse(context),
  ]);
  const batchesByItemId = groupBy(batches, (batch) => batch.itemId);
  const useByItemId = new Map(recentUse.map((use) => [use.itemId, use]));

  function forecastItem(itemId: string) {
    const use = useByItemId.get(itemId);
    const dailyUse = use
      ? calculateDailyUse(use.usedQty, getClinicDay(use.firstReceivedAt, clinic.timeZone), today)
      : new Decimal(0);
    return { dailyUse, forecasts: forecastBatches(batchesByItemId[itemId] ?? [], dailyUse, today) };
  }
  return { stockedItemIds: Object.keys(batchesByItemId), forecastItem };
}

function addCosts(row: ExpiryRow): ExpiryRow {
  if (row.unitCost === undefined) return row;
  return {
    ...row,
    cost: calculateAmount(row.qtyOnHand, row.unitCost),
    costAtRisk: calculateAmount(row.unusedQty, row.unitCost),
  };
}

export async function getExpiryForecast(context: StaffContext): Promise<{ items: ExpiryRow[] }> {
  const { stockedItemIds, forecastItem } = await loadForecaster(context);
  const lastWarningDay = shiftDay(context.today, context.clinic.expiryWarnDays);
  const newSince = subDays(context.now, MIN_USAGE_WINDOW_DAYS).toISOString();
  const items = stockedItemIds
    .map(forecastItem)
    .flatMap(({ dailyUse, forecasts }) => {
      // An item that has only just arrived is unused so far, but not yet idle.
      const isForecastKnown = dailyUse.gt(0) || forecasts.some((row) => row.receivedAt < newSince);
      return forecasts.filter(
        (row) =>
          row.expiry <= lastWarningDay || row.held || (isForecastKnown && row.unusedQty !== '0'),
      );
    })
    .sort(compareAllocationOrder)
    .map(addCosts);
  return { items };
}

export async function getReorderList(context: StaffContext): Promise<{ items: ReorderRow[] }> {
  const { forecastItem } = await loadForecaster(context);
  const rows = (await selectCatalog(context)).flatMap((item) => {
    const { dailyUse, forecasts } = forecastItem(item.id);
    const plan = planReorder(item, forecasts, dailyUse, context.today);
    return plan ? { ...item, ...plan, dailyUse: dailyUse.toDecimalPlaces(2).toFixed() } : [];
  });
  return { items: sortBy(rows, [(row) => row.daysOfCover ?? Infinity]) };
}
