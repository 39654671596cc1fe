export const ROLES = ['admin', 'doctor', 'desk', 'pharmacist'] as const;
export type Role = (typeof ROLES)[number];

/** Drives both the server's checks and the app's buttons. Services check record ownership. */
export const PERMISSIONS = {
  readClinic: ROLES,
  addPatientNotes: ROLES,
  editFrontDesk: ['admin', 'doctor', 'desk'],
  readVisits: ['admin', 'doctor'],
  writeVisits: ['doctor'],
  readPrescriptions: ['admin', 'doctor', 'pharmacist'],
  cancelPrescriptions: ['admin', 'doctor', 'pharmacist'],
  manageStock: ['admin', 'pharmacist'],
  administerClinic: ['admin'],
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof PERMISSIONS;

interface RoleHolder {
  role: Role;
  extraRoles: readonly Role[];
}

export function getRoles({ role, extraRoles }: RoleHolder): Role[] {
  return [...new Set([role, ...extraRoles])];
}

export function hasRole(staff: RoleHolder, role: Role): boolean {
  return getRoles(staff).includes(role);
}

export function hasPermission(staff: RoleHolder, permission: Permission): boolean {
  return PERMISSIONS[permission].some((role) => hasRole(staff, role));
}

export function isActiveDoctor(staff: RoleHolder & { active: boolean }): boolean {
  return staff.active && hasRole(staff, 'doctor');
}
