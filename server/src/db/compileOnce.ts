import { sql, type Compilable, type CompiledQuery, type RawBuilder } from 'kysely';
import type { Database } from './connection';

export type Bind<Input> = <Value>(getValue: (input: Input) => Value) => RawBuilder<Value>;

class Placeholder<Input> {
  constructor(readonly getValue: (input: Input) => unknown) {}
}

/**
 * For the most frequent queries, where building the SQL costs more than running it. `buildQuery`
 * is called once, and marks each parameter with `bind`.
 */
export function compileOnce<Input, Row>(
  buildQuery: (db: Database, bind: Bind<Input>) => Compilable<Row>,
) {
  let compiled: CompiledQuery<Row> | undefined;
  return async (db: Database, input: Input): Promise<Row[]> => {
    compiled ??= buildQuery(db, (getValue) => sql`${new Placeholder(getValue)}`).compile();
    const parameters = compiled.parameters.map((parameter) =>
      parameter instanceof Placeholder ? parameter.getValue(input) : parameter,
    );
    return (await db.executeQuery<Row>({ ...compiled, parameters })).rows;
  };
}
