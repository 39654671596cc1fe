import type { MailSender, SmsSender } from '@loquat/server/shared/senders';

function createPrintingSender(medium: string): SmsSender & MailSender {
  return {
    send({ to, text }) {
      console.log(`${medium} to ${to}: ${text}`);
      return Promise.resolve();
    },
  };
}

export const fakeSmsSender = createPrintingSender('SMS');
export const fakeMailSender = createPrintingSender('Mail');
