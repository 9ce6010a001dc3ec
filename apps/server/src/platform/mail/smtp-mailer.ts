import { SECOND } from '@organizer/core/dates/instant';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../../config';
import { AddressRefused, MailboxFull, type Mailer, NoSuchMailbox } from './mailer';

// Enhanced status codes of RFC 3463 and RFC 7505, and the usual words of servers that send none.
const MAILBOX_GONE =
  /\b5\.(1\.(1|2|6|10)|2\.1)\b|no such (user|mailbox|recipient)|(user|mailbox|recipient) (unknown|not found|does not exist|disabled|unavailable)|unknown (user|recipient)|unrouteable address/i;
const MAILBOX_FULL = /\b[45]\.2\.2\b|mailbox (is )?full/i;
// Some servers save their complaints about the sender until the recipient is named.
const OUR_OWN_FAULT = /\b5\.7\.\d|sender|relay(ing| access| not)|authenticat/i;

/** What a refusal says about the recipient's mailbox, or else the error as it was. */
function explained(error: unknown): unknown {
  const {
    command,
    responseCode = 0,
    response = '',
  } = error as { command?: string; responseCode?: number; response?: string };
  const words = response.replace(/\S+@\S+/g, '');
  if (OUR_OWN_FAULT.test(words) || (command !== 'RCPT TO' && command !== 'DATA')) return error;
  if (MAILBOX_FULL.test(words)) return new MailboxFull('The mailbox is full', { cause: error });
  if (responseCode >= 500 && MAILBOX_GONE.test(words))
    return new NoSuchMailbox('The mailbox does not exist', { cause: error });
  return /\b[45]\.1\.[1-3]\b/.test(words)
    ? new AddressRefused('The address was refused', { cause: error })
    : error;
}

export function createSmtpMailer(smtpUrl: string): Mailer {
  const url = new URL(smtpUrl);
  const defaults = {
    // Codes and links cross a network only under TLS.
    requireTLS: !isLoopback(url.hostname),
    connectionTimeout: 15 * SECOND,
    greetingTimeout: 15 * SECOND,
    socketTimeout: 30 * SECOND,
  };
  if (url.port === '465') url.protocol = 'smtps:';
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);

  return {
    transport: 'smtp',
    async send(message) {
      try {
        await transport.sendMail({ ...message, headers: { 'Auto-Submitted': 'auto-generated' } });
      } catch (error) {
        throw explained(error);
      }
    },
  };
}
