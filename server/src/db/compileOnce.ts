import type { Day } from '@loquat/domain/common/days';
import { range } from 'es-toolkit';
import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { ClinicContext } from '../shared/context';
import type { Database } from './connection';

/** Stands for an argument while a query is built. */
export type Placeholder<Value> = RawBuilder<Value>;
export type Parameter<Value> = Value | Placeholder<Value>;
type Placeholders<Values> = { [Index in keyof Values]: Placeholder<Values[Index]> };

/** What query builders need of a `ClinicContext`. */
export interface QueryContext {
  db: Database;
  clinic: { id: Parameter<string>; timeZone: Parameter<string> };
  today: Parameter<Day>;
}

class ArgumentReference {
  constructor(readonly index: number) {}
}

/**
 * For the most frequent queries, where building the SQL costs more than running it. `buildQuery`
 * is called once, with a placeholder for each argument of the returned function.
 */
export function compileOnce<Values extends unknown[], Row>(
  buildQuery: (db: Database, ...placeholders: Placeholders<Values>) => Compilable<Row>,
  argumentCount = buildQuery.length - 1,
) {
  const placeholders = range(argumentCount).map((index) => sql.val(new ArgumentReference(index)));
  let compiled: CompiledQuery<Row> | undefined;
  return async (db: Database, ...values: Values): Promise<Row[]> => {
    compiled ??= buildQuery(db, ...(placeholders as Placeholders<Values>)).compile();
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof ArgumentReference ? values[parameter.index] : parameter,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}

/** `compileOnce` for a query that takes the clinic from its context. */
export function compileClinicQuery<Values extends unknown[], Row>(
  buildQuery: (context: QueryContext, ...placeholders: Placeholders<Values>) => Compilable<Row>,
) {
  const execute = compileOnce<[string, string, Day, ...unknown[]], Row>(
    (db, clinicId, timeZone, day, ...placeholders) => {
      // Subqueries hide the values from the planner, which would otherwise replan for a large clinic.
      const clinic = { id: sql<string>`(select ${clinicId}::uuid)`, timeZone };
      const today = sql<Day>`(select ${day}::date)`;
      return buildQuery({ db, clinic, today }, ...(placeholders as Placeholders<Values>));
    },
    buildQuery.length + 2,
  );
  return ({ db, clinic, today }: ClinicContext, ...values: Values) =>
    execute(db, clinic.id, clinic.timeZone, today, ...values);
}
