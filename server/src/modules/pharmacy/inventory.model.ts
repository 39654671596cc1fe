import { shiftDay, type Day } from '@loquat/domain/common/days';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { normalizeSearchTerm } from '@loquat/domain/common/search';
import { ALERT_ROW_COUNT } from '@loquat/domain/dashboard/dashboard.api';
import type { itemApi, StockFilter } from '@loquat/domain/pharmacy/item.api';
import { sql } from 'kysely';
import { compileClinicQuery, type Parameter, type QueryContext } from '../../db/compileOnce';
import { fetchPage } from '../../db/paging';
import { toSubstringPattern } from '../../db/queries';
import type { ClinicContext } from '../../shared/context';
import { HAS_STOCK, matchesBatchNo } from './batch.model';
import { buildItemQuery } from './item.model';

function sumStock(condition = sql`true`) {
  return sql<string>`coalesce(sum(qty_on_hand) filter (where ${condition}), 0)`;
}

/** A condition on `batches`. */
export function isUsableOn(today: Parameter<Day>) {
  return sql<boolean>`has_stock and expiry >= ${today} and not held`;
}

const IS_LOW = sql<boolean>`stock.usable_qty <= items.reorder_level`;

function buildInventoryQuery(context: QueryContext) {
  const { today } = context;
  return buildItemQuery(context)
    .crossJoinLateral((eb) =>
      eb
        .selectFrom('batches')
        .select([
          sumStock().as('qtyOnHand'),
          sumStock(isUsableOn(today)).as('usableQty'),
          sumStock(sql`expiry < ${today}`).as('expiredQty'),
          sql<string | null>`min(expiry)`.as('nearestExpiry'),
        ])
        .whereRef('batches.itemId', '=', 'items.id')
        .where(HAS_STOCK)
        .as('stock'),
    )
    .selectAll('stock')
    .where('items.deletedAt', 'is', null);
}

function buildFilteredQuery(context: ClinicContext, filter?: StockFilter) {
  const { clinic, today } = context;
  const query = buildInventoryQuery(context);
  switch (filter) {
    case 'low':
      return query.where(IS_LOW);
    case 'expiring':
      return query.where('stock.nearestExpiry', '<=', shiftDay(today, clinic.expiryWarnDays));
    case 'expired':
      return query.where('stock.nearestExpiry', '<', today);
    case undefined:
      return query;
  }
}

export function searchInventory(context: ClinicContext, input: ParsedInput<typeof itemApi.list>) {
  const term = normalizeSearchTerm(input.q ?? '');
  let query = buildFilteredQuery(context, input.filter).orderBy('searchText').orderBy('id');
  // A recall notice names a batch number.
  const itemIdsWithBatchNo = context.db
    .selectFrom('batches')
    .select('itemId')
    .where('clinicId', '=', context.clinic.id)
    .where(matchesBatchNo(input.q ?? ''));
  if (term) {
    query = query.where((eb) =>
      eb('searchText', 'like', toSubstringPattern(term)).or('id', 'in', itemIdsWithBatchNo),
    );
  }
  if (input.kind) query = query.where('kind', '=', input.kind);
  return fetchPage(query, input);
}

export function selectCatalog(context: ClinicContext) {
  return buildInventoryQuery(context).orderBy('searchText').orderBy('id').execute();
}

/** Most depleted first. Each row carries the `totalCount` of low-stock items. */
export const selectLowStockItems = compileClinicQuery((context) => {
  // Rules out most items without summing their batches.
  const hasNoAmpleBatch = sql<boolean>`not exists (select from batches
    where clinic_id = ${context.clinic.id} and item_id = items.id
      and ${isUsableOn(context.today)} and qty_on_hand > items.reorder_level)`;
  return buildInventoryQuery(context)
    .where(hasNoAmpleBatch)
    .where(IS_LOW)
    .select((eb) => eb.fn.countAll<number>().over().as('totalCount'))
    .orderBy(sql`stock.usable_qty / nullif(items.reorder_level, 0) nulls first`)
    .orderBy('id')
    .limit(sql.lit(ALERT_ROW_COUNT));
});

export function findItemWithStock(context: ClinicContext, { id }: { id: string }) {
  return buildInventoryQuery(context).where('id', '=', id).executeTakeFirst();
}

/** Sums the lines of pending prescriptions by item. */
export function buildPendingDemandQuery({ db, clinic }: QueryContext) {
  return db
    .selectFrom('prescriptions')
    .innerJoin('prescriptionLines', 'prescriptionId', 'prescriptions.id')
    .select((eb) => ['itemId', eb.fn.sum<string>('qty').as('qty')])
    .where('prescriptions.clinicId', '=', clinic.id)
    .where('status', '=', sql.lit('pending'))
    .groupBy('itemId');
}

/** What the pending prescriptions will take, by item id. */
export async function selectPendingQuantities(context: ClinicContext) {
  const rows = await buildPendingDemandQuery(context).execute();
  return new Map(rows.map((row) => [row.itemId, row.qty]));
}
