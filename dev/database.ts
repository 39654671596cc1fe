import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/loquat_dev';
const DATABASE_DOES_NOT_EXIST = '3D000';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function executeSql(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function getQuotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

function describeUnreachableServer(databaseUrl: string, error: pg.DatabaseError): string {
  const url = new URL(databaseUrl);
  url.password = url.password && '***';
  return (
    `Cannot use PostgreSQL at ${url.href} (${error.message || error.code}).\n` +
    'Start it, or set DATABASE_URL=postgres://user:password@host:5432/loquat_dev in .env.'
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeSql(databaseUrl, 'select 1');
  } catch (cause) {
    const error = cause as pg.DatabaseError;
    if (error.code !== DATABASE_DOES_NOT_EXIST) {
      throw new Error(describeUnreachableServer(databaseUrl, error), { cause });
    }
    await executeSql(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${getQuotedName(databaseUrl)} encoding 'UTF8' template template0`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await executeSql(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${getQuotedName(databaseUrl)} with (force)`,
  );
}
