import type { User } from '@loquat/domain/auth/auth.api';
import type { clinicApi } from '@loquat/domain/clinic/clinic.api';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { createClinicContext, type DatabaseContext } from '../../shared/context';
import { insertStaff } from '../staff/staff.model';
import { insertClinic } from './clinic.model';

export async function createClinic(
  context: DatabaseContext & { user: User },
  { ownerName, extraRoles, ...profile }: ParsedInput<typeof clinicApi.create>,
) {
  const clinic = await insertClinic(context, profile);
  const staff = await insertStaff(createClinicContext(context, clinic), {
    userId: context.user.id,
    phone: context.user.phone,
    name: ownerName,
    role: 'admin',
    extraRoles,
  });
  return { clinic, staff };
}
