import { calculateAgeYears } from '@loquat/domain/patients/age';
import { patientApi, type Patient } from '@loquat/domain/patients/patient.api';
import { useState } from 'react';
import { FormDialog, Notice } from '@/components/ui';
import { useApiForm } from '@/shared/forms/useApiForm';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { usePatientStrings } from '../locales';
import { PatientFields } from './PatientFields';

const EDITABLE_FIELDS = [
  'name',
  'phone',
  'gender',
  'birthDate',
  'ageYears',
  'allergies',
  'address',
  'insuranceNumber',
] as const;
type EditableValues = Partial<Record<(typeof EDITABLE_FIELDS)[number], string | number | null>>;

function toFormValues(patient: Patient, today: string) {
  if (!patient.birthDate || !patient.birthDateEstimated) return { ...patient, ageYears: '' };
  return {
    ...patient,
    birthDate: '',
    ageYears: String(calculateAgeYears(patient.birthDate, today)),
  };
}

function listChangedFields(before: EditableValues, after: EditableValues) {
  return EDITABLE_FIELDS.filter((field) => (before[field] ?? '') !== (after[field] ?? ''));
}

/** Sends only the edited fields, and shows what others changed since the dialog opened. */
export function EditPatientDialog({ patient, onClose }: { patient: Patient; onClose: () => void }) {
  const t = usePatientStrings();
  const { today } = useStaffSession();
  const currentValues = toFormValues(patient, today);
  const [openingValues] = useState(currentValues);
  const form = useApiForm(patientApi.update, {
    defaultValues: openingValues,
    toInput: (values) => ({
      ...Object.fromEntries(
        listChangedFields(openingValues, values).map((field) => [field, values[field]]),
      ),
      id: patient.id,
      version: patient.version,
    }),
    onSuccess: onClose,
  });
  const othersChanges = listChangedFields(openingValues, currentValues).map(
    (field) => `${t(field)} → ${currentValues[field] || '–'}`,
  );

  return (
    <FormDialog title={patient.name} form={form} onClose={onClose}>
      <PatientFields control={form.control} />
      {othersChanges.length > 0 && (
        <Notice
          tone="warning"
          text={t('changedMeanwhile', { changes: joinDetails(...othersChanges) })}
        />
      )}
    </FormDialog>
  );
}
