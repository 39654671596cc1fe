import { randomUUID } from 'node:crypto';
import { Webhook } from 'standardwebhooks';

export function sendSignedWebhook(
  url: string,
  secret: string,
  payload: object,
  { id = randomUUID(), timestamp = new Date() }: { id?: string; timestamp?: Date } = {},
): Promise<Response> {
  const body = JSON.stringify(payload);
  const headers = {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(timestamp.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, timestamp, body),
  };
  return fetch(url, { method: 'POST', headers, body });
}
