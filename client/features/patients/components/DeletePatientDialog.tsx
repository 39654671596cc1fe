import { patientApi, type Patient } from '@loquat/domain/patients/patient.api';
import { ConfirmWriteDialog, FailureNotice, Notice, QueryView } from '@/components/ui';
import { RequestFailure } from '@/shared/api/RequestFailure';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails } from '@/shared/i18n/useFormat';
import { usePatientStrings } from '../locales';

const WORK_STRINGS = [
  ['tickets', 'ticketCount'],
  ['appointments', 'appointmentCount'],
  ['followUps', 'followUpCount'],
  ['pendingPrescriptions', 'prescriptionCount'],
] as const;

interface DeletePatientDialogProps {
  patient: Patient;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeletePatientDialog({
  patient: { id, name },
  onDeleted,
  onClose,
}: DeletePatientDialogProps) {
  const t = usePatientStrings();
  const common = useCommonStrings();
  const impact = useApiQuery(patientApi.getDeletionImpact, { id }, { skipOfflineCache: true });
  return (
    <ConfirmWriteDialog
      title={t('deleteTitle', { name })}
      message={t('deleteHint')}
      confirmLabel={common('delete')}
      endpoint={patientApi.delete}
      input={{ id }}
      disabled={impact.data?.openVisits !== 0}
      onSuccess={onDeleted}
      onClose={onClose}
    >
      <QueryView query={impact}>
        {(counts) => {
          if (counts.openVisits > 0)
            return <FailureNotice error={new RequestFailure('PATIENT_HAS_OPEN_VISIT')} />;
          const work = joinDetails(
            ...WORK_STRINGS.map(
              ([kind, key]) => counts[kind] > 0 && t(key, { count: counts[kind] }),
            ),
          );
          return work ? <Notice tone="warning" text={t('willCancel', { work })} /> : null;
        }}
      </QueryView>
    </ConfirmWriteDialog>
  );
}
