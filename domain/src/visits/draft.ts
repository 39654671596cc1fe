import { z } from 'zod';
import { idField, integerField } from '../common/fields';
import type { Language } from '../common/language';
import {
  MAX_LINE_COUNT,
  MAX_PRESCRIPTION_COUNT,
  PRESCRIPTION_TYPES,
} from '../prescriptions/prescription.schema';
import { RECORD_FIELDS, RECORD_LABELS } from '../templates/recordFields';
import { listRecordEntries, MAX_RECORD_TEXT_LENGTH, type RecordTexts } from './record';
import { formatVitals, VITAL_NAMES, type Vitals } from './vitals';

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

export const draftVersionInput = z.object({
  /** Identifies one device's run of edits to a visit. */
  editorId: idField,
  /** Increases with each edit of that editor. */
  sequence: integerField(0, 1e9),
  /** The visit's `draftRevision` that the editor started from. */
  baseRevision: integerField(0, 1e9),
});
export type DraftVersion = z.output<typeof draftVersionInput>;

interface KeptContent {
  texts: RecordTexts;
  vitals: Vitals;
  prescriptions: readonly { lines: readonly { itemId: string; dose: string }[] }[];
}

const UNSENT_LINES_LABEL = { en: 'Drafted, not prescribed', zh: '草稿中未开出的药品' };

/** Returns the content of `draft` that `kept` lacks, as the text of an addendum. */
export function describeDisplacedContent(draft: VisitDraft, kept: KeptContent, language: Language) {
  const texts = listRecordEntries(draft.texts)
    .filter(({ field, text }) => kept.texts[field]?.trim() !== text)
    .map(({ field, text }) => `${RECORD_LABELS[field][language]}: ${text}`);

  const changedVitalNames = VITAL_NAMES.filter((name) => draft.vitals[name] !== kept.vitals[name]);
  const vitals = Object.fromEntries(changedVitalNames.map((name) => [name, draft.vitals[name]]));

  const keptLines = new Set(
    kept.prescriptions.flatMap(({ lines }) => lines.map((line) => `${line.itemId}:${line.dose}`)),
  );
  const lines = draft.prescriptions
    .flatMap((prescription) => prescription.lines)
    .filter((line) => !keptLines.has(`${line.itemId}:${line.dose}`))
    .map((line) => `${line.name} ${line.dose} ${line.unit}`)
    .join(', ');

  const paragraphs = [
    ...texts,
    formatVitals(vitals, language),
    lines && `${UNSENT_LINES_LABEL[language]}: ${lines}`,
  ];
  return paragraphs.filter(Boolean).join('\n');
}
