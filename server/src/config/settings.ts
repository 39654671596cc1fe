import dotenv from 'dotenv';
import { z } from 'zod';

const commaSeparatedList = z
  .string()
  .transform((text) => text.split(',').map((entry) => entry.trim()))
  .default([]);

export const settingsSchema = z.object({
  DATABASE_URL: z.string({ error: "Set it to PostgreSQL's address" }),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().optional(),
  PUBLIC_URL: z.url().optional(),
  /** Where the web app is hosted, if not at PUBLIC_URL. */
  WEB_APP_URL: z.url().optional(),
  CORS_ORIGINS: commaSeparatedList,
  /** The number of reverse proxies in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(1200),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});
export type Settings = z.output<typeof settingsSchema>;

/** Reads `.env` and the environment, and exits with the invalid variables' names. */
export function loadSettings<Schema extends z.ZodType>(
  schema: Schema,
  defaults: Record<string, string> = {},
): z.output<Schema> {
  dotenv.config({ quiet: true });
  const variables = Object.entries(process.env).filter(([, value]) => value !== '');
  const result = schema.safeParse({ ...defaults, ...Object.fromEntries(variables) });
  if (!result.success) {
    console.error(`Invalid settings (see .env.example):\n${z.prettifyError(result.error)}`);
    process.exit(1);
  }
  return result.data;
}
