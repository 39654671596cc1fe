import { shiftDay } from '@loquat/domain/common/days';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { reportApi } from '@loquat/domain/reports/report.api';
import { buildLine, createDispensedPrescription, createItem } from '@loquat/test/support/factories';
import { test } from '@loquat/test/support/serverTest';
import { range, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';

const HOURS_BETWEEN_DISPENSES = 7;

/** Dispenses around the clock for three weeks, and undoes every fifth. Returns those that stand. */
async function dispenseAcrossWeeks(clinic, clock) {
  const item = await createItem(clinic, { stock: 10_000, price: 2 });
  const sales = [];
  for (const index of range(1, 73)) {
    const lines = [buildLine(item, index), buildLine(item, 0.5)];
    const { id } = await createDispensedPrescription(clinic, lines);
    if (index % 5 > 0) sales.push({ day: clinic.getDay(), qty: index + 0.5 });
    else await clinic.pharmacist.call(prescriptionApi.undoDispense, { id, reason: 'Mistake' });
    clock.advanceMinutes(HOURS_BETWEEN_DISPENSES * 60);
  }
  return sales;
}

test("any period's item table equals its dispenses", async ({ clinic, server }) => {
  const firstDay = clinic.getDay(-2);
  const sales = await dispenseAcrossWeeks(clinic, server.clock);

  const property = fc.asyncProperty(fc.nat(25), fc.nat(20), async (offset, length) => {
    const from = shiftDay(firstDay, offset);
    const to = shiftDay(from, length);
    const qty = sumBy(sales, (sale) => (from <= sale.day && sale.day <= to ? sale.qty : 0));
    const { tables } = await clinic.admin.call(reportApi.get, { from, to });
    expect(tables.items).toMatchObject(
      qty ? [{ qty: String(qty), revenue: (qty * 2).toFixed(2) }] : [],
    );
  });
  await fc.assert(property, { seed: 20270108, numRuns: 150 });
});
