import { getRoles } from '@loquat/domain/staff/permissions';
import type { Staff } from '@loquat/domain/staff/staff.api';
import { defineStrings } from '@/shared/i18n/i18n';

export const STAFF_STRINGS = {
  admin: { en: 'Admin', zh: '管理员' },
  doctor: { en: 'Doctor', zh: '医生' },
  desk: { en: 'Front desk', zh: '前台' },
  pharmacist: { en: 'Pharmacist', zh: '药师' },
  staff: { en: 'Staff', zh: '员工' },
  role: { en: 'Role', zh: '角色' },
  extraRoles: { en: 'Also works as', zh: '兼任' },
  active: { en: 'Active', zh: '在职' },
  activeHint: {
    en: 'Turning this off signs the person out at once.',
    zh: '关闭后该员工将立即退出登录。',
  },
  invite: { en: 'Invite', zh: '邀请' },
  inviteTitle: { en: 'Invite staff', zh: '邀请员工' },
  inviteHint: {
    en: 'They sign in with this phone and accept the invite.',
    zh: '对方用此手机号登录后即可接受邀请。',
  },
  invited: { en: 'Invited', zh: '待接受' },
  deactivated: { en: 'Deactivated', zh: '已停用' },
  hours: { en: 'Hours', zh: '排班' },
  noDoctors: {
    en: 'This clinic has no doctor yet. An admin can add one.',
    zh: '诊所还没有医生，请管理员添加。',
  },
  alsoDoctor: { en: 'I also see patients', zh: '我也接诊' },
};

export const useStaffStrings = defineStrings('staff', STAFF_STRINGS);

export function useRoleFormat() {
  const t = useStaffStrings();
  return (staff: Staff) =>
    getRoles(staff)
      .map((role) => t(role))
      .join(' · ');
}
