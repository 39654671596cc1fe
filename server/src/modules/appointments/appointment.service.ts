import type { Appointment, appointmentApi } from '@loquat/domain/appointments/appointment.api';
import { getClinicDay, toInstantRange } from '@loquat/domain/clinic/clinicDay';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import type { Period } from '@loquat/domain/common/period';
import { subMinutes } from 'date-fns/subMinutes';
import { lockKey } from '../../db/queries';
import type { ClinicContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { lockPatientForShare } from '../patients/patient.model';
import { findActiveTicket } from '../queue/ticket.model';
import { createTicket } from '../queue/ticket.service';
import { getActiveDoctor } from '../staff/staff.service';
import {
  findAppointment,
  findTodaysBooking,
  insertAppointment,
  lockAppointment,
  markNoShows,
  selectAppointments,
  updateAppointmentRow,
} from './appointment.model';

const NO_SHOW_AFTER_MINUTES = 30;
const OPEN_STATUSES: Appointment['status'][] = ['requested', 'confirmed', 'no_show'];

async function lockInStatus(context: ClinicContext, id: string, statuses: Appointment['status'][]) {
  const appointment = requireFound(await lockAppointment(context, id));
  if (!statuses.includes(appointment.status)) throw new DomainError('APPOINTMENT_STATUS_CONFLICT');
  return appointment;
}

/** Unserialized writes under the exclusion constraint can deadlock instead of conflicting. */
export async function lockDoctorCalendar(context: ClinicContext, doctorId: string): Promise<void> {
  await getActiveDoctor(context, doctorId);
  await lockKey(context.db, `calendar:${doctorId}`);
}

export async function listAppointments(context: ClinicContext, period: Period) {
  const { start, end } = toInstantRange(period, context.clinic.timeZone);
  const [items, newNoShows] = await Promise.all([
    selectAppointments(context, start, end),
    markNoShows(context, subMinutes(context.now, NO_SHOW_AFTER_MINUTES).toISOString()),
  ]);
  return { items: newNoShows.length > 0 ? await selectAppointments(context, start, end) : items };
}

export async function createAppointment(
  context: ClinicContext,
  input: ParsedInput<typeof appointmentApi.create>,
) {
  requireFound(await lockPatientForShare(context, input.patientId));
  await lockDoctorCalendar(context, input.doctorId);
  const { id } = await insertAppointment(context, {
    ...input,
    source: 'desk',
    status: 'confirmed',
  });
  return findAppointment(context, id);
}

export async function rescheduleAppointment(
  context: ClinicContext,
  { id, ...slot }: ParsedInput<typeof appointmentApi.reschedule>,
) {
  await lockInStatus(context, id, OPEN_STATUSES);
  await lockDoctorCalendar(context, slot.doctorId);
  await updateAppointmentRow(context, id, { ...slot, status: 'confirmed' });
  return findAppointment(context, id);
}

export async function confirmAppointment(context: ClinicContext, { id }: { id: string }) {
  const { doctorId } = await lockInStatus(context, id, ['requested', 'confirmed']);
  await lockDoctorCalendar(context, doctorId);
  await updateAppointmentRow(context, id, { status: 'confirmed' });
  return findAppointment(context, id);
}

export async function markAppointmentCancelled(context: ClinicContext, { id }: { id: string }) {
  await lockInStatus(context, id, [...OPEN_STATUSES, 'cancelled']);
  await updateAppointmentRow(context, id, { status: 'cancelled' });
  return findAppointment(context, id);
}

export async function markAppointmentArrived(context: ClinicContext, { id }: { id: string }) {
  const { status, start, patientId, doctorId } = await lockInStatus(context, id, [
    ...OPEN_STATUSES,
    'arrived',
  ]);
  let ticket = await findActiveTicket(context, patientId, doctorId);
  if (status !== 'arrived') {
    const isOnBookedDay = getClinicDay(start, context.clinic.timeZone) === context.today;
    const holdsSlot = status === 'confirmed' && isOnBookedDay;
    await updateAppointmentRow(context, id, { status: 'arrived', holdsSlot });
    ticket ??= await createTicket(context, { patientId, doctorId, appointmentId: id });
  }
  const appointment = requireFound(await findAppointment(context, id));
  return { ...appointment, ticketNumber: ticket?.number ?? null };
}

/** A walk-in who has a booking with that doctor today has arrived for it. */
export async function registerWalkIn(
  context: ClinicContext,
  input: { patientId: string; doctorId: string },
) {
  const booking = await findTodaysBooking(context, input, OPEN_STATUSES);
  if (!booking) return createTicket(context, input);
  await markAppointmentArrived(context, booking);
  return findActiveTicket(context, input.patientId, input.doctorId);
}
