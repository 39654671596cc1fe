import { randomUUID } from 'node:crypto';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { getLotKey } from '@loquat/domain/pharmacy/lot';
import type { importApi, SourceRow } from '@loquat/domain/spreadsheets/spreadsheet.api';
import { checkStockRows } from '@loquat/domain/spreadsheets/stockRows';
import { lockKey } from '../../db/queries';
import type { ClinicContext, StaffContext } from '../../shared/context';
import { selectStockBatches } from '../pharmacy/batch.model';
import { receiveBatches } from '../pharmacy/delivery.service';
import { selectCatalog } from '../pharmacy/inventory.model';
import { lockItems } from '../pharmacy/item.model';
import { createItems, requireActiveItem } from '../pharmacy/item.service';
import { requireNoProblems } from './import.service';
import { recordImport } from './importedFile.model';

const ALREADY_IN_STOCK = {
  en: 'This batch is already in stock. The quantity will be added to it.',
  zh: '该批号已有库存，导入后数量将累加。',
};

export async function checkStockImport(context: ClinicContext, { rows }: { rows: SourceRow[] }) {
  const checked = checkStockRows(rows, await selectCatalog(context), context.today);
  const checkedRows = checked.map(({ row }) => row);
  const itemIds = new Set(checkedRows.flatMap((row) => row.itemId ?? []));
  const lotsInStock = new Set((await selectStockBatches(context, [...itemIds])).map(getLotKey));
  for (const { itemId, batchNo, notices } of checkedRows) {
    const isInStock = itemId && batchNo && lotsInStock.has(getLotKey({ itemId, batchNo }));
    if (isInStock) notices.push(ALREADY_IN_STOCK);
  }
  return { rows: checkedRows };
}

export async function importStock(
  context: StaffContext,
  input: ParsedInput<typeof importApi.importStock>,
) {
  // Two concurrent imports would each create the same new items.
  await lockKey(context.db, `stock-import:${context.clinic.id}`);
  const checked = checkStockRows(input.rows, await selectCatalog(context), context.today);
  requireNoProblems(checked);
  const existingItemIds = checked.flatMap(({ row }) => row.itemId ?? []);
  for (const item of await lockItems(context, existingItemIds)) requireActiveItem(item);

  const newItems = [];
  const batches = [];
  for (const { row, item, supplier = input.supplier, holdReason = '' } of checked) {
    if (item && !item.id) {
      item.id = randomUUID();
      newItems.push({ ...item, id: item.id });
    }
    const { batchNo, expiry, qty, unitCost } = row;
    if (item?.id && batchNo && expiry && qty && unitCost) {
      batches.push({ itemId: item.id, batchNo, expiry, qty, unitCost, supplier, holdReason });
    }
  }

  if (newItems.length > 0) await createItems(context, newItems);
  if (batches.length > 0) await receiveBatches(context, batches, input.acceptExpired);
  if (input.fingerprint) await recordImport(context, input.fingerprint);
  return { itemCount: newItems.length, batchCount: batches.length };
}
