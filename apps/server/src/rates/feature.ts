import type { Feature } from '../platform/feature';
import { ratesRoutes } from './routes';

export const rates: Feature = { routes: ratesRoutes };
