import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { positiveQuantityField } from '@loquat/domain/common/fields';
import type { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { isExpired } from '@loquat/domain/pharmacy/expiry';
import { getLotKey } from '@loquat/domain/pharmacy/lot';
import { convertPacksToUnits } from '@loquat/domain/pharmacy/packs';
import type { StaffContext } from '../../shared/context';
import { createFieldError, DomainError } from '../../shared/errors';
import { insertBatches, selectBatchesByIds, selectHoldReasons, type NewBatch } from './batch.model';
import { lockItems } from './item.model';
import { requireActiveItem } from './item.service';
import { insertStockMoves } from './stockMove.model';

/** Returns the new batches' ids. The caller holds the items' locks. */
export async function receiveBatches(
  context: StaffContext,
  lines: (NewBatch & { qty: string })[],
  acceptExpired = false,
): Promise<string[]> {
  const expiredLines = lines.filter((line) => isExpired(line.expiry, context.today));
  if (expiredLines.length > 0 && !acceptExpired) {
    const batchNumbers = expiredLines.map((line) => line.batchNo);
    throw new DomainError('EXPIRED_BATCH_UNCONFIRMED', { batchNumbers });
  }

  const holdReasons = await selectHoldReasons(context);
  const receipts = lines.map((line) => {
    const holdReason = line.holdReason || (holdReasons.get(getLotKey(line)) ?? '');
    return { id: randomUUID(), ...line, holdReason, held: holdReason !== '' };
  });
  await insertBatches(
    context,
    receipts.map(({ qty, ...batch }) => batch),
  );
  await insertStockMoves(
    context,
    receipts.map(({ id, itemId, qty, supplier }) => ({
      type: 'in',
      batchId: id,
      itemId,
      qty,
      reason: supplier || null,
    })),
  );
  return receipts.map((receipt) => receipt.id);
}

export async function receiveDelivery(
  context: StaffContext,
  { supplier, acceptExpired, lines }: ParsedInput<typeof batchApi.receive>,
) {
  const itemIds = lines.map((line) => line.itemId);
  const items = await lockItems(context, itemIds);

  const unitLines = lines.map(({ inPacks, ...line }, index) => {
    const { packSize } = requireActiveItem(items.find(({ id }) => id === line.itemId));
    if (!inPacks) return { ...line, supplier };
    const converted = packSize && convertPacksToUnits(line, packSize);
    if (!converted || !positiveQuantityField.safeParse(converted.qty).success) {
      throw createFieldError(`lines.${index}.qty`, {
        en: 'This cannot be converted from packs. Enter it in units.',
        zh: '无法按包装换算，请按最小单位填写。',
      });
    }
    return { ...line, ...converted, supplier };
  });
  const batchIds = await receiveBatches(context, unitLines, acceptExpired);
  return { items: await selectBatchesByIds(context, batchIds) };
}
