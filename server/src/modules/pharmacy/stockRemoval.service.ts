import { Decimal } from '@loquat/domain/common/decimal';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { isUsable } from '@loquat/domain/pharmacy/allocation';
import type { StockBatch } from '@loquat/domain/pharmacy/allocation';
import { isExpired } from '@loquat/domain/pharmacy/expiry';
import type { stockApi } from '@loquat/domain/pharmacy/stock.api';
import type { StaffContext } from '../../shared/context';
import { DomainError } from '../../shared/errors';
import { deductStock, planAllocations } from './allocation.service';
import { selectAllBatchesInStock } from './batch.model';
import { lockBatch, lockBatches } from './batch.service';
import { lockItems } from './item.model';
import { requireActiveItem } from './item.service';
import { insertStockMoves } from './stockMove.model';

export async function removeFromBatch(
  context: StaffContext,
  { batchId, type, qty, reason }: ParsedInput<typeof stockApi.removeFromBatch>,
) {
  const batch = await lockBatch(context, batchId);
  const { itemId, item } = batch;
  if (type === 'use' && !isUsable(batch, context.today)) throw new DomainError('BATCH_NOT_USABLE');
  const shortage = new Decimal(qty).minus(batch.qtyOnHand);
  if (shortage.gt(0)) {
    const shortages = [{ itemId, name: item.name, unit: item.unit, shortage: shortage.toFixed() }];
    throw new DomainError('INSUFFICIENT_STOCK', { shortages });
  }

  const writeOff = type === 'expire';
  const recordedType = writeOff && !isExpired(batch.expiry, context.today) ? 'adjust' : type;
  const [move] = await insertStockMoves(context, [
    { type: recordedType, itemId, batchId, qty: `-${qty}`, reason, writeOff },
  ]);
  return move;
}

export async function recordItemUse(
  context: StaffContext,
  { itemId, qty, reason }: ParsedInput<typeof stockApi.useItem>,
) {
  const [item] = await lockItems(context, [itemId]);
  const items = [requireActiveItem(item)];
  const allocations = await planAllocations(context, [{ itemId, qty }]);
  return { items: await deductStock(context, allocations, items, { type: 'use', reason }) };
}

export async function writeOffExpiredBatches(context: StaffContext) {
  const needsWriteOff = (batch: StockBatch) =>
    isExpired(batch.expiry, context.today) && new Decimal(batch.qtyOnHand).gt(0);
  const batchIds = (await selectAllBatchesInStock(context))
    .filter(needsWriteOff)
    .map((batch) => batch.id);
  const batches = (await lockBatches(context, batchIds)).filter(needsWriteOff);
  const items = await insertStockMoves(
    context,
    batches.map(({ id, itemId, qtyOnHand }) => ({
      type: 'expire',
      batchId: id,
      itemId,
      qty: `-${qtyOnHand}`,
      writeOff: true,
    })),
  );
  return { items };
}
