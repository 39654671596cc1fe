import { shiftDay } from '@loquat/domain/common/days';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { normalizeSearchTerm } from '@loquat/domain/common/search';
import { ALERT_ROW_COUNT } from '@loquat/domain/dashboard/dashboard.api';
import type { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { getLotKey, type Lot } from '@loquat/domain/pharmacy/lot';
import { hasPermission } from '@loquat/domain/staff/permissions';
import { sql, type Insertable, type Updateable } from 'kysely';
import { insertRows } from '../../db/bulkInsert';
import { compileClinicQuery, type Placeholder, type QueryContext } from '../../db/compileOnce';
import { fetchPage } from '../../db/paging';
import { matchesAnyId, toSubstringPattern } from '../../db/queries';
import type { ClinicContext, StaffContext } from '../../shared/context';
import { embedItemLabel } from './item.model';
import type { BatchTable } from './pharmacy.tables';

export const HAS_STOCK = sql<boolean>`batches.has_stock`;
const ITEM_SEARCH_TEXT = sql<string>`(select search_text from items where id = batches.item_id)`;

export function matchesBatchNo(batchNo: string) {
  return sql<boolean>`upper(batches.batch_no) = upper(${batchNo})`;
}

function buildStockBatchQuery({ db, clinic }: QueryContext) {
  return db
    .selectFrom('batches')
    .select(['id', 'itemId', 'batchNo', 'expiry', 'receivedAt', 'qtyOnHand', 'held'])
    .where('clinicId', '=', clinic.id);
}

function buildUnlabelledBatchQuery(context: StaffContext) {
  return buildStockBatchQuery(context)
    .select(['supplier', 'holdReason'])
    .$if(hasPermission(context.staff, 'manageStock'), (query) => query.select('unitCost'));
}

function buildBatchQuery(context: StaffContext) {
  return buildUnlabelledBatchQuery(context).select((eb) =>
    embedItemLabel(eb.ref('batches.itemId')),
  );
}

export function selectBatches(context: StaffContext, input: ParsedInput<typeof batchApi.list>) {
  let query = buildBatchQuery(context)
    .orderBy(HAS_STOCK, 'desc')
    .orderBy('expiry')
    .orderBy('receivedAt')
    .orderBy('id');
  if (input.itemId) query = query.where('itemId', '=', input.itemId);
  return fetchPage(query, input);
}

export function searchBatchesInStock(
  context: StaffContext,
  { q, ...page }: ParsedInput<typeof batchApi.listInStock>,
) {
  let query = buildBatchQuery(context)
    .where(HAS_STOCK)
    .orderBy(ITEM_SEARCH_TEXT)
    .orderBy('expiry')
    .orderBy('id');
  if (q) {
    query = query.where((eb) =>
      eb.or([
        eb(ITEM_SEARCH_TEXT, 'like', toSubstringPattern(normalizeSearchTerm(q))),
        eb('batchNo', 'ilike', toSubstringPattern(q)),
      ]),
    );
  }
  return fetchPage(query, page);
}

export function selectAllBatchesInStock(context: StaffContext) {
  return buildUnlabelledBatchQuery(context)
    .where(HAS_STOCK)
    .orderBy('expiry')
    .orderBy('id')
    .execute();
}

/** Returns the batches in the order of `ids`. */
export function selectBatchesByIds(context: StaffContext, ids: readonly string[]) {
  return buildBatchQuery(context)
    .where(matchesAnyId('id', ids))
    .orderBy(sql`array_position(${ids}::uuid[], id)`)
    .execute();
}

/** Includes expired batches. Each row carries the `totalCount` of expiring batches. */
export function selectExpiringBatches(context: StaffContext) {
  return buildBatchQuery(context)
    .select((eb) => eb.fn.countAll<number>().over().as('totalCount'))
    .where(HAS_STOCK)
    .where('expiry', '<=', shiftDay(context.today, context.clinic.expiryWarnDays))
    .orderBy('expiry')
    .orderBy('id')
    .limit(sql.lit(ALERT_ROW_COUNT))
    .execute();
}

export const selectStockBatches = compileClinicQuery(
  (context, itemIds: Placeholder<readonly string[]>) =>
    buildStockBatchQuery(context).where(matchesAnyId('itemId', itemIds)).where(HAS_STOCK),
);

/** Every delivery of the lot, empty ones included. */
export function selectLotBatches(context: StaffContext, { itemId, batchNo }: Lot) {
  return buildBatchQuery(context)
    .where('itemId', '=', itemId)
    .where(matchesBatchNo(batchNo))
    .execute();
}

/** Maps the key of each held lot to the reason. */
export async function selectHoldReasons(context: ClinicContext) {
  const batches = await buildStockBatchQuery(context)
    .select('holdReason')
    .where((eb) => eb.ref('held'))
    .execute();
  return new Map(batches.map((batch) => [getLotKey(batch), batch.holdReason]));
}

export async function selectRecentSuppliers({ db, clinic }: ClinicContext) {
  const rows = await db
    .selectFrom('batches')
    .select('supplier')
    .where('clinicId', '=', clinic.id)
    .where('supplier', '<>', '')
    .groupBy('supplier')
    .orderBy(sql`max(received_at)`, 'desc')
    .limit(50)
    .execute();
  return { items: rows.map((row) => row.supplier) };
}

export type NewBatch = Omit<Insertable<BatchTable>, 'clinicId' | 'receivedAt'>;

export async function insertBatches({ db, clinic, now }: ClinicContext, batches: NewBatch[]) {
  const rows = batches.map((batch) => ({ receivedAt: now, ...batch, clinicId: clinic.id }));
  await insertRows(db, 'batches', rows);
}

export async function updateBatchRow(
  { db, clinic }: ClinicContext,
  id: string,
  changes: Updateable<BatchTable>,
): Promise<void> {
  await db
    .updateTable('batches')
    .set(changes)
    .where('clinicId', '=', clinic.id)
    .where('id', '=', id)
    .execute();
}
