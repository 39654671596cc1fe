import { countDaysBetween, type Day } from '@loquat/domain/common/days';
import { getExpiryStatus } from '@loquat/domain/pharmacy/expiry';
import { Badge } from '@/components/ui';
import { joinDetails, useFormat } from '@/shared/i18n/useFormat';
import { useStaffSession } from '@/shared/session/useStaffSession';
import { usePharmacyStrings } from '../locales';

interface ExpiryBadgeProps {
  expiry: Day;
  hideDate?: boolean;
  hideDaysLeft?: boolean;
}

export function ExpiryBadge({ expiry, hideDate, hideDaysLeft }: ExpiryBadgeProps) {
  const t = usePharmacyStrings();
  const { clinic, today } = useStaffSession();
  const day = useFormat().formatDay(expiry);
  const status = getExpiryStatus(expiry, today, clinic.expiryWarnDays);
  if (status === 'valid') return <Badge label={day} />;
  if (status === 'expired')
    return <Badge tone="error" label={hideDate ? t('expired') : t('expiredOn', { day })} />;

  const count = countDaysBetween(today, expiry);
  const daysLeft = count === 0 ? t('lastDay') : t('daysLeft', { count });
  return <Badge tone="warning" label={joinDetails(!hideDate && day, !hideDaysLeft && daysLeft)} />;
}
