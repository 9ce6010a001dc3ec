import { getRates } from '@organizer/core/api/rates';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { currentRates } from './current-rates';

export function ratesRoutes(app: App, ctx: Context): void {
  app.route({ ...getRates, handler: () => currentRates(ctx) });
}
