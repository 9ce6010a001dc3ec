import { z } from 'zod';
import { endpoint } from './endpoint';
import { doneSchema } from './problem';

/** Browsers send this with every request, and get their refresh token as an HttpOnly cookie only. */
export const COOKIE_SESSION_HEADER = 'x-session-cookie';

export const tokensSchema = z.object({
  ownerId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string().optional(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const refreshBodySchema = z.object({ refreshToken: z.string().max(200).optional() });

export const refreshSession = endpoint({
  method: 'POST',
  url: '/auth/refresh',
  config: { access: 'public' },
  schema: {
    summary: 'Trade a refresh token, from the body or the cookie, for a new pair. Does not count as activity',
    body: refreshBodySchema,
    response: { 200: tokensSchema },
  },
});

export const signOut = endpoint({
  method: 'POST',
  url: '/auth/sign-out',
  config: { access: 'public' },
  schema: {
    summary: 'End the sign-in that a refresh token, from the body or the cookie, belongs to',
    body: refreshBodySchema,
    response: { 200: doneSchema },
  },
});
