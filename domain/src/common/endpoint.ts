import { z } from 'zod';
import type { Permission } from '../staff/permissions';
import { idField, defineIntegerField } from './fields';
import { LANGUAGES } from './language';

/** `public` needs no token, `user` needs a token, and a permission needs active staff. */
export type Access = 'public' | 'user' | Permission;

/**
 * The contract of one API route, shared by the server, the app and the tests.
 * `input` holds the path parameters together with the query (GET, DELETE) or the JSON body.
 */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  access: Access;
  input: z.ZodType;
  output: z.ZodType;
  /** The body is JSON of at most 1 MB unless this says otherwise. */
  bodyType?: 'largeJson' | 'file';
  /** A POST that changes nothing, and is one only because its input is large. */
  readOnly?: true;
}

export type EndpointInput<E extends Endpoint> = z.input<E['input']>;
export type ParsedInput<E extends Endpoint> = z.output<E['input']>;
export type EndpointOutput<E extends Endpoint> = z.output<E['output']>;

export function defineEndpoints<const Group extends Record<string, Endpoint>>(group: Group): Group {
  return group;
}

/** Splits `input` into the URL's path parameters and the query or body. */
export function buildRequest(endpoint: Endpoint, input: unknown) {
  const fields = new Map(Object.entries(input as Record<string, unknown>));
  const url = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => {
    const value = String(fields.get(name));
    fields.delete(name);
    return encodeURIComponent(value);
  });
  const payload = Object.fromEntries(fields);
  return hasRequestBody(endpoint) ? { url, body: payload } : { url, query: payload };
}

export function hasRequestBody({ method }: Endpoint): boolean {
  return method !== 'get' && method !== 'delete';
}

export const emptyInput = z.object({});
export const idInput = z.object({ id: idField });
export const languageInput = z.object({ language: z.enum(LANGUAGES).default('zh') });

export const DEFAULT_PAGE_SIZE = 50;

/** Clients pass `nextCursor` back unchanged as `cursor`. */
export const pageInput = z.object({
  limit: defineIntegerField(1, 200).default(DEFAULT_PAGE_SIZE),
  cursor: defineIntegerField(0, 10_000_000).default(0),
});
export type PageInput = z.output<typeof pageInput>;

export interface Page<Row> {
  items: Row[];
  nextCursor: string | null;
}

export function defineListOutput<Row extends z.ZodType>(row: Row) {
  return z.object({ items: z.array(row) });
}

export function definePageOutput<Row extends z.ZodType>(row: Row) {
  return z.object({ items: z.array(row), nextCursor: z.string().nullable() });
}

/** Marks an endpoint that answers with an HTML document instead of the JSON envelope. */
export const htmlOutput = z.string();

/** Marks an endpoint that answers with an .xlsx file instead of the JSON envelope. */
export const workbookOutput = z.custom<Uint8Array>();
