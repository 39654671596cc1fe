import { formatPhone } from '@loquat/domain/common/formatting';
import { followUpApi, type FollowUp } from '@loquat/domain/follow-ups/followUp.api';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { Linking } from 'react-native';
import { ActionMenu, Badge, Button, IconButton, ListRow } from '@/components/ui';
import { NewAppointmentDialog } from '@/features/appointments/components/NewAppointmentDialog';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useCommonStrings } from '@/shared/i18n/locales';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { showToast } from '@/shared/toast';
import { useFollowUpStrings } from '../locales';
import { OutcomeDialog, RescheduleFollowUpDialog } from './FollowUpDialogs';

const STATE_TONES = {
  overdue: 'error',
  today: 'warning',
  upcoming: 'info',
  done: 'success',
  cancelled: 'neutral',
} as const;

function getState({ status, due }: FollowUp, today: string): keyof typeof STATE_TONES {
  if (status !== 'due') return status;
  if (due === today) return 'today';
  return due < today ? 'overdue' : 'upcoming';
}

/** A tablet may have no dialler, in which case the number is shown to dial elsewhere. */
function dialPhone(phone: string) {
  Linking.openURL(`tel:${phone}`).catch(() => showToast(formatPhone(phone)));
}

function FollowUpActions({ followUp }: { followUp: FollowUp }) {
  const t = useFollowUpStrings();
  const common = useCommonStrings();
  const noAnswer = useApiMutation(followUpApi.recordNoAnswer);
  const { today } = useStaffSession();
  const [dialog, setDialog] = useState<'markDone' | 'cancel' | 'reschedule' | 'bookReturn'>();
  const onClose = () => setDialog(undefined);
  const createAction = (name: NonNullable<typeof dialog>) => ({
    label: t(name),
    needsServer: true,
    onPress: () => setDialog(name),
  });
  const { id, patient } = followUp;
  const { name, phone } = patient;

  return (
    <>
      {phone && (
        <IconButton icon="phone" label={t('call', { name })} onPress={() => dialPhone(phone)} />
      )}
      <Button {...createAction('markDone')} />
      <ActionMenu
        label={common('actionsFor', { name })}
        actions={[
          { label: t('noAnswer'), needsServer: true, onPress: () => noAnswer.run({ id }) },
          createAction('bookReturn'),
          createAction('reschedule'),
          createAction('cancel'),
          { label: t('openPatient'), onPress: () => router.navigate(`/patients?id=${patient.id}`) },
        ]}
      />
      {(dialog === 'markDone' || dialog === 'cancel') && (
        <OutcomeDialog followUp={followUp} action={dialog} onClose={onClose} />
      )}
      {dialog === 'reschedule' && (
        <RescheduleFollowUpDialog followUp={followUp} onClose={onClose} />
      )}
      {dialog === 'bookReturn' && (
        <NewAppointmentDialog
          patient={patient}
          doctorId={followUp.doctorId ?? undefined}
          day={followUp.due > today ? followUp.due : today}
          reason={followUp.note}
          onClose={onClose}
        />
      )}
    </>
  );
}

export const FollowUpRow = memo(function FollowUpRow({
  followUp,
  showsPatient,
}: {
  followUp: FollowUp;
  showsPatient: boolean;
}) {
  const t = useFollowUpStrings();
  const common = useCommonStrings();
  const { formatDay } = useFormat();
  const { today, isAllowed } = useStaffSession();
  const { patient, note, outcome, doctorName, repeatDays, noAnswerCount, lastNoAnswerAt } =
    followUp;
  const state = getState(followUp, today);
  const details = joinDetails(
    formatDay(followUp.due),
    showsPatient && patient.phone && formatPhone(patient.phone),
    doctorName && common('doctorName', { name: doctorName }),
    repeatDays !== null && t('repeats', { count: repeatDays }),
    lastNoAnswerAt &&
      t('noAnswerCount', {
        count: noAnswerCount,
        time: formatDay(lastNoAnswerAt, 'shortDateTime'),
      }),
    outcome && `${t('outcome')}: ${outcome}`,
  );
  return (
    <ListRow
      title={joinDetails(showsPatient && patient.name, note) || t('title')}
      subtitle={details}
    >
      <Badge tone={STATE_TONES[state]} label={t(state)} />
      {followUp.status === 'due' && isAllowed('editFrontDesk') && (
        <FollowUpActions followUp={followUp} />
      )}
    </ListRow>
  );
});
