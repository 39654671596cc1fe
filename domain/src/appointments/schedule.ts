import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';
import type { Day } from '../common/days';
import {
  dayField,
  defineIntegerField,
  normalizeTypedText,
  defineRequiredTextField,
} from '../common/fields';
import { withMessage } from '../common/validationMessages';

const timeField = defineRequiredTextField(10)
  .transform((text) => normalizeTypedText(text).padStart(5, '0'))
  .refine(
    (time) => /^([01]\d|2[0-3]):[0-5]\d$/.test(time),
    withMessage({ en: 'Enter a time such as 08:30.', zh: '请输入时间，如 08:30。' }),
  );

const shiftSchema = z
  .object({ start: timeField, end: timeField })
  .refine(
    ({ start, end }) => start < end,
    withMessage({ en: 'Must be after the start.', zh: '须晚于开始时间。' }, ['end']),
  );
type Shift = z.output<typeof shiftSchema>;

const dayShiftsSchema = z
  .array(shiftSchema)
  .max(4)
  .refine(
    (shifts) => shifts.every((shift, index) => shift.start >= (shifts[index - 1]?.end ?? '')),
    withMessage(
      { en: 'Hours must be in order and not overlap.', zh: '时段须按先后排列且不能重叠。' },
      [0, 'end'],
    ),
  );

export const scheduleInput = z.object({
  /** Seven lists of shifts, Monday first. */
  weeklyHours: z.array(dayShiftsSchema).length(7),
  slotMinutes: defineIntegerField(5, 240),
  daysOff: z.array(dayField).max(400),
  isPublic: z.boolean(),
});
export type Schedule = z.output<typeof scheduleInput>;

const DEFAULT_SHIFTS = [
  { start: '08:30', end: '12:00' },
  { start: '14:00', end: '17:30' },
];

export const DEFAULT_SCHEDULE: Schedule = {
  weeklyHours: [...Array.from({ length: 6 }, () => DEFAULT_SHIFTS), []],
  slotMinutes: 15,
  daysOff: [],
  isPublic: true,
};

export function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function toTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

export function getShifts(schedule: Schedule, day: Day): Shift[] {
  if (schedule.daysOff.includes(day)) return [];
  const weekdayIndex = (getDay(parseISO(day)) + 6) % 7;
  return schedule.weeklyHours[weekdayIndex] ?? [];
}

/** The start times of the whole slots that fit in `shifts`. */
export function listSlotTimes(shifts: readonly Shift[], slotMinutes: number): string[] {
  return shifts.flatMap(({ start, end }) => {
    const slotCount = Math.floor((toMinutes(end) - toMinutes(start)) / slotMinutes);
    return Array.from({ length: slotCount }, (_, index) =>
      toTime(toMinutes(start) + index * slotMinutes),
    );
  });
}

/** The parts of the day that `shifts` leave open. Staff may book there too. */
export function invertShifts(shifts: readonly Shift[]): Shift[] {
  const starts = ['00:00', ...shifts.map((shift) => shift.end)];
  return starts.map((start, index) => ({ start, end: shifts[index]?.start ?? '24:00' }));
}
