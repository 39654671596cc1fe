import type { ColumnType, Generated } from 'kysely';

export type Instant = ColumnType<string, Date | string, Date | string>;

/** A `jsonb` column with a default. Write it with `JSON.stringify`. */
export type Json<Value> = ColumnType<Value, string | undefined, string>;

export interface ClinicRow {
  id: Generated<string>;
  clinicId: string;
}
