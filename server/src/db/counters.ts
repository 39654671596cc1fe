import { sql } from 'kysely';
import type { ClinicContext } from '../shared/context';

/**
 * Adds `count` to a clinic's counter and returns the new value. The row stays locked until the
 * transaction ends, so numbers have no gaps, unlike those of a sequence.
 */
export async function incrementCounter(
  { db, clinic }: ClinicContext,
  name: string,
  count = 1,
): Promise<number> {
  const { value } = await db
    .insertInto('counters')
    .values({ clinicId: clinic.id, name, value: count })
    .onConflict((conflict) =>
      conflict.columns(['clinicId', 'name']).doUpdateSet({ value: sql`counters.value + ${count}` }),
    )
    .returning('value')
    .executeTakeFirstOrThrow();
  return value;
}
