import {
  confirmReset,
  getServerInfo,
  requestCode,
  requestReset,
  signIn,
  signUp,
  verifyCode,
} from '@organizer/core/api/auth';
import { beginPasskeySignIn, signInWithPasskey } from '@organizer/core/api/security';
import { MINUTE } from '@organizer/core/dates/instant';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { clientOf } from '../platform/http/client';
import { spend, type Throttle } from '../platform/throttle';
import { admitIf } from './admission';
import { deviceOf } from './device';
import { signInWithPassword } from './password-sign-in';
import { handOutTokens } from './session-cookie';
import { beginSignUp, resetPassword, sendCode, signInWithCode } from './sign-in';

const attemptsFromClient: Throttle = { name: 'sign-in attempts', max: 600, window: 15 * MINUTE };

const proofIn = <Body>({ request }: { request: FastifyRequest }, body: Body) => ({
  ...body,
  client: clientOf(request),
});

export function signInRoutes(app: App, ctx: Context): void {
  const preHandler = (request: FastifyRequest) => spend(ctx, attemptsFromClient, clientOf(request));

  app.route({
    ...getServerInfo,
    handler: () => ({ mailIsLocal: ctx.mailer.transport === 'local', publicUrl: ctx.config.PUBLIC_URL }),
  });
  app.route({
    ...signUp,
    preHandler,
    handler: async ({ body }) => ({ codeId: await beginSignUp(ctx, body) }),
  });
  app.route({
    ...requestCode,
    preHandler,
    handler: ({ body }) => sendCode(ctx, body.email, 'sign-in').then(() => ({})),
  });
  app.route({
    ...requestReset,
    preHandler,
    handler: ({ body }) => sendCode(ctx, body.email, 'reset').then(() => ({})),
  });
  app.route({
    ...signIn,
    preHandler,
    handler: async ({ body }, reply) =>
      handOutTokens(ctx, reply, await signInWithPassword(ctx, proofIn(reply, body), deviceOf(reply.request))),
  });
  app.route({
    ...verifyCode,
    preHandler,
    handler: async ({ body }, reply) =>
      handOutTokens(ctx, reply, await signInWithCode(ctx, proofIn(reply, body), deviceOf(reply.request))),
  });
  app.route({
    ...confirmReset,
    preHandler,
    handler: async ({ body }, reply) =>
      handOutTokens(ctx, reply, await resetPassword(ctx, proofIn(reply, body), deviceOf(reply.request))),
  });

  const passkeys = () => import('../security/passkeys');
  app.route({
    ...beginPasskeySignIn,
    preHandler,
    handler: async () => ({ options: await (await passkeys()).signInOptions(ctx) }),
  });
  app.route({
    ...signInWithPasskey,
    preHandler,
    async handler({ body }, reply) {
      const { id, ownerId } = await (await passkeys()).provenPasskey(ctx, body.credential);
      const tokens = await admitIf(ctx, ownerId, deviceOf(reply.request), (trx) =>
        trx.selectFrom('passkeys').select('id').where('id', '=', id).executeTakeFirst(),
      );
      return handOutTokens(ctx, reply, tokens);
    },
  });
}
