import { patientApi, type PatientSummary } from '@loquat/domain/patients/patient.api';
import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import {
  Button,
  Column,
  EmptyHint,
  Field,
  QueryView,
  Row,
  SearchField,
  type Bound,
} from '@/components/ui';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useCommonStrings } from '@/shared/i18n/locales';
import { usePatientStrings } from '../locales';
import { NewPatientDialog } from './NewPatientDialog';
import { PatientRow } from './PatientRow';

const RESULT_COUNT = 10;

/** Finds a patient, or adds one. */
function PatientSearch({ onSelect }: { onSelect: (patient: PatientSummary) => void }) {
  const t = usePatientStrings();
  const [q, setQ] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const results = useApiQuery(patientApi.list, { q, limit: RESULT_COUNT }, { keepPrevious: true });

  function selectOnlyMatch() {
    const [match, secondMatch] = results.data?.items ?? [];
    if (q && match && !secondMatch && !results.isPlaceholderData) onSelect(match);
  }

  return (
    <Column gap="sm">
      <Row wrap>
        <SearchField
          basis={240}
          label={t('search')}
          value={q}
          onChangeText={setQ}
          onSubmitEditing={selectOnlyMatch}
          blurOnSubmit={false}
          autoFocus
        />
        <Button icon="plus" label={t('newPatient')} onPress={() => setIsAdding(true)} />
      </Row>
      <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.results}>
        <QueryView query={results}>
          {({ items }) =>
            items.length === 0 ? (
              <EmptyHint icon="search" text={t(q ? 'noMatches' : 'empty')} />
            ) : (
              items.map((patient) => (
                <PatientRow key={patient.id} patient={patient} onPress={() => onSelect(patient)} />
              ))
            )
          }
        </QueryView>
      </ScrollView>
      {isAdding && (
        <NewPatientDialog searchText={q} onSelect={onSelect} onClose={() => setIsAdding(false)} />
      )}
    </Column>
  );
}

interface PatientFieldProps {
  patient: PatientSummary | undefined;
  onChange: (patient: PatientSummary | undefined) => void;
  error?: string;
}

export function PatientField({ patient, onChange, error }: PatientFieldProps) {
  const common = useCommonStrings();
  return (
    <Field label={common('patient')} error={patient ? undefined : error}>
      {patient ? (
        <PatientRow patient={patient}>
          <Button variant="bare" label={common('change')} onPress={() => onChange(undefined)} />
        </PatientRow>
      ) : (
        <PatientSearch onSelect={onChange} />
      )}
    </Field>
  );
}

/** Binds a patient's id. `children`, the rest of the form, show once a patient is chosen. */
export function FormPatient<Values extends FieldValues>({
  initialPatient,
  children,
  ...binding
}: Bound<Values, { initialPatient?: PatientSummary; children: ReactNode }>) {
  const { field, fieldState } = useController(binding);
  const [patient, setPatient] = useState(initialPatient);
  function selectPatient(selected: PatientSummary | undefined) {
    setPatient(selected);
    field.onChange(selected?.id ?? '');
  }
  return (
    <>
      <PatientField patient={patient} onChange={selectPatient} error={fieldState.error?.message} />
      {patient && children}
    </>
  );
}

// A fixed height keeps the search field in place while the results change.
const styles = StyleSheet.create({ results: { height: 265 } });
