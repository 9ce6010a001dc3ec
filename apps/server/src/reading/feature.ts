import type { Feature } from '../platform/feature';
import { startReading } from './readings';
import { readingRoutes } from './routes';

export const reading: Feature = { routes: readingRoutes, startInBackground: startReading };
