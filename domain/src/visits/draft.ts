import { z } from 'zod';
import { idField, defineIntegerField } from '../common/fields';
import {
  MAX_LINE_COUNT,
  MAX_PRESCRIPTION_COUNT,
  PRESCRIPTION_TYPES,
} from '../prescriptions/prescription.schema';
import { RECORD_FIELDS } from '../templates/recordFields';
import { MAX_RECORD_TEXT_LENGTH } from './record';
import { VITAL_NAMES } from './vitals';

export const MAX_CHARGE_COUNT = 50;

/** A draft holds half-typed values as they are. Only what PostgreSQL cannot store is removed. */
const draftText = z
  .string()
  .max(MAX_RECORD_TEXT_LENGTH)
  .overwrite((text) => text.replace(/[\0\p{Surrogate}]/gu, ''));

const lineDraftSchema = z.object({
  key: idField,
  itemId: idField,
  name: draftText,
  unit: draftText,
  dose: draftText,
  timesPerDay: draftText,
  days: draftText,
  usage: draftText,
});
export type LineDraft = z.infer<typeof lineDraftSchema>;

const prescriptionDraftSchema = z.object({
  key: idField,
  type: z.enum(PRESCRIPTION_TYPES),
  packets: draftText,
  usage: draftText,
  lines: z.array(lineDraftSchema).max(MAX_LINE_COUNT * 2),
});
export type PrescriptionDraft = z.infer<typeof prescriptionDraftSchema>;

const chargeDraftSchema = z.object({
  serviceId: idField,
  title: draftText,
  qty: z.int().min(1).max(1000),
});

/** The list limits exceed those of Finish, so that a draft over them is still saved. */
export const visitDraftSchema = z.object({
  texts: z.partialRecord(z.enum(RECORD_FIELDS), draftText),
  vitals: z.partialRecord(z.enum(VITAL_NAMES), draftText),
  prescriptions: z.array(prescriptionDraftSchema).max(MAX_PRESCRIPTION_COUNT * 2),
  charges: z.array(chargeDraftSchema).max(MAX_CHARGE_COUNT * 2),
  completedFollowUpIds: z.array(idField).max(100),
});
export type VisitDraft = z.infer<typeof visitDraftSchema>;

export const EMPTY_DRAFT: VisitDraft = {
  texts: {},
  vitals: {},
  prescriptions: [],
  charges: [],
  completedFollowUpIds: [],
};

/** The units in which the edits of two devices are merged. */
export const DRAFT_PARTS = [
  ...RECORD_FIELDS,
  ...VITAL_NAMES,
  'prescriptions',
  'charges',
  'completedFollowUpIds',
] as const;
export type DraftPart = (typeof DRAFT_PARTS)[number];

export const draftVersionInput = z.object({
  /** Identifies one device's run of edits to a visit. */
  editorId: idField,
  /** Increases with each edit of that editor. */
  sequence: defineIntegerField(0, 1e9),
  /** The visit's `draftRevision` that the editor started from. */
  baseRevision: defineIntegerField(0, 1e9),
});
export type DraftVersion = z.output<typeof draftVersionInput>;
