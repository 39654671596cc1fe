import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar day as `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

export function toDay(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function shiftDay(day: Day, dayCount: number): Day {
  return toDay(addDays(parseISO(day), dayCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Monday to Sunday. */
export function getWeek(day: Day): { from: Day; to: Day } {
  const monday = toDay(startOfISOWeek(parseISO(day)));
  return { from: monday, to: shiftDay(monday, 6) };
}
