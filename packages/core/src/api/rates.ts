import { z } from 'zod';
import { endpoint } from './endpoint';

export const getRates = endpoint({
  method: 'GET',
  url: '/rates',
  config: { access: 'public' },
  schema: {
    summary: 'The latest exchange rates, in units per US dollar',
    response: {
      200: z.object({
        /** Seconds since 1970. */
        timestamp: z.int(),
        base: z.literal('USD'),
        rates: z.record(z.string(), z.number()),
      }),
    },
  },
});
