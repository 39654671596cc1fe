import type { MailSender, SmsSender } from '@loquat/server/shared/senders';
import { createTransport } from 'nodemailer';

/** Shorter than the app's 15-second request timeout, so that the user sees the real cause. */
const SEND_TIMEOUT_MS = 10_000;

export function createHttpSmsSender(gatewayUrl: string, token?: string): SmsSender {
  const headers = new Headers({ 'Content-Type': 'application/json' });
  if (token) headers.set('Authorization', `Bearer ${token}`);
  return {
    async send(message) {
      const response = await fetch(gatewayUrl, {
        method: 'POST',
        headers,
        body: JSON.stringify(message),
        signal: AbortSignal.timeout(SEND_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (!response.ok) {
        const error = new Error(`SMS gateway responded with HTTP ${response.status}`);
        // Logs keep an error's code and omit its message.
        throw Object.assign(error, { code: `HTTP_${response.status}` });
      }
    },
  };
}

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const transport = createTransport(smtpUrl, { from });
  return {
    async send(message) {
      await transport.sendMail(message);
    },
  };
}
