import { tz, tzOffset } from '@date-fns/tz';
import { parseISO } from 'date-fns/parseISO';
import { shiftDay, type Day } from '../common/days';

/** The wall-clock `day` and `time` (`HH:mm`) of an instant in `timeZone`. */
export function toClinicTime(instant: Date | string, timeZone: string): { day: Day; time: string } {
  const date = new Date(instant);
  const shifted = new Date(date.getTime() + tzOffset(timeZone, date) * 60_000).toISOString();
  return { day: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

export function getClinicDay(instant: Date | string, timeZone: string): Day {
  return toClinicTime(instant, timeZone).day;
}

/** The inverse of `toClinicTime`. */
export function toClinicInstant(day: Day, time: string, timeZone: string): Date {
  return new Date(parseISO(`${day}T${time}`, { in: tz(timeZone) }).getTime());
}

/** The half-open range of instants that covers the clinic days `from` through `to`. */
export function toInstantRange({ from, to }: { from: Day; to: Day }, timeZone: string) {
  return {
    start: toClinicInstant(from, '00:00', timeZone).toISOString(),
    end: toClinicInstant(shiftDay(to, 1), '00:00', timeZone).toISOString(),
  };
}
