import type { PatientSummary } from '@loquat/domain/patients/patient.api';
import { ticketApi, type Ticket } from '@loquat/domain/queue/ticket.api';
import { useState } from 'react';
import { AppText, Button, Column, Dialog, Panel, SubmitButton } from '@/components/ui';
import { PatientField } from '@/features/patients/components/PatientSearch';
import { DoctorChips } from '@/features/staff/components/DoctorChips';
import { useDoctors } from '@/features/staff/services/staff.service';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useQueueStrings } from '../locales';
import { useQueueStore } from '../queueStore';

export function WalkInDialog({
  patient: givenPatient,
  onClose,
}: {
  patient?: PatientSummary;
  onClose: () => void;
}) {
  const t = useQueueStrings();
  const common = useCommonStrings();
  const { staff } = useStaffSession();
  const doctors = useDoctors();
  const { lastDoctorId = staff.id } = useQueueStore();
  const doctor = doctors?.find(({ id }) => id === lastDoctorId) ?? doctors?.[0];
  const [patient, setPatient] = useState(givenPatient);
  const [ticket, setTicket] = useState<Ticket>();
  const registration = useApiMutation(ticketApi.create);

  function registerPatient(selected: PatientSummary) {
    setPatient(selected);
    if (doctor) registration.runInline({ patientId: selected.id, doctorId: doctor.id }, setTicket);
  }

  function startOver() {
    setPatient(undefined);
    setTicket(undefined);
    registration.reset();
  }

  if (ticket) {
    return (
      <Dialog
        title={t('registerWalkIn')}
        onClose={onClose}
        actions={
          <>
            <Button label={t('registerAnother')} onPress={startOver} />
            <Button variant="main" label={common('done')} onPress={onClose} />
          </>
        }
      >
        <Panel>
          <Column flex={1} align="center" role="status">
            <AppText variant="label" color="onPanelSecondary">
              {t('ticketNumber')}
            </AppText>
            <AppText variant="display" color="onPanel">
              {ticket.number}
            </AppText>
            <AppText variant="section" color="onPanel" align="center">
              {joinDetails(
                ticket.patient.name,
                doctor && common('doctorName', { name: doctor.name }),
              )}
            </AppText>
          </Column>
        </Panel>
      </Dialog>
    );
  }

  return (
    <Dialog
      title={t('registerWalkIn')}
      onClose={onClose}
      error={registration.error}
      actions={
        patient && (
          <SubmitButton
            form={{ ...registration, submit: () => registerPatient(patient) }}
            label={t('register')}
            disabled={!doctor}
          />
        )
      }
    >
      <DoctorChips
        value={doctor?.id}
        onChange={(id) => useQueueStore.setState({ lastDoctorId: id })}
      />
      <PatientField
        patient={patient}
        onChange={(selected) => (selected ? registerPatient(selected) : startOver())}
      />
    </Dialog>
  );
}

export function WalkInButton() {
  const t = useQueueStrings();
  const [isOpen, setIsOpen] = useState(false);
  if (!useStaffSession().isAllowed('editFrontDesk')) return null;
  return (
    <>
      <Button
        variant="main"
        needsServer
        icon="user-plus"
        label={t('registerWalkIn')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <WalkInDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
