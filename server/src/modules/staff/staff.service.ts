import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { hasRole, isActiveDoctor } from '@loquat/domain/staff/permissions';
import type { Staff, staffApi } from '@loquat/domain/staff/staff.api';
import type { ClinicContext, UserContext } from '../../shared/context';
import { createFieldError, DomainError, requireFound } from '../../shared/errors';
import { deleteUserSessions } from '../auth/session.model';
import {
  findStaff,
  linkInviteToUser,
  lockAllStaff,
  selectStaff,
  updateStaffRow,
} from './staff.model';

export async function listStaff(context: ClinicContext) {
  return { items: await selectStaff(context) };
}

export async function getActiveDoctor(context: ClinicContext, doctorId: string): Promise<Staff> {
  const staff = requireFound(await findStaff(context, doctorId));
  if (!isActiveDoctor(staff)) {
    throw createFieldError('doctorId', {
      en: 'This person is not an active doctor.',
      zh: '该员工不是在职医生。',
    });
  }
  return staff;
}

function isActiveAdmin(staff: Staff): boolean {
  return staff.active && staff.userId !== null && hasRole(staff, 'admin');
}

export async function updateStaff(
  context: ClinicContext,
  changes: ParsedInput<typeof staffApi.update>,
): Promise<Staff> {
  // The lock prevents two admins from demoting each other concurrently.
  const allStaff = await lockAllStaff(context);
  const previous = requireFound(allStaff.find(({ id }) => id === changes.id));
  const colleagues = allStaff.filter(({ id }) => id !== changes.id);

  const staff = requireFound(await updateStaffRow(context, changes));
  if (![staff, ...colleagues].some(isActiveAdmin)) throw new DomainError('LAST_ADMIN');
  if (previous.active && !staff.active && staff.userId) {
    await deleteUserSessions(context, staff.userId);
  }
  return staff;
}

export async function acceptInvite(context: UserContext, { id }: { id: string }): Promise<Staff> {
  return requireFound(await linkInviteToUser(context, id));
}
