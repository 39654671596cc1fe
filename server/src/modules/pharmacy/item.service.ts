import { randomUUID } from 'node:crypto';
import { Decimal } from '@loquat/domain/common/decimal';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { REQUIRED_TEXT } from '@loquat/domain/common/validationMessages';
import { suggestHerbGroup } from '@loquat/domain/pharmacy/herbGroups';
import type { Item, itemApi, ItemInput } from '@loquat/domain/pharmacy/item.api';
import type { ClinicContext } from '../../shared/context';
import { createFieldError, DomainError, requireFound } from '../../shared/errors';
import { buildItemSearchText } from '../../shared/searchText';
import { cancelPendingPrescriptions } from '../prescriptions/prescriptionWrite.model';
import { findItemWithStock, selectCatalog, selectPendingQuantities } from './inventory.model';
import {
  findIdenticalItem,
  hasItemBeenUsed,
  insertItems,
  lockItemExclusively,
  updateItemRow,
} from './item.model';

export function requireActiveItem<Row extends Pick<Item, 'id' | 'name' | 'deletedAt'>>(
  row: Row | undefined,
): Row {
  const item = requireFound(row);
  if (item.deletedAt) throw new DomainError('ITEM_DELETED', { itemId: item.id, name: item.name });
  return item;
}

function checkPackIsComplete({ packName, packSize }: Partial<ItemInput>): void {
  if (packName && !packSize) throw createFieldError('packSize', REQUIRED_TEXT);
  if (packSize && !packName) throw createFieldError('packName', REQUIRED_TEXT);
}

export async function getCatalog(context: ClinicContext) {
  const items = await selectCatalog(context);
  const pendingQtyById = await selectPendingQuantities(context);
  return {
    items: items.map((item) => ({ pendingQty: pendingQtyById.get(item.id) ?? '0', ...item })),
  };
}

export async function createItems(context: ClinicContext, inputs: (ItemInput & { id: string })[]) {
  inputs.forEach(checkPackIsComplete);
  const rows = inputs.map((input) => ({
    ...input,
    strength: input.strength ?? '',
    maker: input.maker ?? '',
    reorderLevel: input.reorderLevel ?? context.clinic.defaultReorderLevel,
    herbGroup:
      input.herbGroup === undefined && input.kind === 'herb'
        ? suggestHerbGroup(input.name)
        : input.herbGroup,
    searchText: buildItemSearchText(input.name),
  }));
  await insertItems(context, rows);
}

export async function createItem(context: ClinicContext, input: ItemInput) {
  if (await findIdenticalItem(context, input)) {
    throw createFieldError('name', {
      en: 'An item with this name, strength and maker already exists.',
      zh: '已有名称、规格和厂家都相同的品种。',
    });
  }
  const id = randomUUID();
  await createItems(context, [{ ...input, id }]);
  return findItemWithStock(context, { id });
}

export async function updateItem(
  context: ClinicContext,
  { id, ...changes }: ParsedInput<typeof itemApi.update>,
) {
  const item = requireActiveItem(await lockItemExclusively(context, id));
  checkPackIsComplete({ ...item, ...changes });
  if (changes.unit && changes.unit !== item.unit && (await hasItemBeenUsed(context, id))) {
    throw new DomainError('ITEM_UNIT_FIXED');
  }
  const searchText = buildItemSearchText(changes.name ?? item.name);
  await updateItemRow(context, id, { ...changes, searchText });
  return findItemWithStock(context, { id });
}

export async function deleteItem(context: ClinicContext, { id }: { id: string }): Promise<Item> {
  await lockItemExclusively(context, id);
  const item = requireFound(await findItemWithStock(context, { id }));
  if (new Decimal(item.qtyOnHand).gt(0)) throw new DomainError('ITEM_HAS_STOCK');

  const cancellation = { cause: 'itemDeleted', text: item.name, sentBack: true } as const;
  await cancelPendingPrescriptions(context, { itemId: id }, cancellation);
  return { ...item, ...(await updateItemRow(context, id, { deletedAt: context.now })) };
}
