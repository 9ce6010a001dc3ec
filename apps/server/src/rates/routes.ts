import { getRateHistory, getRates } from '@organizer/core/api/rates';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { currentRates, noticePlacedFile } from './sources';
import { rateHistory } from './stored-rates';

export function ratesRoutes(app: App, ctx: Context): void {
  app.route({ ...getRates, handler: () => currentRates(ctx) });
  app.route({
    ...getRateHistory,
    async handler({ query: { currencies, dates } }) {
      await noticePlacedFile(ctx);
      return { days: await rateHistory(ctx.db, currencies.split(','), dates?.split(',')) };
    },
  });
}
