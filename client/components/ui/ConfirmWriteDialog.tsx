import type { Endpoint, EndpointInput, EndpointOutput } from '@loquat/domain/common/endpoint';
import type { ReactNode } from 'react';
import { useApiMutation } from '@/shared/api/useApiMutation';
import type { ButtonProps } from './Button';
import { ConfirmDialog } from './Dialog';

interface ConfirmWriteDialogProps<E extends Endpoint> extends Pick<
  ButtonProps,
  'variant' | 'disabled'
> {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  endpoint: E;
  input: EndpointInput<NoInfer<E>>;
  onSuccess?: (output: EndpointOutput<NoInfer<E>>) => void;
  onClose: () => void;
}

/** Asks before one write, shows its refusal, and closes when it succeeds. */
export function ConfirmWriteDialog<E extends Endpoint>({
  endpoint,
  input,
  confirmLabel,
  variant = 'danger',
  disabled,
  onSuccess,
  ...props
}: ConfirmWriteDialogProps<E>) {
  const { runInline, isPending, error } = useApiMutation(endpoint);
  const confirmWrite = () =>
    runInline(input, (output) => {
      props.onClose();
      onSuccess?.(output);
    });
  return (
    <ConfirmDialog
      {...props}
      error={error}
      confirm={{
        label: confirmLabel,
        variant,
        disabled,
        needsServer: true,
        busy: isPending,
        onPress: confirmWrite,
      }}
    />
  );
}
