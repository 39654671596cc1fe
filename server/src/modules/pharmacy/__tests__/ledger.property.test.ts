import { batchApi } from '@loquat/domain/pharmacy/batch.api';
import { stockApi } from '@loquat/domain/pharmacy/stock.api';
import { prescriptionApi } from '@loquat/domain/prescriptions/prescription.api';
import { buildLine, createItem, createPrescription } from '@loquat/test/support/factories';
import { selectUnbalancedBatches } from '@loquat/test/support/invariants';
import { test } from '@loquat/test/support/serverTest';
import { createTestClinic } from '@loquat/test/support/testClinic';
import fc from 'fast-check';
import { expect } from 'vitest';

const reason = 'Property test';

/** Each operation returns the endpoint and input of one stock write. */
const OPERATIONS = {
  receive: ({ clinic, item, qty, expiryOffset }) => [
    batchApi.receive,
    {
      supplier: 'S',
      acceptExpired: true,
      lines: [
        {
          itemId: item.id,
          batchNo: `B${expiryOffset}`,
          expiry: clinic.getDay(expiryOffset),
          qty: qty * 4,
          unitCost: 1,
        },
      ],
    },
  ],
  dispense: async ({ clinic, item, qty }) => [
    prescriptionApi.dispense,
    { id: (await createPrescription(clinic, [buildLine(item, qty)])).id },
  ],
  dispenseAgain: ({ prescription }) => [prescriptionApi.dispense, { id: prescription?.id }],
  undo: ({ prescription }) => [prescriptionApi.undoDispense, { id: prescription?.id, reason }],
  toggleHold: ({ batch }) => [batchApi.update, { id: batch?.id, held: !batch?.held, reason }],
  count: ({ batch, qty }) => [
    stockApi.adjust,
    { batchId: batch?.id, expected: batch?.qtyOnHand, counted: qty, reason },
  ],
  writeOff: ({ batch, qty }) => [
    stockApi.removeFromBatch,
    { batchId: batch?.id, type: 'expire', qty },
  ],
  useBatch: ({ batch, qty }) => [
    stockApi.removeFromBatch,
    { batchId: batch?.id, type: 'use', qty },
  ],
  useItem: ({ item, qty }) => [stockApi.useItem, { itemId: item.id, qty }],
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS), 'receive', 'dispense'),
  index: fc.nat(20),
  qty: fc.integer({ min: 1, max: 20 }).map((quarters) => quarters / 4),
  expiryOffset: fc.integer({ min: -1, max: 4 }),
  elapsedDays: fc.constantFrom(0, 0, 0, 0, 0, 1),
});

test(
  'random stock operations keep the ledger balanced and never issue unusable stock',
  { timeout: 180_000 },
  async ({ server }) => {
    const seenMoveTypes = new Set();

    async function runSteps(steps) {
      const clinic = await createTestClinic(server);
      const { pharmacist } = clinic;
      const items = [await createItem(clinic), await createItem(clinic, { name: 'Gauze' })];
      const seenMoveIds = new Set();

      for (const step of steps) {
        server.clock.advanceDays(step.elapsedDays);
        const batches = await pharmacist.list(batchApi.list);
        const prescriptions = await pharmacist.list(prescriptionApi.list);
        const [item, batch, prescription] = [items, batches, prescriptions].map(
          (rows) => rows[step.index % rows.length],
        );
        const request = await OPERATIONS[step.name]({ ...step, clinic, item, batch, prescription });
        expect((await pharmacist.send(...request)).status).toBeLessThan(500);

        const newMoves = (await pharmacist.list(stockApi.listMoves)).filter(
          ({ id }) => !seenMoveIds.has(id),
        );
        const unusableIds = batches
          .filter(({ held, expiry }) => held || expiry < clinic.getDay())
          .map(({ id }) => id);
        const issues = newMoves.filter(({ type }) => type === 'dispense' || type === 'use');
        expect(issues.filter(({ batchId }) => unusableIds.includes(batchId))).toEqual([]);
        for (const move of newMoves) {
          seenMoveIds.add(move.id);
          seenMoveTypes.add(move.type);
        }
      }
      expect(await selectUnbalancedBatches(server.db, clinic.id)).toEqual([]);
    }

    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 40, maxLength: 40 });
    await fc.assert(fc.asyncProperty(stepsArbitrary, runSteps), {
      seed: 20270108,
      numRuns: 6,
      endOnFailure: true,
    });
    expect(seenMoveTypes).toEqual(new Set(['in', 'dispense', 'undo', 'adjust', 'expire', 'use']));
  },
);
