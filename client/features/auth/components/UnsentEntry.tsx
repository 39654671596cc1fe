import { EMPTY_DRAFT } from '@loquat/domain/visits/draft';
import { describeDisplacedContent } from '@loquat/domain/visits/draftMerge';
import { useState } from 'react';
import {
  AppText,
  Badge,
  Button,
  Column,
  ConfirmDialog,
  Divider,
  Notice,
  Row,
} from '@/components/ui';
import { useLanguage } from '@/shared/i18n/i18n';
import { useCommonStrings } from '@/shared/i18n/locales';
import { putOutboxEntry, removeOutboxEntry, type OutboxEntry } from '@/shared/offline/outboxStore';
import { useAuthStrings } from '../locales';

export function UnsentEntry({ entry }: { entry: OutboxEntry }) {
  const t = useAuthStrings();
  const common = useCommonStrings();
  const language = useLanguage();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const pendingLabel = t(entry.kind === 'note' && entry.isBeingTyped ? 'notSaved' : 'waiting');
  return (
    <Column gap="sm">
      <Divider />
      <Row justify="space-between">
        <AppText variant="strong">{entry.patientName}</AppText>
        <Badge
          tone={entry.refusal ? 'error' : 'warning'}
          label={entry.refusal ? t('refused') : pendingLabel}
        />
      </Row>
      <AppText selectable>
        {entry.kind === 'note'
          ? entry.input.text
          : describeDisplacedContent(entry.input.draft, EMPTY_DRAFT, language)}
      </AppText>
      {entry.refusal && (
        <Notice tone="error" text={entry.refusal[language]}>
          <Button
            label={common('retry')}
            onPress={() => putOutboxEntry({ ...entry, refusal: undefined })}
          />
          <Button label={common('discard')} onPress={() => setIsDiscarding(true)} />
        </Notice>
      )}
      {isDiscarding && (
        <ConfirmDialog
          title={common('discardQuestion')}
          message={t('discardWarning')}
          confirm={{ label: common('discard'), onPress: () => removeOutboxEntry(entry.id) }}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Column>
  );
}
