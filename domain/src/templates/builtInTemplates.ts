import type { Language, LocalizedText } from '../common/language';
import type { Template, TemplateFields } from './template.api';

export const GENERAL_TEMPLATE_FIELDS: TemplateFields = {
  paperSize: 'A4',
  department: '',
  diagnosisLabel: 'diagnosis',
  headerFields: [],
  recordFields: ['tongueAndPulse'],
  footer: '',
};

interface ProvincialDifference {
  id: string;
  province: string;
  name: LocalizedText;
  fields: Partial<TemplateFields>;
}

const PROVINCIAL_DIFFERENCES: ProvincialDifference[] = [
  { id: 'general', province: '', name: { en: 'General', zh: '通用' }, fields: {} },
  {
    id: 'guangdong',
    province: '广东省',
    name: { en: 'Guangdong', zh: '广东' },
    fields: { paperSize: 'A5', headerFields: ['insuranceNumber', 'contact'] },
  },
  {
    id: 'henan',
    province: '河南省',
    name: { en: 'Henan', zh: '河南' },
    fields: { diagnosisLabel: 'initialImpression' },
  },
  {
    id: 'fujian',
    province: '福建省',
    name: { en: 'Fujian', zh: '福建' },
    fields: { recordFields: ['companion', 'tongueAndPulse'] },
  },
];

export function getBuiltInTemplates(language: Language): Template[] {
  return PROVINCIAL_DIFFERENCES.map(({ name, fields, ...template }) => ({
    ...template,
    name: name[language],
    fields: { ...GENERAL_TEMPLATE_FIELDS, ...fields },
    builtIn: true,
  }));
}

/** `province` may be in either language, with or without its suffix. */
export function chooseTemplateId(province: string): string {
  const match = PROVINCIAL_DIFFERENCES.find(
    ({ id, name }) => province.startsWith(name.zh) || province.toLowerCase().startsWith(id),
  );
  return match?.id ?? 'general';
}
