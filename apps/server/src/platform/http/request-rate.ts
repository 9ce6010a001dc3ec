import { MINUTE } from '@organizer/core/dates/instant';
import type { Config } from '../../config';
import type { App } from './app-type';
import { clientOf } from './client';
import { ApiError } from './errors';

/** A local server hears only from its own computer, so it has nobody to hold back. */
export async function limitRequestRate(app: App, config: Config): Promise<void> {
  if (config.isLocal) return;
  await app.register(import('@fastify/rate-limit'), {
    global: false,
    max: 3_000,
    keyGenerator: clientOf,
    timeWindow: MINUTE,
    // Only a refusal says how the count stands.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: () =>
      new ApiError(429, 'too_many_requests', 'Too many requests. Please wait a minute.'),
  });
  // The plugin's own hooks run after the guard's, and so would never count a wrong token.
  app.addHook('onRequest', app.rateLimit());
}
