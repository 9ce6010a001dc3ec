import type { FastifyRequest } from 'fastify';
import type { App } from './app-type';
import { ApiError } from './errors';

/** In this scope a body is left as a stream, whatever type it claims. */
export function leaveBodiesRaw(app: App): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));
  app.addHook('onRequest', async ({ headers }) => {
    headers['content-type'] = 'application/octet-stream';
  });
}

export async function withRawBody<T>(
  { raw }: FastifyRequest,
  work: (body: AsyncIterable<Buffer>) => Promise<T>,
): Promise<T> {
  try {
    return await work(raw.iterator({ destroyOnReturn: false }));
  } catch (error) {
    if (raw.errored) throw new ApiError(400, 'upload_cut', 'The connection was lost during the upload.');
    // The rest is read and dropped, or the sender would see a broken connection and not the reason.
    raw.resume();
    throw error;
  }
}
