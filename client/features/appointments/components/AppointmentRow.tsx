import { appointmentApi, type Appointment } from '@loquat/domain/appointments/appointment.api';
import { formatPhone } from '@loquat/domain/common/formatting';
import { memo, useState } from 'react';
import {
  ActionMenu,
  AppText,
  Badge,
  Button,
  ConfirmWriteDialog,
  FormDialog,
  ListRow,
} from '@/components/ui';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { showToast } from '@/shared/toast';
import { useAppointmentStrings } from '../locales';
import { SlotPicker, useSlotPicker } from './SlotPicker';

export const APPOINTMENT_TONES = {
  requested: 'warning',
  confirmed: 'info',
  arrived: 'success',
  cancelled: 'neutral',
  no_show: 'error',
} as const;

function RescheduleDialog({
  appointment,
  onClose,
}: {
  appointment: Appointment;
  onClose: () => void;
}) {
  const t = useAppointmentStrings();
  const picker = useSlotPicker(appointment, appointment.id);
  const form = useApiForm(appointmentApi.reschedule, {
    defaultValues: { id: appointment.id },
    externalValues: { doctorId: picker.doctorId, start: picker.slot?.start, end: picker.slot?.end },
    onSuccess: onClose,
  });
  return (
    <FormDialog
      title={joinDetails(t('reschedule'), appointment.patient.name)}
      disabled={!picker.slot}
      form={form}
      onClose={onClose}
    >
      <SlotPicker picker={picker} />
    </FormDialog>
  );
}

function AppointmentActions({ appointment }: { appointment: Appointment }) {
  const t = useAppointmentStrings();
  const common = useCommonStrings();
  const { formatDay } = useFormat();
  const { today } = useStaffSession();
  const confirmation = useApiMutation(appointmentApi.confirm);
  const arrival = useApiMutation(appointmentApi.markArrived);
  const [dialog, setDialog] = useState<'reschedule' | 'cancel' | 'markArrived'>();
  const onClose = () => setDialog(undefined);

  const {
    id,
    day,
    time,
    status,
    patient: { name },
  } = appointment;
  const showTicket = ({ ticketNumber }: { ticketNumber: number | null }) =>
    ticketNumber && showToast(t('queued', { name, number: ticketNumber }));
  const createAction = (action: NonNullable<typeof dialog>) => ({
    label: t(action),
    needsServer: true,
    onPress: () => setDialog(action),
  });

  return (
    <>
      {status === 'requested' ? (
        <Button
          needsServer
          label={t('confirm')}
          busy={confirmation.isPending}
          onPress={() => confirmation.run({ id })}
        />
      ) : (
        <Button
          needsServer
          label={t('markArrived')}
          busy={arrival.isPending}
          onPress={() =>
            day === today ? arrival.run({ id }, showTicket) : setDialog('markArrived')
          }
        />
      )}
      <ActionMenu
        label={common('actionsFor', { name })}
        actions={[createAction('reschedule'), createAction('cancel')]}
      />
      {dialog === 'reschedule' && <RescheduleDialog appointment={appointment} onClose={onClose} />}
      {dialog === 'cancel' && (
        <ConfirmWriteDialog
          title={t('cancel')}
          message={joinDetails(name, formatDay(day), time)}
          confirmLabel={t('cancel')}
          endpoint={appointmentApi.cancel}
          input={{ id }}
          onClose={onClose}
        />
      )}
      {dialog === 'markArrived' && (
        <ConfirmWriteDialog
          variant="main"
          title={t('markArrived')}
          message={t('otherDayWarning', { name, day: formatDay(day) })}
          confirmLabel={t('markArrived')}
          endpoint={appointmentApi.markArrived}
          input={{ id }}
          onSuccess={showTicket}
          onClose={onClose}
        />
      )}
    </>
  );
}

export const AppointmentRow = memo(function AppointmentRow({
  appointment,
  showsDay,
}: {
  appointment: Appointment;
  showsDay?: boolean;
}) {
  const t = useAppointmentStrings();
  const common = useCommonStrings();
  const { formatDay } = useFormat();
  const { isAllowed } = useStaffSession();
  const { patient, day, time, doctorName, reason, source, status } = appointment;
  const isOpen = status !== 'arrived' && status !== 'cancelled';
  return (
    <ListRow
      leading={
        !showsDay && (
          <AppText variant="strong" style={{ fontVariant: ['tabular-nums'] }}>
            {time}
          </AppText>
        )
      }
      title={patient.name}
      subtitle={joinDetails(
        showsDay && `${formatDay(day, 'weekday')} ${time}`,
        common('doctorName', { name: doctorName }),
        reason,
        showsDay && patient.phone && formatPhone(patient.phone),
        source !== 'desk' && t(source),
      )}
    >
      <Badge tone={APPOINTMENT_TONES[status]} label={t(status)} />
      {isOpen && isAllowed('editFrontDesk') && <AppointmentActions appointment={appointment} />}
    </ListRow>
  );
});
