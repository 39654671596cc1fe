import type { Schedule } from '@loquat/domain/appointments/schedule';
import { buildJsonRow } from '../../db/queries';
import type { ClinicContext } from '../../shared/context';
import { buildStaffQuery } from '../staff/staff.model';

const SCHEDULE_COLUMNS = ['weeklyHours', 'slotMinutes', 'daysOff', 'isPublic'] as const;

export function selectStaffWithSchedules(context: ClinicContext) {
  return buildStaffQuery(context)
    .select((eb) =>
      eb
        .selectFrom('doctorSchedules')
        .select(buildJsonRow('doctorSchedules', SCHEDULE_COLUMNS).as('schedule'))
        .whereRef('doctorId', '=', 'staff.id')
        .as('schedule'),
    )
    .execute();
}

export async function upsertSchedule(
  { db, clinic }: ClinicContext,
  doctorId: string,
  { weeklyHours, slotMinutes, daysOff, isPublic }: Schedule,
): Promise<void> {
  const row = {
    weeklyHours: JSON.stringify(weeklyHours),
    daysOff: JSON.stringify(daysOff),
    slotMinutes,
    isPublic,
  };
  await db
    .insertInto('doctorSchedules')
    .values({ ...row, doctorId, clinicId: clinic.id })
    .onConflict((conflict) => conflict.column('doctorId').doUpdateSet(row))
    .execute();
}
