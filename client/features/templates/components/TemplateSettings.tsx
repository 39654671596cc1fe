import { clinicApi } from '@loquat/domain/clinic/clinic.api';
import { templateApi } from '@loquat/domain/templates/template.api';
import { useState } from 'react';
import {
  AppText,
  Button,
  Card,
  ChipGroup,
  EditorWithPreview,
  Field,
  QueryView,
  Row,
} from '@/components/ui';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useLanguage } from '@/shared/i18n/i18n';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useTemplateStrings } from '../locales';
import { useRecordLayout, useTemplates } from '../services/template.service';
import { TemplateDialog } from './TemplateDialog';

export function TemplateSettings() {
  const t = useTemplateStrings();
  const { clinic, isAllowed } = useStaffSession();
  const isAdmin = isAllowed('administerClinic');
  const templates = useTemplates();
  const { template, fields, getLabel } = useRecordLayout();
  const preview = useApiQuery(
    templateApi.preview,
    { id: clinic.templateId, language: useLanguage() },
    { keepPrevious: true },
  );
  const update = useApiMutation(clinicApi.update);
  const [isAdapting, setIsAdapting] = useState(false);

  function selectTemplate(templateId: string) {
    setIsAdapting(false);
    update.run({ templateId });
  }

  return (
    <EditorWithPreview preview={preview}>
      <Card title={t('template')}>
        <AppText variant="caption">{t('templateHint')}</AppText>
        <QueryView query={templates}>
          {({ items }) => (
            <ChipGroup
              label={t('template')}
              options={items.map(({ id, name }) => ({ value: id, label: name }))}
              value={clinic.templateId}
              disabled={!isAdmin}
              onChange={selectTemplate}
            />
          )}
        </QueryView>
        <Field label={t('recordFields')}>
          <AppText>{joinDetails(...fields.map(getLabel))}</AppText>
        </Field>
        {isAdmin && (
          <Row>
            <Button
              needsServer
              icon="edit-2"
              label={t('adapt')}
              onPress={() => setIsAdapting(true)}
            />
          </Row>
        )}
      </Card>
      {isAdapting && template && (
        <TemplateDialog
          template={template}
          onSaved={({ id }) => selectTemplate(id)}
          onClose={() => setIsAdapting(false)}
        />
      )}
    </EditorWithPreview>
  );
}
