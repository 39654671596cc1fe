import { describeIssue } from '@loquat/domain/common/validationMessages';
import { RECORD_FIELDS } from '@loquat/domain/templates/recordFields';
import { MAX_RECORD_TEXT_LENGTH } from '@loquat/domain/visits/record';
import type { VisitDetail } from '@loquat/domain/visits/visit.api';
import { VITAL_NAMES, VITALS, vitalsInput } from '@loquat/domain/visits/vitals';
import { useState } from 'react';
import { Chip, FieldRow, Row, TextField } from '@/components/ui';
import { useRecordLayout } from '@/features/templates/services/template.service';
import { useLanguage } from '@/shared/i18n/i18n';
import { useVisitStrings } from '../locales';
import { editDraft, useDraftPart } from '../services/draft.service';

export function RecordFields({ visit }: { visit: VisitDetail }) {
  const texts = useDraftPart(visit, 'texts');
  const { fields, getLabel } = useRecordLayout();
  // A field that the template has dropped meanwhile stays while it holds text.
  return RECORD_FIELDS.filter((field) => fields.includes(field) || texts[field]).map((field) => (
    <TextField
      key={field}
      multiline
      label={getLabel(field)}
      maxLength={MAX_RECORD_TEXT_LENGTH}
      value={texts[field] ?? ''}
      onChangeText={(text) =>
        editDraft(visit, (draft) => ({ texts: { ...draft.texts, [field]: text } }))
      }
    />
  ));
}

export function VitalFields({ visit }: { visit: VisitDetail }) {
  const vitals = useDraftPart(visit, 'vitals');
  const t = useVisitStrings();
  const language = useLanguage();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && Object.keys(vitals).length === 0) {
    return (
      <Row>
        <Chip icon="activity" label={t('vitals')} onPress={() => setIsExpanded(true)} />
      </Row>
    );
  }

  const issues = vitalsInput.safeParse(vitals, { reportInput: true }).error?.issues;
  return (
    <FieldRow gap="sm">
      {VITAL_NAMES.map((name) => {
        const issue = issues?.find(({ path }) => path[0] === name);
        return (
          <TextField
            key={name}
            basis={120}
            inputMode="decimal"
            maxLength={6}
            label={VITALS[name].label[language]}
            suffix={VITALS[name].unit}
            value={vitals[name] ?? ''}
            error={issue && describeIssue(issue)[language]}
            onChangeText={(value) =>
              editDraft(visit, (draft) => ({ vitals: { ...draft.vitals, [name]: value } }))
            }
          />
        );
      })}
    </FieldRow>
  );
}
