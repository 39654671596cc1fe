import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';
import { toDay, type Day } from './days';
import { normalizeTypedText } from './fields';
import type { LocalizedText } from './language';
import { REQUIRED_TEXT } from './validationMessages';

/** The days that a text denotes: one day, or a whole month. */
export type DateReading = { firstDay: Day; lastDay: Day } | { problem: LocalizedText };

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const TRAILING_TIME = /[\st]+\d{1,2}:\d\d(:\d\d(\.\d+)?)?\s*([ap]m|z|[+-]\d\d:?\d\d)?$/;

/** Matched against the text after its separators have become single spaces. */
const DATE_PATTERNS = [
  /^(?<year>\d{4}) (?<month>\d\d?|[a-z]+)( (?<day>\d\d?))?$/,
  /^(?<year>(19|20)\d\d)(?<month>\d\d)(?<day>\d\d)?$/,
  /^(?<month>\d\d?|[a-z]+) (?<year>\d{4})$/,
  /^(?<day>\d\d?) ?(?<month>[a-z]+) ?(?<year>\d{4})$/,
  /^(?<month>[a-z]+) (?<day>\d\d?) (?<year>\d{4})$/,
  // With the year last, day and month can be told apart only if one exceeds 12 or both are equal.
  /^(?<day>1[3-9]|[23]\d) (?<month>\d\d?) (?<year>\d{4})$/,
  /^(?<month>\d\d?) (?<day>1[3-9]|[23]\d|\k<month>) (?<year>\d{4})$/,
];
const AMBIGUOUS_PATTERN = /^(\d\d? \d\d? (\d\d|\d{4})|\d{5,6}|\d\d? \d\d)$/;
/** A spreadsheet saves the number 2027.10 as 2027.1. */
const JANUARY_OR_OCTOBER = /^\d{4}\.1$/;

function describeProblem(text: string, isAmbiguous: boolean): DateReading {
  const cause = isAmbiguous
    ? { en: 'could mean more than one date', zh: '有多种读法' }
    : { en: 'is not a date', zh: '不是有效日期' };
  return {
    problem: {
      en: `"${text}" ${cause.en}. Write it as year-month-day, such as 2027-05-31.`,
      zh: `“${text}”${cause.zh}，请按“年-月-日”填写，如 2027-05-31。`,
    },
  };
}

/** Reads a date as people type it or labels print it. Never guesses. */
export function readDateText(rawText: string): DateReading {
  const text = normalizeTypedText(rawText).toLowerCase().replace(TRAILING_TIME, '');
  if (!text) return { problem: REQUIRED_TEXT };
  if (JANUARY_OR_OCTOBER.test(text)) return describeProblem(rawText, true);

  const spaced = text.replace(/[-/.,\s年月日号]+/g, ' ').trim();
  const parts = DATE_PATTERNS.map((pattern) => pattern.exec(spaced)?.groups).find(Boolean);
  if (!parts?.month) return describeProblem(rawText, AMBIGUOUS_PATTERN.test(spaced));

  const year = Number(parts.year);
  const monthIndex = /\d/.test(parts.month)
    ? Number(parts.month) - 1
    : MONTH_NAMES.indexOf(parts.month.slice(0, 3));
  const firstDay = Number(parts.day ?? 1);
  if (year < 1900 || year >= 2200 || !isExists(year, monthIndex, firstDay)) {
    return describeProblem(rawText, false);
  }
  const lastDay = parts.day ? firstDay : getDaysInMonth(new Date(year, monthIndex));
  return {
    firstDay: toDay(new Date(year, monthIndex, firstDay)),
    lastDay: toDay(new Date(year, monthIndex, lastDay)),
  };
}
