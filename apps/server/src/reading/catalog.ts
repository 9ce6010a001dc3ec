import { setImmediate as yieldToRequests } from 'node:timers/promises';
import type { RecordOf } from '@organizer/core/sync/record';
import { searchable } from '@organizer/core/text/search';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';
import { bindingOf } from '../sync/records';
import { shelfOf } from './shelf';
import { emptyVolume, isFull, marksFor, withDocument, withoutDocuments } from './volume';

export async function removeFromCatalog(
  ctx: Context,
  trx: Db,
  ownerId: string,
  ids: string[],
): Promise<void> {
  const entries = await trx
    .deleteFrom('catalog_entries')
    .where('owner_id', '=', ownerId)
    .where('document_id', 'in', ids)
    .returning('volume')
    .execute();
  if (entries.length === 0) return;
  const shelf = await shelfOf(ctx, trx, ownerId);
  for (const number of new Set(entries.map(({ volume }) => volume)))
    await shelf.store(number, withoutDocuments(await shelf.open(number), ids));
}

export async function addToCatalog(
  ctx: Context,
  trx: Db,
  ownerId: string,
  { id, fields: { title = '' } }: RecordOf<'document'>,
  text: string,
): Promise<void> {
  // A reader that outlives its claim delivers a second time.
  await removeFromCatalog(ctx, trx, ownerId, [id]);
  const shelf = await shelfOf(ctx, trx, ownerId);
  const lastNumber = shelf.numbers.at(-1) ?? 0;
  const last = await shelf.open(lastNumber);
  const [number, volume] = isFull(last) ? [lastNumber + 1, emptyVolume] : [lastNumber, last];
  await shelf.store(number, withDocument(volume, id, title, text));
  const seq = trx
    .selectFrom('records')
    .select('seq')
    .where('owner_id', '=', ownerId)
    .where('type', '=', 'document')
    .where('id', '=', id);
  await trx
    .insertInto('catalog_entries')
    .values({ owner_id: ownerId, document_id: id, volume: number, title_seq: seq })
    .execute();
}

/** By id, for the documents that were edited since they were read, or are not read yet. */
async function newerTitles(ctx: Context, ownerId: string): Promise<Map<string, string>> {
  const sealer = await ctx.keys.forOwner(ctx.db, ownerId);
  const catalogued = ctx.db.selectFrom('catalog_entries').select('title_seq').where('owner_id', '=', ownerId);
  const rows = await ctx.db
    .selectFrom('records')
    .select(['id', 'sealed'])
    .where('owner_id', '=', ownerId)
    .where('type', '=', 'document')
    .where('seq', 'not in', catalogued)
    .execute();
  return new Map(
    rows.map(({ id, sealed }) => {
      const { fields } = sealer.open<RecordOf<'document'>>(bindingOf({ type: 'document', id }), sealed);
      return [id, searchable(fields.title ?? '')];
    }),
  );
}

/** The documents whose title and text, between them, hold every word. */
export async function documentsWith(ctx: Context, ownerId: string, words: string[]): Promise<string[]> {
  const titles = await newerTitles(ctx, ownerId);
  const found = new Set(
    [...titles.keys()].filter((id) => words.every((word) => titles.get(id)?.includes(word))),
  );
  const shelf = await shelfOf(ctx, ctx.db, ownerId);
  for (const number of shelf.numbers) {
    const volume = await shelf.open(number);
    // It has just been discarded, so its documents' titles were not among those above.
    if (volume === emptyVolume) return documentsWith(ctx, ownerId, words);
    let left = volume.documents;
    for (const word of new Set(words)) {
      const marks = left.length > 0 ? marksFor(volume, word) : '';
      left = left.filter(
        ({ id, title, mark }) => marks.includes(mark) || (titles.get(id) ?? title).includes(word),
      );
    }
    for (const { id } of left) found.add(id);
    await yieldToRequests();
  }
  return [...found];
}
