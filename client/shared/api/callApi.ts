import {
  buildRequest,
  htmlOutput,
  workbookOutput,
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
} from '@loquat/domain/common/endpoint';
import type { AxiosRequestConfig } from 'axios';
import { checkServerHealth } from '../offline/connectivity';
import { endSession, useSessionStore } from '../session/sessionStore';
import { http } from './http';
import { RequestFailure, toRequestFailure } from './RequestFailure';

http.interceptors.request.use(
  (config) => {
    const { token } = useSessionStore.getState();
    if (token) config.headers.setAuthorization(`Bearer ${token}`);
    return config;
  },
  null,
  { synchronous: true },
);

function unwrapResponse(endpoint: Endpoint, body: unknown): unknown {
  if (endpoint.output === htmlOutput) return body;
  if (endpoint.output === workbookOutput) return new Uint8Array(body as ArrayBuffer);
  const envelope = body as { success?: boolean; data: unknown } | null;
  // A captive portal answers 200 too, and must not count as an acknowledged write.
  if (envelope?.success !== true) throw new RequestFailure('UNREACHABLE');
  return envelope.data;
}

export async function sendRequest<E extends Endpoint>(
  endpoint: E,
  config: AxiosRequestConfig,
): Promise<EndpointOutput<E>> {
  const { token } = useSessionStore.getState();
  const responseType = endpoint.output === workbookOutput ? 'arraybuffer' : undefined;
  try {
    const response = await http.request({
      method: endpoint.method,
      url: endpoint.path,
      responseType,
      ...config,
    });
    return unwrapResponse(endpoint, response.data) as EndpointOutput<E>;
  } catch (error) {
    const failure = toRequestFailure(error);
    // A late 401 for the previous user's token must not sign out the next user.
    const isCurrentToken = token === useSessionStore.getState().token;
    if (failure.code === 'UNAUTHENTICATED' && isCurrentToken) await endSession();
    if (failure.isRetryable) void checkServerHealth();
    throw failure;
  }
}

/** Rejects with a RequestFailure. */
export function callApi<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  idempotencyKey?: string,
): Promise<EndpointOutput<E>> {
  const { url, query, body } = buildRequest(endpoint, input);
  return sendRequest(endpoint, {
    url,
    params: query,
    data: body,
    headers: { 'Idempotency-Key': idempotencyKey },
  });
}
