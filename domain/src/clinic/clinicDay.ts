import { TZDate, tz } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { toDay, type Day } from '../common/days';

export function getClinicDay(instant: Date, timeZone: string): Day {
  return toDay(new TZDate(instant, timeZone));
}

/** Converts a wall-clock `time` (`HH:mm`) on `day` in `timeZone` to an instant. */
export function toClinicInstant(day: Day, time: string, timeZone: string): Date {
  return new Date(parseISO(`${day}T${time}`, { in: tz(timeZone) }).getTime());
}
