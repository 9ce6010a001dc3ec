import type { ContactView } from '@organizer/core/api/contacts';
import { toIso } from '@organizer/core/dates/instant';
import { withoutDeleted } from '@organizer/core/handover/disclosure';
import { readRegister } from '@organizer/core/register/register';
import type { Context } from '../platform/context';
import { grantOf, isLive } from '../release/grants';
import { loadRecords } from '../sync/records';
import type { Contact } from './contacts';

export const revisionOf = (ctx: Context, { disclosure }: Contact): string =>
  ctx.keys.digest('disclosure', JSON.stringify(disclosure));

export async function viewContact(ctx: Context, contact: Contact): Promise<ContactView> {
  const { id, ownerId, name, email, relationship, doubt, requestWaitDays, disclosure } = contact;
  const named = readRegister([
    ...(await loadRecords(ctx, ctx.db, ownerId, {
      type: 'asset',
      ids: [...disclosure.assetIds, ...disclosure.excludedAssetIds],
    })),
    ...(await loadRecords(ctx, ctx.db, ownerId, { type: 'document', ids: disclosure.documentIds })),
  ]);
  const grant = await grantOf(ctx.db, id);
  return {
    ...{ id, name, email, relationship, doubt, requestWaitDays },
    createdAt: toIso(contact.createdAt),
    verifiedAt: contact.verifiedAt === null ? null : toIso(contact.verifiedAt),
    disclosure: withoutDeleted(disclosure, named),
    revision: revisionOf(ctx, contact),
    hasPassphrase: contact.passphraseHash !== null,
    grant: grant
      ? {
          releasedAt: toIso(grant.released_at),
          openedAt: grant.opened_at ? toIso(grant.opened_at) : null,
          isOpen: isLive(ctx, grant),
        }
      : null,
  };
}
