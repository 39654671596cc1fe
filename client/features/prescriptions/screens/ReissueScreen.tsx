import {
  prescriptionApi,
  type PrescriptionDetail,
} from '@loquat/domain/prescriptions/prescription.api';
import type { PrescriptionDraft } from '@loquat/domain/visits/draft';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { Notice, QueryScreen, Screen } from '@/components/ui';
import { AllergyBadge } from '@/features/patients/components/AllergyBadge';
import { usePatientFormat } from '@/features/patients/hooks/usePatientFormat';
import { useVisit } from '@/features/visits/services/visit.service';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useStoredState } from '@/shared/offline/useStoredState';
import { goBack } from '@/shared/useRouteParam';
import { PrescribeButton } from '../components/PrescribeButton';
import { PrescriptionEditor } from '../components/PrescriptionEditor';
import { toPrescriptionDraft } from '../draftEdits';
import { usePrescriptionEditor } from '../hooks/usePrescriptionEditor';
import { usePrescriptionFormat } from '../hooks/usePrescriptionFormat';
import { usePrescriptionStrings } from '../locales';
import { usePrescription } from '../services/prescription.service';

const returnToQueue = () => goBack('/queue');

interface ReissueFormProps {
  original: PrescriptionDetail;
  storedDrafts: PrescriptionDraft[] | null;
  storeDrafts: (drafts: PrescriptionDraft[] | null) => void;
}

function ReissueForm({ original, storedDrafts, storeDrafts }: ReissueFormProps) {
  const t = usePrescriptionStrings();
  const formatPatient = usePatientFormat();
  const { formatCancellation } = usePrescriptionFormat();
  const { id, visitId, patient } = original;
  const visit = useVisit(visitId).data;
  const existingItemIds = useMemo(
    () =>
      visit?.prescriptions
        .filter((other) => other.status !== 'cancelled' && other.id !== id)
        .flatMap(({ lines }) => lines.map((line) => line.itemId)),
    [visit, id],
  );
  const [drafts, updateDrafts] = useState(() => storedDrafts ?? [toPrescriptionDraft(original)]);
  useEffect(() => storeDrafts(drafts), [drafts, storeDrafts]);
  const editor = usePrescriptionEditor({
    drafts,
    updateDrafts,
    allergies: patient.allergies,
    existingItemIds,
  });
  // Fixed at opening, so that a second press after a lost reply repeats the same request.
  const [replacesId] = useState(
    original.status === 'cancelled' && !original.sentBack ? undefined : id,
  );
  const reissue = useApiMutation(prescriptionApi.reissue);

  function reissuePrescription(confirmedWarnings: string[]) {
    const [draft] = drafts;
    if (!draft) return;
    reissue.run({ ...draft, visitId, replacesId, confirmedWarnings }, () => {
      storeDrafts(null);
      returnToQueue();
    });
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
      {original.sentBack && (
        <Notice
          tone="warning"
          icon="corner-up-left"
          text={joinDetails(t('sentBack'), formatCancellation(original))}
        />
      )}
      <PrescriptionEditor editor={editor} isSingle />
    </Screen>
  );
}

export function ReissueScreen() {
  const t = usePrescriptionStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [storedDrafts, storeDrafts] = useStoredState<PrescriptionDraft[]>(`reissue:${id}`);
  return (
    <QueryScreen title={t('reissue')} query={usePrescription(id)} onBack={returnToQueue}>
      {(original) =>
        storedDrafts !== undefined && (
          <ReissueForm key={id} {...{ original, storedDrafts, storeDrafts }} />
        )
      }
    </QueryScreen>
  );
}
