import { type Snippet, searchWordsOf, snippetOf } from '@organizer/core/text/search';
import type { Context } from '../platform/context';
import { documentsWith } from './catalog';

/** With more matches than this, only the app knows which of them are in view. */
const MOST_SNIPPETS = 20;

export async function snippetFor(ctx: Context, ownerId: string, id: string, query: string): Promise<Snippet> {
  const row = await ctx.db
    .selectFrom('readings')
    .select('sealed_text')
    .where('owner_id', '=', ownerId)
    .where('document_id', '=', id)
    .executeTakeFirst();
  if (!row?.sealed_text) return [];
  const text = (await ctx.keys.forOwner(ctx.db, ownerId)).openBytes(`text/${id}`, row.sealed_text);
  return snippetOf(String(text), searchWordsOf(query));
}

export async function searchVault(
  ctx: Context,
  ownerId: string,
  query: string,
): Promise<{ id: string; snippet?: Snippet }[]> {
  const words = searchWordsOf(query);
  const ids = words.length > 0 ? await documentsWith(ctx, ownerId, words) : [];
  if (ids.length > MOST_SNIPPETS) return ids.map((id) => ({ id }));
  return Promise.all(ids.map(async (id) => ({ id, snippet: await snippetFor(ctx, ownerId, id, query) })));
}
