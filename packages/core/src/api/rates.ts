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

export const getRateHistory = endpoint({
  method: 'GET',
  url: '/rates/history',
  schema: {
    summary: 'All the rates that the server has known, by date, for some currencies',
    querystring: z.object({ currencies: z.string('Give codes such as EUR,GBP.').max(1_000) }),
    response: {
      200: z.object({
        days: z.array(z.object({ date: z.string(), rates: z.record(z.string(), z.number()) })),
      }),
    },
  },
});
