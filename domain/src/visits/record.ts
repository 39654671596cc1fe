import { z } from 'zod';
import { defineTextField } from '../common/fields';
import { RECORD_FIELDS, TEMPLATE_RECORD_FIELDS, type RecordField } from '../templates/recordFields';

export const MAX_RECORD_TEXT_LENGTH = 10_000;
const recordText = defineTextField(MAX_RECORD_TEXT_LENGTH);

export const recordInput = z.object({
  complaint: recordText,
  diagnosis: recordText,
  notes: recordText.default(''),
  fields: z.partialRecord(z.enum(TEMPLATE_RECORD_FIELDS), recordText).default({}),
});
type VisitRecord = z.output<typeof recordInput>;

export type RecordTexts = Partial<Record<RecordField, string>>;

export function toRecordTexts({ complaint, diagnosis, notes, fields }: VisitRecord): RecordTexts {
  return { complaint, diagnosis, notes, ...fields };
}

/** The non-empty fields, in display order. */
export function listRecordEntries(texts: RecordTexts): { field: RecordField; text: string }[] {
  const entries = RECORD_FIELDS.map((field) => ({ field, text: texts[field]?.trim() ?? '' }));
  return entries.filter(({ text }) => text);
}
