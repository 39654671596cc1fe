import type { channelApi } from '@loquat/domain/channel/channel.api';
import type { ParsedInput } from '@loquat/domain/common/endpoint';
import { Webhook } from 'standardwebhooks';
import { lockKey } from '../../db/queries';
import { runInTransaction } from '../../db/transaction';
import { createClinicContext, type ClinicContext, type PublicContext } from '../../shared/context';
import { DomainError } from '../../shared/errors';
import { createLink } from '../../shared/links';
import { hashSecret } from '../../shared/secrets';
import { findOnlineBooking } from '../appointments/appointment.model';
import { findClinic } from '../clinic/clinic.model';
import { issueClinicKey } from '../clinic/clinic.service';
import { selectClinicKey } from '../clinic/clinicKey.model';
import {
  listFreeSlots,
  listPublicSchedules,
  requestAppointment,
} from '../storefront/onlineBooking.service';

export async function getChannel(context: PublicContext & ClinicContext) {
  const { clinic, publicUrl } = context;
  const bookingKey = await selectClinicKey(context, 'bookingLink');
  return {
    bookingLink: await createLink(`/book/${bookingKey}`, publicUrl),
    webhookUrl: new URL(`/api/channel/${clinic.id}`, publicUrl).href,
    webhookSecret: await selectClinicKey(context, 'webhook'),
  };
}

export async function replaceChannelKey(
  context: PublicContext & ClinicContext,
  { purpose }: ParsedInput<typeof channelApi.replaceKey>,
) {
  await issueClinicKey(context, purpose);
  return getChannel(context);
}

async function verifyWebhook(publicContext: PublicContext, clinicId: string) {
  const clinic = await findClinic(publicContext, clinicId);
  if (!clinic?.channelEnabled) throw new DomainError('NOT_FOUND');
  const context = createClinicContext(publicContext, clinic);
  const webhook = new Webhook(await selectClinicKey(context, 'webhook'));
  const { body, headers } = publicContext.rawRequest;
  try {
    webhook.verify(body, headers as Record<string, string>);
  } catch {
    throw new DomainError('INVALID_SIGNATURE');
  }
  return context;
}

export async function listChannelSlots(
  publicContext: PublicContext,
  { clinicId, day }: ParsedInput<typeof channelApi.listSlots>,
) {
  const context = await verifyWebhook(publicContext, clinicId);
  const items = [];
  for (const schedule of await listPublicSchedules(context)) {
    const { doctorId, doctorName } = schedule;
    items.push({ doctorId, doctorName, slots: await listFreeSlots(context, schedule, day) });
  }
  return { items };
}

export async function requestChannelBooking(
  publicContext: PublicContext,
  { clinicId, ...request }: ParsedInput<typeof channelApi.requestBooking>,
) {
  const clinicContext = await verifyWebhook(publicContext, clinicId);
  // Hashed, because a header of any length must fit the unique index.
  const webhookId = hashSecret(String(publicContext.rawRequest.headers['webhook-id']));
  const { id, status, statusToken } = await runInTransaction(clinicContext, async (context) => {
    await lockKey(context.db, `webhook:${clinicId}:${webhookId}`);
    const existing = await findOnlineBooking(context, { clinicId, webhookId });
    return existing ?? requestAppointment(context, { ...request, source: 'channel', webhookId });
  });
  return {
    id,
    status,
    statusUrl: new URL(`/booking/${statusToken}`, publicContext.publicUrl).href,
  };
}
