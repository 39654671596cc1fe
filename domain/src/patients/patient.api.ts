import { z } from 'zod';
import { defineEndpoints, idInput, pageInput, pageOutput } from '../common/endpoint';
import {
  dayField,
  nullableField,
  phoneField,
  requiredTextField,
  searchField,
  textField,
} from '../common/fields';

export const GENDERS = ['male', 'female', 'unknown'] as const;
export type Gender = (typeof GENDERS)[number];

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
  channelOpenId: z.string().nullable(),
  createdAt: z.string(),
  deletedAt: z.string().nullable(),
});
export type Patient = z.infer<typeof patientSchema>;

export const patientApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/patients',
    summary: 'Search patients by name, pinyin, phone or record number',
    access: 'readClinic',
    input: pageInput.extend({ q: searchField.optional() }),
    output: pageOutput(patientSchema),
  },
  get: {
    method: 'get',
    path: '/patients/:id',
    summary: "Read a patient's profile",
    access: 'readClinic',
    input: idInput,
    output: patientSchema,
  },
  create: {
    method: 'post',
    path: '/patients',
    summary: 'Add a patient',
    access: 'editFrontDesk',
    input: z.object({
      name: requiredTextField(100),
      gender: z.enum(GENDERS),
      phone: nullableField(phoneField).optional(),
      birthDate: nullableField(dayField).optional(),
      allergies: textField(2000).optional(),
    }),
    output: patientSchema,
  },
});
