import type { Feature } from '../platform/feature';
import { syncRoutes } from './routes';

export const sync: Feature = { routes: syncRoutes };
