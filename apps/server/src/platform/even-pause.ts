import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context';

/** Many times the few commits that a known address adds. */
export const EVEN_PAUSE = 250;

/**
 * Start it before work that differs for a known address, and await it before answering, so that the time of the
 * answer shows nothing. No stranger can reach a local server.
 */
export const evenPause = async ({ config }: Context): Promise<void> =>
  config.isLocal ? undefined : sleep(EVEN_PAUSE);
