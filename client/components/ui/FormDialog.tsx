import { useState } from 'react';
import type { RequestFailure } from '@/shared/api/RequestFailure';
import { useCommonStrings } from '@/shared/i18n/locales';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { Row } from './Flex';
import { FailureNotice } from './Notice';

export interface SubmittableForm {
  submit: () => unknown;
  isPending: boolean;
  isDirty?: boolean;
  error: RequestFailure | null;
}

/** After a failure that a retry can fix, the button reads Retry. */
export function SubmitButton({
  form,
  label,
  ...props
}: { form: SubmittableForm } & Partial<ButtonProps>) {
  const t = useCommonStrings();
  return (
    <Button
      variant="main"
      needsServer
      label={form.error?.isRetryable ? t('retry') : (label ?? t('save'))}
      busy={form.isPending}
      onPress={form.submit}
      {...props}
    />
  );
}

export function FormFooter({ form }: { form: SubmittableForm }) {
  return (
    <>
      <FailureNotice error={form.error} />
      <Row justify="flex-end">
        <SubmitButton form={form} />
      </Row>
    </>
  );
}

interface FormDialogProps extends Omit<DialogProps, 'error'> {
  form: SubmittableForm;
  submitLabel?: string;
  disabled?: boolean;
}

export function FormDialog({
  form,
  submitLabel,
  disabled,
  actions,
  onClose,
  ...props
}: FormDialogProps) {
  const t = useCommonStrings();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = () => (form.isDirty ? setIsConfirmingDiscard(true) : onClose());

  const discardActions = (
    <>
      <AppText variant="strong" role="alert">
        {t('discardQuestion')}
      </AppText>
      <Button label={t('keepEditing')} onPress={() => setIsConfirmingDiscard(false)} />
      <Button variant="danger" label={t('discard')} onPress={onClose} />
    </>
  );
  const formActions = (
    <>
      {actions}
      <Button variant="bare" label={t('cancel')} onPress={requestClose} />
      <SubmitButton form={form} label={submitLabel} disabled={disabled} />
    </>
  );
  return (
    <Dialog
      {...props}
      error={form.error}
      onClose={requestClose}
      actions={isConfirmingDiscard ? discardActions : formActions}
    />
  );
}
