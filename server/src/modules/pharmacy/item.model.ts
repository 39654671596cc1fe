import { shiftDay } from '@loquat/domain/common/days';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { normalizeSearchTerm } from '@loquat/domain/common/search';
import type { itemApi, StockFilter } from '@loquat/domain/pharmacy/item.api';
import { sql, type Insertable } from 'kysely';
import { fetchPage, matchesAnyId, toSubstringPattern } from '../../db/queries';
import type { ClinicContext } from '../../shared/context';
import type { ItemTable } from './pharmacy.tables';

function buildItemQuery({ db, clinic }: ClinicContext) {
  return db.selectFrom('items').selectAll('items').where('items.clinicId', '=', clinic.id);
}

function buildInventoryQuery(context: ClinicContext, filter?: StockFilter) {
  const { clinic, today } = context;
  const query = buildItemQuery(context)
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('batches')
        .select([
          sql<string>`coalesce(sum(qty_on_hand), 0)`.as('qtyOnHand'),
          sql<string>`coalesce(sum(qty_on_hand) filter (where expiry >= ${today} and not held), 0)`.as(
            'usableQty',
          ),
          sql<string>`coalesce(sum(qty_on_hand) filter (where expiry < ${today}), 0)`.as(
            'expiredQty',
          ),
          sql<string | null>`min(expiry)`.as('nearestExpiry'),
        ])
        .whereRef('batches.itemId', '=', 'items.id')
        .where(sql<boolean>`qty_on_hand > 0`)
        .as('stock'),
    )
    .selectAll('stock')
    .where('items.deletedAt', 'is', null);

  switch (filter) {
    case 'low':
      return query.whereRef('stock.usableQty', '<=', 'items.reorderLevel');
    case 'expiring':
      return query.where('stock.nearestExpiry', '<=', shiftDay(today, clinic.expiryWarnDays));
    case 'expired':
      return query.where('stock.nearestExpiry', '<', today);
    case undefined:
      return query;
  }
}

export function searchInventory(context: ClinicContext, input: ParsedInput<typeof itemApi.list>) {
  const pattern = toSubstringPattern(normalizeSearchTerm(input.q ?? ''));
  const query = buildInventoryQuery(context, input.filter)
    .where('items.searchText', 'like', pattern)
    .orderBy('items.searchText')
    .orderBy('items.id');
  return fetchPage(query, input);
}

export function selectCatalog(context: ClinicContext) {
  return buildInventoryQuery(context).orderBy('items.searchText').orderBy('items.id').execute();
}

/** Most depleted first. Each row carries the `totalCount` of low-stock items. */
export function selectLowStockItems(context: ClinicContext, limit: number) {
  return buildInventoryQuery(context, 'low')
    .select((eb) => eb.fn.countAll<number>().over().as('totalCount'))
    .orderBy(sql`stock.usable_qty / nullif(items.reorder_level, 0) nulls first`)
    .orderBy('items.id')
    .limit(limit)
    .execute();
}

export function findItemWithStock(context: ClinicContext, id: string) {
  return buildInventoryQuery(context).where('items.id', '=', id).executeTakeFirst();
}

/**
 * Serializes the stock changes of these items. Every stock write calls this before it reads
 * batches or locks a prescription; locking in id order prevents deadlocks. Includes deleted items.
 */
export function lockItems(context: ClinicContext, ids: readonly string[]) {
  return buildItemQuery(context)
    .where(matchesAnyId('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/**
 * Conflicts only with FOR UPDATE, which deleting an item or changing its unit must take, so
 * prescribing never waits for dispensing. Includes deleted items.
 */
export function lockItemsForPrescribing(context: ClinicContext, ids: readonly string[]) {
  return buildItemQuery(context)
    .where(matchesAnyId('id', ids))
    .orderBy('id')
    .forKeyShare()
    .execute();
}

export function insertItem(
  { db, clinic }: ClinicContext,
  item: Omit<Insertable<ItemTable>, 'clinicId'>,
) {
  return db
    .insertInto('items')
    .values({ ...item, clinicId: clinic.id })
    .returning('id')
    .executeTakeFirstOrThrow();
}
