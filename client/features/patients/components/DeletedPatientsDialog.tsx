import { patientApi } from '@loquat/domain/patients/patient.api';
import { Button, Dialog, getId, QueryList } from '@/components/ui';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiPages } from '@/shared/api/useApiQuery';
import { usePatientStrings } from '../locales';
import { PatientRow } from './PatientRow';

export function DeletedPatientsDialog({ onClose }: { onClose: () => void }) {
  const t = usePatientStrings();
  const patients = useApiPages(patientApi.listDeleted, {});
  const restoration = useApiMutation(patientApi.restore);
  return (
    <Dialog hasList title={t('deleted')} error={restoration.error} onClose={onClose}>
      <QueryList
        query={patients}
        getKey={getId}
        empty={{ icon: 'trash-2', text: t('noneDeleted') }}
        renderRow={(patient) => (
          <PatientRow patient={patient}>
            <Button
              needsServer
              label={t('restore')}
              onPress={() => restoration.runInline({ id: patient.id })}
            />
          </PatientRow>
        )}
      />
    </Dialog>
  );
}
