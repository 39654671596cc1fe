import type { DoctorSchedule } from '@loquat/domain/appointments/appointment.api';
import { getClinicDay } from '@loquat/domain/clinic/clinicDay';
import { shiftDay, type Day } from '@loquat/domain/common/days';
import type { BookingRequest } from '@loquat/domain/storefront/storefront.api';
import { subMinutes } from 'date-fns/subMinutes';
import type { ClinicContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { consumeRateLimits } from '../../shared/rateLimits';
import { generateToken } from '../../shared/secrets';
import { findRecentRequest, insertAppointment } from '../appointments/appointment.model';
import { lockDoctorCalendar } from '../appointments/appointment.service';
import { buildDaySlots, listSchedules } from '../appointments/schedule.service';
import { lockPatientForShare, updatePatientRow } from '../patients/patient.model';
import { createPatient, findPatientMatches } from '../patients/patient.service';

export const BOOKABLE_DAY_COUNT = 14;
const MAX_DAILY_REQUESTS_PER_PHONE = 5;
const RESUBMISSION_WINDOW_MINUTES = 5;

type OnlineRequest = BookingRequest & {
  source: 'storefront' | 'channel';
  channelOpenId?: string;
  webhookId?: string;
};

export async function listPublicSchedules(context: ClinicContext): Promise<DoctorSchedule[]> {
  return (await listSchedules(context)).items.filter((schedule) => schedule.isPublic);
}

async function listOfferedSlots(context: ClinicContext, schedule: DoctorSchedule, day: Day) {
  if (day >= shiftDay(context.today, BOOKABLE_DAY_COUNT)) return [];
  return (await buildDaySlots(context, schedule, day)).filter((slot) => slot.inHours && !slot.past);
}

export async function listFreeSlots(context: ClinicContext, schedule: DoctorSchedule, day: Day) {
  const slots = await listOfferedSlots(context, schedule, day);
  return slots
    .filter((slot) => slot.heldBy.length === 0)
    .map(({ start, end, time }) => ({ start, end, time }));
}

/** Joins an existing patient only when both the name and the phone match. */
async function findOrCreatePatient(
  context: ClinicContext,
  { name, phone, channelOpenId }: OnlineRequest,
) {
  const [match] = (await findPatientMatches(context, { name, phone })).duplicates;
  if (!match) return createPatient(context, { name, phone, channelOpenId, gender: 'unknown' });
  const patient = requireFound(await lockPatientForShare(context, match.id));
  if (!channelOpenId || patient.channelOpenId) return patient;
  return updatePatientRow(context, patient.id, { channelOpenId });
}

/** `context.db` must be a transaction. */
export async function requestAppointment(context: ClinicContext, request: OnlineRequest) {
  const { doctorId, start, phone, reason, source, webhookId } = request;
  const schedules = await listPublicSchedules(context);
  const schedule = schedules.find((candidate) => candidate.doctorId === doctorId);
  if (!schedule) throw new DomainError('SLOT_NOT_OFFERED');

  await consumeRateLimits(context, [
    {
      key: `booking-phone:${context.clinic.id}:${phone}`,
      maxCount: MAX_DAILY_REQUESTS_PER_PHONE,
      windowSeconds: 86_400,
    },
  ]);
  const patient = await findOrCreatePatient(context, request);

  await lockDoctorCalendar(context, doctorId);
  // A form submitted twice. The window is short, because the answer holds the link that cancels.
  const since = subMinutes(context.now, RESUBMISSION_WINDOW_MINUTES);
  const filter = { patientId: patient.id, doctorId, start, source };
  const earlierRequest = !webhookId && (await findRecentRequest(context, filter, since));
  if (earlierRequest) return earlierRequest;

  const day = getClinicDay(start, context.clinic.timeZone);
  const slot = (await listOfferedSlots(context, schedule, day)).find(
    (offer) => offer.start === start,
  );
  if (!slot) throw new DomainError('SLOT_NOT_OFFERED');
  if (slot.heldBy.length > 0) throw new DomainError('SLOT_TAKEN');

  return insertAppointment(context, {
    patientId: patient.id,
    doctorId,
    start,
    end: slot.end,
    reason,
    source,
    webhookId,
    status: 'requested',
    statusToken: generateToken(),
  });
}
