import { patientApi } from '@loquat/domain/patients/patient.api';
import { ROUTES } from '@loquat/server/routes/index';
import fc from 'fast-check';
import supertest from 'supertest';
import { expect } from 'vitest';
import { buildSampleInput, createSampleRecords, describeEndpoint } from '../support/sampleInputs';
import { test } from '../support/serverTest';

// prettier-ignore
const MALFORMED_VALUES = [
  '', ' ', '\0', 'a\0b', '%', "'; --", '𠀀'.repeat(50), '长'.repeat(100), 'x'.repeat(3000), '-1', '0',
  '1e999', 'NaN', '99999999', '9'.repeat(40), '0.0000001', '2027-02-30', '0000-01-01', '1900-01-01',
  '2199-12-31', '2027-01-13T25:00:00Z', '00000000-0000-0000-0000-000000000000', '__proto__',
  -1, 0, 1.5, 1e308, true, null, undefined, [], [null], [[]], ['a', 'b'], {}, { a: { b: 1 } },
];

function listPaths(value, prefix = []) {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [];
  return Object.keys(value).flatMap((key) => [
    [...prefix, key],
    ...listPaths(value[key], [...prefix, key]),
  ]);
}

function replaceAtPath(container, [key, ...rest], value) {
  const copy = Array.isArray(container) ? [...container] : { ...container };
  copy[key] = rest.length > 0 ? replaceAtPath(container[key], rest, value) : value;
  return copy;
}

test(
  'no route answers 500 to a malformed value in any field',
  { timeout: 240_000 },
  async ({ clinic }) => {
    const records = await createSampleRecords(clinic, 'Sample');
    // Deletions come last, so that the other routes find their records.
    const endpoints = ROUTES.map(({ endpoint }) => endpoint).toSorted(
      (left, right) => (left.method === 'delete') - (right.method === 'delete'),
    );

    for (const endpoint of endpoints) {
      const input = buildSampleInput(endpoint, clinic, records);
      const paths = listPaths(input);
      if (paths.length === 0) continue;

      const actor = endpoint.access === 'writeVisits' ? clinic.doctor : clinic.admin;
      const property = fc.asyncProperty(
        fc.constantFrom(...paths),
        fc.constantFrom(...MALFORMED_VALUES),
        async (path, value) => {
          const { status } = await actor.send(endpoint, replaceAtPath(input, path, value), {
            'X-Forwarded-For': '127.0.0.9',
          });
          expect(status, describeEndpoint(endpoint)).toBeLessThan(500);
        },
      );
      await fc.assert(property, { seed: 20270108, numRuns: paths.length * 6, endOnFailure: true });
    }
  },
);

test.for([
  ['malformed JSON', '{"name":', 422],
  ['a lone surrogate', '{"name":"\\ud800","gender":"male"}', 422],
  ['deep nesting', `{"name":${'['.repeat(100_000)}${']'.repeat(100_000)}}`, 422],
  ['over 1 MB', JSON.stringify({ name: 'x'.repeat(1_100_000) }), 413],
])('a body with %s is refused', async ([, body, status], { clinic, server }) => {
  const response = await supertest(server.url)
    .post(`/api${patientApi.create.path}`)
    .auth(clinic.desk.token, { type: 'bearer' })
    .type('json')
    .send(body);
  expect(response).toMatchObject({ status, body: { success: false } });
});
