import { RECORD_LABELS, TEMPLATE_RECORD_FIELDS } from '@loquat/domain/templates/recordFields';
import {
  DIAGNOSIS_LABELS,
  HEADER_FIELDS,
  PAPER_SIZES,
  templateApi,
  type Template,
} from '@loquat/domain/templates/template.api';
import {
  FieldRow,
  FormChoice,
  FormDialog,
  FormMultiChoice,
  FormText,
  toOptions,
} from '@/components/ui';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useLanguage } from '@/shared/i18n/i18n';
import { useTemplateStrings } from '../locales';

interface TemplateDialogProps {
  /** A built-in template is saved as a copy. */
  template: Template;
  onSaved: (template: Template) => void;
  onClose: () => void;
}

export function TemplateDialog({ template, onSaved, onClose }: TemplateDialogProps) {
  const t = useTemplateStrings();
  const language = useLanguage();
  const form = useApiForm(template.builtIn ? templateApi.create : templateApi.update, {
    defaultValues: {
      ...template,
      name: template.builtIn ? t('adaptedName', { name: template.name }) : template.name,
    },
    onSuccess: onSaved,
  });
  const { control } = form;
  const getRecordLabel = (field: keyof typeof RECORD_LABELS) => RECORD_LABELS[field][language];
  return (
    <FormDialog title={t('adapt')} form={form} onClose={onClose}>
      <FieldRow>
        <FormText basis={180} control={control} name="name" label={t('templateName')} />
        <FormText basis={180} control={control} name="fields.department" label={t('department')} />
      </FieldRow>
      <FieldRow>
        <FormChoice
          control={control}
          name="fields.paperSize"
          label={t('paperSize')}
          options={toOptions(PAPER_SIZES, String)}
        />
        <FormChoice
          control={control}
          name="fields.diagnosisLabel"
          label={t('diagnosisLabel')}
          options={toOptions(DIAGNOSIS_LABELS, getRecordLabel)}
        />
      </FieldRow>
      <FormMultiChoice
        control={control}
        name="fields.headerFields"
        label={t('headerFields')}
        options={toOptions(HEADER_FIELDS, t)}
      />
      <FormMultiChoice
        control={control}
        name="fields.recordFields"
        label={t('recordFields')}
        options={toOptions(TEMPLATE_RECORD_FIELDS, getRecordLabel)}
      />
      <FormText control={control} name="fields.footer" label={t('footer')} />
    </FormDialog>
  );
}
