import { formatAge } from '@loquat/domain/patients/age';
import type { PatientSummary } from '@loquat/domain/patients/patient.api';
import { useLanguage } from '@/shared/i18n/i18n';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { usePatientStrings } from '../locales';

/** Returns a function that formats sex and age, such as "F, 52". */
export function usePatientFormat() {
  const t = usePatientStrings();
  const language = useLanguage();
  const { today } = useStaffSession();
  return function formatPatient({ gender, birthDate }: PatientSummary): string {
    const parts = [
      gender !== 'unknown' && t(gender),
      birthDate && formatAge(birthDate, today, language),
    ];
    return parts.filter(Boolean).join(language === 'zh' ? ' ' : ', ');
  };
}
