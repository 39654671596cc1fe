import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { isExpired } from '@loquat/domain/pharmacy/expiry';
import type { StaffContext } from '../../shared/context';
import { DomainError } from '../../shared/errors';
import { insertBatches, selectBatchesByIds } from './batch.model';
import { lockItems } from './item.model';
import { requireActiveItem } from './item.service';
import { insertStockMoves } from './stockMove.model';

export async function receiveDelivery(
  context: StaffContext,
  { supplier, acceptExpired, lines }: ParsedInput<typeof batchApi.receive>,
) {
  const itemIds = lines.map((line) => line.itemId);
  const items = await lockItems(context, itemIds);
  for (const itemId of itemIds) requireActiveItem(items, itemId);

  const expiredLines = lines.filter((line) => isExpired(line.expiry, context.today));
  if (expiredLines.length > 0 && !acceptExpired) {
    const batchNumbers = expiredLines.map((line) => line.batchNo);
    throw new DomainError('EXPIRED_BATCH_UNCONFIRMED', { batchNumbers });
  }

  const receipts = lines.map(({ qty, ...line }) => ({
    qty,
    batch: { ...line, id: randomUUID(), supplier },
  }));
  const batches = receipts.map(({ batch }) => batch);
  await insertBatches(context, batches);
  await insertStockMoves(
    context,
    receipts.map(({ batch, qty }) => ({ type: 'in', batchId: batch.id, qty })),
  );
  const batchIds = batches.map((batch) => batch.id);
  return { items: await selectBatchesByIds(context, batchIds) };
}
