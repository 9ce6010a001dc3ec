import Fastify, { type RouteOptions } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { guardRoutes } from './auth/guard';
import type { Context } from './platform/context';
import type { App } from './platform/http/app-type';
import { answerErrors } from './platform/http/errors';
import { serveOpenApi } from './platform/http/openapi';
import { limitRequestRate } from './platform/http/request-rate';
import { sendSecurityHeaders } from './platform/http/security-headers';
import { serveWebApp } from './platform/http/web-app';
import { settleRestore } from './platform/restored';

/** Builds the server without listening. `onRoute` sees every route as it is added. */
export async function buildApp(ctx: Context, onRoute?: (route: RouteOptions) => void): Promise<App> {
  await settleRestore(ctx);
  const app = Fastify({
    trustProxy: ctx.config.TRUST_PROXY,
    bodyLimit: 2 ** 20,
    routerOptions: { maxParamLength: 500 },
    schemaController: {
      compilersFactory: {
        buildValidator: (() => validatorCompiler) as never,
        buildSerializer: (() => serializerCompiler) as never,
      },
    },
  }).withTypeProvider<ZodTypeProvider>();
  if (onRoute) app.addHook('onRoute', onRoute);

  sendSecurityHeaders(app, ctx.config);
  answerErrors(app, ctx);
  await limitRequestRate(app, ctx.config);
  guardRoutes(app, ctx);
  // Many clients name a type for a body that they do not send. A check-in must not fail over that.
  app.addHook('onRequest', ({ headers }, _reply, done) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
    done();
  });
  await serveOpenApi(app);

  app.get(
    '/health',
    { config: { access: 'public' }, schema: { summary: 'Answers once the server serves' } },
    () => ({
      status: 'ok',
    }),
  );
  if (ctx.config.WEB_DIR) await serveWebApp(app, ctx.config.WEB_DIR);
  // Each feature gets a scope of its own, so that its body parsers and hooks stay with it.
  for (const { routes } of ctx.features) {
    if (routes) app.register(async (scope) => routes(scope.withTypeProvider<ZodTypeProvider>(), ctx));
  }
  await app.ready();
  return app;
}
