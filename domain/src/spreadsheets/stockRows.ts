import type { z } from 'zod';
import type { Day } from '../common/days';
import { defineDecimalField, quantityField, defineTextField } from '../common/fields';
import { batchNoField } from '../pharmacy/batch.api';
import { isExpired } from '../pharmacy/expiry';
import { expiryField } from '../pharmacy/expiryField';
import { itemInput } from '../pharmacy/item.api';
import { convertPacksToUnits } from '../pharmacy/packs';
import type { StockColumn } from './columns';
import { createItemResolver, type ImportItem } from './importedItems';
import { readPackContents } from './packContents';
import { createRowReader, type RowReader } from './rowReader';
import type { SourceRow, StockRow } from './spreadsheet.api';
import { getUnitFactor, normalizeUnit, splitNumberAndUnit } from './units';

type StockReader = RowReader<StockColumn>;

/** A spreadsheet formula can leave many decimals, which are rounded on conversion to units. */
const importedPriceField = defineDecimalField(20, 1_000_000);
const supplierField = defineTextField(100);
const holdReasonField = defineTextField(500);
const SCIENTIFIC_NOTATION = /^\d(\.\d+)?e\+\d+$/i;

const TEXTS = {
  unitConflict: { en: "Its unit differs from the row's unit.", zh: '此处的单位与本行单位不一致。' },
  truncatedBatch: {
    en: 'The spreadsheet has shortened this number. Type it in full.',
    zh: '表格把批号显示成了科学计数，请填写完整批号。',
  },
  noCost: { en: 'No cost given: recorded as 0.', zh: '未填进价，按 0 记录。' },
  noPrice: { en: 'No selling price given: the cost is used.', zh: '未填售价，暂按进价。' },
  priceRequired: {
    en: 'A new item needs a selling price or a cost.',
    zh: '新品种须填写售价或进价。',
  },
  firstOfMonth: {
    en: 'Expires on the 1st. If the label gives only a month, write it as 2028.05.',
    zh: '有效期为当月 1 日。如包装上只有年月，请改写为 2028.05 的格式。',
  },
  expired: { en: 'Already expired.', zh: '已过期。' },
};

function readNumber(
  reader: StockReader,
  column: StockColumn,
  schema: z.ZodType<string>,
  rowUnit: string,
) {
  const { number, unit } = splitNumberAndUnit(reader.getText(column));
  if (unit && normalizeUnit(unit) !== normalizeUnit(rowUnit)) {
    return reader.addProblem(column, TEXTS.unitConflict);
  }
  return reader.readCell(column, schema, number);
}

function readUnitFactor(reader: StockReader, item: ImportItem, rowUnit: string): string | null {
  const contents = readPackContents(reader.getText('strength'), rowUnit);
  if (contents?.unit === normalizeUnit(item.unit)) return contents.packSize;
  const choices = [item.unit, item.packName].filter(Boolean);
  return (
    getUnitFactor(rowUnit, item) ??
    reader.addProblem('unit', {
      en: `Give the quantity in ${choices.join(' or ')}.`,
      zh: `请按“${choices.join('”或“')}”填写数量和单位。`,
    })
  );
}

/** The price of one of the item's own units. `factor` of them make one `rowUnit`. */
function readUnitPrice(reader: StockReader, column: StockColumn, rowUnit: string, factor: string) {
  const unitCost = readNumber(reader, column, importedPriceField, rowUnit);
  return unitCost && convertPacksToUnits({ qty: '1', unitCost }, factor).unitCost;
}

function readBatchLabel(reader: StockReader, today: Day) {
  const batchNo = SCIENTIFIC_NOTATION.test(reader.getText('batchNo'))
    ? reader.addProblem('batchNo', TEXTS.truncatedBatch)
    : reader.readCell('batchNo', batchNoField);
  const expiry = reader.readCell('expiry', expiryField);
  if (expiry && isExpired(expiry, today)) reader.notices.push(TEXTS.expired);
  // Excel stores a date typed as a month on that month's first day.
  else if (expiry?.endsWith('-01')) reader.notices.push(TEXTS.firstOfMonth);
  if (!reader.getText('unitCost')) reader.notices.push(TEXTS.noCost);
  return { batchNo, expiry };
}

/** Reads each row against the clinic's items. A row with quantity 0 adds its item and no batch. */
export function checkStockRows(
  sourceRows: SourceRow[],
  catalog: readonly ImportItem[],
  today: Day,
) {
  const resolveItem = createItemResolver(catalog);

  return sourceRows.map((source) => {
    const reader = createRowReader<StockColumn>(source);
    const rowUnit = reader.getText('unit') || splitNumberAndUnit(reader.getText('qty')).unit;
    const name = reader.readCell('name', itemInput.shape.name);
    const resolved = name ? resolveItem(reader, name, rowUnit) : null;
    const item = resolved?.item;
    const factor = (item && readUnitFactor(reader, item, rowUnit)) ?? '1';

    const rowQty = readNumber(reader, 'qty', quantityField, rowUnit);
    const qty =
      rowQty &&
      reader.readCell(
        'qty',
        quantityField,
        convertPacksToUnits({ qty: rowQty, unitCost: '0' }, factor).qty,
      );
    const unitCost = reader.getText('unitCost')
      ? readUnitPrice(reader, 'unitCost', rowUnit, factor)
      : '0';
    const label = qty === '0' ? { batchNo: null, expiry: null } : readBatchLabel(reader, today);

    if (resolved?.isFirstMention) {
      const hasPrice = reader.getText('price') !== '';
      if (!hasPrice && unitCost === '0') reader.addProblem('price', TEXTS.priceRequired);
      else if (!hasPrice) reader.notices.push(TEXTS.noPrice);
      resolved.item.price =
        (hasPrice ? readUnitPrice(reader, 'price', rowUnit, factor) : unitCost) ?? '0';
    }

    const supplier = reader.readOptionalCell('supplier', supplierField);
    const holdReason = reader.readOptionalCell('holdReason', holdReasonField);
    const row: StockRow = {
      name,
      ...source,
      ...label,
      qty,
      unitCost,
      itemId: item?.id ?? null,
      isNewItem: item !== undefined && !item.id,
      kind: item?.kind ?? null,
      unit: item?.unit ?? null,
      price: item?.price ?? null,
      problems: reader.problems,
      notices: reader.notices,
    };
    return { row, item, supplier, holdReason };
  });
}
