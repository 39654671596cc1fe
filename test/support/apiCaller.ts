import { buildRequest, htmlOutput, workbookOutput } from '@loquat/domain/common/endpoint';
import supertest from 'supertest';

export function createApiCaller(serverUrl, token = undefined) {
  /** Resolves to the HTTP response, whatever its status. */
  function send(endpoint, input = {}, headers = {}) {
    const { url, query, body } = buildRequest(endpoint, input);
    const request = supertest(serverUrl)[endpoint.method](`/api${url}`).set(headers);
    if (token) request.auth(token, { type: 'bearer' });
    if (endpoint.output === workbookOutput) request.responseType('blob');
    if (Buffer.isBuffer(body?.file)) return request.attach('file', body.file, 'upload');
    return body ? request.send(body) : request.query(query);
  }

  /** Resolves to the response's data, and rejects unless the request succeeded. */
  async function call(endpoint, input = {}) {
    const response = await send(endpoint, input);
    if (!response.ok) {
      throw new Error(`${endpoint.method} ${endpoint.path}: ${response.status} ${response.text}`);
    }
    if (endpoint.output === workbookOutput) return response.body;
    return endpoint.output === htmlOutput ? response.text : response.body.data;
  }

  const list = async (endpoint, input = {}) => (await call(endpoint, input)).items;
  return { token, send, call, list };
}

export function countStatuses(responses) {
  const counts = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function runConcurrently(count, task) {
  return Promise.all(Array.from({ length: count }, (_, index) => task(index)));
}
