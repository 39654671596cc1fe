import { appointmentApi } from '@loquat/domain/appointments/appointment.api';
import type { PatientSummary } from '@loquat/domain/patients/patient.api';
import { useState } from 'react';
import { Button, FormDialog, FormText } from '@/components/ui';
import { FormPatient } from '@/features/patients/components/PatientSearch';
import { useApiForm } from '@/shared/forms/useApiForm';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { showToast } from '@/shared/toast';
import { useAppointmentStrings } from '../locales';
import { SlotPicker, useSlotPicker, type SlotChoice } from './SlotPicker';

interface NewAppointmentDialogProps extends SlotChoice {
  patient?: PatientSummary;
  reason?: string;
  onClose: () => void;
}

export function NewAppointmentDialog({
  patient,
  reason = '',
  onClose,
  ...initialChoice
}: NewAppointmentDialogProps) {
  const t = useAppointmentStrings();
  const { formatDay } = useFormat();
  const picker = useSlotPicker(initialChoice);
  const form = useApiForm(appointmentApi.create, {
    defaultValues: { patientId: patient?.id, reason },
    externalValues: { doctorId: picker.doctorId, start: picker.slot?.start, end: picker.slot?.end },
    onSuccess: (booked) => {
      onClose();
      showToast(
        joinDetails(
          t('confirmed'),
          booked.patient.name,
          `${formatDay(booked.day, 'weekday')} ${booked.time}`,
        ),
      );
    },
  });
  return (
    <FormDialog
      title={t('newAppointment')}
      submitLabel={t('book')}
      disabled={!picker.slot}
      form={form}
      onClose={onClose}
    >
      <FormPatient control={form.control} name="patientId" initialPatient={patient}>
        <FormText control={form.control} name="reason" label={t('reason')} />
        <SlotPicker picker={picker} />
      </FormPatient>
    </FormDialog>
  );
}

export function NewAppointmentButton() {
  const t = useAppointmentStrings();
  const [isOpen, setIsOpen] = useState(false);
  if (!useStaffSession().isAllowed('editFrontDesk')) return null;
  return (
    <>
      <Button
        needsServer
        icon="calendar"
        label={t('newAppointment')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <NewAppointmentDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}
