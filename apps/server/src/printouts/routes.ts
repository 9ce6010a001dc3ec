import { getLetterLink } from '@organizer/core/api/contacts';
import { getSummaryLink } from '@organizer/core/api/plan';
import type { FastifyReply } from 'fastify';
import { getOwner } from '../account/owners';
import { ownContact } from '../contacts/own-contact';
import { fileNameOf } from '../platform/archive/file-names';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { sendAttachment } from '../platform/http/attachment';
import { idsInLink, signedLink } from '../platform/keys/links';
import { linkedPage } from '../platform/pages/page';
import { wholePackageOf } from '../release/package';

const sendPdf = (reply: FastifyReply, title: string, content: Buffer) =>
  sendAttachment(reply, {
    name: fileNameOf(title, 'pdf'),
    mimeType: 'application/pdf',
    sizeBytes: content.length,
    content,
  });

// The PDF library is loaded on first use, as it would slow every start.
export function printoutRoutes(app: App, ctx: Context): void {
  app.route({ ...getSummaryLink, handler: ({ ownerId }) => signedLink(ctx, 'summary', ownerId) });

  app.get('/summary/:token', linkedPage, async ({ params }, reply) => {
    const [ownerId = ''] = idsInLink(ctx, 'summary', params.token);
    const { summaryOf } = await import('./summary');
    const ownerName = (await getOwner(ctx, ctx.db, ownerId)).name;
    return sendPdf(
      reply,
      'Summary',
      await summaryOf(await wholePackageOf(ctx, ownerId), { ownerName }, ctx.clock.now()),
    );
  });

  app.route({
    ...getLetterLink,
    handler: async (request) =>
      signedLink(ctx, 'letter', request.ownerId, (await ownContact(ctx, ctx.db, request)).id),
  });

  app.get('/letter/:token', linkedPage, async ({ params }, reply) => {
    const [ownerId = '', id = ''] = idsInLink(ctx, 'letter', params.token);
    const contact = await ownContact(ctx, ctx.db, { ownerId, params: { id } });
    const { letterFor } = await import('./letter');
    return sendPdf(reply, `Letter for ${contact.name}`, await letterFor(ctx, contact));
  });
}
