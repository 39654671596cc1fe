import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

/** A calendar day as `YYYY-MM-DD`. Days compare correctly as strings. */
export type Day = string;

export function toDay(date: Date): Day {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function shiftDay(day: Day, dayCount: number): Day {
  // Date.parse reads a day as midnight UTC, where every day has the same length.
  return new Date(Date.parse(day) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** Monday to Sunday. */
export function getWeek(day: Day): { from: Day; to: Day } {
  const monday = toDay(startOfISOWeek(parseISO(day)));
  return { from: monday, to: shiftDay(monday, 6) };
}
