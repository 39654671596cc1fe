import type { Patient, PatientDetail } from '@loquat/domain/patients/patient.api';
import { useState } from 'react';
import { ActionMenu, AppText, Button, Column, Dialog, Facts, Row } from '@/components/ui';
import { NewAppointmentDialog } from '@/features/appointments/components/NewAppointmentDialog';
import { NewFollowUpDialog } from '@/features/follow-ups/components/NewFollowUpDialog';
import { HistoryList } from '@/features/history/components/HistoryList';
import { WalkInDialog } from '@/features/queue/components/WalkInDialog';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useLayout } from '@/shared/theme';
import { usePatientStrings } from '../locales';
import { AllergyBadge } from './AllergyBadge';
import { DeletePatientDialog } from './DeletePatientDialog';
import { MergePatientDialog } from './MergePatientDialog';
import { NoteDialog } from './NoteDialog';
import { usePatientIdentityFormat } from './PatientRow';

type DialogName =
  'addToQueue' | 'book' | 'addFollowUp' | 'addNote' | 'history' | 'mergeDuplicate' | 'delete';

export function PatientHeader({
  patient,
  onDeleted,
}: {
  patient: Patient & Partial<PatientDetail>;
  onDeleted: () => void;
}) {
  const t = usePatientStrings();
  const common = useCommonStrings();
  const { formatDay } = useFormat();
  const formatIdentity = usePatientIdentityFormat();
  const { isAllowed } = useStaffSession();
  const { isPhone } = useLayout();
  const [dialog, setDialog] = useState<DialogName>();

  const canEdit = isAllowed('editFrontDesk');
  const isAdmin = isAllowed('administerClinic');
  const createAction = (name: DialogName) => ({
    label: name === 'delete' ? common(name) : t(name),
    needsServer: name !== 'addNote',
    onPress: () => setDialog(name),
  });
  const planningActions = canEdit ? [createAction('book'), createAction('addFollowUp')] : [];
  const dialogProps = { patient, onClose: () => setDialog(undefined) };
  const { lastVisitAt, nextAppointmentAt, nextFollowUpDue } = patient;

  return (
    <>
      <Row align="flex-start">
        <Row flex={1} wrap justify="space-between">
          <Column basis={220}>
            <AppText variant="heading" role="heading" aria-level={2}>
              {patient.name}
            </AppText>
            <AppText variant="caption" selectable>
              {formatIdentity(patient)}
            </AppText>
          </Column>
          <AllergyBadge allergies={patient.allergies} />
        </Row>
        <ActionMenu
          label={common('actionsFor', { name: patient.name })}
          actions={[
            ...(isPhone ? planningActions : []),
            isAdmin && createAction('history'),
            isAdmin && createAction('mergeDuplicate'),
            canEdit && createAction('delete'),
          ]}
        />
      </Row>
      {'lastVisitAt' in patient && (
        <Facts
          facts={[
            [t('lastVisit'), lastVisitAt && formatDay(lastVisitAt)],
            [
              t('nextAppointment'),
              nextAppointmentAt && formatDay(nextAppointmentAt, 'shortDateTime'),
            ],
            [t('nextFollowUp'), nextFollowUpDue && formatDay(nextFollowUpDue)],
          ]}
        />
      )}
      <Row wrap>
        {canEdit && <Button variant="primary" {...createAction('addToQueue')} />}
        {!isPhone && planningActions.map((action) => <Button key={action.label} {...action} />)}
        <Button {...createAction('addNote')} />
      </Row>

      {dialog === 'addToQueue' && <WalkInDialog {...dialogProps} />}
      {dialog === 'book' && <NewAppointmentDialog {...dialogProps} />}
      {dialog === 'addFollowUp' && <NewFollowUpDialog {...dialogProps} />}
      {dialog === 'addNote' && <NoteDialog {...dialogProps} />}
      {dialog === 'mergeDuplicate' && <MergePatientDialog {...dialogProps} />}
      {dialog === 'delete' && <DeletePatientDialog {...dialogProps} onDeleted={onDeleted} />}
      {dialog === 'history' && (
        <Dialog hasList title={t('history')} onClose={dialogProps.onClose}>
          <HistoryList patientId={patient.id} />
        </Dialog>
      )}
    </>
  );
}
