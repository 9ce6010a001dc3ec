import { pullRecords, pushChanges } from '@organizer/core/api/sync';
import { limits } from '@organizer/core/limits';
import type { Context } from '../platform/context';
import { inSharedCommit } from '../platform/db/shared-commit';
import type { App } from '../platform/http/app-type';
import { invalidInput } from '../platform/http/errors';
import { sendJsonText } from '../platform/http/json-text';
import { pullPage } from './pull';
import { writeRegister } from './register-writer';

export function syncRoutes(app: App, ctx: Context): void {
  app.route({
    ...pullRecords,
    handler: async ({ ownerId, query }, reply) =>
      sendJsonText(reply, await pullPage(ctx, ownerId, query.after)),
  });

  app.route({
    ...pushChanges,
    bodyLimit: limits.pushBytes,
    handler: ({ ownerId, body }) =>
      inSharedCommit(ctx, (trx) =>
        writeRegister(ctx, trx, ownerId, async (register) => {
          const refused = [];
          for (const [index, change] of body.changes.entries()) {
            const refusal = 'issues' in change ? invalidInput(change.issues) : await register.apply(change);
            if (refusal) refused.push({ index, ...refusal });
          }
          return { refused };
        }),
      ),
  });
}
