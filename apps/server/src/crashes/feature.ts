import type { Feature } from '../platform/feature';
import { crashRoutes } from './routes';

export const crashes: Feature = { routes: crashRoutes };
