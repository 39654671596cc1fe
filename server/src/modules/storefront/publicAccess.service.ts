import { idField, defineRequiredTextField } from '@loquat/domain/common/fields';
import type { z } from 'zod';
import { createClinicContext, type PublicContext } from '../../shared/context';
import { DomainError, requireFound } from '../../shared/errors';
import { findAppointment, findOnlineBooking } from '../appointments/appointment.model';
import { findClinic } from '../clinic/clinic.model';
import { findClinicByKey } from '../clinic/clinicKey.model';
import { selectStorefront } from './storefront.model';

const secretField = defineRequiredTextField(100);

/** A malformed link is a missing page, not invalid input. */
function parseLinkKey(schema: z.ZodType<string>, key: unknown): string {
  return requireFound(schema.safeParse(key).data);
}

export async function resolveStorefrontLink(publicContext: PublicContext, key: unknown) {
  const clinic = requireFound(await findClinic(publicContext, parseLinkKey(idField, key)));
  const context = createClinicContext(publicContext, clinic);
  const profile = await selectStorefront(context);
  if (!profile.published) throw new DomainError('NOT_FOUND');
  return { context, profile, source: 'storefront' as const };
}

export async function resolveChannelLink(publicContext: PublicContext, key: unknown) {
  const clinic = await findClinicByKey(
    publicContext,
    'bookingLink',
    parseLinkKey(secretField, key),
  );
  if (!clinic?.channelEnabled) throw new DomainError('NOT_FOUND');
  const context = createClinicContext(publicContext, clinic);
  return { context, profile: undefined, source: 'channel' as const };
}

export async function resolveStatusLink(publicContext: PublicContext, key: unknown) {
  const statusToken = parseLinkKey(secretField, key);
  const { id, clinicId } = requireFound(await findOnlineBooking(publicContext, { statusToken }));
  const clinic = requireFound(await findClinic(publicContext, clinicId));
  const context = createClinicContext(publicContext, clinic);
  return { context, appointment: requireFound(await findAppointment(context, id)) };
}
