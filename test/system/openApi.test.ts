import { expect, test } from 'vitest';
import { buildOpenApiDocument, serializeOpenApiDocument } from '../docs/openApi';

test('docs/openapi.json matches the routes (npm run docs:api rewrites it)', async () => {
  const json = serializeOpenApiDocument(buildOpenApiDocument());
  await expect(json).toMatchFileSnapshot('../../docs/openapi.json');
});

test('a path parameter is not repeated in the request body', () => {
  const { parameters, requestBody } = buildOpenApiDocument().paths['/tickets/{id}/move'].post;
  expect(parameters).toMatchObject([{ name: 'id', in: 'path', required: true }]);
  expect(requestBody.content['application/json'].schema.required).toEqual(['doctorId']);
});
