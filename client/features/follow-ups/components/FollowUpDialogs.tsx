import { followUpApi, type FollowUp } from '@loquat/domain/follow-ups/followUp.api';
import { FormDialog, FormText, ListRow } from '@/components/ui';
import { useApiForm } from '@/shared/forms/useApiForm';
import { useFollowUpStrings } from '../locales';
import { DueDayField } from './DueDayField';

interface FollowUpDialogProps {
  followUp: FollowUp;
  onClose: () => void;
}

export function OutcomeDialog({
  followUp,
  action,
  onClose,
}: FollowUpDialogProps & { action: 'markDone' | 'cancel' }) {
  const t = useFollowUpStrings();
  const endpoint = action === 'markDone' ? followUpApi.complete : followUpApi.cancel;
  const form = useApiForm(endpoint, {
    defaultValues: { id: followUp.id, outcome: '' },
    onSuccess: onClose,
  });
  return (
    <FormDialog title={t(action)} submitLabel={t(action)} form={form} onClose={onClose}>
      <ListRow title={followUp.patient.name} subtitle={followUp.note} />
      <FormText control={form.control} name="outcome" label={t('outcome')} multiline autoFocus />
    </FormDialog>
  );
}

export function RescheduleFollowUpDialog({ followUp: { id, due }, onClose }: FollowUpDialogProps) {
  const t = useFollowUpStrings();
  const form = useApiForm(followUpApi.reschedule, {
    defaultValues: { id, due },
    onSuccess: onClose,
  });
  return (
    <FormDialog title={t('reschedule')} form={form} onClose={onClose}>
      <DueDayField control={form.control} name="due" />
    </FormDialog>
  );
}
