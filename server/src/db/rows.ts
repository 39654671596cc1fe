import { camelCase, memoize } from 'es-toolkit';
import pg from 'pg';

const { builtins } = pg.types;
export const toPropertyName = memoize(camelCase);

/** `COLUMN_PARSERS` read the text that PostgreSQL writes under these settings. */
export const OUTPUT_SETTINGS_SQL = "set timezone = 'UTC'; set datestyle = 'ISO'";

/** From `2027-01-08 09:30:00.25+00`. A round trip through `Date` takes several times as long. */
function toIsoInstant(text: string): string {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Rows arrive in wire format: days and decimals as strings, instants as ISO 8601. */
export const COLUMN_PARSERS: Record<number, (value: string) => unknown> = {
  [builtins.DATE]: (value) => value,
  [builtins.TIMESTAMPTZ]: toIsoInstant,
  [builtins.INT8]: Number,
};

/** Turns a result in array mode into objects with camelCase keys. Keys inside JSON are kept. */
export function toRowObjects(result: { fields?: { name: string }[]; rows?: unknown[][] }) {
  const names = result.fields?.map((field) => toPropertyName(field.name)) ?? [];
  return (result.rows ?? []).map((values) => {
    const row: Record<string, unknown> = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  });
}
