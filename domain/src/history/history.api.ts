import { z } from 'zod';
import { defineEndpoints, pageInput, definePageOutput } from '../common/endpoint';
import { idField } from '../common/fields';

export const HISTORY_ENTITIES = ['patient', 'visit', 'prescription', 'staff', 'setting'] as const;
export type HistoryEntity = (typeof HISTORY_ENTITIES)[number];

const fieldValuesSchema = z.record(z.string(), z.unknown());

const historyEntrySchema = z.object({
  id: z.number(),
  entity: z.enum(HISTORY_ENTITIES),
  /** The patient or staff member whom the change concerns. */
  subjectName: z.string().nullable(),
  /** Null when no staff member acted, as in an online booking. */
  actorName: z.string().nullable(),
  at: z.string(),
  /** The changed fields only. Null when the record was created. */
  before: fieldValuesSchema.nullable(),
  after: fieldValuesSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/history',
    summary: 'List recorded changes, newest first',
    access: 'administerClinic',
    input: pageInput.extend({
      patientId: idField.optional(),
      entity: z.enum(HISTORY_ENTITIES).optional(),
    }),
    output: definePageOutput(historyEntrySchema),
  },
});
