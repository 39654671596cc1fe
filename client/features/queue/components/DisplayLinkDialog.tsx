import { displayApi } from '@loquat/domain/queue/display.api';
import { router } from 'expo-router';
import { useState } from 'react';
import { AppText, Button, ConfirmWriteDialog, Dialog, LinkPanel, QueryView } from '@/components/ui';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { signOut } from '@/features/auth/services/session.service';
import { useQueueStrings } from '../locales';

/** A display stands unattended, so the device must hold no staff login. */
async function showDisplayOnThisDevice(key: string) {
  await signOut();
  router.replace(`/display/${key}`);
}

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
            <Button
              icon="monitor"
              label={t('useThisDevice')}
              onPress={() => showDisplayOnThisDevice(data.key)}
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
