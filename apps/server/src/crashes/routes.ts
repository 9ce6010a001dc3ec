import { reportCrash } from '@organizer/core/api/crashes';
import { HOUR } from '@organizer/core/dates/instant';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { recordCrash } from '../platform/monitoring';
import { spend, type Throttle } from '../platform/throttle';

const reports: Throttle = { name: 'crash reports', max: 20, window: HOUR };

/** The app reports through its own server, so that an owner's device talks to nobody else. */
export function crashRoutes(app: App, ctx: Context): void {
  app.route({
    ...reportCrash,
    async handler({ ownerId, body }) {
      await spend(ctx, reports, ownerId);
      await recordCrash(ctx, body, 'the app');
      return {};
    },
  });
}
