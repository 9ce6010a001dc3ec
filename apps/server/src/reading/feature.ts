import type { Feature } from '../platform/feature';
import { removeFromCatalog } from './catalog';
import { startReading } from './readings';
import { readingRoutes } from './routes';

export const reading: Feature = {
  routes: readingRoutes,
  startInBackground: startReading,
  onDocumentsDeleted: removeFromCatalog,
};
