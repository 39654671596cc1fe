import { displayApi } from '@loquat/domain/queue/display.api';
import { router } from 'expo-router';
import { useState } from 'react';
import { AppText, Button, ConfirmWriteDialog, Dialog, LinkPanel, QueryView } from '@/components/ui';
import { SignOutButton } from '@/features/auth/components/SignOutButton';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useQueueStrings } from '../locales';

export function DisplayLinkDialog({ onClose }: { onClose: () => void }) {
  const t = useQueueStrings();
  const { isAllowed } = useStaffSession();
  const link = useApiQuery(displayApi.getLink, {}, { skipOfflineCache: true });
  const [isReplacing, setIsReplacing] = useState(false);
  return (
    <Dialog title={t('display')} onClose={onClose}>
      <AppText color="secondary">{t('displayHint')}</AppText>
      <QueryView query={link}>
        {(data) => (
          <>
            <LinkPanel label={t('displayLink')} link={data}>
              {isAllowed('administerClinic') && (
                <Button needsServer label={t('replaceLink')} onPress={() => setIsReplacing(true)} />
              )}
            </LinkPanel>
            {/* A display stands unattended, so the device must hold no staff login. */}
            <SignOutButton
              icon="monitor"
              label={t('useThisDevice')}
              onSignedOut={() => router.replace(`/display/${data.key}`)}
            />
          </>
        )}
      </QueryView>
      {isReplacing && (
        <ConfirmWriteDialog
          title={t('replaceLink')}
          message={t('replaceWarning')}
          confirmLabel={t('replaceLink')}
          endpoint={displayApi.replaceKey}
          input={{}}
          onClose={() => setIsReplacing(false)}
        />
      )}
    </Dialog>
  );
}
