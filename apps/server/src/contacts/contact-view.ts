import type { ContactView } from '@organizer/core/api/contacts';
import { toIso } from '@organizer/core/dates/instant';
import { type Disclosure, namingOnly } from '@organizer/core/handover/disclosure';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { grantOf, isLive } from '../release/grants';
import { loadRecords } from '../sync/records';
import type { Contact } from './contacts';

export const revisionOf = (ctx: Context, { disclosure }: Contact): string =>
  ctx.keys.digest('disclosure', JSON.stringify(disclosure));

/** An item that is unknown may still be on its way from a device, so a choice about it holds. */
export async function withoutDeleted(
  ctx: Context,
  db: Db,
  ownerId: string,
  disclosure: Disclosure,
): Promise<Disclosure> {
  const { assetIds, excludedAssetIds, documentIds } = disclosure;
  const load = (type: 'asset' | 'document', ids: string[]) =>
    loadRecords(ctx, db, ownerId, { type, ids }, (error) => ctx.report(error, 'reading a record'));
  const named = [
    ...(await load('asset', [...assetIds, ...excludedAssetIds])),
    ...(await load('document', documentIds)),
  ];
  const gone = new Set(named.filter(({ deleted }) => deleted).map(({ id }) => id));
  return namingOnly(disclosure, (id) => !gone.has(id));
}

export async function viewContact(ctx: Context, contact: Contact): Promise<ContactView> {
  const { id, ownerId, name, email, relationship, doubt, requestWaitDays, disclosure } = contact;
  const grant = await grantOf(ctx.db, id);
  return {
    ...{ id, name, email, relationship, doubt, requestWaitDays },
    createdAt: toIso(contact.createdAt),
    verifiedAt: contact.verifiedAt === null ? null : toIso(contact.verifiedAt),
    disclosure: await withoutDeleted(ctx, ctx.db, ownerId, disclosure),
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
