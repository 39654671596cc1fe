import { hasRequestBody } from '@loquat/domain/common/endpoint';
import { requiredTextField } from '@loquat/domain/common/fields';
import type { Request, Response } from 'express';
import { sql } from 'kysely';
import { z } from 'zod';
import { createClinicContext, type Dependencies, type UserContext } from '../shared/context';
import { parseInput } from '../shared/errors';
import { runIdempotently } from '../shared/idempotency';
import type { Route } from '../shared/route';
import { getIdentity } from './accessControl';

const writeHeadersSchema = z.object({ 'idempotency-key': requiredTextField(200).optional() });

/** Exposes the acting staff member and the injected time to this transaction's triggers. */
async function setTransactionActor({ db, now, staff }: UserContext): Promise<void> {
  await sql`select
    set_config('loquat.staff_id', ${staff?.id ?? ''}, true),
    set_config('loquat.now', ${now.toISOString()}, true)`.execute(db);
}

/** Validates the input and calls the handler. A signed-in write runs in one transaction. */
export async function executeRoute(
  { endpoint, handle }: Route,
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<unknown> {
  const payload = (hasRequestBody(endpoint) ? request.body : request.query) as object | undefined;
  const input = parseInput(endpoint.input, { ...payload, ...request.params });
  const { db, getNow } = dependencies;
  const publicContext = { db, now: getNow(), dependencies, ipAddress: request.ip ?? '' };
  if (endpoint.access === 'public') return handle(publicContext, input);

  const identity = getIdentity(response);
  const clinicContext = identity.clinic && createClinicContext(publicContext, identity.clinic);
  const readContext = { ...publicContext, ...identity, ...clinicContext };
  if (endpoint.method === 'get') return handle(readContext, input);

  const idempotencyKey = parseInput(writeHeadersSchema, request.headers)['idempotency-key'];
  return db.transaction().execute(async (transaction) => {
    const context = { ...readContext, db: transaction };
    await setTransactionActor(context);
    if (!idempotencyKey) return handle(context, input);
    // A stored response must not be replayed to someone who has since moved to another clinic.
    const clinicId = endpoint.access === 'user' ? null : identity.clinic?.id;
    const fingerprint = [clinicId, endpoint.method, endpoint.path, input];
    return runIdempotently(context, idempotencyKey, fingerprint, () => handle(context, input));
  });
}
