import type {
  appointmentApi,
  DoctorSchedule,
  Slot,
} from '@loquat/domain/appointments/appointment.api';
import {
  DEFAULT_SCHEDULE,
  getShifts,
  invertShifts,
  listSlotTimes,
  toMinutes,
} from '@loquat/domain/appointments/schedule';
import { toClinicInstant, toInstantRange } from '@loquat/domain/clinic/clinicDay';
import type { Day } from '@loquat/domain/common/days';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { isActiveDoctor } from '@loquat/domain/staff/permissions';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ClinicContext } from '../../shared/context';
import { requireFound } from '../../shared/errors';
import { selectSlotHolders } from './appointment.model';
import { selectStaffWithSchedules, upsertSchedule } from './schedule.model';

export async function listSchedules(context: ClinicContext): Promise<{ items: DoctorSchedule[] }> {
  const doctors = (await selectStaffWithSchedules(context)).filter(isActiveDoctor);
  const items = doctors.map(({ id, name, schedule }) => ({
    doctorId: id,
    doctorName: name,
    ...(schedule ?? DEFAULT_SCHEDULE),
  }));
  return { items };
}

async function getSchedule(context: ClinicContext, doctorId: string): Promise<DoctorSchedule> {
  const { items } = await listSchedules(context);
  return requireFound(items.find((schedule) => schedule.doctorId === doctorId));
}

export async function updateSchedule(
  context: ClinicContext,
  changes: ParsedInput<typeof appointmentApi.updateSchedule>,
) {
  const schedule = { ...(await getSchedule(context, changes.doctorId)), ...changes };
  await upsertSchedule(context, schedule.doctorId, schedule);
  return schedule;
}

export async function buildDaySlots(
  context: ClinicContext,
  schedule: DoctorSchedule,
  day: Day,
): Promise<Slot[]> {
  const { timeZone } = context.clinic;
  const dayRange = toInstantRange({ from: day, to: day }, timeZone);
  const holders = await selectSlotHolders(context, schedule.doctorId, dayRange);
  const shifts = getShifts(schedule, day);
  const workingTimes = listSlotTimes(shifts, schedule.slotMinutes);
  const otherTimes = listSlotTimes(invertShifts(shifts), schedule.slotMinutes);
  // Converting each time through the time zone is slow, and only needed when the clocks change.
  const hasClockChange = differenceInMinutes(dayRange.end, dayRange.start) !== 24 * 60;

  return [...workingTimes, ...otherTimes].sort().map((time) => {
    const startDate = hasClockChange
      ? toClinicInstant(day, time, timeZone)
      : addMinutes(dayRange.start, toMinutes(time));
    const start = startDate.toISOString();
    const end = addMinutes(startDate, schedule.slotMinutes).toISOString();
    const overlapping = holders.filter((holder) => holder.start < end && start < holder.end);
    return {
      start,
      end,
      time,
      inHours: workingTimes.includes(time),
      past: startDate <= context.now,
      heldBy: overlapping.map((holder) => holder.id),
    };
  });
}

export async function listSlots(
  context: ClinicContext,
  { doctorId, day }: ParsedInput<typeof appointmentApi.listSlots>,
) {
  return { items: await buildDaySlots(context, await getSchedule(context, doctorId), day) };
}
