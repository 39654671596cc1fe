import { formatPhone } from '@loquat/domain/common/formatting';
import { GENDER_LABELS } from '@loquat/domain/patients/labels';
import { PATIENT_COLUMNS } from '@loquat/domain/spreadsheets/columns';
import { importApi, type PatientRow } from '@loquat/domain/spreadsheets/spreadsheet.api';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { ImportWorkflow } from '../components/ImportWorkflow';
import { useSpreadsheetStrings } from '../locales';

const PATIENT_ENDPOINTS = {
  preview: importApi.previewPatients,
  check: importApi.checkPatients,
  confirm: importApi.importPatients,
};

export function PatientImportScreen() {
  const t = useSpreadsheetStrings();
  const { language, formatDay } = useFormat();
  const describeRow = ({ gender, birthDate, ageYears, phone, allergies }: PatientRow) => ({
    summary: joinDetails(
      gender && GENDER_LABELS[gender][language],
      birthDate ? formatDay(birthDate) : ageYears?.toString(),
      phone && formatPhone(phone),
      allergies,
    ),
  });
  return (
    <ImportWorkflow
      title={t('importPatients')}
      hint={t('patientHint')}
      backHref="/patients"
      columns={PATIENT_COLUMNS}
      endpoints={PATIENT_ENDPOINTS}
      describeRow={describeRow}
    />
  );
}
