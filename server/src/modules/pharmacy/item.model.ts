import type { ItemInput } from '@loquat/domain/pharmacy/item.api';
import { expressionBuilder, sql, type Expression, type Insertable, type Updateable } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { insertRows } from '../../db/bulkInsert';
import { compileClinicQuery, type Placeholder, type QueryContext } from '../../db/compileOnce';
import { matchesAnyId } from '../../db/queries';
import type { Tables } from '../../db/tables';
import type { ClinicContext } from '../../shared/context';
import type { ItemTable } from './pharmacy.tables';

/** Includes deleted items. */
export function buildItemQuery({ db, clinic }: QueryContext) {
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
  return expressionBuilder<Tables>()
    .selectFrom('items as labelled')
    .select((eb) =>
      jsonBuildObject({
        name: eb.ref('name'),
        strength: eb.ref('strength'),
        kind: eb.ref('kind'),
        unit: eb.ref('unit'),
        packName: eb.ref('packName'),
        packSize: eb.cast<string | null>('packSize', 'text'),
      }).as('label'),
    )
    .where('labelled.id', '=', itemId)
    .$asScalar()
    .$notNull()
    .as('item');
}

type ItemIds = Placeholder<readonly string[]>;

/** Locking in id order prevents deadlocks. */
function buildLockQuery(context: QueryContext, ids: ItemIds) {
  return buildItemQuery(context).where(matchesAnyId('id', ids)).orderBy('id');
}

/**
 * Serializes the stock changes of these items. Every stock write calls this before it reads
 * batches or locks a prescription.
 */
export const lockItems = compileClinicQuery((context, ids: ItemIds) =>
  buildLockQuery(context, ids).forNoKeyUpdate(),
);

/** Conflicts only with `lockItemExclusively`, so prescribing never waits for dispensing. */
export const lockItemsForPrescribing = compileClinicQuery((context, ids: ItemIds) =>
  buildLockQuery(context, ids).forKeyShare(),
);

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
  await insertRows(db, 'items', rows);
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
