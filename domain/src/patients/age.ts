import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { countDaysBetween, type Day } from '../common/days';

interface Age {
  count: number;
  unit: 'years' | 'months' | 'days';
}

/** Infants' ages are given in months or days, because their doses depend on it. */
export function calculateAge(birthDate: Day, today: Day): Age {
  const monthCount = differenceInMonths(parseISO(today), parseISO(birthDate));
  if (monthCount >= 24) return { count: Math.floor(monthCount / 12), unit: 'years' };
  if (monthCount >= 1) return { count: monthCount, unit: 'months' };
  return { count: countDaysBetween(birthDate, today), unit: 'days' };
}
