import { z } from 'zod';
import { defineEndpoints, emptyInput, idInput, defineListOutput } from '../common/endpoint';
import { idField } from '../common/fields';
import { patientSummarySchema } from '../patients/patient.api';

const ticketSchema = z.object({
  id: z.string(),
  clinicId: z.string(),
  appointmentId: z.string().nullable(),
  patientId: z.string(),
  doctorId: z.string(),
  date: z.string(),
  number: z.number(),
  /** `skipped` means that the patient left. The Skip action returns a ticket to `waiting`. */
  status: z.enum(['waiting', 'called', 'in_consult', 'done', 'skipped']),
  createdAt: z.string(),
  calledAt: z.string().nullable(),
  /** The booked time as `HH:mm`. Null for a walk-in. */
  bookedTime: z.string().nullable(),
  visitId: z.string().nullable(),
  visitStartedAt: z.string().nullable(),
  visitClosedAt: z.string().nullable(),
  patient: patientSummarySchema,
});
export type Ticket = z.infer<typeof ticketSchema>;
export type TicketStatus = Ticket['status'];

export const ticketApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/tickets',
    summary: "List today's tickets in queue order, with consultations left open on earlier days",
    access: 'readClinic',
    input: emptyInput,
    output: defineListOutput(ticketSchema),
  },
  create: {
    method: 'post',
    path: '/tickets',
    summary: 'Register a walk-in',
    access: 'editFrontDesk',
    input: z.object({ patientId: idField, doctorId: idField }),
    output: ticketSchema,
  },
  callNext: {
    method: 'post',
    path: '/tickets/call-next',
    summary: "Call the doctor's first waiting ticket",
    access: 'editFrontDesk',
    input: z.object({ doctorId: idField }),
    output: ticketSchema,
  },
  call: {
    method: 'post',
    path: '/tickets/:id/call',
    summary: 'Call a ticket again, or out of turn',
    access: 'editFrontDesk',
    input: idInput,
    output: ticketSchema,
  },
  move: {
    method: 'post',
    path: '/tickets/:id/move',
    summary: "Move a ticket to another doctor's queue, keeping its arrival order",
    access: 'editFrontDesk',
    input: idInput.extend({ doctorId: idField }),
    output: ticketSchema,
  },
  markLeft: {
    method: 'post',
    path: '/tickets/:id/leave',
    summary: 'Record that the patient left',
    access: 'editFrontDesk',
    input: idInput,
    output: ticketSchema,
  },
  skip: {
    method: 'post',
    path: '/tickets/:id/skip',
    summary: 'Move a ticket to the end of the queue',
    access: 'editFrontDesk',
    input: idInput,
    output: ticketSchema,
  },
});
