import { getExportLink, getRestoreLink } from '@organizer/core/api/transfer';
import { HOUR } from '@organizer/core/dates/instant';
import { limits } from '@organizer/core/limits';
import { formatFileSize } from '@organizer/core/text/file-size';
import { tellOwner } from '../account/notices';
import { signedOut } from '../auth/guard';
import { isSignedIn } from '../auth/sessions';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { sendAttachment } from '../platform/http/attachment';
import { ApiError } from '../platform/http/errors';
import { leaveBodiesRaw, withRawBody } from '../platform/http/raw-body';
import { idsInLink, signedLink } from '../platform/keys/links';
import { linkedPage } from '../platform/pages/page';
import { spend, type Throttle } from '../platform/throttle';

const transfers: Throttle = { name: 'exports and restores', max: 10, window: HOUR };

function checkSize(bytes: number): void {
  if (bytes > limits.archiveBytes)
    throw new ApiError(413, 'too_large', `An export can be ${formatFileSize(limits.archiveBytes)} at most.`);
}

async function* withinLimit(body: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let bytes = 0;
  for await (const chunk of body) {
    bytes += chunk.length;
    checkSize(bytes);
    yield chunk;
  }
}

// The ZIP and spreadsheet libraries are loaded on first use, as they would slow every start.
export function transferRoutes(app: App, ctx: Context): void {
  /** A link ends with the sign-in that asked for it. */
  async function ownerInLink(route: string, token: string): Promise<string> {
    const [ownerId = '', sessionId = ''] = idsInLink(ctx, route, token);
    if (!(await isSignedIn(ctx, sessionId))) throw signedOut();
    return ownerId;
  }

  app.route({
    ...getExportLink,
    async handler({ ownerId, sessionId }) {
      await spend(ctx, transfers, `link ${ownerId}`);
      await tellOwner(ctx, ctx.db, ownerId, 'Your data was exported');
      return signedLink(ctx, 'export', ownerId, sessionId);
    },
  });

  app.get('/export/:token', linkedPage, async ({ params }, reply) => {
    const ownerId = await ownerInLink('export', params.token);
    await spend(ctx, transfers, ownerId);
    const { exportZip } = await import('./export');
    return sendAttachment(reply, await exportZip(ctx, ownerId));
  });

  // By a link, so that nobody sends two gigabytes only to be asked for their password.
  app.route({
    ...getRestoreLink,
    handler: ({ ownerId, sessionId }) => signedLink(ctx, 'restore', ownerId, sessionId),
  });

  app.register(async (uploads: App) => {
    leaveBodiesRaw(uploads);
    uploads.put('/restore/:token', linkedPage, (request) =>
      withRawBody(request, async (body) => {
        const ownerId = await ownerInLink('restore', request.params.token);
        checkSize(Number(request.headers['content-length']));
        await spend(ctx, transfers, ownerId);
        const [{ NotAZip, withReceivedZip }, { notAnExport, restoreExport }] = await Promise.all([
          import('../platform/archive/received-zip'),
          import('./restore'),
        ]);
        return withReceivedZip(ctx, withinLimit(body), 3 * limits.documents, (files) =>
          restoreExport(ctx, ownerId, files),
        ).catch((error) => {
          throw error instanceof NotAZip ? notAnExport('it is not a ZIP file, or only part of one') : error;
        });
      }),
    );
  });
}
