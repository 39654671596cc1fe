import { GENERAL_TEMPLATE_FIELDS } from '@loquat/domain/templates/builtInTemplates';
import {
  RECORD_FIELDS,
  RECORD_LABELS,
  type RecordField,
} from '@loquat/domain/templates/recordFields';
import { templateApi } from '@loquat/domain/templates/template.api';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useLanguage } from '@/shared/i18n/i18n';
import { useStaffSession } from '@/shared/session/useStaffSession';

export function useTemplates() {
  return useApiQuery(templateApi.list, { language: useLanguage() });
}

/** The record fields that the clinic's template asks for, and their labels. */
export function useRecordLayout() {
  const language = useLanguage();
  const { clinic } = useStaffSession();
  const template = useTemplates().data?.items.find(({ id }) => id === clinic.templateId);
  const { recordFields, diagnosisLabel } = template?.fields ?? GENERAL_TEMPLATE_FIELDS;
  const includedFields: RecordField[] = ['complaint', 'diagnosis', 'notes', ...recordFields];
  return {
    template,
    fields: RECORD_FIELDS.filter((field) => includedFields.includes(field)),
    getLabel: (field: RecordField) =>
      RECORD_LABELS[field === 'diagnosis' ? diagnosisLabel : field][language],
  };
}
