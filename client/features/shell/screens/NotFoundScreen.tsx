import { router } from 'expo-router';
import { EmptyHint } from '@/components/ui';
import { useShellStrings } from '../locales';

export function NotFoundScreen() {
  const t = useShellStrings();
  return (
    <EmptyHint
      icon="compass"
      text={t('notFound')}
      action={{ label: t('goToDashboard'), onPress: () => router.replace('/') }}
    />
  );
}
