import type { ItemInput } from '@loquat/domain/pharmacy/item.api';
import { expressionBuilder, sql, type Expression, type Insertable, type Updateable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import { buildBulkInsert } from '../../db/bulkInsert';
import { matchesAnyId } from '../../db/queries';
import type { Tables } from '../../db/tables';
import type { ClinicContext } from '../../shared/context';
import type { ItemTable } from './pharmacy.tables';

/** Includes deleted items. */
export function buildItemQuery({ db, clinic }: ClinicContext) {
  return db.selectFrom('items').selectAll('items').where('items.clinicId', '=', clinic.id);
}

export function findIdenticalItem(
  context: ClinicContext,
  { name, strength = '', maker = '' }: ItemInput,
) {
  return buildItemQuery(context)
    .where((eb) => eb.and({ name, strength, maker }))
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

/** An `item` column for another table's query. `itemId` refers to the outer row. */
export function embedItemLabel(itemId: Expression<string>) {
  const labelQuery = expressionBuilder<Tables>()
    .selectFrom('items as labelled')
    .select(['name', 'strength', 'kind', 'unit', 'packName'])
    .select(sql<string | null>`pack_size::text`.as('packSize'))
    .where('labelled.id', '=', itemId);
  return jsonObjectFrom(labelQuery).$notNull().as('item');
}

/**
 * Serializes the stock changes of these items. Every stock write calls this before it reads
 * batches or locks a prescription. Locking in id order prevents deadlocks.
 */
export function lockItems(context: ClinicContext, ids: readonly string[]) {
  return buildItemQuery(context)
    .where(matchesAnyId('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Conflicts only with `lockItemExclusively`, so prescribing never waits for dispensing. */
export function lockItemsForPrescribing(context: ClinicContext, ids: readonly string[]) {
  return buildItemQuery(context)
    .where(matchesAnyId('id', ids))
    .orderBy('id')
    .forKeyShare()
    .execute();
}

/** Blocks both stock changes and prescribing, for editing or deleting the item. */
export function lockItemExclusively(context: ClinicContext, id: string) {
  return buildItemQuery(context).where('id', '=', id).forUpdate().executeTakeFirst();
}

export async function hasItemBeenUsed({ db }: ClinicContext, id: string): Promise<boolean> {
  const { rows } = await sql`select 1
    where exists (select from batches where item_id = ${id})
      or exists (select from prescription_lines where item_id = ${id})`.execute(db);
  return rows.length > 0;
}

export async function insertItems(
  { db, clinic }: ClinicContext,
  items: Omit<Insertable<ItemTable>, 'clinicId'>[],
): Promise<void> {
  const rows = items.map((item) => ({ ...item, clinicId: clinic.id }));
  await buildBulkInsert(db, 'items', rows).execute();
}

export function updateItemRow(
  { db, clinic }: ClinicContext,
  id: string,
  changes: Updateable<ItemTable>,
) {
  return db
    .updateTable('items')
    .set(changes)
    .where('clinicId', '=', clinic.id)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
