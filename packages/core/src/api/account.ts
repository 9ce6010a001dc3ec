import { z } from 'zod';
import { emailSchema } from '../text/schemas';
import { code, newPassword, password, secondFactor } from './auth';
import { endpoint } from './endpoint';
import { doneSchema } from './problem';

export const getAccount = endpoint({
  method: 'GET',
  url: '/account',
  schema: {
    summary: 'The signed-in owner',
    response: { 200: z.object({ id: z.string(), email: z.string(), name: z.string() }) },
  },
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  url: '/account',
  config: { needsRecentSignIn: true },
  schema: {
    summary:
      'Delete every record and file, and cancel the handover. The address is asked for as a confirmation',
    body: z.object({ email: emailSchema }),
    response: { 200: doneSchema },
  },
});

export const confirmIdentity = endpoint({
  method: 'POST',
  url: '/account/confirm',
  schema: {
    summary:
      'Make this sign-in a recent one again, for 15 minutes, with the password or a code from POST /auth/code',
    body: z.object({ password: password.optional(), code: code.optional(), secondFactor }),
    response: { 200: doneSchema },
  },
});

export const changePassword = endpoint({
  method: 'PUT',
  url: '/account/password',
  config: { needsRecentSignIn: true },
  schema: {
    summary: 'Set a new password, and sign out every other device',
    body: z.object({ password: newPassword }),
    response: { 200: doneSchema },
  },
});

export const requestNewAddress = endpoint({
  method: 'POST',
  url: '/account/address',
  config: { needsRecentSignIn: true },
  schema: {
    summary: 'Mail a code to a new address for the account',
    body: z.object({ email: emailSchema }),
    response: { 200: doneSchema },
  },
});

export const confirmNewAddress = endpoint({
  method: 'PUT',
  url: '/account/address',
  config: { needsRecentSignIn: true },
  schema: {
    summary: 'Move the account to the new address, and tell the old one',
    body: z.object({ email: emailSchema, code }),
    response: { 200: doneSchema },
  },
});
