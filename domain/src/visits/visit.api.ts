import { z } from 'zod';
import { defineEndpoints, idInput, pageInput, pageOutput } from '../common/endpoint';
import { idField, textField } from '../common/fields';
import { patientSummarySchema } from '../patients/patient.api';
import { prescriptionInput, prescriptionSchema } from '../prescriptions/prescription.schema';

const visitSchema = z.object({
  id: z.string(),
  clinicId: z.string(),
  patientId: z.string(),
  doctorId: z.string(),
  ticketId: z.string(),
  complaint: z.string(),
  diagnosis: z.string(),
  notes: z.string(),
  status: z.enum(['open', 'closed']),
  createdAt: z.string(),
  closedAt: z.string().nullable(),
  ticketNumber: z.number(),
  doctorName: z.string(),
  patient: patientSummarySchema,
  prescriptions: z.array(prescriptionSchema),
});
export type Visit = z.infer<typeof visitSchema>;

export const visitApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/visits',
    summary: 'List visits, newest first',
    access: 'readVisits',
    input: pageInput.extend({ patientId: idField.optional() }),
    output: pageOutput(visitSchema),
  },
  get: {
    method: 'get',
    path: '/visits/:id',
    summary: 'Read a visit with its prescriptions',
    access: 'readVisits',
    input: idInput,
    output: visitSchema,
  },
  start: {
    method: 'post',
    path: '/visits',
    summary: 'Open a visit from a waiting or called ticket',
    access: 'writeVisits',
    input: z.object({ ticketId: idField }),
    output: visitSchema,
  },
  finish: {
    method: 'post',
    path: '/visits/:id/finish',
    summary: 'Close a visit and its ticket, and send its prescriptions to the pharmacy',
    access: 'writeVisits',
    input: idInput.extend({
      complaint: textField(2000),
      diagnosis: textField(2000),
      notes: textField(20_000).default(''),
      prescriptions: z.array(prescriptionInput).max(20).default([]),
    }),
    output: visitSchema,
  },
});
