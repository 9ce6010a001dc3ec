import type { Feature } from '../platform/feature';
import { securityRoutes } from './routes';

export const security: Feature = { routes: securityRoutes };
