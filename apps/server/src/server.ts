import { buildApp } from './app';
import type { Config } from './config';
import { features } from './features';
import { systemClock } from './platform/clock';
import { type Context, type ContextParts, openContext } from './platform/context';
import { closerOf } from './platform/http/closing';
import { OperatorError } from './platform/operator-error';
import { checkReach } from './platform/reach';
import { startSchedule } from './platform/schedule';

export interface RunningServer {
  ctx: Context;
  stop(): Promise<void>;
}

export async function startServer(config: Config, parts: Partial<ContextParts> = {}): Promise<RunningServer> {
  const ctx = await openContext(config, { clock: systemClock, features, ...parts });
  await checkReach(ctx).catch((error) => ctx.close().then(() => Promise.reject(error)));
  const app = await buildApp(ctx);
  const closeApp = closerOf(app);
  await app.listen({ host: config.HOST, port: config.PORT }).catch(async (error) => {
    await ctx.close();
    if (error.code !== 'EADDRINUSE') throw error;
    throw new OperatorError(
      `Port ${config.PORT} is in use. Stop what is using it, or set PORT to another number.`,
    );
  });
  const stopSchedule = startSchedule(ctx);

  return {
    ctx,
    async stop() {
      await closeApp();
      await stopSchedule();
      await ctx.close();
    },
  };
}
