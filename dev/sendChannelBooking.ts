import type { channelApi } from '@loquat/domain/channel/channel.api';
import { shiftDay, toDay } from '@loquat/domain/common/days';
import type { EndpointOutput } from '@loquat/domain/common/endpoint';
import { sendSignedWebhook } from './channelWebhook';

const [webhookUrl, secret = '', day = shiftDay(toDay(new Date()), 1)] = process.argv.slice(2);
if (!secret) throw new Error('Usage: npm run dev:book -- <webhook URL> <secret> [YYYY-MM-DD]');

async function callWebhook<Output>(path: string, payload: object): Promise<Output> {
  const response = await sendSignedWebhook(`${webhookUrl}${path}`, secret, payload);
  const body = (await response.json()) as { data: Output; message?: string };
  if (!response.ok) throw new Error(`POST ${path} answered ${response.status}: ${body.message}`);
  return body.data;
}

const { items: offers } = await callWebhook<EndpointOutput<typeof channelApi.listSlots>>('/slots', {
  day,
});
const offer = offers.find(({ slots }) => slots.length > 0);
if (!offer) throw new Error(`No doctor has a free slot on ${day}`);

console.log(
  await callWebhook('/bookings', {
    doctorId: offer.doctorId,
    start: offer.slots[0]?.start,
    name: 'Sun Hao',
    phone: '13700001111',
    reason: 'Sore throat',
    channelOpenId: 'demo-open-id',
  }),
);
