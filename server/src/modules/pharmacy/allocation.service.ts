import {
  allocateStock,
  hasShortage,
  type Allocation,
  type Demand,
} from '@loquat/domain/pharmacy/allocation';
import type { ClinicContext, StaffContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { selectStockBatches } from './batch.model';
import { insertStockMoves, type NewStockMove } from './stockMove.model';

export async function planAllocations(
  context: ClinicContext,
  demands: readonly Demand[],
): Promise<Allocation[]> {
  const itemIds = demands.map((demand) => demand.itemId);
  return allocateStock(demands, await selectStockBatches(context, itemIds), context.today);
}

/** Deducts all or throws INSUFFICIENT_STOCK. The caller locked `items` before it planned. */
export async function deductStock(
  context: StaffContext,
  allocations: readonly Allocation[],
  items: readonly { id: string; name: string; unit: string }[],
  move: Pick<NewStockMove, 'type' | 'refId' | 'reason'>,
) {
  const shortages = allocations.filter(hasShortage).map(({ itemId, shortage }) => {
    const { name, unit } = requireFound(items.find((item) => item.id === itemId));
    return { itemId, name, unit, shortage };
  });
  if (shortages.length > 0) throw new DomainError('INSUFFICIENT_STOCK', { shortages });

  const picks = allocations.flatMap(({ itemId, picks }) =>
    picks.map((pick) => ({ itemId, ...pick })),
  );
  await insertStockMoves(
    context,
    picks.map(({ itemId, batchId, qty }) => ({ itemId, batchId, qty: `-${qty}`, ...move })),
  );
  return picks;
}
