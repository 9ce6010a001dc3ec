import type { Feature } from '../platform/feature';
import { ratesRoutes } from './routes';
import { noticePlacedFile, refreshRates } from './sources';

export const rates: Feature = { routes: ratesRoutes, chores: { noticePlacedFile, refreshRates } };
