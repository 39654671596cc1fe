import { getClinicDay } from '@loquat/domain/clinic/clinicDay';
import { shiftDay } from '@loquat/domain/common/days';
import type { Database } from '@loquat/server/db/connection';
import { runInTransaction } from '@loquat/server/db/transaction';
import { insertAppointment } from '@loquat/server/modules/appointments/appointment.model';
import { findUserByPhone } from '@loquat/server/modules/auth/session.model';
import { createFollowUp } from '@loquat/server/modules/follow-ups/followUp.service';
import { addNote } from '@loquat/server/modules/patients/patientNote.service';
import { createFormula } from '@loquat/server/modules/prescriptions/formula.service';
import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { DEMO_CASES, SHORT_CASE } from './cases';
import { createDemoClinic, HISTORY_DAY_COUNT, type DemoClinic } from './demoClinic';
import { buildPrescription, pickCyclic, simulateVisit, type VisitStage } from './demoVisits';
import { DEMO_STAFF } from './staff';

const SHORT_PATIENT_INDEX = 3;

// prettier-ignore
const TODAYS_VISITS: [patientIndex: number, minutesAgo: number, stage: VisitStage][] = [
  [20, 110, 'dispensed'], [21, 95, 'dispensed'], [22, 80, 'dispensed'], [23, 66, 'dispensed'],
  [1, 40, 'finished'], [SHORT_PATIENT_INDEX, 36, 'finished'], [18, 32, 'finished'],
  [2, 22, 'started'], [5, 20, 'started'], [0, 12, 'called'], [11, 12, 'called'],
  [4, 9, 'waiting'], [15, 7, 'waiting'], [6, 6, 'waiting'], [13, 4, 'waiting'], [10, 1, 'waiting'],
];

const BOOKINGS = [
  { patientIndex: 8, reason: 'blood pressure review', source: 'desk' },
  { patientIndex: 16, reason: 'sore throat', source: 'channel' },
  { patientIndex: 17, reason: 'stomach ache', source: 'storefront' },
  { patientIndex: 19, reason: 'acupuncture', source: 'desk' },
  { patientIndex: 12, reason: 'poor sleep', source: 'desk' },
] as const;

const FOLLOW_UPS = [
  { patientIndex: 14, dayOffset: -2, note: 'Home blood pressure readings', repeatDays: 30 },
  { patientIndex: 0, dayOffset: 0, note: 'Is she sleeping better?' },
  { patientIndex: 7, dayOffset: 0, note: 'Has the cough cleared?' },
  { patientIndex: 8, dayOffset: 6, note: 'Fasting blood sugar', repeatDays: 30 },
];

async function seedVisits(demo: DemoClinic, now: Date): Promise<void> {
  let patientIndex = 0;
  for (let dayOffset = 1 - HISTORY_DAY_COUNT; dayOffset < 0; dayOffset++) {
    const visitCount = 2 + ((dayOffset * dayOffset) % 5);
    for (let index = 0; index < visitCount; index++) {
      const arrivedAt = addMinutes(demo.getInstant(dayOffset, '09:00'), index * 35);
      await simulateVisit(demo, now, {
        patientIndex: patientIndex++,
        arrivedAt,
        stage: 'dispensed',
      });
    }
  }
  for (const [index, minutesAgo, stage] of TODAYS_VISITS) {
    const arrivedAt = max([demo.getInstant(0, '00:00'), addMinutes(now, -minutesAgo)]);
    const demoCase = index === SHORT_PATIENT_INDEX ? SHORT_CASE : undefined;
    await simulateVisit(demo, now, { patientIndex: index, arrivedAt, stage, demoCase });
  }
}

async function seedPlans(demo: DemoClinic, now: Date): Promise<void> {
  const context = await demo.actAs(demo.desk, now);
  const getParties = (index: number) => ({
    patientId: pickCyclic(demo.patients, index).id,
    doctorId: pickCyclic(demo.doctors, index).id,
  });

  for (const [index, { patientIndex, ...booking }] of BOOKINGS.entries()) {
    const start = addMinutes(roundToNearestMinutes(now, { nearestTo: 15 }), 15 + index * 15);
    const status = booking.source === 'desk' ? 'confirmed' : 'requested';
    await insertAppointment(context, {
      ...getParties(patientIndex),
      ...booking,
      status,
      start,
      end: addMinutes(start, 15),
    });
  }
  for (const { patientIndex, dayOffset, ...plan } of FOLLOW_UPS) {
    await createFollowUp(context, {
      ...getParties(patientIndex),
      ...plan,
      due: shiftDay(demo.today, dayOffset),
    });
  }
  await addNote(context, {
    id: getParties(0).patientId,
    text: 'Prefers morning appointments. Her daughter collects the herbs.',
  });
}

async function seedFormulas(demo: DemoClinic): Promise<void> {
  for (const doctor of demo.doctors) {
    for (const demoCase of DEMO_CASES) {
      if (!demoCase.formulaName) continue;
      await createFormula(await demo.actAs(doctor), {
        name: demoCase.formulaName,
        prescription: buildPrescription(demo, demoCase),
      });
    }
  }
}

/** Adds the demo clinic, whole or not at all, unless it exists. */
export async function seedDemoClinic(
  database: Database,
  now: Date,
  timeZone: string,
): Promise<void> {
  await runInTransaction({ db: database, now }, async ({ db }) => {
    if (await findUserByPhone({ db, now }, DEMO_STAFF[0].phone)) return;
    const demo = await createDemoClinic(db, getClinicDay(now, timeZone), timeZone);
    await seedVisits(demo, now);
    await seedPlans(demo, now);
    await seedFormulas(demo);
  });
}
