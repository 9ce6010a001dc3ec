import type { Mailer, Message } from '../platform/mail/mailer';

export interface TestMailer extends Mailer {
  /** What was accepted, oldest first. */
  sent: Message[];
  /** Give back an error to refuse the message with. */
  refuse?: (message: Message) => Error | undefined;
}

export function createTestMailer(transport: Mailer['transport'] = 'local'): TestMailer {
  const mailer: TestMailer = {
    transport,
    sent: [],
    async send(message) {
      const refusal = mailer.refuse?.(message);
      if (refusal) throw refusal;
      mailer.sent.push(message);
    },
  };
  return mailer;
}
