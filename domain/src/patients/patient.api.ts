import { z } from 'zod';
import { defineEndpoints, idInput, pageInput, definePageOutput } from '../common/endpoint';
import {
  dayField,
  idField,
  instantField,
  defineIntegerField,
  defineNullableField,
  phoneField,
  defineRequiredTextField,
  searchField,
  defineTextField,
} from '../common/fields';

export const GENDERS = ['male', 'female', 'unknown'] as const;
export type Gender = (typeof GENDERS)[number];

export const MAX_NOTE_LENGTH = 20_000;

/** The fields that other records embed to identify their patient. */
export const patientSummarySchema = z.object({
  id: z.string(),
  recordNumber: z.number(),
  name: z.string(),
  phone: z.string().nullable(),
  gender: z.enum(GENDERS),
  birthDate: z.string().nullable(),
  allergies: z.string(),
});
export type PatientSummary = z.infer<typeof patientSummarySchema>;

const patientSchema = patientSummarySchema.extend({
  clinicId: z.string(),
  /** True when `birthDate` was derived from an age. */
  birthDateEstimated: z.boolean(),
  address: z.string(),
  insuranceNumber: z.string(),
  channelOpenId: z.string().nullable(),
  version: z.number(),
  createdAt: z.string(),
  deletedAt: z.string().nullable(),
});
export type Patient = z.infer<typeof patientSchema>;

const patientDetailSchema = patientSchema.extend({
  lastVisitAt: z.string().nullable(),
  nextAppointmentAt: z.string().nullable(),
  nextFollowUpDue: z.string().nullable(),
});
export type PatientDetail = z.infer<typeof patientDetailSchema>;

export const patientInput = z.object({
  name: defineRequiredTextField(100),
  gender: z.enum(GENDERS),
  phone: defineNullableField(phoneField).optional(),
  birthDate: defineNullableField(dayField).optional(),
  /** Used when `birthDate` is unknown. */
  ageYears: defineNullableField(defineIntegerField(0, 120)).optional(),
  allergies: defineTextField(2000).optional(),
  address: defineTextField(200).optional(),
  insuranceNumber: defineTextField(40).optional(),
});
export type PatientInput = z.output<typeof patientInput>;

const deletionImpactSchema = z.object({
  openVisits: z.number(),
  tickets: z.number(),
  appointments: z.number(),
  followUps: z.number(),
  pendingPrescriptions: z.number(),
});
export type DeletionImpact = z.infer<typeof deletionImpactSchema>;

const noteSchema = z.object({
  id: z.string(),
  patientId: z.string(),
  text: z.string(),
  authorName: z.string(),
  createdAt: z.string(),
});

export const patientApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/patients',
    summary: 'Search patients by name, pinyin, phone or record number',
    access: 'readClinic',
    input: pageInput.extend({ q: searchField.optional() }),
    output: definePageOutput(patientSchema),
  },
  listDeleted: {
    method: 'get',
    path: '/patients/deleted',
    summary: 'List the deleted patients that can be restored',
    access: 'administerClinic',
    input: pageInput,
    output: definePageOutput(patientSchema),
  },
  findMatches: {
    method: 'get',
    path: '/patients/matches',
    summary: 'Find likely duplicates, and relatives on the same phone',
    access: 'readClinic',
    input: patientInput.pick({ name: true, phone: true, birthDate: true }),
    output: z.object({ duplicates: z.array(patientSchema), relatives: z.array(patientSchema) }),
  },
  get: {
    method: 'get',
    path: '/patients/:id',
    summary: "Read a patient's profile",
    access: 'readClinic',
    input: idInput,
    output: patientDetailSchema,
  },
  create: {
    method: 'post',
    path: '/patients',
    summary: 'Add a patient',
    access: 'editFrontDesk',
    input: patientInput,
    output: patientSchema,
  },
  update: {
    method: 'patch',
    path: '/patients/:id',
    summary: 'Change a profile. With `version`, refuses if it has changed since that version',
    access: 'editFrontDesk',
    input: patientInput
      .partial()
      .extend({ id: idField, version: defineIntegerField(1, 1e9).optional() }),
    output: patientSchema,
  },
  getDeletionImpact: {
    method: 'get',
    path: '/patients/:id/deletion-impact',
    summary: 'Count what deleting the patient would cancel',
    access: 'editFrontDesk',
    input: idInput,
    output: deletionImpactSchema,
  },
  delete: {
    method: 'delete',
    path: '/patients/:id',
    summary: 'Soft-delete a patient and cancel their open work',
    access: 'editFrontDesk',
    input: idInput,
    output: patientSchema,
  },
  restore: {
    method: 'post',
    path: '/patients/:id/restore',
    summary: 'Restore a deleted patient',
    access: 'administerClinic',
    input: idInput,
    output: patientSchema,
  },
  merge: {
    method: 'post',
    path: '/patients/:id/merge',
    summary: "Move all of a duplicate's records to this patient",
    access: 'administerClinic',
    input: idInput.extend({ duplicateId: idField }),
    output: patientSchema,
  },
  listNotes: {
    method: 'get',
    path: '/patients/:id/notes',
    summary: "List a patient's notes, newest first",
    access: 'readClinic',
    input: pageInput.extend({ id: idField }),
    output: definePageOutput(noteSchema),
  },
  addNote: {
    method: 'post',
    path: '/patients/:id/notes',
    summary: 'Add a note. A repeated `clientNoteId` adds no second note',
    access: 'addPatientNotes',
    input: idInput.extend({
      text: defineRequiredTextField(MAX_NOTE_LENGTH),
      clientNoteId: idField.optional(),
      writtenAt: instantField.optional(),
    }),
    output: noteSchema,
  },
});
