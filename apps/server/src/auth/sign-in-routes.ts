import {
  confirmReset,
  getServerInfo,
  requestCode,
  requestReset,
  signIn,
  signUp,
  verifyCode,
} from '@organizer/core/api/auth';
import { MINUTE } from '@organizer/core/dates/instant';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { spend, type Throttle } from '../platform/throttle';
import { handOutTokens } from './session-cookie';
import { beginSignUp, resetPassword, sendCode, signInWithCode, signInWithPassword } from './sign-in';

const attemptsFromClient: Throttle = { name: 'sign-in attempts', max: 600, window: 15 * MINUTE };

export function signInRoutes(app: App, ctx: Context): void {
  const preHandler = (request: FastifyRequest) => spend(ctx, attemptsFromClient, request.ip);

  app.route({ ...getServerInfo, handler: () => ({ mailIsLocal: ctx.mailer.transport === 'local' }) });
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
    handler: async ({ body, ip }, reply) =>
      handOutTokens(ctx, reply, await signInWithPassword(ctx, body.email, body.password, ip)),
  });
  app.route({
    ...verifyCode,
    preHandler,
    handler: async ({ body }, reply) => handOutTokens(ctx, reply, await signInWithCode(ctx, body)),
  });
  app.route({
    ...confirmReset,
    preHandler,
    handler: async ({ body }, reply) => handOutTokens(ctx, reply, await resetPassword(ctx, body)),
  });
}
