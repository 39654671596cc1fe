import { z } from 'zod';
import { defineEndpoints, emptyInput, idInput, defineListOutput } from '../common/endpoint';
import { idField, phoneField, defineRequiredTextField } from '../common/fields';
import { ROLES } from './permissions';

const roleField = z.enum(ROLES);
export const extraRolesField = z.array(roleField).max(ROLES.length);
export const staffNameField = defineRequiredTextField(60);

export const staffSchema = z.object({
  id: z.string(),
  clinicId: z.string(),
  /** Null until the invite is accepted. */
  userId: z.string().nullable(),
  name: z.string(),
  phone: z.string(),
  role: roleField,
  extraRoles: extraRolesField,
  active: z.boolean(),
});
export type Staff = z.infer<typeof staffSchema>;

export const staffApi = defineEndpoints({
  list: {
    method: 'get',
    path: '/staff',
    summary: 'List staff and open invites',
    access: 'readClinic',
    input: emptyInput,
    output: defineListOutput(staffSchema),
  },
  invite: {
    method: 'post',
    path: '/staff',
    summary: 'Invite a phone to join the clinic',
    access: 'administerClinic',
    input: z.object({
      name: staffNameField,
      phone: phoneField,
      role: roleField,
      extraRoles: extraRolesField.optional(),
    }),
    output: staffSchema,
  },
  update: {
    method: 'patch',
    path: '/staff/:id',
    summary: 'Change a name or roles, or deactivate',
    access: 'administerClinic',
    input: z.object({
      id: idField,
      name: staffNameField.optional(),
      role: roleField.optional(),
      extraRoles: extraRolesField.optional(),
      active: z.boolean().optional(),
    }),
    output: staffSchema,
  },
  acceptInvite: {
    method: 'post',
    path: '/staff/:id/accept',
    summary: "Accept an invite to the caller's phone",
    access: 'user',
    input: idInput,
    output: staffSchema,
  },
});
