import { countDaysBetween } from '@loquat/domain/common/days';
import { isExpired } from '@loquat/domain/pharmacy/expiry';
import { matchesAllergy } from '@loquat/domain/prescriptions/allergies';
import { getCourseEnd, PRESCRIPTION_VALIDITY_DAYS } from '@loquat/domain/prescriptions/course';
import type { PrescriptionDetail } from '@loquat/domain/prescriptions/prescription.api';
import {
  createWarning,
  describeWarning,
  getDistinctWarnings,
} from '@loquat/domain/prescriptions/safetyWarnings';
import { Notice } from '@/components/ui';
import type { Tone } from '@/constants/colors';
import { useLanguage } from '@/shared/i18n/i18n';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { usePrescriptionStrings } from '../locales';

/** The stored warnings, and any for an allergy that was recorded after prescribing. */
function listCurrentWarnings({ lines, warnings, patient }: PrescriptionDetail) {
  const allergyWarnings = lines
    .filter((line) => matchesAllergy(patient.allergies, line.name))
    .map(({ itemId, name }) => ({
      ...createWarning('allergy', { id: itemId, name }, ''),
      confirmed: false,
    }));
  return getDistinctWarnings([...allergyWarnings, ...warnings]);
}

/** What the pharmacist must know before handing over a pending prescription. */
export function DispenseNotices({ prescription }: { prescription: PrescriptionDetail }) {
  const t = usePrescriptionStrings();
  const language = useLanguage();
  const { today } = useStaffSession();
  const notices = new Map<string, Tone>();

  for (const warning of listCurrentWarnings(prescription)) {
    const text = `${warning.itemName}: ${describeWarning(warning)[language]}`;
    if (warning.confirmed) notices.set(joinDetails(text, t('confirmedByDoctor')), 'warning');
    else notices.set(joinDetails(text, t('notConfirmed')), 'error');
  }

  const ageDays = countDaysBetween(prescription.writtenOn, today);
  if (ageDays > PRESCRIPTION_VALIDITY_DAYS) notices.set(t('stale', { count: ageDays }), 'warning');

  for (const { itemId, picks, unusableBatches } of prescription.allocations) {
    const lines = prescription.lines.filter((line) => line.itemId === itemId);
    const name = lines[0]?.name ?? '';
    const courseEnd = getCourseEnd({ ...prescription, lines }, today);
    for (const { batchNo, expiry } of unusableBatches) {
      notices.set(
        t(isExpired(expiry, today) ? 'expiredOnShelf' : 'heldOnShelf', { name, batchNo }),
        'error',
      );
    }
    for (const { batchNo } of picks.filter((pick) => isExpired(pick.expiry, courseEnd))) {
      notices.set(t('expiresInCourse', { name, batchNo }), 'warning');
    }
  }

  return [...notices].map(([text, tone]) => <Notice key={text} tone={tone} text={text} />);
}
