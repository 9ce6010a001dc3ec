import { getRateHistory, getRates } from '@organizer/core/api/rates';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { currentRates } from './current-rates';
import { rateHistory } from './rate-history';

export function ratesRoutes(app: App, ctx: Context): void {
  app.route({ ...getRates, handler: () => currentRates(ctx) });
  app.route({
    ...getRateHistory,
    async handler({ query }) {
      await currentRates(ctx);
      return { days: await rateHistory(ctx.db, query.currencies.split(',')) };
    },
  });
}
