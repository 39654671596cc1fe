import { shiftDay, type Day } from '../common/days';
import type { Prescription } from './prescription.schema';

/** A prescription is valid on the day it is written, and for three days at most. */
export const PRESCRIPTION_VALIDITY_DAYS = 3;

type Course = Pick<Prescription, 'type' | 'packets'> & { lines: readonly { days: number }[] };

/** A herbal course is one packet a day. */
export function countCourseDays({ type, packets, lines }: Course): number {
  return type === 'herbal' ? packets : Math.max(...lines.map((line) => line.days));
}

/** The last day on which the medicine is taken. */
export function getCourseEnd(course: Course, firstDay: Day): Day {
  return shiftDay(firstDay, countCourseDays(course) - 1);
}
