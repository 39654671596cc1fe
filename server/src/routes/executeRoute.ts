import { hasRequestBody } from '@loquat/domain/common/endpoint';
import { defineRequiredTextField } from '@loquat/domain/common/fields';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { runInTransaction } from '../db/transaction';
import { createClinicContext, type Dependencies, type PublicContext } from '../shared/context';
import { parseInput, requireFound } from '../shared/errors';
import { runIdempotently } from '../shared/idempotency';
import { createPublicContext } from '../shared/publicContext';
import type { Route } from '../shared/route';
import { getIdentity } from './accessControl';

const writeHeadersSchema = z.object({ 'idempotency-key': defineRequiredTextField(200).optional() });

function getPayload({ endpoint }: Route, request: Request): object | undefined {
  if (endpoint.bodyType === 'file') return { file: request.file?.buffer };
  return (hasRequestBody(endpoint) ? request.body : request.query) as object | undefined;
}

/** Validates the input and calls the handler. A signed-in write runs in one transaction. */
export async function executeRoute(
  route: Route,
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<unknown> {
  const { endpoint, inputSchema, handle } = route;
  const input = parseInput(inputSchema, { ...getPayload(route, request), ...request.params });
  const callHandler = async (context: PublicContext) => requireFound(await handle(context, input));

  const publicContext = createPublicContext(dependencies, request);
  if (endpoint.access === 'public') return callHandler(publicContext);

  const identity = getIdentity(response);
  const clinicContext = identity.clinic && createClinicContext(publicContext, identity.clinic);
  const readContext = Object.assign(publicContext, identity, clinicContext);
  if (endpoint.method === 'get' || endpoint.readOnly) return callHandler(readContext);

  const idempotencyKey = parseInput(writeHeadersSchema, request.headers)['idempotency-key'];
  if (!idempotencyKey) return runInTransaction(readContext, callHandler);

  // A stored response must not be replayed to someone who has since moved to another clinic.
  const clinicId = endpoint.access === 'user' ? null : identity.clinic?.id;
  const fingerprint = [clinicId, endpoint.method, endpoint.path, input];
  return runIdempotently(readContext, idempotencyKey, fingerprint, callHandler);
}
