import { hasPermission, type Permission } from '@loquat/domain/staff/permissions';
import { useSessionStore } from './sessionStore';

/** For components inside the clinic shell, which renders only for signed-in staff. */
export function useStaffSession() {
  const session = useSessionStore((state) => state.session);
  if (!session?.staff || !session.clinic || !session.today) {
    throw new Error('useStaffSession was called outside ClinicShell');
  }
  const { user, staff, clinic, today } = session;
  const isAllowed = (permission: Permission) => hasPermission(staff, permission);
  return { user, staff, clinic, today, isAllowed };
}
