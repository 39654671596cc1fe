import { router, type ErrorBoundaryProps } from 'expo-router';
import { Card, EmptyHint } from '@/components/ui';
import { queryClient } from '@/shared/api/queryClient';
import { useShellStrings } from '../locales';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const t = useShellStrings();
  async function returnToDashboard() {
    // The cached data may be what the screen failed on.
    queryClient.clear();
    await retry();
    router.replace('/');
  }
  return (
    <Card flex={1}>
      <EmptyHint
        icon="alert-triangle"
        text={t('crashed')}
        action={{ label: t('goToDashboard'), onPress: returnToDashboard }}
      />
    </Card>
  );
}
