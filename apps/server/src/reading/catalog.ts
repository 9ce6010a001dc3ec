import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { MINUTE } from '@organizer/core/dates/instant';
import type { RecordOf } from '@organizer/core/sync/record';
import { searchable } from '@organizer/core/text/search';
import { LRUCache } from 'lru-cache';
import { type Context, perContext } from '../platform/context';
import { prepared } from '../platform/db/prepared';
import { bindingOf } from '../sync/records';

const BATCH = 250;
const MEMORY = 32 * 2 ** 20;

/** What a document is found by, as of one version of its record. */
interface Entry {
  id: string;
  seq: number;
  index: Buffer;
}

const sizeOf = ({ index }: Entry) => index.length + 200;

// Someone who is typing searches many times in a row.
const recentEntries = perContext(
  () => new LRUCache<string, Entry[]>({ maxSize: MEMORY, ttl: 5 * MINUTE, ttlAutopurge: true }),
);

/** A line with the title, and one with each word of the text once. Stored only sealed. */
export const indexOf = (title = '', text = ''): Buffer =>
  Buffer.from(`${searchable(title)}\n${[...new Set(searchable(text).split(' '))].join(' ')}`);

const changedSince = prepared((db, { ownerId, after }: { ownerId: string; after: number }) =>
  db
    .selectFrom('records')
    .leftJoin('readings', (join) =>
      join.onRef('readings.owner_id', '=', 'records.owner_id').onRef('document_id', '=', 'id'),
    )
    .select((row) => [
      'id',
      'seq',
      'sealed_index',
      // Opening a record costs as much as opening an index, so it is done only if the title may have changed.
      row
        .case()
        .when('indexed_seq', 'is distinct from', row.ref('seq'))
        .then(row.ref('sealed'))
        .end()
        .as('edited'),
    ])
    .where('records.owner_id', '=', ownerId)
    .where('seq', '>', after)
    .where('type', '=', 'document')
    .orderBy('seq')
    .limit(BATCH),
);

async function entriesAfter(ctx: Context, ownerId: string, after = 0): Promise<Entry[]> {
  const sealer = await ctx.keys.forOwner(ctx.db, ownerId);
  return (await changedSince(ctx, ctx.db, { ownerId, after })).map(({ id, seq, sealed_index, edited }) => {
    const index = sealed_index ? sealer.openBytes(`index/${id}`, sealed_index) : indexOf();
    if (!edited) return { id, seq, index };
    const { title } = sealer.open<RecordOf<'document'>>(bindingOf({ type: 'document', id }), edited).fields;
    return { id, seq, index: Buffer.concat([indexOf(title), index.subarray(index.indexOf('\n') + 1)]) };
  });
}

/**
 * The documents whose title and text, between them, hold every word. Like a device's pull, it goes on from the last
 * change that it has seen, and a later entry replaces an earlier one. Entries that do not fit in memory are read each time.
 */
export async function documentsWith(ctx: Context, ownerId: string, words: string[]): Promise<string[]> {
  const [found, kept] = [new Set<string>(), new Map<string, Entry>()];
  let [seenSize, keptSize] = [0, 0];
  let entries = recentEntries(ctx).get(ownerId) ?? (await entriesAfter(ctx, ownerId));
  while (entries.length > 0) {
    for (const entry of entries) {
      if (words.every((word) => entry.index.includes(word))) found.add(entry.id);
      else found.delete(entry.id);
      seenSize += sizeOf(entry);
      if (seenSize > MEMORY) continue;
      kept.delete(entry.id);
      kept.set(entry.id, entry);
      keptSize = seenSize;
    }
    await yieldToRequests();
    entries = await entriesAfter(ctx, ownerId, entries.at(-1)?.seq);
  }
  if (kept.size > 0) recentEntries(ctx).set(ownerId, [...kept.values()], { size: keptSize });
  return [...found];
}
