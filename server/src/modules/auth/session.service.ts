import type { Session } from '@loquat/domain/auth/auth.api';
import { getClinicDay } from '@loquat/domain/clinic/clinicDay';
import { addDays } from 'date-fns/addDays';
import type { DatabaseContext, UserContext } from '../../shared/context';
import { requireFound } from '../../shared/errors';
import { generateToken, hashSecret } from '../../shared/secrets';
import { selectInvites } from '../staff/staff.model';
import { deleteSession, findIdentity, insertSession, upsertUser } from './session.model';

const SESSION_LIFETIME_DAYS = 30;

export async function getSession(context: UserContext): Promise<Session> {
  const { user, staff, clinic, now } = context;
  return {
    user,
    staff,
    clinic,
    today: clinic && getClinicDay(now, clinic.timeZone),
    invites: staff ? [] : await selectInvites(context, user.phone),
  };
}

/** The caller has verified that the requester controls `phone`. */
export async function createSession(context: DatabaseContext, phone: string) {
  const user = await upsertUser(context, phone);
  const token = generateToken();
  const tokenHash = hashSecret(token);
  const expiresAt = addDays(context.now, SESSION_LIFETIME_DAYS);
  await insertSession(context, { tokenHash, userId: user.id, expiresAt });
  const identity = requireFound(await findIdentity(context, tokenHash));
  return { token, ...(await getSession({ ...context, ...identity })) };
}

export async function signOut(context: UserContext): Promise<null> {
  await deleteSession(context, context.tokenHash);
  return null;
}
