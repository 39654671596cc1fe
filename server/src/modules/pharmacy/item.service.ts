import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { Item, itemApi } from '@loquat/domain/pharmacy/item.api';
import type { ClinicContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { buildItemSearchText } from '../../shared/searchText';
import { findItemWithStock, insertItem, selectCatalog } from './item.model';

/** Picks `itemId` from the rows that a lock returned, and rejects a deleted item. */
export function requireActiveItem<Row extends Pick<Item, 'id' | 'name' | 'deletedAt'>>(
  items: readonly Row[],
  itemId: string,
): Row {
  const item = requireFound(items.find(({ id }) => id === itemId));
  if (item.deletedAt) throw new DomainError('ITEM_DELETED', { itemId, name: item.name });
  return item;
}

export async function getCatalog(context: ClinicContext) {
  return { items: await selectCatalog(context) };
}

export async function getItem(context: ClinicContext, { id }: { id: string }): Promise<Item> {
  return requireFound(await findItemWithStock(context, id));
}

export async function createItem(
  context: ClinicContext,
  input: ParsedInput<typeof itemApi.create>,
): Promise<Item> {
  const inserted = await insertItem(context, {
    ...input,
    reorderLevel: input.reorderLevel ?? context.clinic.defaultReorderLevel,
    searchText: buildItemSearchText(input.name),
  });
  return getItem(context, inserted);
}
