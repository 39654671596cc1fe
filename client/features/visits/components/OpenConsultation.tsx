import { sumAmounts } from '@loquat/domain/common/decimal';
import { visitApi, type VisitDetail } from '@loquat/domain/visits/visit.api';
import { vitalsInput } from '@loquat/domain/visits/vitals';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, Icon, Row, ScrollArea } from '@/components/ui';
import { PrescribeButton } from '@/features/prescriptions/components/PrescribeButton';
import { PrescriptionEditor } from '@/features/prescriptions/components/PrescriptionEditor';
import { SentBackNotices } from '@/features/prescriptions/components/SentBackNotices';
import { usePrescriptionEditor } from '@/features/prescriptions/hooks/usePrescriptionEditor';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useFormat } from '@/shared/i18n/useFormat';
import { useIsOffline } from '@/shared/offline/connectivity';
import { useLayout } from '@/shared/theme';
import { showToast } from '@/shared/toast';
import { useVisitStrings } from '../locales';
import {
  editDraft,
  getDraft,
  getDraftVersion,
  useDraftPart,
  useHasUnsentDraft,
} from '../services/draft.service';
import { usePricedCharges } from './ChargeList';
import { HistoryCard, RecordCard } from './ConsultationCards';
import { ConsultationFrame } from './ConsultationFrame';
import { ConsultationMenu } from './ConsultationMenu';
import { OpenFollowUps } from './OpenFollowUps';

const SaveStatus = memo(function SaveStatus({ visitId }: { visitId: string }) {
  const t = useVisitStrings();
  const common = useCommonStrings();
  const isUnsent = useHasUnsentDraft(visitId);
  const unsentText = t(useIsOffline() ? 'savedOnDevice' : 'saving');
  return (
    <Row gap="xs" justify="flex-end" style={styles.saveStatus}>
      <Icon name={isUnsent ? 'upload-cloud' : 'check'} size={14} />
      <AppText variant="caption">{isUnsent ? unsentText : common('saved')}</AppText>
    </Row>
  );
});

export function OpenConsultation({ visit }: { visit: VisitDetail }) {
  const t = useVisitStrings();
  const { language, formatMoney } = useFormat();
  const { isWide } = useLayout();
  const chargeDrafts = useDraftPart(visit, 'charges');
  const completedFollowUpIds = useDraftPart(visit, 'completedFollowUpIds');
  const charges = usePricedCharges(chargeDrafts).filter((charge) => charge.amount);
  const finishing = useApiMutation(visitApi.finish);
  const editor = usePrescriptionEditor({
    drafts: useDraftPart(visit, 'prescriptions'),
    updateDrafts: (update) =>
      editDraft(visit, ({ prescriptions }) => ({ prescriptions: update(prescriptions) })),
    allergies: visit.patient.allergies,
  });
  const total = sumAmounts([editor.total, ...charges.map((charge) => charge.amount ?? 0)]);

  function checkVitals(): boolean {
    const { success } = vitalsInput.safeParse(getDraft(visit).vitals);
    if (!success) showToast(t('fixVitals'));
    return success;
  }

  function finishVisit(confirmedWarnings: string[]) {
    const { texts, vitals } = getDraft(visit);
    const { complaint = '', diagnosis = '', notes, ...fields } = texts;
    finishing.run({
      id: visit.id,
      language,
      complaint,
      diagnosis,
      notes,
      fields,
      vitals,
      charges,
      completedFollowUpIds,
      confirmedWarnings,
      prescriptions: editor.filledDrafts,
      draftVersion: getDraftVersion(visit),
      shownAllergies: visit.patient.allergies,
    });
  }

  const followUps = <OpenFollowUps visit={visit} completedIds={completedFollowUpIds} />;

  return (
    <ConsultationFrame
      visit={visit}
      actions={
        <>
          <SaveStatus visitId={visit.id} />
          <Column align="flex-end" role="group" aria-label={t('visitTotal')}>
            <AppText variant="label">{t('visitTotal')}</AppText>
            <AppText variant="heading">{formatMoney(total)}</AppText>
          </Column>
          <ConsultationMenu visit={visit} />
          <PrescribeButton
            label={t('finish')}
            editor={editor}
            busy={finishing.isPending || finishing.isSuccess}
            checkForm={checkVitals}
            onPrescribe={finishVisit}
          />
        </>
      }
    >
      <SentBackNotices />
      {isWide ? (
        <Row flex={1} gap="lg" align="stretch">
          <Column style={styles.recordColumn}>
            <RecordCard visit={visit} />
          </Column>
          <PrescriptionEditor editor={editor} />
          <Column gap="lg" style={styles.historyColumn}>
            {followUps}
            <HistoryCard visit={visit} onRepeated={editor.selectPrescription} />
          </Column>
        </Row>
      ) : (
        <ScrollArea>
          {followUps}
          <RecordCard visit={visit} />
          <PrescriptionEditor editor={editor} />
          <HistoryCard visit={visit} onRepeated={editor.selectPrescription} />
        </ScrollArea>
      )}
    </ConsultationFrame>
  );
}

const styles = StyleSheet.create({
  // Fixed, so that the changing text moves nothing while the doctor types.
  saveStatus: { width: 116 },
  recordColumn: { width: '26%' },
  historyColumn: { width: '22%' },
});
