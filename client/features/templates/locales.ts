import { defineStrings } from '@/shared/i18n/i18n';

export const TEMPLATE_STRINGS = {
  template: { en: 'Provincial template', zh: '地区模板' },
  templateHint: {
    en: "Sets the prescription's header and the record's fields.",
    zh: '决定处方前记和病历包含的项目。',
  },
  preview: { en: 'Preview', zh: '预览' },
  adaptedName: { en: '{{name}} (ours)', zh: '{{name}}（本诊所）' },
  adapt: { en: 'Adapt for this clinic', zh: '按本诊所需要调整' },
  templateName: { en: 'Template name', zh: '模板名称' },
  paperSize: { en: 'Paper size', zh: '纸张' },
  department: { en: 'Department', zh: '科别' },
  diagnosisLabel: { en: 'Diagnosis is labelled', zh: '诊断栏名称' },
  headerFields: { en: 'The header also shows', zh: '前记附加项目' },
  recordFields: { en: 'Record fields', zh: '病历项目' },
  footer: { en: 'Footer', zh: '页脚' },
  insuranceNumber: { en: 'Insurance card', zh: '医保卡号' },
  contact: { en: 'Address or phone', zh: '住址/电话' },
};

export const useTemplateStrings = defineStrings('templates', TEMPLATE_STRINGS);
