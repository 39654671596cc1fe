import { useFormat } from '@/shared/i18n/useFormat';
import { AppText } from './AppText';

export function Money({ value }: { value: string }) {
  return <AppText variant="strong">{useFormat().formatMoney(value)}</AppText>;
}
