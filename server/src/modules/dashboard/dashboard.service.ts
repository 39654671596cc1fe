import type { StockAlerts } from '@loquat/domain/dashboard/dashboard.api';
import type { StaffContext } from '../../shared/context';
import { selectExpiringBatches } from '../pharmacy/batch.model';
import { selectLowStockItems } from '../pharmacy/inventory.model';

const ALERT_ROW_COUNT = 3;

export async function getStockAlerts(context: StaffContext): Promise<StockAlerts> {
  const [items, batches] = await Promise.all([
    selectLowStockItems(context, ALERT_ROW_COUNT),
    selectExpiringBatches(context, ALERT_ROW_COUNT),
  ]);
  return {
    lowStock: { count: items[0]?.totalCount ?? 0, items },
    expiring: { count: batches[0]?.totalCount ?? 0, items: batches },
  };
}
