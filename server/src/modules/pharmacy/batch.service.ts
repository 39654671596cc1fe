import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { Batch, batchApi } from '@loquat/domain/pharmacy/batch.api';
import type { StaffContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { selectBatchesByIds, selectLotBatches, updateBatchRow } from './batch.model';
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

type BatchUpdate = ParsedInput<typeof batchApi.update>;

async function applyBatchChange(
  context: StaffContext,
  { id, ...batch }: Batch,
  { reason, ...changes }: Omit<BatchUpdate, 'id'>,
): Promise<void> {
  const before = { batchNo: batch.batchNo, expiry: batch.expiry, held: batch.held };
  const after = { ...before, ...changes };
  const latestHoldReason = changes.held ? reason : batch.holdReason;
  await updateBatchRow(context, id, { ...after, holdReason: after.held ? latestHoldReason : '' });
  await insertBatchChange(context, id, { reason, before, after });
}

/** A correction changes one delivery. A hold or a release covers its whole lot. */
export async function updateBatch(
  context: StaffContext,
  { id, reason, held, ...label }: BatchUpdate,
): Promise<Batch> {
  const batch = await lockBatch(context, id);
  const lot = { ...batch, ...label };
  if (label.batchNo || label.expiry) await applyBatchChange(context, batch, { ...label, reason });

  const deliveries = await selectLotBatches(context, lot);
  // A corrected number can join a lot that is on hold.
  const heldDelivery = deliveries.find((delivery) => delivery.held);
  const hold =
    held === undefined
      ? { held: Boolean(heldDelivery), reason: heldDelivery?.holdReason ?? reason }
      : { held, reason };
  for (const delivery of deliveries) {
    if (delivery.held !== hold.held) await applyBatchChange(context, delivery, hold);
  }
  return getBatch(context, id);
}

export async function listBatchChanges(context: StaffContext, { id }: { id: string }) {
  await getBatch(context, id);
  return { items: await selectBatchChanges(context, id) };
}

export async function listRecipients(context: StaffContext, { id }: { id: string }) {
  return { items: await selectRecipients(context, await getBatch(context, id)) };
}
