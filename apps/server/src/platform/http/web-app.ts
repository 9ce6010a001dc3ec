import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import { z } from 'zod';
import type { App } from './app-type';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}\./;
const config = { access: 'public' } as const;

export async function serveWebApp(app: App, folder: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, file) =>
      reply.header(
        'cache-control',
        HAS_CONTENT_HASH.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  for (const url of ['/', '/app']) app.get(url, { config }, (_request, reply) => reply.redirect('/app/'));
  app.get('/app/*', { config, schema: { params: z.object({ '*': z.string() }) } }, (request, reply) => {
    const path = request.params['*'];
    // Any address without a file's extension is one of the app's own screens.
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
}
