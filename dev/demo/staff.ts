import type { Role } from '@loquat/domain/staff/permissions';

interface DemoLogin {
  name: string;
  phone: string;
  role: Role;
  extraRoles: Role[];
}

export const DEMO_STAFF = [
  { name: 'Chen Hui', phone: '+8613800000001', role: 'admin', extraRoles: ['doctor'] },
  { name: 'Lin Tao', phone: '+8613800000002', role: 'doctor', extraRoles: [] },
  { name: 'Zhou Min', phone: '+8613800000003', role: 'desk', extraRoles: [] },
  { name: 'Wu Jie', phone: '+8613800000004', role: 'pharmacist', extraRoles: [] },
] satisfies [DemoLogin, ...DemoLogin[]];
