import { formatDay, getWeekdayName } from '@loquat/domain/common/dayFormats';
import { Decimal } from '@loquat/domain/common/decimal';
import { formatPhone } from '@loquat/domain/common/formatting';
import type { Language } from '@loquat/domain/common/language';
import type { HistoryEntry } from '@loquat/domain/history/history.api';
import { HISTORY_TERMS } from './locales';

/** Only these fields' values are translated. Others hold what people typed. */
const ENUM_FIELDS = new Set([
  'gender',
  'status',
  'type',
  'role',
  'extraRoles',
  'diagnosisLabel',
  'headerFields',
  'recordFields',
]);

function formatWeeklyHours(weeklyHours: { start: string; end: string }[][], language: Language) {
  const days = weeklyHours.map((shifts, index) =>
    [getWeekdayName(index, language), ...shifts.map(({ start, end }) => `${start}–${end}`)].join(
      ' ',
    ),
  );
  return days.join('; ');
}

function formatValue(field: string, value: unknown, language: Language): string {
  if (value === null || value === undefined || value === '') return '–';
  if (field === 'weeklyHours') return formatWeeklyHours(value as never, language);
  if (Array.isArray(value))
    return value.map((entry) => formatValue(field, entry, language)).join(', ') || '–';
  if (typeof value === 'object') {
    return describeChanges({ before: null, after: { ...value } }, language).join('; ') || '–';
  }
  const text = typeof value === 'string' ? value : JSON.stringify(value);
  if (field === 'phone') return formatPhone(text);
  if (field === 'total') return new Decimal(text).toFixed(2);
  if (field.endsWith('At')) return formatDay(text, language, 'dateTime');
  const isEnumerated = typeof value === 'boolean' || ENUM_FIELDS.has(field);
  return (isEnumerated && HISTORY_TERMS[text]?.[language]) || text;
}

/** One line per changed field. Ids are named by their meaning and never shown. */
export function describeChanges(
  { before, after }: Pick<HistoryEntry, 'before' | 'after'>,
  language: Language,
): string[] {
  return Object.entries(after).flatMap(([field, value]) => {
    const label = HISTORY_TERMS[field]?.[language];
    if (!label || (!before && value === false)) return [];
    if (field.endsWith('Id')) return label;
    const values = before ? [before[field], value] : [value];
    return `${label}: ${values.map((entry) => formatValue(field, entry, language)).join(' → ')}`;
  });
}
