import { shiftDay } from '@loquat/domain/common/days';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { StockBatch } from '@loquat/domain/pharmacy/allocation';
import type { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { hasPermission } from '@loquat/domain/staff/permissions';
import { sql, type Insertable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { fetchPage, matchesAnyId } from '../../db/queries';
import type { ClinicContext, StaffContext } from '../../shared/context';
import type { BatchTable } from './pharmacy.tables';

/** A literal instead of a parameter, so that the planner can use the partial indexes. */
const HAS_STOCK = sql<boolean>`batches.qty_on_hand > 0`;

function buildBatchQuery({ db, clinic, staff }: StaffContext) {
  return db
    .selectFrom('batches')
    .select(['id', 'itemId', 'batchNo', 'expiry', 'qtyOnHand', 'supplier', 'held', 'receivedAt'])
    .select((eb) =>
      jsonObjectFrom(
        eb
          .selectFrom('items')
          .select(['name', 'strength', 'kind', 'unit'])
          .whereRef('items.id', '=', 'batches.itemId'),
      )
        .$notNull()
        .as('item'),
    )
    .$if(hasPermission(staff, 'manageStock'), (query) => query.select('unitCost'))
    .where('clinicId', '=', clinic.id);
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

/** Returns the batches in the order of `ids`. */
export function selectBatchesByIds(context: StaffContext, ids: readonly string[]) {
  return buildBatchQuery(context)
    .where(matchesAnyId('id', ids))
    .orderBy(sql`array_position(${ids}::uuid[], id)`)
    .execute();
}

/** Includes expired batches. Each row carries the `totalCount` of expiring batches. */
export function selectExpiringBatches(context: StaffContext, limit: number) {
  return buildBatchQuery(context)
    .select((eb) => eb.fn.countAll<number>().over().as('totalCount'))
    .where(HAS_STOCK)
    .where('expiry', '<=', shiftDay(context.today, context.clinic.expiryWarnDays))
    .orderBy('expiry')
    .orderBy('id')
    .limit(limit)
    .execute();
}

export function selectStockBatches(
  { db, clinic }: ClinicContext,
  itemIds: readonly string[],
): Promise<StockBatch[]> {
  return db
    .selectFrom('batches')
    .select(['id', 'itemId', 'batchNo', 'expiry', 'receivedAt', 'qtyOnHand', 'held'])
    .where('clinicId', '=', clinic.id)
    .where(matchesAnyId('itemId', itemIds))
    .where(HAS_STOCK)
    .execute();
}

export async function insertBatches(
  { db, clinic, now }: ClinicContext,
  batches: Omit<Insertable<BatchTable>, 'clinicId' | 'receivedAt'>[],
): Promise<void> {
  await db
    .insertInto('batches')
    .values(batches.map((batch) => ({ ...batch, clinicId: clinic.id, receivedAt: now })))
    .execute();
}
