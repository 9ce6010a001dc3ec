import type { Feature } from '../platform/feature';
import { sessionRoutes } from './session-routes';

export const auth: Feature = { routes: sessionRoutes };
