import { formatPhone } from '@loquat/domain/common/formatting';
import type { PatientSummary } from '@loquat/domain/patients/patient.api';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui';
import { joinDetails } from '@/shared/i18n/useFormat';
import { usePatientFormat } from '../hooks/usePatientFormat';

/** Returns a function that formats what tells two patients of one name apart. */
export function usePatientIdentityFormat() {
  const formatPatient = usePatientFormat();
  return (patient: PatientSummary) =>
    joinDetails(
      formatPatient(patient),
      patient.phone && formatPhone(patient.phone),
      `#${patient.recordNumber}`,
    );
}

interface PatientRowProps {
  patient: PatientSummary;
  onPress?: () => void;
  children?: ReactNode;
}

export function PatientRow({ patient, ...props }: PatientRowProps) {
  const formatIdentity = usePatientIdentityFormat();
  return <ListRow title={patient.name} subtitle={formatIdentity(patient)} {...props} />;
}
