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
        /** Of the newest rates, in seconds since 1970. */
        timestamp: z.int(),
        base: z.literal('USD'),
        rates: z.record(z.string(), z.number()),
        /** The day of each currency's rate. */
        dates: z.record(z.string(), z.string()),
      }),
    },
  },
});

export const getRateHistory = endpoint({
  method: 'GET',
  url: '/rates/history',
  schema: {
    summary: 'Past rates of some currencies: all of them, or just those that `dates` need',
    querystring: z.object({
      currencies: z.string('Give codes such as EUR,GBP.').max(1_000),
      dates: z.string().max(5_000).optional(),
    }),
    response: {
      200: z.object({
        days: z.array(z.object({ date: z.string(), rates: z.record(z.string(), z.number()) })),
      }),
    },
  },
});
