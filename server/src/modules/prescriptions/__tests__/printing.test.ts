import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { visitApi } from '@loquat/domain/visits/visit.api';
import {
  buildLine,
  createClosedVisit,
  createItem,
  createPatient,
  createPrescription,
} from '@loquat/test/support/factories';
import { test } from '@loquat/test/support/serverTest';
import { createTestClinic } from '@loquat/test/support/testClinic';
import { expect } from 'vitest';

async function printPrescription(clinic, { lineCount = 1, patient } = {}) {
  const lines = Array(lineCount).fill(buildLine(await createItem(clinic), 1));
  const { id } = await createPrescription(clinic, lines, { patient });
  return clinic.pharmacist.call(prescriptionApi.print, { id });
}

test.for([
  [5, 1],
  [6, 2],
])('%i western lines print on %i sheets', async ([lineCount, sheetCount], { clinic }) => {
  expect((await printPrescription(clinic, { lineCount })).match(/<section/g)).toHaveLength(
    sheetCount,
  );
});

test.for([
  ['广东省', '医保卡号'],
  ['河南省', '初步印象'],
])('a clinic in %s prints %s', async ([province, label], { server }) => {
  expect(await printPrescription(await createTestClinic(server, { province }))).toContain(label);
});

test("a child's sheet is labelled 儿科", async ({ clinic }) => {
  const patient = await createPatient(clinic, { ageYears: 6 });
  expect(await printPrescription(clinic, { patient })).toContain('儿科');
});

test('markup stays text on every printed document', async ({ server }) => {
  const markup = '<img src=x>';
  const clinic = await createTestClinic(server, { name: markup });
  const item = await createItem(clinic, { name: markup, unit: markup });
  const visit = await createClosedVisit(clinic, {
    patient: await createPatient(clinic, { name: markup, allergies: markup }),
    diagnosis: markup,
    prescriptions: [
      { type: 'western', usage: markup, lines: [buildLine(item, 1, { usage: markup })] },
    ],
  });
  const documents = [
    await clinic.doctor.call(prescriptionApi.print, { id: visit.prescriptions[0].id }),
    await clinic.doctor.call(visitApi.printRecord, { id: visit.id }),
    await clinic.doctor.call(visitApi.printBill, { id: visit.id }),
  ];
  for (const html of documents) {
    expect(html).toContain('&lt;img');
    expect(html).not.toContain('<img');
  }
});
