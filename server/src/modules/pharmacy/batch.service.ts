import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { Batch, batchApi } from '@loquat/domain/pharmacy/batch.api';
import type { StaffContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { selectBatchesByIds, updateBatchRow } from './batch.model';
import { insertBatchChange, selectBatchChanges } from './batchChange.model';
import { lockItems } from './item.model';
import { requireActiveItem } from './item.service';
import { selectRecipients } from './stockMove.model';

export async function getBatch(context: StaffContext, id: string): Promise<Batch> {
  const [batch] = await selectBatchesByIds(context, [id]);
  return requireFound(batch);
}

/** Locks the batches' items, then reads the batches again, since they may have moved meanwhile. */
export async function lockBatches(context: StaffContext, ids: readonly string[]): Promise<Batch[]> {
  const batches = await selectBatchesByIds(context, ids);
  if (batches.length !== new Set(ids).size) throw new DomainError('NOT_FOUND');
  const itemIds = batches.map((batch) => batch.itemId);
  for (const item of await lockItems(context, itemIds)) requireActiveItem(item);
  return selectBatchesByIds(context, ids);
}

export async function lockBatch(context: StaffContext, id: string): Promise<Batch> {
  const [batch] = await lockBatches(context, [id]);
  return requireFound(batch);
}

export async function updateBatch(
  context: StaffContext,
  { id, reason, ...changes }: ParsedInput<typeof batchApi.update>,
): Promise<Batch> {
  const batch = await lockBatch(context, id);
  const before = { batchNo: batch.batchNo, expiry: batch.expiry, held: batch.held };
  const after = { ...before, ...changes };
  const latestHoldReason = changes.held ? reason : batch.holdReason;
  await updateBatchRow(context, id, { ...after, holdReason: after.held ? latestHoldReason : '' });
  await insertBatchChange(context, id, { reason, before, after });
  return getBatch(context, id);
}

export async function listBatchChanges(context: StaffContext, { id }: { id: string }) {
  await getBatch(context, id);
  return { items: await selectBatchChanges(context, id) };
}

export async function listRecipients(context: StaffContext, { id }: { id: string }) {
  return { items: await selectRecipients(context, await getBatch(context, id)) };
}
