import { z } from 'zod';
import {
  defineEndpoints,
  emptyInput,
  idInput,
  defineListOutput,
  pageInput,
  definePageOutput,
} from '../common/endpoint';
import { dayField, idField, instantField, defineTextField } from '../common/fields';
import { limitPeriod, periodInput } from '../common/period';
import { withMessage } from '../common/validationMessages';
import { patientSummarySchema } from '../patients/patient.api';
import { scheduleInput } from './schedule';

const MAX_DURATION_MS = 8 * 60 * 60 * 1000;

const appointmentSchema = z.object({
  id: z.string(),
  clinicId: z.string(),
  patientId: z.string(),
  doctorId: z.string(),
  start: z.string(),
  end: z.string(),
  source: z.enum(['channel', 'storefront', 'desk']),
  reason: z.string(),
  status: z.enum(['requested', 'confirmed', 'arrived', 'cancelled', 'no_show']),
  /** `start` on the clinic's wall clock. */
  day: z.string(),
  time: z.string(),
  doctorName: z.string(),
  patient: patientSummarySchema,
});
export type Appointment = z.infer<typeof appointmentSchema>;

/** True while the patient is still expected. */
export function isAwaited({ status }: Pick<Appointment, 'status'>): boolean {
  return status === 'requested' || status === 'confirmed';
}

const slotSchema = z.object({
  start: z.string(),
  end: z.string(),
  time: z.string(),
  inHours: z.boolean(),
  past: z.boolean(),
  /** The appointments that hold this slot. */
  heldBy: z.array(z.string()),
});
export type Slot = z.infer<typeof slotSchema>;

const doctorScheduleSchema = z.object({
  doctorId: z.string(),
  doctorName: z.string(),
  weeklyHours: z.array(z.array(z.object({ start: z.string(), end: z.string() }))),
  slotMinutes: z.number(),
  daysOff: z.array(z.string()),
  isPublic: z.boolean(),
});
export type DoctorSchedule = z.infer<typeof doctorScheduleSchema>;

const slotInput = z.object({ doctorId: idField, start: instantField, end: instantField }).refine(
  ({ start, end }) => start < end && Date.parse(end) - Date.parse(start) <= MAX_DURATION_MS,
  withMessage(
    {
      en: 'Must be after the start, by 8 hours at most.',
      zh: '须晚于开始时间，且不超过 8 小时。',
    },
    ['end'],
  ),
);

export const appointmentApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/appointments',
    summary: 'List the appointments of some clinic days, after marking no-shows',
    access: 'readClinic',
    input: periodInput.superRefine(limitPeriod(62)),
    output: defineListOutput(appointmentSchema),
  },
  listRequests: {
    method: 'get',
    path: '/appointments/requests',
    summary: 'List the open requests of any day',
    access: 'readClinic',
    input: pageInput,
    output: definePageOutput(appointmentSchema),
  },
  listSlots: {
    method: 'get',
    path: '/appointments/slots',
    summary: "List a doctor's slots of one day, inside and outside their hours",
    access: 'readClinic',
    input: z.object({ doctorId: idField, day: dayField }),
    output: defineListOutput(slotSchema),
  },
  create: {
    method: 'post',
    path: '/appointments',
    summary: 'Book a confirmed appointment',
    access: 'editFrontDesk',
    input: slotInput.safeExtend({ patientId: idField, reason: defineTextField(500).default('') }),
    output: appointmentSchema,
  },
  reschedule: {
    method: 'patch',
    path: '/appointments/:id',
    summary: 'Move an appointment to another slot, which confirms it',
    access: 'editFrontDesk',
    input: slotInput.safeExtend(idInput.shape),
    output: appointmentSchema,
  },
  confirm: {
    method: 'post',
    path: '/appointments/:id/confirm',
    summary: 'Confirm a request',
    access: 'editFrontDesk',
    input: idInput,
    output: appointmentSchema,
  },
  cancel: {
    method: 'post',
    path: '/appointments/:id/cancel',
    summary: 'Cancel an appointment',
    access: 'editFrontDesk',
    input: idInput,
    output: appointmentSchema,
  },
  markArrived: {
    method: 'post',
    path: '/appointments/:id/arrive',
    summary: "Mark the patient arrived, and add them to today's queue",
    access: 'editFrontDesk',
    input: idInput,
    output: appointmentSchema.extend({ ticketNumber: z.number().nullable() }),
  },
  listSchedules: {
    method: 'get',
    path: '/schedules',
    summary: "List the active doctors' hours",
    access: 'readClinic',
    input: emptyInput,
    output: defineListOutput(doctorScheduleSchema),
  },
  updateSchedule: {
    method: 'patch',
    path: '/schedules/:doctorId',
    summary: "Change a doctor's hours, slot length, days off or public visibility",
    access: 'administerClinic',
    input: scheduleInput.partial().extend({ doctorId: idField }),
    output: doctorScheduleSchema,
  },
});
