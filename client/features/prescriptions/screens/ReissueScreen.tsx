import {
  prescriptionApi,
  type PrescriptionDetail,
} from '@loquat/domain/prescriptions/prescription.api';
import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { Notice, QueryScreen, Screen } from '@/components/ui';
import { AllergyBadge } from '@/features/patients/components/AllergyBadge';
import { usePatientFormat } from '@/features/patients/hooks/usePatientFormat';
import { useVisit } from '@/features/visits/services/visit.service';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { joinDetails } from '@/shared/i18n/useFormat';
import { goBack } from '@/shared/useRouteParam';
import { PrescribeButton } from '../components/PrescribeButton';
import { PrescriptionEditor } from '../components/PrescriptionEditor';
import { toPrescriptionDraft } from '../draftEdits';
import { usePrescriptionEditor } from '../hooks/usePrescriptionEditor';
import { usePrescriptionFormat } from '../hooks/usePrescriptionFormat';
import { usePrescriptionStrings } from '../locales';
import { usePrescription } from '../services/prescription.service';

const returnToQueue = () => goBack('/queue');

function ReissueForm({ original }: { original: PrescriptionDetail }) {
  const t = usePrescriptionStrings();
  const formatPatient = usePatientFormat();
  const { formatCancellation } = usePrescriptionFormat();
  const { id, visitId, patient } = original;
  const visit = useVisit(visitId).data;
  const existingItemIds = useMemo(
    () =>
      visit?.prescriptions
        .filter(({ status }) => status !== 'cancelled')
        .flatMap(({ lines }) => lines.map((line) => line.itemId)),
    [visit],
  );
  const [drafts, updateDrafts] = useState(() => [toPrescriptionDraft(original)]);
  const editor = usePrescriptionEditor({
    drafts,
    updateDrafts,
    allergies: patient.allergies,
    existingItemIds,
  });
  const reissue = useApiMutation(prescriptionApi.reissue);

  function reissuePrescription(confirmedWarnings: string[]) {
    const [draft] = drafts;
    if (draft) reissue.run({ ...draft, visitId, replacesId: id, confirmedWarnings }, returnToQueue);
  }

  return (
    <Screen
      title={patient.name}
      subtitle={joinDetails(formatPatient(patient), original.diagnosis)}
      onBack={returnToQueue}
      badges={<AllergyBadge allergies={patient.allergies} />}
      actions={
        <PrescribeButton
          label={t('reissue')}
          editor={editor}
          busy={reissue.isPending}
          onPrescribe={reissuePrescription}
        />
      }
    >
      <Notice
        tone="warning"
        icon="corner-up-left"
        text={joinDetails(t('sentBack'), formatCancellation(original))}
      />
      <PrescriptionEditor editor={editor} isSingle />
    </Screen>
  );
}

export function ReissueScreen() {
  const t = usePrescriptionStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen title={t('reissue')} query={usePrescription(id)} onBack={returnToQueue}>
      {(original) => <ReissueForm key={id} original={original} />}
    </QueryScreen>
  );
}
