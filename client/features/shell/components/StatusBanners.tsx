import { notifyManager } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, Notice } from '@/components/ui';
import { SPACE } from '@/constants/scales';
import { queryClient } from '@/shared/api/queryClient';
import { useCommonStrings } from '@/shared/i18n/locales';
import { useElapsedFormat } from '@/shared/i18n/useFormat';
import { useIsOffline } from '@/shared/offline/connectivity';
import { useOutboxStore } from '@/shared/offline/outboxStore';
import { useShellStrings } from '../locales';

function subscribeToQueries(onChange: () => void) {
  return queryClient.getQueryCache().subscribe(notifyManager.batchCalls(onChange));
}

/** When the oldest data on screen was loaded. Infinity if there is none. */
function getOldestUpdateTime(): number {
  const queries = queryClient.getQueryCache().findAll({ type: 'active' });
  return Math.min(...queries.map((query) => query.state.dataUpdatedAt || Infinity));
}

function OfflineBanner() {
  const t = useShellStrings();
  const formatElapsed = useElapsedFormat();
  const updateTime = useSyncExternalStore(subscribeToQueries, getOldestUpdateTime);
  const ageText = Number.isFinite(updateTime)
    ? t('dataAge', { age: formatElapsed(new Date(updateTime).toISOString()) })
    : '';
  return <Notice tone="warning" icon="wifi-off" text={`${t('offline')} ${ageText}`} />;
}

export function StatusBanners() {
  const t = useShellStrings();
  const common = useCommonStrings();
  const isOffline = useIsOffline();
  const refusedCount = useOutboxStore(
    ({ entries }) => entries.filter((entry) => entry.refusal).length,
  );
  if (!isOffline && refusedCount === 0) return null;
  return (
    <Column gap="sm" style={styles.banners}>
      {isOffline && <OfflineBanner />}
      {refusedCount > 0 && (
        <Notice tone="error" text={t('refusedNotes', { count: refusedCount })}>
          <Button label={common('open')} onPress={() => router.navigate('/account')} />
        </Notice>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  banners: { paddingHorizontal: SPACE.md, paddingTop: SPACE.md },
});
