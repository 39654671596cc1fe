import { shiftDay, type Day } from '../common/days';

/** A batch is usable through its expiry day, as the label 有效期至 means it. */
export function isExpired(expiry: Day, today: Day): boolean {
  return expiry < today;
}

export function getExpiryStatus(expiry: Day, today: Day, expiryWarnDays: number) {
  if (isExpired(expiry, today)) return 'expired';
  return expiry <= shiftDay(today, expiryWarnDays) ? 'expiring' : 'valid';
}
