import type { Access } from '@organizer/core/api/endpoint';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    needsRecentSignIn?: boolean;
  }
  interface FastifyRequest {
    /** Set on owners' routes only. */
    ownerId: string;
    sessionId: string;
    signedInAt: number;
  }
}
