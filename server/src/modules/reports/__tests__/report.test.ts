import { patientApi } from '@loquat/domain/patients/patient.api';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { reportApi } from '@loquat/domain/reports/report.api';
import {
  buildLine,
  createClosedVisit,
  createDispensedPrescription,
  createItem,
  createPrescription,
  createService,
} from '@loquat/test/support/factories';
import { test } from '@loquat/test/support/serverTest';
import { expect } from 'vitest';

const getTodayReport = (clinic) =>
  clinic.admin.call(reportApi.get, { from: clinic.getDay(), to: clinic.getDay() });

test("the figures follow the specification's formulas", async ({ clinic, server }) => {
  const item = await createItem(clinic, { stock: 100 });
  const service = await createService(clinic, { price: 30 });
  const { patient } = await createClosedVisit(clinic);
  server.clock.advanceDays(1);
  await createClosedVisit(clinic, { patient, charges: [{ serviceId: service.id, qty: 2 }] });
  await createDispensedPrescription(clinic, [buildLine(item, 40)], { patient });
  await createPrescription(clinic, [buildLine(item, 7)]);

  const { kpis, tables, series } = await getTodayReport(clinic);
  expect(kpis).toEqual({
    visits: { value: 3, previous: 1, changePercent: 200 },
    newPatients: { value: 1, previous: 1, changePercent: 0 },
    revenue: { value: '100.00', previous: '0.00', changePercent: null },
    averageSpend: { value: '33.33', previous: '0.00', changePercent: null },
    repeatRate: { value: 0.5, previous: 0, changePercent: null },
  });
  expect(series.current).toEqual([{ day: clinic.getDay(), visits: 3, revenue: '100.00' }]);
  expect(tables).toMatchObject({
    doctors: [{ visits: 3, revenue: '100.00' }],
    items: [
      { kind: 'service', revenue: '60.00' },
      { kind: 'medicine', revenue: '40.00' },
    ],
  });
});

test("a prescription counts on the clinic's day of its dispense", async ({ clinic, server }) => {
  const { id } = await createPrescription(clinic, [
    buildLine(await createItem(clinic, { stock: 9 }), 9),
  ]);
  server.clock.setNow('2027-01-13T16:00Z');
  await clinic.pharmacist.call(prescriptionApi.dispense, { id });
  expect((await getTodayReport(clinic)).kpis).toMatchObject({
    revenue: { value: '9.00' },
    visits: { value: 0, previous: 1 },
  });
});

test('deleting a patient changes no figure', async ({ clinic }) => {
  const { patient } = await createDispensedPrescription(clinic, [
    buildLine(await createItem(clinic, { stock: 9 }), 9),
  ]);
  const reportBefore = await getTodayReport(clinic);
  await clinic.desk.call(patientApi.delete, { id: patient.id });
  expect(await getTodayReport(clinic)).toEqual(reportBefore);
});
