import { sumAmounts } from '@loquat/domain/common/decimal';
import type { PrescriptionDraft } from '@loquat/domain/visits/draft';
import { visitApi, type VisitDetail } from '@loquat/domain/visits/visit.api';
import { vitalsInput } from '@loquat/domain/visits/vitals';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Column, Icon, Notice, Row, ScrollArea } from '@/components/ui';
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
import { ChargeList, usePricedCharges } from './ChargeList';
import { ConsultationFrame } from './ConsultationFrame';
import { ConsultationMenu } from './ConsultationMenu';
import { EarlierVisits } from './EarlierVisits';
import { OpenFollowUps } from './OpenFollowUps';
import { RecentNotes } from './RecentNotes';
import { RecordFields, VitalFields } from './RecordFields';

function SaveStatus({ visitId }: { visitId: string }) {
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
}

export function OpenConsultation({ visit }: { visit: VisitDetail }) {
  const t = useVisitStrings();
  const { language, formatMoney } = useFormat();
  const { isWide } = useLayout();
  const chargeDrafts = useDraftPart(visit, 'charges');
  const completedFollowUpIds = useDraftPart(visit, 'completedFollowUpIds');
  const charges = usePricedCharges(chargeDrafts).filter((charge) => charge.amount);
  const finishing = useApiMutation(visitApi.finish);
  const updateDrafts = useCallback(
    (update: (drafts: PrescriptionDraft[]) => PrescriptionDraft[]) =>
      editDraft(visit, ({ prescriptions }) => ({ prescriptions: update(prescriptions) })),
    [visit],
  );
  const editor = usePrescriptionEditor({
    drafts: useDraftPart(visit, 'prescriptions'),
    updateDrafts,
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

  const record = (
    <>
      {visit.addenda.map(({ id, text }) => (
        <Notice key={id} tone="warning" text={`${t('fromOtherDevice')}\n${text}`} />
      ))}
      <RecordFields visit={visit} />
      <VitalFields visit={visit} />
      <ChargeList visit={visit} charges={chargeDrafts} />
    </>
  );
  const followUps = <OpenFollowUps visit={visit} completedIds={completedFollowUpIds} />;
  const earlierVisits = (
    <>
      <RecentNotes patientId={visit.patientId} />
      <EarlierVisits visit={visit} onRepeated={editor.selectPrescription} />
    </>
  );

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
          <Card title={t('record')} style={styles.recordColumn}>
            <ScrollArea>{record}</ScrollArea>
          </Card>
          <PrescriptionEditor editor={editor} />
          <Column gap="lg" style={styles.historyColumn}>
            {followUps}
            <Card flex={1} title={t('earlierVisits')}>
              <ScrollArea>{earlierVisits}</ScrollArea>
            </Card>
          </Column>
        </Row>
      ) : (
        <ScrollArea>
          {followUps}
          <Card title={t('record')}>{record}</Card>
          <PrescriptionEditor editor={editor} />
          <Card title={t('earlierVisits')}>{earlierVisits}</Card>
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
