import { z } from 'zod';
import { defineEndpoints, emptyInput, defineListOutput } from '../common/endpoint';
import { dayField, idField, defineRequiredTextField } from '../common/fields';
import { linkSchema } from '../common/link';
import { bookingRequestInput } from '../storefront/storefront.api';

const channelSchema = z.object({
  bookingLink: linkSchema,
  webhookUrl: z.string(),
  webhookSecret: z.string(),
});

const offerSchema = z.object({
  doctorId: z.string(),
  doctorName: z.string(),
  slots: z.array(z.object({ start: z.string(), end: z.string(), time: z.string() })),
});

export const channelApi = defineEndpoints({
  get: {
    method: 'get',
    path: '/channel',
    summary: "Read the channel's booking link and webhook secret",
    access: 'administerClinic',
    input: emptyInput,
    output: channelSchema,
  },
  replaceKey: {
    method: 'post',
    path: '/channel/replace-key',
    summary: 'Replace the booking link or the webhook secret',
    access: 'administerClinic',
    input: z.object({ purpose: z.enum(['bookingLink', 'webhook']) }),
    output: channelSchema,
  },
  listSlots: {
    method: 'post',
    path: '/channel/:clinicId/slots',
    summary: "Signed webhook: list a day's free slots",
    access: 'public',
    input: z.object({ clinicId: idField, day: dayField }),
    output: defineListOutput(offerSchema),
  },
  requestBooking: {
    method: 'post',
    path: '/channel/:clinicId/bookings',
    summary: 'Signed webhook: request an appointment. One `webhook-id` makes one booking',
    access: 'public',
    input: bookingRequestInput.extend({
      clinicId: idField,
      channelOpenId: defineRequiredTextField(200),
    }),
    output: z.object({ id: z.string(), status: z.string(), statusUrl: z.string() }),
  },
});
