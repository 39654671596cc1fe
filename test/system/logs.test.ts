import { authApi } from '@loquat/domain/auth/auth.api';
import { patientApi } from '@loquat/domain/patients/patient.api';
import { displayApi } from '@loquat/domain/queue/display.api';
import { createLogger } from '@loquat/server/shared/logging';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { createClosedVisit, createPatient } from '../support/factories';
import { test } from '../support/serverTest';

test('request logs hold no code, token, key, phone, name, search text or clinical text', async ({
  anonymous,
  clinic,
  server,
}) => {
  const { phone } = clinic.desk;
  await anonymous.call(authApi.sendCode, { phone });
  const code = server.getLastCode(phone);
  const { token } = await anonymous.call(authApi.verifyCode, { phone, code });
  await createClosedVisit(clinic, {
    patient: await createPatient(clinic, { name: 'Zebediah', phone }),
    diagnosis: 'Shingles',
  });
  await clinic.desk.call(patientApi.list, { q: 'zebed' });
  await clinic.desk.send(patientApi.create, { name: 'Zebediah', gender: 'Shingles' });
  const { key } = await clinic.desk.call(displayApi.getLink);
  await anonymous.call(displayApi.getBoard, { key });

  const log = server.logLines.join('');
  expect(log).toContain('/visits/:id/finish');
  expect(log).not.toMatch(
    new RegExp([`\\b${code}\\b`, token, key, phone.slice(3), 'zebed', 'shingles'].join('|'), 'i'),
  );
});

test('a logged database error does not quote its data', async ({ server }) => {
  const lines = [];
  const error = await sql`select ${'Zebediah'}::text::int`
    .execute(server.db)
    .catch((cause) => cause);
  createLogger('error', { write: (line) => lines.push(line) }).error({ error }, 'Request failed');
  expect(lines[0]).toContain('22P02');
  expect(lines[0]).not.toContain('Zebediah');
});
