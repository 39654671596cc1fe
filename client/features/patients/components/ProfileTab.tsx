import { patientApi, type Patient } from '@loquat/domain/patients/patient.api';
import { useState } from 'react';
import {
  Badge,
  Button,
  Column,
  Facts,
  getId,
  ListRow,
  QueryList,
  SectionHeader,
} from '@/components/ui';
import { useApiPages } from '@/shared/api/useApiQuery';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { usePatientStrings } from '../locales';
import { useUnsentNotes } from '../services/note.service';
import { EditPatientDialog } from './EditPatientDialog';

export function ProfileTab({ patient }: { patient: Patient }) {
  const t = usePatientStrings();
  const common = useCommonStrings();
  const { language, formatDay } = useFormat();
  const { isAllowed } = useStaffSession();
  const notes = useApiPages(patientApi.listNotes, { id: patient.id });
  const unsentNotes = useUnsentNotes(patient.id).filter((entry) => !entry.isBeingTyped);
  const [isEditing, setIsEditing] = useState(false);
  const birthDate = patient.birthDateEstimated
    ? t('estimated')
    : patient.birthDate && formatDay(patient.birthDate);

  const header = (
    <Column gap="md">
      <Facts
        facts={[
          [t('birthDate'), birthDate],
          [t('address'), patient.address],
          [t('insuranceNumber'), patient.insuranceNumber],
        ]}
      >
        {isAllowed('editFrontDesk') && (
          <Button
            needsServer
            icon="edit-2"
            label={common('edit')}
            onPress={() => setIsEditing(true)}
          />
        )}
      </Facts>
      <SectionHeader title={t('notes')} />
      <Column>
        {unsentNotes.reverse().map(({ id, input, refusal }) => (
          <ListRow key={id} title={input.text} isProse>
            <Badge
              tone={refusal ? 'error' : 'warning'}
              label={refusal?.[language] ?? t('waitingToSend')}
            />
          </ListRow>
        ))}
      </Column>
    </Column>
  );
  return (
    <>
      <QueryList
        query={notes}
        header={header}
        getKey={getId}
        empty={{ icon: 'edit-3', text: t('noNotes') }}
        renderRow={(note) => (
          <ListRow
            isProse
            title={note.text}
            subtitle={joinDetails(formatDay(note.createdAt, 'dateTime'), note.authorName)}
          />
        )}
      />
      {isEditing && <EditPatientDialog patient={patient} onClose={() => setIsEditing(false)} />}
    </>
  );
}
