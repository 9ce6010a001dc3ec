import {
  drawPage,
  getSnippet,
  getThumbnail,
  type Picture,
  searchDocuments,
} from '@organizer/core/api/documents';
import type { Context } from '../platform/context';
import type { App } from '../platform/http/app-type';
import { notFound } from '../platform/http/errors';
import { languageFiles } from './languages';
import { previewPage, stopPreviews } from './previews';
import { searchVault, snippetFor } from './search';

export function readingRoutes(app: App, ctx: Context): void {
  // A language that is not installed stops the start, and not each reading.
  languageFiles(ctx.config);
  app.addHook('onClose', async () => stopPreviews(ctx));

  const readingOf = (ownerId: string, id: string) =>
    ctx.db
      .selectFrom('readings')
      .select('sealed_thumbnail')
      .where('owner_id', '=', ownerId)
      .where('document_id', '=', id)
      .executeTakeFirst();

  app.route({
    ...getThumbnail,
    async handler({ ownerId, params: { id } }) {
      const sealed = (await readingOf(ownerId, id))?.sealed_thumbnail;
      if (!sealed) throw notFound('thumbnail');
      return (await ctx.keys.forOwner(ctx.db, ownerId)).open<Picture>(`thumbnail/${id}`, sealed);
    },
  });

  app.route({
    ...drawPage,
    async handler({ ownerId, params: { id }, body }) {
      if (!(await readingOf(ownerId, id))) throw notFound('file');
      return previewPage(ctx, { ownerId, id, ...body });
    },
  });

  app.route({
    ...searchDocuments,
    handler: async ({ ownerId, body }) => ({ matches: await searchVault(ctx, ownerId, body.query) }),
  });

  app.route({
    ...getSnippet,
    async handler({ ownerId, params: { id }, body }) {
      if (!(await readingOf(ownerId, id))) throw notFound('file');
      return { snippet: await snippetFor(ctx, ownerId, id, body.query) };
    },
  });
}
