import type { Language } from '../common/language';
import { RECORD_FIELDS, RECORD_LABELS } from '../templates/recordFields';
import { DRAFT_PARTS, type DraftPart, type PrescriptionDraft, type VisitDraft } from './draft';
import { listRecordEntries, type RecordTexts } from './record';
import { formatVitals, VITAL_NAMES, type Vitals } from './vitals';

function flattenDraft({ texts, vitals, ...lists }: VisitDraft) {
  return { ...texts, ...vitals, ...lists };
}

/** Compares lists by identity, so an edit must keep the lists that it does not change. */
export function listChangedParts(before: VisitDraft, after: VisitDraft): DraftPart[] {
  const [oldValues, newValues] = [flattenDraft(before), flattenDraft(after)];
  return DRAFT_PARTS.filter((part) => oldValues[part] !== newValues[part]);
}

/** Returns `target` with the given parts taken from `source`. */
export function copyDraftParts(
  target: VisitDraft,
  source: VisitDraft,
  parts: readonly DraftPart[],
): VisitDraft {
  const getOwner = (part: DraftPart) => (parts.includes(part) ? source : target);
  return {
    texts: Object.fromEntries(RECORD_FIELDS.map((field) => [field, getOwner(field).texts[field]])),
    vitals: Object.fromEntries(VITAL_NAMES.map((name) => [name, getOwner(name).vitals[name]])),
    prescriptions: getOwner('prescriptions').prescriptions,
    charges: getOwner('charges').charges,
    completedFollowUpIds: getOwner('completedFollowUpIds').completedFollowUpIds,
  };
}

type KeptLine = Record<'itemId' | 'dose' | 'timesPerDay' | 'days' | 'usage', string | number>;

interface KeptContent {
  texts: RecordTexts;
  vitals: Vitals;
  prescriptions: readonly { packets: string | number; usage: string; lines: readonly KeptLine[] }[];
  charges: readonly { serviceId: string; qty: string | number }[];
}

const LABELS = {
  prescription: { en: 'Drafted, not prescribed', zh: '草稿中未开出的处方' },
  charges: { en: 'Drafted, not charged', zh: '草稿中未收费的项目' },
  days: { en: 'days', zh: '天' },
  packets: { en: 'packets', zh: '剂' },
};

function serializePrescription({ packets, usage, lines }: KeptContent['prescriptions'][number]) {
  const lineValues = lines.map((line) => [
    line.itemId,
    line.dose,
    line.timesPerDay,
    line.days,
    line.usage,
  ]);
  return [packets, usage, ...lineValues].join();
}

function describePrescription(
  { type, packets, usage, lines }: PrescriptionDraft,
  language: Language,
) {
  const joinWords = (...words: (string | false)[]) => words.filter(Boolean).join(' ');
  const lineTexts = lines.map((line) => {
    const course =
      type === 'western' && `× ${line.timesPerDay} × ${line.days} ${LABELS.days[language]}`;
    return joinWords(line.name, line.dose, line.unit, course, line.usage);
  });
  const packetText = type === 'herbal' && `× ${packets} ${LABELS.packets[language]}`;
  return joinWords(`${LABELS.prescription[language]}:`, lineTexts.join(', '), packetText, usage);
}

/** Returns the content of `draft` that `kept` lacks, as the text of an addendum. */
export function describeDisplacedContent(draft: VisitDraft, kept: KeptContent, language: Language) {
  const texts = listRecordEntries(draft.texts)
    .filter(({ field, text }) => kept.texts[field]?.trim() !== text)
    .map(({ field, text }) => `${RECORD_LABELS[field][language]}: ${text}`);

  const changedVitalNames = VITAL_NAMES.filter((name) => draft.vitals[name] !== kept.vitals[name]);
  const vitals = Object.fromEntries(changedVitalNames.map((name) => [name, draft.vitals[name]]));

  const keptPrescriptions = new Set(kept.prescriptions.map(serializePrescription));
  const prescriptions = draft.prescriptions
    .filter(
      (entry) => entry.lines.length > 0 && !keptPrescriptions.has(serializePrescription(entry)),
    )
    .map((entry) => describePrescription(entry, language));

  const keptCharges = new Set(kept.charges.map(({ serviceId, qty }) => `${serviceId}:${qty}`));
  const charges = draft.charges
    .filter(({ serviceId, qty }) => !keptCharges.has(`${serviceId}:${qty}`))
    .map(({ title, qty }) => `${title} × ${qty}`)
    .join(', ');

  const chargeText = charges && `${LABELS.charges[language]}: ${charges}`;
  return [...texts, formatVitals(vitals, language), ...prescriptions, chargeText]
    .filter(Boolean)
    .join('\n');
}

export function isDraftEmpty({ texts, vitals, prescriptions, charges }: VisitDraft): boolean {
  const hasText = Object.values({ ...texts, ...vitals }).some((text) => text?.trim());
  return !hasText && charges.length === 0 && prescriptions.every(({ lines }) => lines.length === 0);
}
