import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { folded } from '@organizer/core/text/folded';
import { type Snippet, searchWordsOf, snippetOf } from '@organizer/core/text/search';
import type { Context } from '../platform/context';
import { loadRecords } from '../sync/records';

const BATCH = 250;
const SNIPPETS = 50;

/** Reads through the owner's sealed texts. An index of words would show anyone with the database what they hold. */
export async function searchVault(
  ctx: Context,
  ownerId: string,
  query: string,
): Promise<{ id: string; snippet: Snippet }[]> {
  const words = searchWordsOf(query);
  if (words.length === 0) return [];
  const sealer = await ctx.keys.forOwner(ctx.db, ownerId);
  const readings = (ids: string[]) =>
    ctx.db
      .selectFrom('readings')
      .select('document_id')
      .where('owner_id', '=', ownerId)
      .where('document_id', 'in', ids);

  const notInTitle = new Map<string, string[]>();
  for (const { id, fields, deleted } of await loadRecords(ctx, ctx.db, ownerId, { type: 'document' })) {
    const title = folded(fields.title ?? '');
    if (!deleted)
      notInTitle.set(
        id,
        words.filter((word) => !title.includes(word)),
      );
  }
  const found = [...notInTitle.keys()].filter((id) => notInTitle.get(id)?.length === 0);
  const others = [...notInTitle.keys()].filter((id) => notInTitle.get(id)?.length);
  for (let start = 0; start < others.length; start += BATCH) {
    for (const { document_id: id, sealed_index } of await readings(others.slice(start, start + BATCH))
      .select('sealed_index')
      .execute()) {
      const index = sealed_index && sealer.openBytes(`index/${id}`, sealed_index);
      if (index && notInTitle.get(id)?.every((word) => index.includes(word))) found.push(id);
    }
    await yieldToRequests();
  }
  if (found.length === 0) return [];

  const snippets = new Map<string, Snippet>();
  for (const { document_id: id, sealed_index, sealed_text } of await readings(found.slice(0, SNIPPETS))
    .select(['sealed_index', 'sealed_text'])
    .execute()) {
    if (sealed_index && sealed_text)
      snippets.set(
        id,
        snippetOf(
          String(sealer.openBytes(`text/${id}`, sealed_text)),
          String(sealer.openBytes(`index/${id}`, sealed_index)),
          words,
        ),
      );
  }
  return found.map((id) => ({ id, snippet: snippets.get(id) ?? [] }));
}
