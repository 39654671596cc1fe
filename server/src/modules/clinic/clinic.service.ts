import { randomBytes } from 'node:crypto';
import type { User } from '@loquat/domain/auth/auth.api';
import type { clinicApi } from '@loquat/domain/clinic/clinic.api';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { chooseTemplateId } from '@loquat/domain/templates/builtInTemplates';
import {
  createClinicContext,
  type ClinicContext,
  type DatabaseContext,
} from '../../shared/context';
import { generateToken } from '../../shared/secrets';
import { insertStaff } from '../staff/staff.model';
import { getTemplateFields } from '../templates/template.service';
import { insertClinic, updateClinicRow } from './clinic.model';
import { KEY_PURPOSES, type KeyPurpose } from './clinic.tables';
import { upsertClinicKey } from './clinicKey.model';

/** Creates or replaces a key. The webhook secret has the format that Standard Webhooks defines. */
export async function issueClinicKey(context: ClinicContext, purpose: KeyPurpose): Promise<void> {
  const secret =
    purpose === 'webhook' ? `whsec_${randomBytes(32).toString('base64')}` : generateToken();
  await upsertClinicKey(context, purpose, secret);
}

export async function createClinic(
  userContext: DatabaseContext & { user: User },
  { ownerName, extraRoles, ...profile }: ParsedInput<typeof clinicApi.create>,
) {
  const templateId = chooseTemplateId(profile.province);
  const clinic = await insertClinic(userContext, { ...profile, templateId });
  const context = createClinicContext(userContext, clinic);
  const { id: userId, phone } = userContext.user;
  const staff = await insertStaff(context, {
    userId,
    phone,
    name: ownerName,
    role: 'admin',
    extraRoles,
  });
  for (const purpose of KEY_PURPOSES) await issueClinicKey(context, purpose);
  return { clinic, staff };
}

export async function updateClinic(
  context: ClinicContext,
  changes: ParsedInput<typeof clinicApi.update>,
) {
  if (changes.templateId) await getTemplateFields(context, changes.templateId);
  return updateClinicRow(context, changes);
}
