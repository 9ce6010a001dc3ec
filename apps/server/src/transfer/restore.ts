import { buffer } from 'node:stream/consumers';
import type { Restored } from '@organizer/core/api/transfer';
import { limits } from '@organizer/core/limits';
import { PREFERENCES_ID } from '@organizer/core/register/preferences';
import type { SyncRecord } from '@organizer/core/sync/record';
import { stampAll } from '@organizer/core/sync/stamps';
import { decoded } from '@organizer/core/text/decoded';
import { v5 as derivedId } from 'uuid';
import { getOwner } from '../account/owners';
import { contactsOf, insertContact, storeDisclosure, updateContact } from '../contacts/contacts';
import { storePassphraseHash } from '../contacts/passphrase';
import { receiveFile } from '../documents/upload';
import { changePlan } from '../handover/activity';
import type { ZipFiles } from '../platform/archive/received-zip';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { ApiError } from '../platform/http/errors';
import { loadRecords } from '../sync/records';
import { writeRegister } from '../sync/register-writer';
import { DATA_FILE, type Export, exportSchema, FORMAT, VERSION } from './format';

export const notAnExport = (why: string): ApiError =>
  new ApiError(400, 'not_an_export', `This is not an export that can be restored: ${why}.`);

async function dataIn(files: ZipFiles): Promise<{ folder: string; data: Export }> {
  const [path = '', file] =
    [...files].find(([path]) => new RegExp(`^([^/]+/)?${DATA_FILE}$`).test(path)) ?? [];
  if (!file) throw notAnExport(`it has no ${DATA_FILE}`);
  if (file.sizeBytes > 2 * limits.registerBytes)
    throw notAnExport(`its ${DATA_FILE} is larger than an account can be`);
  const json = await file
    .open()
    .then(buffer)
    .then(decoded)
    .then(JSON.parse)
    .catch(() => Promise.reject(notAnExport(`its ${DATA_FILE} is damaged`)));
  if (json?.format === FORMAT && json.version > VERSION)
    throw notAnExport('it comes from a newer version, so update this server first');
  const { data, error } = exportSchema.safeParse(json);
  if (error) throw notAnExport(`${error.issues[0]?.path.join('.')} is missing or wrong`);
  return { folder: path.slice(0, -DATA_FILE.length), data };
}

/** A deleted id can never be used again, so an account that was emptied gets new ones. */
function withIds(data: Export, renamed: (id: string) => string): Export {
  const link = (id: string | null) => id && renamed(id);
  return {
    ...data,
    assets: data.assets.map((asset) => ({
      ...asset,
      id: renamed(asset.id),
      securedOn: link(asset.securedOn),
    })),
    documents: data.documents.map((document) => ({
      ...document,
      id: renamed(document.id),
      assetId: link(document.assetId),
    })),
    contacts: data.contacts.map(({ disclosure, ...contact }) => ({
      ...contact,
      disclosure: {
        ...disclosure,
        assetIds: disclosure.assetIds.map(renamed),
        excludedAssetIds: disclosure.excludedAssetIds.map(renamed),
        documentIds: disclosure.documentIds.map(renamed),
      },
    })),
  };
}

/** With the oldest stamps, so that restoring twice undoes no edit that was made in between. */
function recordsOf({ assets, documents, preferences }: Export): SyncRecord[] {
  const stamped = <Fields extends object>(fields: Fields) => ({ fields, stamps: stampAll(fields, 1) });
  return [
    ...assets.map(({ id, history, ...fields }) => {
      let rank = 0;
      const points = history.map((point, index) => {
        rank = point.date === history[index - 1]?.date ? rank + 1 : 0;
        return { ...point, ...(rank > 0 && { rank }), stamp: 1 };
      });
      return {
        type: 'asset' as const,
        id,
        ...stamped(fields),
        points: points.length > 0 ? points : [{ id, removed: true as const }],
      };
    }),
    ...documents.map(({ id, path, sha256, ...fields }) => ({
      type: 'document' as const,
      id,
      ...stamped(fields),
    })),
    { type: 'preferences', id: PREFERENCES_ID, ...stamped(preferences) },
  ];
}

/** Unconfirmed, and not written to until the owner sends the invitations. */
async function restoreContacts(
  ctx: Context,
  trx: Db,
  ownerId: string,
  { contacts, plan }: Export,
): Promise<void> {
  await changePlan(ctx, trx, ownerId, { status: 'off', periodMonths: plan.periodMonths });
  const taken = new Set([(await getOwner(ctx, trx, ownerId)).email]);
  for (const { disclosure, requestWaitDays, passphraseHash, ...person } of contacts) {
    if (taken.has(person.email)) continue;
    taken.add(person.email);
    const contact = await insertContact(ctx, trx, ownerId, person);
    await storeDisclosure(ctx, trx, contact, disclosure);
    await storePassphraseHash(ctx, trx, contact, passphraseHash);
    await updateContact(trx, contact.id, { request_wait_days: requestWaitDays });
  }
}

/** All details arrive in one transaction, and then the files. If it is cut short, the same export can be sent again. */
export async function restoreExport(ctx: Context, ownerId: string, files: ZipFiles): Promise<Restored> {
  const { folder, data: exported } = await dataIn(files);
  const { data, stored } = await writeRegister(ctx, ctx.db, ownerId, async ({ trx, apply }) => {
    const present = (await loadRecords(ctx, trx, ownerId)).filter(({ type }) => type !== 'preferences');
    const live = present.filter(({ deleted }) => !deleted);
    const deletions = present.length - live.length;
    const data =
      deletions > 0 ? withIds(exported, (id) => derivedId(`${deletions} ${id}`, ownerId)) : exported;
    const ids = new Set([...data.assets, ...data.documents].map(({ id }) => id));
    const isFirstTry = live.length === 0;
    if (isFirstTry ? (await contactsOf(ctx, trx, ownerId)).length > 0 : live.some(({ id }) => !ids.has(id)))
      throw new ApiError(
        409,
        'account_not_empty',
        'An export can be restored only into an account with no assets, documents or contacts.',
      );

    for (const record of recordsOf(data)) {
      const refusal = await apply(
        record.type === 'preferences' && isFirstTry
          ? { ...record, stamps: stampAll(record.fields, ctx.clock.now()) }
          : record,
      );
      if (refusal) throw new ApiError(409, refusal.code, refusal.message);
    }
    if (isFirstTry) await restoreContacts(ctx, trx, ownerId, data);
    return { data, stored: new Set(live.filter((record) => 'file' in record).map(({ id }) => id)) };
  });

  let missingFiles = 0;
  for (const { id, path, sha256 } of data.documents.filter(({ id }) => !stored.has(id))) {
    const file = path && files.get((folder + path).normalize());
    try {
      if (file) await receiveFile(ctx, ownerId, id, await file.open(), sha256);
      else missingFiles++;
    } catch (error) {
      if (!(error instanceof ApiError) || error.code === 'storage_full') throw error;
      missingFiles++;
    }
  }
  return {
    assets: data.assets.length,
    documents: data.documents.length,
    contacts: (await contactsOf(ctx, ctx.db, ownerId)).length,
    missingFiles,
  };
}
