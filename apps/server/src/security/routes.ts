import {
  addPasskey,
  beginAuthenticator,
  beginPasskey,
  confirmAuthenticator,
  getSecurity,
  removeAuthenticator,
  removePasskey,
  signOutDevice,
} from '@organizer/core/api/security';
import { tellOwner } from '../account/notices';
import { deviceOf } from '../auth/device';
import { devicesOf } from '../auth/sessions';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { notFound } from '../platform/http/errors';
import { makeSecret, turnOff, turnOn, viewAuthenticator } from './authenticator';
import { passkeysOf } from './stored-passkeys';

const passkeys = () => import('./passkeys');

export function securityRoutes(app: App, ctx: Context): void {
  async function removeOwn(
    table: 'sessions' | 'passkeys',
    what: string,
    { ownerId, params }: { ownerId: string; params: { id: string } },
  ) {
    const { numDeletedRows } = await ctx.db
      .deleteFrom(table)
      .where('owner_id', '=', ownerId)
      .where('id', '=', params.id)
      .executeTakeFirst();
    if (numDeletedRows === 0n) throw notFound(what);
    await tellOwner(ctx, ctx.db, ownerId, `A ${what} was removed from your account`);
    return {};
  }

  app.route({
    ...getSecurity,
    handler: async ({ ownerId, sessionId }) => ({
      devices: (await devicesOf(ctx, ownerId)).map((device) => ({
        ...device,
        isThisOne: device.id === sessionId,
      })),
      authenticator: await viewAuthenticator(ctx, ownerId),
      passkeys: await passkeysOf(ctx, ownerId),
    }),
  });
  app.route({ ...signOutDevice, handler: (request) => removeOwn('sessions', 'device', request) });

  app.route({ ...beginAuthenticator, handler: ({ ownerId }) => makeSecret(ctx, ownerId) });
  app.route({
    ...confirmAuthenticator,
    handler: async ({ ownerId, body }) => ({ recoveryCodes: await turnOn(ctx, ownerId, body.code) }),
  });
  app.route({ ...removeAuthenticator, handler: ({ ownerId }) => turnOff(ctx, ownerId).then(() => ({})) });

  app.route({
    ...beginPasskey,
    handler: async ({ ownerId }) => ({ options: await (await passkeys()).creationOptions(ctx, ownerId) }),
  });
  app.route({
    ...addPasskey,
    handler: async (request) =>
      (await passkeys())
        .storePasskey(ctx, request.ownerId, request.body.credential, deviceOf(request))
        .then(() => ({})),
  });
  app.route({ ...removePasskey, handler: (request) => removeOwn('passkeys', 'passkey', request) });
}
