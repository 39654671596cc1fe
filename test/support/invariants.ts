import { sql } from 'kysely';

/** Returns the batches that are negative or differ from the sum of their movements. */
export async function selectUnbalancedBatches(db, clinicId) {
  const { rows } = await sql`
    select id, qty_on_hand from batches
    where clinic_id = ${clinicId} and (
      qty_on_hand < 0
      or qty_on_hand <> (select coalesce(sum(qty), 0) from stock_moves where batch_id = batches.id)
    )`.execute(db);
  return rows;
}
