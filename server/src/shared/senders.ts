export interface SmsSender {
  /** `to` is in E.164 format. Rejects if the message was not accepted. */
  send(message: { to: string; text: string }): Promise<void>;
}

export interface MailSender {
  send(message: { to: string; subject: string; text: string }): Promise<void>;
}
