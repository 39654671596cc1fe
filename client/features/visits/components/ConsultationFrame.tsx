import type { VisitDetail } from '@loquat/domain/visits/visit.api';
import type { ReactNode } from 'react';
import { Screen, Tile } from '@/components/ui';
import { AllergyBadge } from '@/features/patients/components/AllergyBadge';
import { usePatientFormat } from '@/features/patients/hooks/usePatientFormat';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useVisitStrings } from '../locales';

interface ConsultationFrameProps {
  visit: VisitDetail;
  actions: ReactNode;
  children: ReactNode;
}

/** Keeps the patient's name, age and allergies in view. */
export function ConsultationFrame({
  visit: { patient, ticketNumber, visitNumber },
  ...props
}: ConsultationFrameProps) {
  const t = useVisitStrings();
  const formatPatient = usePatientFormat();
  return (
    <Screen
      {...props}
      leading={<Tile label={ticketNumber} tone="info" />}
      title={patient.name}
      subtitle={joinDetails(formatPatient(patient), t('visitNumber', { count: visitNumber }))}
      badges={<AllergyBadge allergies={patient.allergies} />}
    />
  );
}
