import { useState } from 'react';
import { Button, ConfirmDialog, type ButtonProps } from '@/components/ui';
import { useOutboxStore } from '@/shared/offline/outboxStore';
import { useAuthStrings } from '../locales';
import { signOut } from '../services/session.service';

/** Asks first if any text is unsent. */
export function SignOutButton({
  onSignedOut,
  ...props
}: Pick<ButtonProps, 'icon' | 'label'> & { onSignedOut?: () => void }) {
  const t = useAuthStrings();
  const unsentCount = useOutboxStore((state) => state.entries.length);
  const [isConfirming, setIsConfirming] = useState(false);
  const finishSignOut = () => signOut().then(onSignedOut);
  return (
    <>
      <Button {...props} onPress={unsentCount > 0 ? () => setIsConfirming(true) : finishSignOut} />
      {isConfirming && (
        <ConfirmDialog
          title={t('signOut')}
          message={t('unsentWarning', { count: unsentCount })}
          confirm={{ label: t('signOut'), onPress: finishSignOut }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
