import { channelApi } from '@loquat/domain/channel/channel.api';
import { clinicApi } from '@loquat/domain/clinic/clinic.api';
import { useState } from 'react';
import {
  AppText,
  Button,
  Card,
  ConfirmWriteDialog,
  CopyField,
  LinkPanel,
  QueryView,
  ReadingColumn,
  Row,
  SwitchRow,
} from '@/components/ui';
import { useApiMutation } from '@/shared/api/useApiMutation';
import { useApiQuery } from '@/shared/api/useApiQuery';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useChannelStrings } from '../locales';

function ReplaceKeyButton({ purpose }: { purpose: 'bookingLink' | 'webhook' }) {
  const t = useChannelStrings();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Row>
      <Button
        needsServer
        icon="refresh-cw"
        label={t('replace')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmWriteDialog
          title={t(purpose)}
          message={t('replaceWarning')}
          confirmLabel={t('replace')}
          endpoint={channelApi.replaceKey}
          input={{ purpose }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Row>
  );
}

function ChannelKeys() {
  const t = useChannelStrings();
  const channel = useApiQuery(channelApi.get, {}, { skipOfflineCache: true });
  return (
    <QueryView query={channel}>
      {({ bookingLink, webhookUrl, webhookSecret }) => (
        <>
          <Card title={t('bookingLink')}>
            <LinkPanel label={t('webhookUrl')} link={bookingLink}>
              <ReplaceKeyButton purpose="bookingLink" />
            </LinkPanel>
            <AppText variant="caption">{t('bookingLinkHint')}</AppText>
          </Card>
          <Card title={t('webhook')}>
            <AppText variant="caption">{t('webhookHint')}</AppText>
            <CopyField label={t('webhookUrl')} value={webhookUrl} />
            <CopyField label={t('webhookSecret')} value={webhookSecret} />
            <ReplaceKeyButton purpose="webhook" />
          </Card>
        </>
      )}
    </QueryView>
  );
}

export function ChannelSettings() {
  const t = useChannelStrings();
  const { clinic, isAllowed } = useStaffSession();
  const isAdmin = isAllowed('administerClinic');
  const update = useApiMutation(clinicApi.update);
  return (
    <ReadingColumn>
      <Card>
        <SwitchRow
          label={t('enabled')}
          hint={t('enabledHint')}
          value={clinic.channelEnabled}
          disabled={!isAdmin}
          onChange={(channelEnabled) => update.run({ channelEnabled })}
        />
      </Card>
      {isAdmin && clinic.channelEnabled && <ChannelKeys />}
    </ReadingColumn>
  );
}
