import { z } from 'zod';
import {
  defineEndpoints,
  htmlOutput,
  idInput,
  languageInput,
  pageInput,
  definePageOutput,
} from '../common/endpoint';
import {
  idField,
  defineIntegerField,
  definePositiveDecimalField,
  defineRequiredTextField,
} from '../common/fields';
import { patientSummarySchema } from '../patients/patient.api';
import {
  confirmedWarningsField,
  MAX_PRESCRIPTION_COUNT,
  prescriptionInput,
  prescriptionSchema,
} from '../prescriptions/prescription.schema';
import { DRAFT_PARTS, draftVersionInput, MAX_CHARGE_COUNT, visitDraftSchema } from './draft';
import { MAX_RECORD_TEXT_LENGTH, recordInput } from './record';
import { VITAL_NAMES, vitalsInput } from './vitals';

/** Cancelled prescriptions are excluded. */
export const visitTotalSchema = z.object({
  prescriptionTotal: z.string(),
  chargeTotal: z.string(),
  total: z.string(),
});

const chargeSchema = z.object({
  serviceId: z.string(),
  title: z.string(),
  price: z.string(),
  qty: z.string(),
  amount: z.string(),
});
export type Charge = z.infer<typeof chargeSchema>;

const chargeInput = z.object({ serviceId: idField, qty: definePositiveDecimalField(3, 1000) });

const addendumSchema = z.object({
  id: z.string(),
  text: z.string(),
  /** `draft` marks text that conflicted with another device's. */
  source: z.enum(['correction', 'draft']),
  authorName: z.string(),
  createdAt: z.string(),
});
export type Addendum = z.infer<typeof addendumSchema>;

/** The part of a visit that every role may read. */
const visitHeaderSchema = z.object({
  id: z.string(),
  clinicId: z.string(),
  patientId: z.string(),
  doctorId: z.string(),
  ticketId: z.string(),
  status: z.enum(['open', 'closed']),
  date: z.string(),
  createdAt: z.string(),
  closedAt: z.string().nullable(),
  ticketNumber: z.number(),
  doctorName: z.string(),
  patient: patientSummarySchema,
});

const visitSchema = visitHeaderSchema.extend({
  ...recordInput.shape,
  vitals: z.partialRecord(z.enum(VITAL_NAMES), z.string().nullable()),
  prescriptions: z.array(prescriptionSchema),
  charges: z.array(chargeSchema),
  addenda: z.array(addendumSchema),
});
export type Visit = z.infer<typeof visitSchema>;

const savedDraftSchema = z.object({
  draft: visitDraftSchema.nullable(),
  draftRevision: z.number(),
});
export type SavedDraft = z.infer<typeof savedDraftSchema>;

const visitDetailSchema = visitSchema.extend({
  ...savedDraftSchema.shape,
  visitNumber: z.number(),
});
export type VisitDetail = z.infer<typeof visitDetailSchema>;

const patientPageInput = pageInput.extend({ patientId: idField.optional() });
const printInput = languageInput.extend({ id: idField });

export const visitApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/visits',
    summary: 'List visits with their records, newest first',
    access: 'readVisits',
    input: patientPageInput,
    output: definePageOutput(visitSchema),
  },
  listTotals: {
    method: 'get',
    path: '/visit-totals',
    summary: "List a patient's visits, or today's, with their totals and without their records",
    access: 'readClinic',
    input: patientPageInput,
    output: definePageOutput(visitHeaderSchema.extend({ total: z.string() })),
  },
  get: {
    method: 'get',
    path: '/visits/:id',
    summary: 'Read a visit with its draft',
    access: 'readVisits',
    input: idInput,
    output: visitDetailSchema,
  },
  start: {
    method: 'post',
    path: '/visits',
    summary: 'Open a visit from a waiting or called ticket',
    access: 'writeVisits',
    input: z.object({ ticketId: idField }),
    output: visitSchema,
  },
  saveDraft: {
    method: 'put',
    path: '/visits/:id/draft',
    summary: 'Merge edits into the draft. Content that is displaced becomes an addendum',
    access: 'writeVisits',
    input: languageInput.extend({
      id: idField,
      version: draftVersionInput,
      draft: visitDraftSchema,
      changedParts: z
        .array(z.enum(DRAFT_PARTS))
        .max(DRAFT_PARTS.length)
        .default([...DRAFT_PARTS]),
      /** The time since the last edit. A duration, because devices' clocks differ. */
      ageMs: defineIntegerField(0, 1e12).default(0),
    }),
    output: savedDraftSchema.extend({ outcome: z.enum(['saved', 'superseded', 'conflict']) }),
  },
  finish: {
    method: 'post',
    path: '/visits/:id/finish',
    summary: 'Close a visit and its ticket, and send its prescriptions to the pharmacy',
    access: 'writeVisits',
    input: recordInput.extend({
      ...languageInput.shape,
      id: idField,
      vitals: vitalsInput.default({}),
      prescriptions: z.array(prescriptionInput).max(MAX_PRESCRIPTION_COUNT).default([]),
      charges: z.array(chargeInput).max(MAX_CHARGE_COUNT).default([]),
      confirmedWarnings: confirmedWarningsField,
      completedFollowUpIds: z.array(idField).max(100).default([]),
      draftVersion: draftVersionInput.optional(),
      /** The allergy text that the doctor saw. Finish is refused if it has changed. */
      shownAllergies: z.string().max(MAX_RECORD_TEXT_LENGTH).optional(),
    }),
    output: visitSchema,
  },
  abandon: {
    method: 'post',
    path: '/visits/:id/abandon',
    summary: "Return an empty visit's patient to the queue, or close a former doctor's visit",
    access: 'readVisits',
    input: languageInput.extend({ id: idField }),
    output: z.null(),
  },
  addAddendum: {
    method: 'post',
    path: '/visits/:id/addenda',
    summary: 'Correct a visit by adding text to it',
    access: 'writeVisits',
    input: idInput.extend({ text: defineRequiredTextField(MAX_RECORD_TEXT_LENGTH) }),
    output: addendumSchema,
  },
  printRecord: {
    method: 'get',
    path: '/visits/:id/print',
    summary: "Render the visit's record",
    access: 'readVisits',
    input: printInput,
    output: htmlOutput,
  },
  printBill: {
    method: 'get',
    path: '/visits/:id/bill',
    summary: "Render the visit's itemised bill",
    access: 'readPrescriptions',
    input: printInput,
    output: htmlOutput,
  },
});
