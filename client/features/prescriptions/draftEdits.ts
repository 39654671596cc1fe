import type { Language } from '@loquat/domain/common/language';
import type { Item } from '@loquat/domain/pharmacy/item.api';
import type { FormulaPrescription } from '@loquat/domain/prescriptions/formula.api';
import type { PrescriptionType } from '@loquat/domain/prescriptions/prescription.schema';
import type { LineDraft, PrescriptionDraft } from '@loquat/domain/visits/draft';
import { randomUUID } from 'expo-crypto';
import { COMMON_USAGES } from './locales';

const DEFAULT_PACKETS = '7';
const DEFAULT_DAYS = '3';

export function getPrescriptionType(item: Pick<Item, 'kind'>): PrescriptionType {
  return item.kind === 'herb' ? 'herbal' : 'western';
}

export function createPrescriptionDraft(
  type: PrescriptionType,
  language: Language,
): PrescriptionDraft {
  if (type === 'western') return { key: randomUUID(), type, packets: '1', usage: '', lines: [] };
  return {
    key: randomUUID(),
    type,
    packets: DEFAULT_PACKETS,
    usage: COMMON_USAGES.herbal[language][0] ?? '',
    lines: [],
  };
}

/** The dose has no default: the doctor must decide it. The days follow the previous line. */
export function createLineDraft(
  { id, name, unit, kind }: Item,
  previousLine?: LineDraft,
): LineDraft {
  const days = kind === 'medicine' ? (previousLine?.days ?? DEFAULT_DAYS) : '1';
  return { key: randomUUID(), itemId: id, name, unit, dose: '', timesPerDay: '1', days, usage: '' };
}

/** Copies no price: the review prices each line from today's catalog. */
export function toPrescriptionDraft({
  type,
  packets,
  usage,
  lines,
}: FormulaPrescription): PrescriptionDraft {
  return {
    key: randomUUID(),
    type,
    packets: String(packets),
    usage,
    lines: lines.map((line) => ({
      key: randomUUID(),
      itemId: line.itemId,
      name: line.name,
      unit: line.unit,
      dose: line.dose,
      timesPerDay: String(line.timesPerDay),
      days: String(line.days),
      usage: line.usage,
    })),
  };
}

/** Replaces the prescription that has the same key, or appends it. */
export function upsertDraft(
  drafts: PrescriptionDraft[],
  draft: PrescriptionDraft,
): PrescriptionDraft[] {
  if (!drafts.some(({ key }) => key === draft.key)) return [...drafts, draft];
  return drafts.map((other) => (other.key === draft.key ? draft : other));
}

/** `changes` null removes the line. */
export function editLine(
  drafts: PrescriptionDraft[],
  lineKey: string,
  changes: Partial<LineDraft> | null,
): PrescriptionDraft[] {
  return drafts.map((draft) => ({
    ...draft,
    lines: changes
      ? draft.lines.map((line) => (line.key === lineKey ? { ...line, ...changes } : line))
      : draft.lines.filter((line) => line.key !== lineKey),
  }));
}
