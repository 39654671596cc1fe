import { Decimal } from '@loquat/domain/common/decimal';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { Batch } from '@loquat/domain/pharmacy/batch.api';
import type { stockApi } from '@loquat/domain/pharmacy/stock.api';
import type { StaffContext } from '../../shared/context';
import { createFieldError, DomainError, requireFound } from '../../shared/errors';
import { getBatch, lockBatches } from './batch.service';
import { insertStockMoves, type NewStockMove } from './stockMove.model';

export async function postStocktake(
  context: StaffContext,
  { reason, counts }: ParsedInput<typeof stockApi.postStocktake>,
) {
  const countsByBatchId = new Map(counts.map((count) => [count.batchId, count]));
  if (countsByBatchId.size < counts.length) {
    throw createFieldError('counts', { en: 'A batch is listed twice.', zh: '同一批次重复出现。' });
  }

  const moves: NewStockMove[] = [];
  const movedBatches: Batch[] = [];
  for (const batch of await lockBatches(context, [...countsByBatchId.keys()])) {
    const { expected, counted } = requireFound(countsByBatchId.get(batch.id));
    if (new Decimal(batch.qtyOnHand).eq(expected)) {
      const qty = new Decimal(counted).minus(expected).toFixed();
      moves.push({ type: 'adjust', itemId: batch.itemId, batchId: batch.id, qty, reason });
    } else {
      movedBatches.push(batch);
    }
  }
  await insertStockMoves(context, moves);
  return { postedCount: moves.length, movedBatches };
}

export async function adjustBatch(
  context: StaffContext,
  { reason, ...count }: ParsedInput<typeof stockApi.adjust>,
): Promise<Batch> {
  const { postedCount } = await postStocktake(context, { reason, counts: [count] });
  if (postedCount === 0) throw new DomainError('BATCH_MOVED_SINCE_COUNT');
  return getBatch(context, count.batchId);
}
