import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { MINUTE } from '@organizer/core/dates/instant';
import { folded } from '@organizer/core/text/folded';
import { type Snippet, searchWordsOf, snippetOf } from '@organizer/core/text/search';
import { LRUCache } from 'lru-cache';
import { type Context, perContext } from '../platform/context';
import { loadRecords } from '../sync/records';

const BATCH = 250;
const SNIPPETS = 50;

// Someone who is typing searches many times in a row.
const recentTexts = perContext(
  () =>
    new LRUCache<string, Buffer>({
      maxSize: 32 * 2 ** 20,
      sizeCalculation: ({ length }) => length + 200,
      ttl: 5 * MINUTE,
      ttlAutopurge: true,
    }),
);

/** By document, for those that have been read. The index is the text without case or accents. */
async function load(
  ctx: Context,
  ownerId: string,
  ids: string[],
  part: 'index' | 'text',
): Promise<Map<string, Buffer>> {
  const [cache, texts] = [recentTexts(ctx), new Map<string, Buffer>()];
  const keyOf = (id: string) => `${ownerId}/${part}/${id}`;
  for (const id of ids) {
    const known = cache.get(keyOf(id));
    if (known) texts.set(id, known);
  }
  const missing = ids.filter((id) => !texts.has(id));
  if (missing.length === 0) return texts;

  const sealer = await ctx.keys.forOwner(ctx.db, ownerId);
  const rows = await ctx.db
    .selectFrom('readings')
    .select(['document_id as id', `sealed_${part} as sealed`])
    .where('owner_id', '=', ownerId)
    .where('document_id', 'in', missing)
    .execute();
  for (const { id, sealed } of rows) {
    if (!sealed) continue;
    const text = sealer.openBytes(`${part}/${id}`, sealed);
    texts.set(id, text);
    cache.set(keyOf(id), text);
  }
  await yieldToRequests();
  return texts;
}

/** Reads through the owner's sealed texts. An index of words would show anyone with the database what they hold. */
export async function searchVault(
  ctx: Context,
  ownerId: string,
  query: string,
): Promise<{ id: string; snippet: Snippet }[]> {
  const words = searchWordsOf(query);
  if (words.length === 0) return [];

  const [found, notInTitle] = [[] as string[], new Map<string, string[]>()];
  for (const { id, fields, deleted } of await loadRecords(ctx, ctx.db, ownerId, { type: 'document' })) {
    if (deleted) continue;
    const title = folded(fields.title ?? '');
    const rest = words.filter((word) => !title.includes(word));
    if (rest.length === 0) found.push(id);
    else notInTitle.set(id, rest);
  }
  for (const others = [...notInTitle.keys()]; others.length > 0; ) {
    const batch = others.splice(0, BATCH);
    const indexes = await load(ctx, ownerId, batch, 'index');
    found.push(...batch.filter((id) => notInTitle.get(id)?.every((word) => indexes.get(id)?.includes(word))));
  }

  const first = found.slice(0, SNIPPETS);
  const [texts, indexes] = [
    await load(ctx, ownerId, first, 'text'),
    await load(ctx, ownerId, first, 'index'),
  ];
  return found.map((id) => ({
    id,
    snippet: snippetOf(String(texts.get(id) ?? ''), String(indexes.get(id) ?? ''), words),
  }));
}
