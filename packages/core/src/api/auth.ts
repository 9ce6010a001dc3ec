import { z } from 'zod';
import { limits } from '../limits';
import { currencySchema } from '../money/money';
import { emailSchema, lineSchema } from '../text/schemas';
import { endpoint } from './endpoint';
import { doneSchema } from './problem';
import { tokensSchema } from './sessions';

const config = { access: 'public' } as const;
export const password = z.string('Enter your password.').max(200, 'Use at most 200 characters.');
export const newPassword = password.min(10, 'Use at least 10 characters. A few unrelated words work well.');
/** From the authenticator app, or a recovery code. Needed where the owner has turned that on. */
export const secondFactor = z.string().max(50, 'Enter the code from your authenticator app.').optional();

export const code = z
  .string('Enter the code from the e-mail.')
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail.');

export const getServerInfo = endpoint({
  method: 'GET',
  url: '/server',
  config,
  schema: {
    summary: 'Whether mail really leaves this server, and the address that it goes by',
    response: { 200: z.object({ mailIsLocal: z.boolean(), publicUrl: z.string() }) },
  },
});

export const signUp = endpoint({
  method: 'POST',
  url: '/auth/sign-up',
  config,
  schema: {
    summary: 'Mail a code that creates the account',
    body: z.object({
      name: lineSchema(limits.nameLength, 'Enter your name.'),
      email: emailSchema,
      password: newPassword,
      baseCurrency: currencySchema.optional(),
    }),
    response: { 200: z.object({ codeId: z.string() }) },
  },
});

export const signIn = endpoint({
  method: 'POST',
  url: '/auth/sign-in',
  config,
  schema: {
    summary: 'Sign in with a password',
    body: z.object({ email: emailSchema, password: password.min(1, 'Enter your password.'), secondFactor }),
    response: { 200: tokensSchema },
  },
});

export const requestCode = endpoint({
  method: 'POST',
  url: '/auth/code',
  config,
  schema: {
    summary: 'Mail a sign-in code',
    body: z.object({ email: emailSchema }),
    response: { 200: doneSchema },
  },
});

export const verifyCode = endpoint({
  method: 'POST',
  url: '/auth/code/verify',
  config,
  schema: {
    summary:
      'Sign in, or finish signing up, with a code. With `codeId`, only the code of that sign-up is taken',
    body: z.object({ email: emailSchema, code, codeId: z.string().max(50).optional(), secondFactor }),
    response: { 200: tokensSchema },
  },
});

export const requestReset = endpoint({
  method: 'POST',
  url: '/auth/reset',
  config,
  schema: {
    summary: 'Mail a code to set a new password',
    body: z.object({ email: emailSchema }),
    response: { 200: doneSchema },
  },
});

export const confirmReset = endpoint({
  method: 'POST',
  url: '/auth/reset/confirm',
  config,
  schema: {
    summary: 'Set a new password, sign in, and sign out every other device',
    body: z.object({ email: emailSchema, code, password: newPassword, secondFactor }),
    response: { 200: tokensSchema },
  },
});
