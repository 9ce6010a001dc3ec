import type { Feature } from '../platform/feature';
import { sweepDrafts } from '../platform/files/drafts';
import { dropExpiredReservations } from './quota';
import { queueRemoval, removeDeletedFiles } from './removal';
import { documentRoutes } from './routes';

export const documents: Feature = {
  routes: documentRoutes,
  chores: {
    removeDeletedFiles,
    dropExpiredReservations,
    sweepUploads: (ctx) => sweepDrafts(ctx.config.DATA_DIR),
  },
  async onDocumentsDeleted(ctx, trx, ownerId, documentIds) {
    await trx
      .deleteFrom('files')
      .where('owner_id', '=', ownerId)
      .where('document_id', 'in', documentIds)
      .execute();
    await queueRemoval(
      ctx,
      trx,
      documentIds.map((id) => `${ownerId}/${id}`),
    );
  },
  onAccountDeleted: (ctx, trx, ownerId) => queueRemoval(ctx, trx, [ownerId]),
};
