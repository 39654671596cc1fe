import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PluginTransformResultArgs,
  type PostgresPool,
} from 'kysely';
import type { Logger } from 'pino';
import { createPool } from './pool';
import type { Tables } from './tables';

export interface Database extends Kysely<Tables> {
  /** Absent in a transaction. */
  pool?: PostgresPool;
}

/** Converts identifiers only, because the pool already returns camelCase rows. */
class SnakeCaseQueryPlugin extends CamelCasePlugin {
  override transformResult({ result }: PluginTransformResultArgs) {
    return Promise.resolve(result);
  }
}

const PLUGINS = [new SnakeCaseQueryPlugin()];

export function createQueryBuilder(pool: PostgresPool): Kysely<Tables> {
  return new Kysely({ dialect: new PostgresDialect({ pool }), plugins: PLUGINS });
}

export function createDatabase(pool: PostgresPool): Database {
  return Object.assign(createQueryBuilder(pool), { pool });
}

export function connectDatabase(connectionString: string, logger: Logger): Database {
  return createDatabase(createPool(connectionString, logger));
}
