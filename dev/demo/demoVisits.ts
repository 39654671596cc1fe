import { prescriptionInput } from '@loquat/domain/prescriptions/prescription.schema';
import { visitApi } from '@loquat/domain/visits/visit.api';
import { fillPrescription } from '@loquat/server/modules/prescriptions/dispensing.service';
import { callTicket, createTicket } from '@loquat/server/modules/queue/ticket.service';
import { finishVisit } from '@loquat/server/modules/visits/finish.service';
import { startVisit } from '@loquat/server/modules/visits/visit.service';
import { requireFound } from '@loquat/server/shared/errors';
import { addMinutes } from 'date-fns/addMinutes';
import { min } from 'date-fns/min';
import { DEMO_CASES, type DemoCase } from './cases';
import type { DemoClinic } from './demoClinic';

export type VisitStage = 'waiting' | 'called' | 'started' | 'finished' | 'dispensed';

export function pickCyclic<Value>(values: readonly Value[], index: number): Value {
  return requireFound(values[index % values.length]);
}

export function buildPrescription({ itemsByName }: DemoClinic, { formulaName, lines }: DemoCase) {
  return prescriptionInput.parse({
    ...(formulaName
      ? { type: 'herbal', packets: 7, usage: 'One a day, in two parts' }
      : { type: 'western' }),
    lines: lines.map(([name, dose, usage, timesPerDay, days]) => {
      const { id: itemId, unit } = requireFound(itemsByName.get(name));
      return { itemId, unit, dose, usage, timesPerDay, days };
    }),
  });
}

interface DemoVisit {
  patientIndex: number;
  arrivedAt: Date;
  /** How far the patient gets. */
  stage: VisitStage;
  demoCase?: DemoCase;
}

/** Takes one patient through the real services. No step is dated later than `now`. */
export async function simulateVisit(
  demo: DemoClinic,
  now: Date,
  { patientIndex, arrivedAt, stage, demoCase = pickCyclic(DEMO_CASES, patientIndex) }: DemoVisit,
): Promise<void> {
  const patient = pickCyclic(demo.patients, patientIndex);
  const doctor = pickCyclic(demo.doctors, patientIndex);
  const actAfter = (staff: typeof doctor, minutes: number) =>
    demo.actAs(staff, min([now, addMinutes(arrivedAt, minutes)]));

  const ticket = await createTicket(await actAfter(demo.desk, 0), {
    patientId: patient.id,
    doctorId: doctor.id,
  });
  if (stage === 'waiting') return;
  await callTicket(await actAfter(doctor, 11), ticket);
  if (stage === 'called') return;
  const { id } = await startVisit(await actAfter(doctor, 12), { ticketId: ticket.id });
  if (stage === 'started') return;

  const variation = arrivedAt.getDate() % 9;
  const isChronic = demoCase.diagnosis.startsWith('Hypertension');
  const input = visitApi.finish.input.parse({
    ...demoCase,
    id,
    fields: demoCase.tongueAndPulse ? { tongueAndPulse: demoCase.tongueAndPulse } : {},
    vitals: isChronic
      ? { systolic: 130 + variation * 3, diastolic: 80 + variation, bloodSugar: `7.${variation}` }
      : {},
    charges: demo.services
      .slice(0, variation < 2 ? 2 : 1)
      .map((service) => ({ serviceId: service.id, qty: 1 })),
    prescriptions: [buildPrescription(demo, demoCase)],
  });
  const { prescriptions } = await finishVisit(await actAfter(doctor, 19 + variation), input);
  if (stage === 'finished') return;
  for (const prescription of prescriptions) {
    await fillPrescription(await actAfter(demo.pharmacist, 32), { id: prescription.id });
  }
}
