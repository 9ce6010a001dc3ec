import { announceDocument, getDocumentLink, uploadFile } from '@organizer/core/api/documents';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { ApiError, notFound } from '../platform/http/errors';
import { idsInLink, signedLink } from '../platform/keys/links';
import { linkedPage } from '../platform/pages/page';
import { loadRecords } from '../sync/records';
import { sendDocument } from './download';
import { dropReservations, giveRoomBack } from './quota';
import { announce, checkSize, receiveFile } from './upload';

export function documentRoutes(app: App, ctx: Context): void {
  app.addHook('onReady', async () => void (await dropReservations(ctx)));

  async function storedDocument(ownerId: string, id: string) {
    const [record] = await loadRecords(ctx, ctx.db, ownerId, { type: 'document', ids: [id] });
    if (!record?.file) throw notFound('file');
    return { id, title: record.fields.title ?? '', ...record.file };
  }

  app.route({
    ...announceDocument,
    handler: async ({ ownerId, body }) => ({
      id: body.id,
      uploadState: (await announce(ctx, ownerId, body)) ? ('uploaded' as const) : ('pending' as const),
    }),
  });

  app.register(async (uploads: App) => {
    // Whatever type is claimed, the body is left as a stream.
    uploads.removeAllContentTypeParsers();
    uploads.addContentTypeParser('*', (_request, _body, done) => done(null));
    uploads.route({
      ...uploadFile,
      async onRequest({ headers }) {
        headers['content-type'] = 'application/octet-stream';
      },
      async handler({ ownerId, params, headers, raw }) {
        try {
          if (headers['content-length']) checkSize(Number(headers['content-length']));
          const file = await receiveFile(ctx, ownerId, params.id, raw.iterator({ destroyOnReturn: false }));
          return { ...file, uploadState: 'uploaded' as const };
        } catch (error) {
          await giveRoomBack(ctx.db, ownerId, params.id).catch(() => {});
          if (raw.errored)
            throw new ApiError(400, 'upload_cut', 'The connection was lost during the upload.');
          // The rest is read and dropped, or the sender would see a broken connection and not the reason.
          raw.resume();
          throw error;
        }
      },
    });
  });

  app.route({
    ...getDocumentLink,
    async handler({ ownerId, params }) {
      const { id } = await storedDocument(ownerId, params.id);
      return signedLink(ctx, 'files', ownerId, id);
    },
  });

  app.get('/files/:token', linkedPage, async ({ params }, reply) => {
    const [ownerId = '', id = ''] = idsInLink(ctx, 'files', params.token);
    return sendDocument(ctx, reply, ownerId, await storedDocument(ownerId, id));
  });
}
