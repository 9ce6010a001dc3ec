import { MINUTE } from '@organizer/core/dates/instant';
import type { MailKind } from '../platform/mail/outbox';

export const CODE_LIFETIME = 30 * MINUTE;

const wording = {
  'sign-up': ['Confirm your e-mail address', 'Enter this code to finish creating your account.'],
  'sign-in': ['Your sign-in code', 'Enter this code to sign in.'],
  address: ['Confirm your new address', 'Enter this code in the app to move your account to this address.'],
  reset: ['Choose a new password', 'Enter this code to choose a new password.'],
} as const;

export const codeMail: MailKind<{ to: string; code: string; occasion: keyof typeof wording }> = {
  name: 'code',
  urgentFor: CODE_LIFETIME,
  compose(_ctx, { to, code, occasion }) {
    const [subject, instruction] = wording[occasion];
    const footnote = 'It works once, for half an hour. If you did not ask for it, there is nothing to do.';
    return { to, subject, heading: subject, blocks: [instruction, { code }, { footnote }] };
  },
};

export const alreadySignedUpMail: MailKind<{ to: string }> = {
  name: 'already-signed-up',
  urgentFor: CODE_LIFETIME,
  compose: ({ config }, { to }) => ({
    to,
    subject: 'You already have an account',
    heading: 'You already have an account',
    blocks: [
      'Someone tried to create an account with this address. Nothing has changed.',
      'If it was you, sign in instead. You can choose a new password there.',
      { button: 'Sign in', url: `${config.PUBLIC_URL}/app/` },
    ],
  }),
};
