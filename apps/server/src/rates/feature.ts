import type { Feature } from '../platform/feature';
import { currentRates } from './current-rates';
import { ratesRoutes } from './routes';

export const rates: Feature = { routes: ratesRoutes, chores: { currentRates } };
