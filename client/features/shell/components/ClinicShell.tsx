import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { Redirect, router, Slot, usePathname } from 'expo-router';
import { use, useEffect } from 'react';
import { Column, EmptyHint, Row } from '@/components/ui';
import { useSessionSync } from '@/features/auth/services/session.service';
import { queryClient } from '@/shared/api/queryClient';
import { useCommonStrings } from '@/shared/i18n/locales';
import { NotifierContext } from '@/shared/notifier';
import { startOutboxSender } from '@/shared/offline/outboxSender';
import { createPersistOptions } from '@/shared/offline/queryPersistence';
import { useSessionStore } from '@/shared/session/sessionStore';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { useLayout } from '@/shared/theme';
import { showToast } from '@/shared/toast';
import { findMenuEntry, isPrescribingPath } from '../menuEntries';
import { PhoneMenuBar } from './PhoneMenuBar';
import { SideMenu } from './SideMenu';
import { StatusBanners } from './StatusBanners';

function useNotices() {
  const notifier = use(NotifierContext);
  useEffect(() => {
    void notifier?.register();
    return notifier?.onMessage(({ text, href }) =>
      showToast(text, { label: 'open', onPress: () => router.navigate(href) }),
    );
  }, [notifier]);
}

function ShellLayout() {
  const t = useCommonStrings();
  const pathname = usePathname();
  const { isAllowed } = useStaffSession();
  const { isPhone, fitsMenuLabels } = useLayout();
  const isRestoringCache = useIsRestoring();
  useSessionSync();
  useNotices();
  useEffect(startOutboxSender, []);

  const canOpenScreen = isAllowed(findMenuEntry(pathname)?.permission ?? 'readClinic');
  return (
    <Row flex={1} gap="none" align="stretch">
      {!isPhone && (
        <SideMenu
          showsLabels={fitsMenuLabels && !isPrescribingPath(pathname)}
          showsCaptions={!fitsMenuLabels}
        />
      )}
      <Column flex={1}>
        {isPhone && <PhoneMenuBar />}
        <Column flex={1} role="main">
          {!isRestoringCache && <StatusBanners />}
          {canOpenScreen ? <Slot /> : <EmptyHint icon="lock" text={t('noAccess')} />}
        </Column>
      </Column>
    </Row>
  );
}

export function ClinicShell() {
  const session = useSessionStore((state) => state.session);
  if (!session) return <Redirect href="/sign-in" />;
  if (!session.staff) return <Redirect href="/create-clinic" />;
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={createPersistOptions(session.staff.id)}
    >
      <ShellLayout />
    </PersistQueryClientProvider>
  );
}
