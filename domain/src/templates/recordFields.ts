import type { LocalizedText } from '../common/language';

/** The record fields that a template can add to complaint, diagnosis and notes. */
export const TEMPLATE_RECORD_FIELDS = [
  'presentHistory',
  'pastHistory',
  'companion',
  'examination',
  'tongueAndPulse',
  'syndrome',
  'treatmentPrinciple',
  'advice',
] as const;

export const RECORD_FIELDS = [
  'complaint',
  'diagnosis',
  ...TEMPLATE_RECORD_FIELDS,
  'notes',
] as const;
export type RecordField = (typeof RECORD_FIELDS)[number];

export const RECORD_LABELS: Record<RecordField | 'initialImpression', LocalizedText> = {
  complaint: { en: 'Chief complaint', zh: '主诉' },
  diagnosis: { en: 'Diagnosis', zh: '诊断' },
  initialImpression: { en: 'Initial impression', zh: '初步印象' },
  presentHistory: { en: 'Present illness', zh: '现病史' },
  pastHistory: { en: 'Past history', zh: '既往史' },
  companion: { en: "Child's companion", zh: '患儿陪伴者' },
  examination: { en: 'Examination', zh: '体格检查' },
  tongueAndPulse: { en: 'Tongue and pulse', zh: '舌象脉象' },
  syndrome: { en: 'Syndrome', zh: '证候' },
  treatmentPrinciple: { en: 'Treatment principle', zh: '治法' },
  advice: { en: 'Advice', zh: '医嘱' },
  notes: { en: 'Notes', zh: '备注' },
};
