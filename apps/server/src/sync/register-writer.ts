import { limits } from '@organizer/core/limits';
import { merge } from '@organizer/core/sync/merge';
import { keyOf, type RecordOf, type RecordType, type SyncRecord } from '@organizer/core/sync/record';
import { type Refusal, refusalOf } from '@organizer/core/sync/refusal';
import { clampStamps } from '@organizer/core/sync/stamps';
import { formatCount } from '@organizer/core/text/count';
import { formatFileSize } from '@organizer/core/text/file-size';
import type { Context } from '../platform/context';
import { type Db, transact } from '../platform/db/database';
import { bindingOf } from './records';
import { findRecordRow, lockRegister, storeRecordRow, type Usage, updateRegister } from './register-rows';

export interface RegisterWriter {
  trx: Db;
  find<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type> | undefined>;
  /** Merges a device's change. Gives the reason if it cannot be taken, and then changes nothing. */
  apply(change: SyncRecord): Promise<Refusal | null>;
  /** Replaces a whole record: for what only the server writes. */
  put(record: SyncRecord): Promise<Refusal | null>;
}

interface Entry {
  record: SyncRecord | undefined;
  bytes: number;
  /** Set once the record has changed. */
  json?: Buffer;
}

const isLive = (record: SyncRecord | undefined, type: RecordType) =>
  Number(record?.type === type && !record.deleted);

/** Only growth is refused, so that an owner at a limit can still edit and delete. */
function refusalOfGrowth(before: Usage, after: Usage): Refusal | null {
  for (const things of ['assets', 'documents'] as const) {
    if (after[things] > Math.max(before[things], limits[things])) {
      return {
        code: `too_many_${things}`,
        message: `An account can hold ${formatCount(limits[things])} ${things}.`,
      };
    }
  }
  if (after.bytes <= Math.max(before.bytes, limits.registerBytes)) return null;
  const message = `An account can hold ${formatFileSize(limits.registerBytes)} of details and value history.`;
  return { code: 'register_full', message };
}

/** Locks the owner's register, lets `work` change it, and stores each changed record once. */
export function writeRegister<T>(
  ctx: Context,
  db: Db,
  ownerId: string,
  work: (writer: RegisterWriter) => Promise<T>,
): Promise<T> {
  return transact(db, async (trx) => {
    const sealer = await ctx.keys.forOwner(trx, ownerId);
    const [locked] = await lockRegister(ctx, trx, { ownerId });
    if (!locked) throw new Error('The register was not locked');
    let { seq, ...usage } = locked;
    const entries = new Map<string, Entry>();

    async function entryOf(key: { type: RecordType; id: string }): Promise<Entry> {
      const known = entries.get(keyOf(key));
      if (known) return known;
      const [row] = await findRecordRow(ctx, trx, { ownerId, type: key.type, id: key.id });
      const entry = {
        record: row && sealer.open<SyncRecord>(bindingOf(key), row.sealed),
        bytes: row?.bytes ?? 0,
      };
      entries.set(keyOf(key), entry);
      return entry;
    }

    async function put(record: SyncRecord): Promise<Refusal | null> {
      const entry = await entryOf(record);
      if (record === entry.record) return null;
      const json = Buffer.from(JSON.stringify(record));
      const grown = {
        bytes: usage.bytes + json.length - entry.bytes,
        assets: usage.assets + isLive(record, 'asset') - isLive(entry.record, 'asset'),
        documents: usage.documents + isLive(record, 'document') - isLive(entry.record, 'document'),
      };
      const refusal = refusalOf(record) ?? refusalOfGrowth(usage, grown);
      if (refusal) return refusal;
      usage = grown;
      Object.assign(entry, { record, json, bytes: json.length });
      return null;
    }

    const result = await work({
      trx,
      put,
      find: async <Type extends RecordType>(type: Type, id: string) =>
        (await entryOf({ type, id })).record as RecordOf<Type> | undefined,
      async apply(change) {
        const { record } = await entryOf(change);
        return put(merge(record, clampStamps(change, record, ctx.clock.now())));
      },
    });

    const deletedDocuments: string[] = [];
    for (const { record, json } of entries.values()) {
      if (!record || !json) continue;
      const content = { seq: ++seq, bytes: json.length, sealed: sealer.sealBytes(bindingOf(record), json) };
      await storeRecordRow(ctx, trx, { ownerId, type: record.type, id: record.id, ...content });
      if (record.type === 'document' && record.deleted) deletedDocuments.push(record.id);
    }
    await updateRegister(ctx, trx, { ownerId, seq, ...usage });
    if (deletedDocuments.length > 0) {
      for (const feature of ctx.features)
        await feature.onDocumentsDeleted?.(ctx, trx, ownerId, deletedDocuments);
    }
    return result;
  });
}
