import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { subYears } from 'date-fns/subYears';
import { countDaysBetween, toDay, type Day } from '../common/days';
import type { Language } from '../common/language';

const OLDEST_CHILD_AGE_YEARS = 14;

export const FUTURE_BIRTH_DATE_TEXT = {
  en: 'The birth date is in the future.',
  zh: '出生日期不能晚于今天。',
};

function countMonths(birthDate: Day, today: Day): number {
  return differenceInMonths(parseISO(today), parseISO(birthDate));
}

export function calculateAgeYears(birthDate: Day, today: Day): number {
  return Math.floor(countMonths(birthDate, today) / 12);
}

export function isChild(birthDate: Day, today: Day): boolean {
  return calculateAgeYears(birthDate, today) <= OLDEST_CHILD_AGE_YEARS;
}

/** Infants' ages are given in months or days, because their doses depend on it. */
export function formatAge(birthDate: Day, today: Day, language: Language): string {
  const months = countMonths(birthDate, today);
  const years = Math.floor(months / 12);
  if (years >= 2) return { en: `${years}`, zh: `${years}岁` }[language];
  if (months >= 1) return { en: `${months} mo`, zh: `${months}个月` }[language];
  const days = countDaysBetween(birthDate, today);
  return { en: `${days} d`, zh: `${days}天` }[language];
}

export function estimateBirthDate(ageYears: number, today: Day): Day {
  return toDay(subYears(parseISO(today), ageYears));
}
