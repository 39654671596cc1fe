import { patientApi, type PatientSummary } from '@loquat/domain/patients/patient.api';
import { useState } from 'react';
import { ConfirmWriteDialog } from '@/components/ui';
import { usePatientStrings } from '../locales';
import { PatientField } from './PatientSearch';

export function MergePatientDialog({
  patient,
  onClose,
}: {
  patient: PatientSummary;
  onClose: () => void;
}) {
  const t = usePatientStrings();
  const [duplicate, setDuplicate] = useState<PatientSummary>();
  return (
    <ConfirmWriteDialog
      title={t('mergeDuplicate')}
      message={t('mergeHint', { name: patient.name, number: patient.recordNumber })}
      confirmLabel={t('merge')}
      endpoint={patientApi.merge}
      input={{ id: patient.id, duplicateId: duplicate?.id ?? '' }}
      disabled={!duplicate}
      onClose={onClose}
    >
      <PatientField patient={duplicate} onChange={setDuplicate} />
    </ConfirmWriteDialog>
  );
}
