import { z } from 'zod';
import { defineEndpoints, idInput, pageInput, definePageOutput } from '../common/endpoint';
import {
  dayField,
  idField,
  defineIntegerField,
  defineNullableField,
  defineTextField,
} from '../common/fields';
import { patientSummarySchema } from '../patients/patient.api';

/** `due` is `overdue` and `today` together. */
export const FOLLOW_UP_GROUPS = ['due', 'overdue', 'today', 'upcoming'] as const;
export type FollowUpGroup = (typeof FOLLOW_UP_GROUPS)[number];

const followUpSchema = z.object({
  id: z.string(),
  patientId: z.string(),
  visitId: z.string().nullable(),
  doctorId: z.string().nullable(),
  doctorName: z.string().nullable(),
  due: z.string(),
  status: z.enum(['due', 'done', 'cancelled']),
  note: z.string(),
  outcome: z.string(),
  repeatDays: z.number().nullable(),
  noAnswerCount: z.number(),
  lastNoAnswerAt: z.string().nullable(),
  closedAt: z.string().nullable(),
  patient: patientSummarySchema,
});
export type FollowUp = z.infer<typeof followUpSchema>;

const outcomeInput = idInput.extend({ outcome: defineTextField(2000).default('') });

export const followUpApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/follow-ups',
    summary: 'List follow-ups: open ones by due day, then closed ones',
    access: 'readClinic',
    input: pageInput.extend({
      patientId: idField.optional(),
      doctorId: idField.optional(),
      group: z.enum(FOLLOW_UP_GROUPS).optional(),
    }),
    output: definePageOutput(followUpSchema),
  },
  create: {
    method: 'post',
    path: '/follow-ups',
    summary: 'Plan a follow-up',
    access: 'editFrontDesk',
    input: z.object({
      patientId: idField,
      due: dayField,
      note: defineTextField(2000),
      visitId: idField.optional(),
      doctorId: defineNullableField(idField).optional(),
      repeatDays: defineNullableField(defineIntegerField(1, 730)).optional(),
    }),
    output: followUpSchema,
  },
  reschedule: {
    method: 'patch',
    path: '/follow-ups/:id',
    summary: 'Move a follow-up to another day',
    access: 'editFrontDesk',
    input: idInput.extend({ due: dayField }),
    output: followUpSchema,
  },
  complete: {
    method: 'post',
    path: '/follow-ups/:id/complete',
    summary: 'Mark a follow-up done, and plan the next if it repeats',
    access: 'editFrontDesk',
    input: outcomeInput,
    output: followUpSchema,
  },
  cancel: {
    method: 'post',
    path: '/follow-ups/:id/cancel',
    summary: 'Cancel a follow-up, which also ends its repetition',
    access: 'editFrontDesk',
    input: outcomeInput,
    output: followUpSchema,
  },
  recordNoAnswer: {
    method: 'post',
    path: '/follow-ups/:id/no-answer',
    summary: 'Record an unanswered call. The follow-up stays open',
    access: 'editFrontDesk',
    input: idInput,
    output: followUpSchema,
  },
});
