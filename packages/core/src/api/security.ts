import { z } from 'zod';
import { idSchema } from '../text/schemas';
import { endpoint } from './endpoint';
import { doneSchema } from './problem';
import { tokensSchema } from './sessions';

const params = z.object({ id: idSchema });
const config = { needsRecentSignIn: true };
const done = { 200: doneSchema };

export const getSecurity = endpoint({
  method: 'GET',
  url: '/security',
  schema: {
    summary: 'The signed-in devices, the authenticator app and the passkeys',
    response: {
      200: z.object({
        devices: z.array(
          z.object({ id: z.string(), name: z.string(), lastSeenAt: z.string(), isThisOne: z.boolean() }),
        ),
        authenticator: z.object({ recoveryCodesLeft: z.int() }).nullable(),
        passkeys: z.array(z.object({ id: z.string(), name: z.string(), createdAt: z.string() })),
      }),
    },
  },
});

export const signOutDevice = endpoint({
  method: 'DELETE',
  url: '/security/devices/:id',
  config,
  schema: { summary: 'Sign a device out, at once', params, response: done },
});

export const beginAuthenticator = endpoint({
  method: 'POST',
  url: '/security/authenticator',
  config,
  schema: {
    summary: 'Make a secret for an authenticator app. It guards nothing until it is confirmed',
    response: { 200: z.object({ secret: z.string(), uri: z.string() }) },
  },
});

export const confirmAuthenticator = endpoint({
  method: 'PUT',
  url: '/security/authenticator',
  config,
  schema: {
    summary:
      'Turn the second factor on with a code from the app. The recovery codes are shown only this once',
    body: z.object({ code: z.string().max(20) }),
    response: { 200: z.object({ recoveryCodes: z.array(z.string()) }) },
  },
});

export const removeAuthenticator = endpoint({
  method: 'DELETE',
  url: '/security/authenticator',
  config,
  schema: { summary: 'Turn the second factor off', response: done },
});

/** As the WebAuthn standard writes them in JSON. */
const webAuthnSchema = z.looseObject({});
const challenge = { 200: z.object({ options: webAuthnSchema }) };
const answer = z.object({ credential: z.looseObject({ id: z.string().max(1_500) }) });

export const beginPasskey = endpoint({
  method: 'POST',
  url: '/security/passkeys/challenge',
  config,
  schema: { summary: 'Options for making a passkey', response: challenge },
});

export const addPasskey = endpoint({
  method: 'POST',
  url: '/security/passkeys',
  config,
  schema: { summary: 'Store a new passkey', body: answer, response: done },
});

export const removePasskey = endpoint({
  method: 'DELETE',
  url: '/security/passkeys/:id',
  config,
  schema: { summary: 'Remove a passkey', params, response: done },
});

export const beginPasskeySignIn = endpoint({
  method: 'POST',
  url: '/auth/passkey/challenge',
  config: { access: 'public' },
  schema: { summary: 'Options for signing in with a passkey', response: challenge },
});

export const signInWithPasskey = endpoint({
  method: 'POST',
  url: '/auth/passkey',
  config: { access: 'public' },
  schema: {
    summary: 'Sign in with a passkey, which is two factors by itself',
    body: answer,
    response: { 200: tokensSchema },
  },
});
