import { patientApi } from '@loquat/domain/patients/patient.api';
import type { VisitDetail } from '@loquat/domain/visits/visit.api';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { ActionMenu } from '@/components/ui';
import { EditPatientDialog } from '@/features/patients/components/EditPatientDialog';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useVisitStrings } from '../locales';
import { AbandonVisitDialog } from './AbandonVisitDialog';

export const ConsultationMenu = memo(function ConsultationMenu({ visit }: { visit: VisitDetail }) {
  const t = useVisitStrings();
  const [dialog, setDialog] = useState<'editPatient' | 'abandon'>();
  const closeDialog = () => setDialog(undefined);
  const patient = useApiQuery(
    patientApi.get,
    { id: visit.patientId },
    { enabled: dialog === 'editPatient' },
  ).data;
  const createAction = (name: NonNullable<typeof dialog>) => ({
    label: t(name),
    needsServer: true,
    onPress: () => setDialog(name),
  });
  return (
    <>
      <ActionMenu
        actions={[
          createAction('editPatient'),
          {
            label: t('openPatient'),
            onPress: () => router.navigate(`/patients?id=${visit.patientId}`),
          },
          createAction('abandon'),
        ]}
      />
      {dialog === 'editPatient' && patient && (
        <EditPatientDialog patient={patient} onClose={closeDialog} />
      )}
      {dialog === 'abandon' && (
        <AbandonVisitDialog
          visitId={visit.id}
          onAbandoned={() => router.replace('/queue')}
          onClose={closeDialog}
        />
      )}
    </>
  );
});
