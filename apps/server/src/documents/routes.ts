import { announceDocument, getDocumentLink, uploadFile } from '@organizer/core/api/documents';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { ApiError, notFound } from '../platform/http/errors';
import { leaveBodiesRaw, withRawBody } from '../platform/http/raw-body';
import { idsInLink, signedLink } from '../platform/keys/links';
import { linkedPage } from '../platform/pages/page';
import { loadRecords } from '../sync/records';
import { sendDocument } from './download';
import { dropCutReservations, giveRoomBack } from './quota';
import { announce, checkSize, receiveFile } from './upload';

export function documentRoutes(app: App, ctx: Context): void {
  app.addHook('onReady', () => dropCutReservations(ctx));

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
    leaveBodiesRaw(uploads);
    uploads.route({
      ...uploadFile,
      handler: (request) =>
        withRawBody(request, async (body) => {
          const { ownerId, params, headers } = request;
          try {
            if (headers['content-length']) checkSize(Number(headers['content-length']));
            return {
              ...(await receiveFile(ctx, ownerId, params.id, body)),
              uploadState: 'uploaded' as const,
            };
          } catch (error) {
            // That refusal means that the room is another upload's.
            if (!(error instanceof ApiError && error.code === 'already_uploaded'))
              await giveRoomBack(ctx.db, ownerId, params.id).catch(() => {});
            throw error;
          }
        }),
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
