import type { Day as Weekday } from 'date-fns';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import { parseISO } from 'date-fns/parseISO';
import type { Language } from './language';

const LOCALES = { en: enGB, zh: zhCN };

const PATTERNS = {
  date: { en: 'd MMM yyyy', zh: 'yyyy年M月d日' },
  short: { en: 'd MMM', zh: 'M月d日' },
  weekday: { en: 'EEE d MMM', zh: 'M月d日 EEE' },
  long: { en: 'EEEE d MMMM', zh: 'M月d日 EEEE' },
  month: { en: 'MMMM yyyy', zh: 'yyyy年M月' },
  dateTime: { en: 'd MMM yyyy, HH:mm', zh: 'yyyy年M月d日 HH:mm' },
  shortDateTime: { en: 'd MMM, HH:mm', zh: 'M月d日 HH:mm' },
};
export type DayStyle = keyof typeof PATTERNS;

/** `value` is a day, or an instant, which is shown in the runtime's time zone. */
export function formatDay(value: string, language: Language, style: DayStyle = 'date'): string {
  return format(parseISO(value), PATTERNS[style][language], { locale: LOCALES[language] });
}

/** `weekdayIndex` 0 is Monday. */
export function getWeekdayName(weekdayIndex: number, language: Language): string {
  return LOCALES[language].localize.day(((weekdayIndex + 1) % 7) as Weekday, {
    width: 'abbreviated',
  });
}
