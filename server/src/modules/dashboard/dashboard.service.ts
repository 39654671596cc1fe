import type { StockAlerts } from '@loquat/domain/dashboard/dashboard.api';
import type { StaffContext } from '../../shared/context';
import { selectExpiringBatches } from '../pharmacy/batch.model';
import { selectLowStockItems } from '../pharmacy/inventory.model';

export async function getStockAlerts(context: StaffContext): Promise<StockAlerts> {
  const [items, batches] = await Promise.all([
    selectLowStockItems(context),
    selectExpiringBatches(context),
  ]);
  return {
    lowStock: { count: items[0]?.totalCount ?? 0, items },
    expiring: { count: batches[0]?.totalCount ?? 0, items: batches },
  };
}
