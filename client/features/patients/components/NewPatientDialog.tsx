import { patientApi, patientInput, type Patient } from '@loquat/domain/patients/patient.api';
import { useWatch } from 'react-hook-form';
import { Button, FormDialog, Notice } from '@/components/ui';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useApiForm } from '@/shared/forms/useApiForm';
import { joinDetails } from '@/shared/i18n/useFormat';
import { usePatientStrings } from '../locales';
import { PatientFields } from './PatientFields';
import { PatientRow } from './PatientRow';

interface NewPatientDialogProps {
  /** What was searched for in vain. It fills the phone or the name. */
  searchText?: string;
  onSelect: (patient: Patient) => void;
  onClose: () => void;
}

export function NewPatientDialog({ searchText = '', onSelect, onClose }: NewPatientDialogProps) {
  const t = usePatientStrings();
  function selectPatient(patient: Patient) {
    onClose();
    onSelect(patient);
  }
  const prefill = /\d/.test(searchText) ? { name: '', phone: searchText } : { name: searchText };
  const form = useApiForm(patientApi.create, { defaultValues: prefill, onSuccess: selectPatient });

  const [name, phone, birthDate] = useWatch({
    control: form.control,
    name: ['name', 'phone', 'birthDate'],
  });
  const { shape } = patientInput;
  const identity = {
    name,
    phone: shape.phone.safeParse(phone).data,
    birthDate: shape.birthDate.safeParse(birthDate).data,
  };
  const canMatch = Boolean(name.trim() && (identity.phone ?? identity.birthDate));
  const matches = useApiQuery(patientApi.findMatches, identity, {
    enabled: canMatch,
    skipOfflineCache: true,
  });
  const { duplicates = [], relatives = [] } = matches.data ?? {};

  /** A fast typist can submit before the matches load, and must still be offered the duplicate. */
  async function submitUnlessNewDuplicate() {
    const unseenMatches = canMatch && !matches.data ? (await matches.refetch()).data : undefined;
    if (!unseenMatches?.duplicates.length) await form.submit();
  }

  return (
    <FormDialog
      title={t('newPatient')}
      submitLabel={t(duplicates.length > 0 ? 'addAnyway' : 'addPatient')}
      form={{ ...form, submit: submitUnlessNewDuplicate }}
      onClose={onClose}
    >
      <PatientFields control={form.control} autoFocus />
      {relatives.length > 0 && (
        <Notice
          icon="users"
          text={t('relatives', {
            names: joinDetails(...relatives.map((relative) => relative.name)),
          })}
        />
      )}
      {duplicates.length > 0 && <Notice tone="warning" text={t('likelyDuplicate')} />}
      {duplicates.map((patient) => (
        <PatientRow key={patient.id} patient={patient}>
          <Button
            variant="primary"
            label={t('usePatient')}
            onPress={() => selectPatient(patient)}
          />
        </PatientRow>
      ))}
    </FormDialog>
  );
}
