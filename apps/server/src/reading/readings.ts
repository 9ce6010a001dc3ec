import { createHash } from 'node:crypto';
import type { Picture } from '@organizer/core/api/documents';
import { MINUTE } from '@organizer/core/dates/instant';
import { mimeTypeOf } from '@organizer/core/register/file-types';
import { readerOf } from '../documents/download';
import { type Context, perContext } from '../platform/context';
import { afterCommit, type Db, transact } from '../platform/db/database';
import { writeRegister } from '../sync/register-writer';
import { addToCatalog } from './catalog';
import { type Extract, extract, READING_TIME_LIMIT } from './extract';
import { languageFiles } from './languages';
import { createReader } from './reader-process';
import type { Drawing } from './worker/protocol';

const TASK_LIMIT = MINUTE;
const CLAIM = READING_TIME_LIMIT + 3 * TASK_LIMIT;
const MAX_ATTEMPTS = 3;

const stateOf = perContext(() => ({ reader: createReader(TASK_LIMIT), isStopped: false, wake() {} }));

export const pictureOf = ({ jpeg, width, height }: Drawing): Picture => ({
  uri: `data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`,
  width,
  height,
});

export async function sourceOf(ctx: Context, ownerId: string, id: string) {
  const bytes = Buffer.concat(await (await readerOf(ctx, ownerId, id))().toArray());
  return { bytes, mimeType: mimeTypeOf(bytes) ?? '' };
}

export async function queueReading(ctx: Context, trx: Db, ownerId: string, id: string): Promise<void> {
  await trx
    .insertInto('readings')
    .values({ owner_id: ownerId, document_id: id, due_at: ctx.clock.now(), attempts: 0 })
    .execute();
  await afterCommit(trx, () => stateOf(ctx).wake());
}

const rowOf = (db: Db, ownerId: string, id: string) =>
  db.updateTable('readings').where('owner_id', '=', ownerId).where('document_id', '=', id);

/** The document's record changes too, which is how devices learn that there is a thumbnail. */
const store = (
  ctx: Context,
  ownerId: string,
  id: string,
  { text, thumbnail, ...reading }: Extract,
  sha256?: string,
) =>
  transact(ctx.db, async (trx) => {
    const record = await writeRegister(ctx, trx, ownerId, async ({ find, put }) => {
      const found = await find('document', id);
      if (found?.file) await put({ ...found, file: { sha256, ...found.file, reading } });
      return found;
    });
    if (!record?.file) return;
    await addToCatalog(ctx, trx, ownerId, record, text);
    const sealer = await ctx.keys.forOwner(trx, ownerId);
    await rowOf(trx, ownerId, id)
      .set({
        due_at: null,
        sealed_text: sealer.sealBytes(`text/${id}`, Buffer.from(text)),
        sealed_thumbnail: thumbnail ? sealer.seal(`thumbnail/${id}`, pictureOf(thumbnail)) : null,
      })
      .execute();
  });

async function read(ctx: Context, ownerId: string, id: string): Promise<unknown> {
  const [now, state, row] = [ctx.clock.now(), stateOf(ctx), rowOf(ctx.db, ownerId, id)];
  const claim = await row
    .where('due_at', '<=', now)
    .set((old) => ({ due_at: now + CLAIM, attempts: old('attempts', '+', 1) }))
    .returning('attempts')
    .executeTakeFirst();
  if (!claim) return;
  if (claim.attempts > MAX_ATTEMPTS)
    return store(ctx, ownerId, id, { pages: 0, text: '', problem: 'unreadable' });
  const source = await sourceOf(ctx, ownerId, id).catch(
    (error) => void ctx.report(error, 'reading a document'),
  );
  // The others need not wait for it. It is tried again when its claim runs out.
  if (!source) return;
  const result = state.isStopped ? null : await extract(state.reader, source, languageFiles(ctx.config));
  // A stop cut it short, so it goes back for the next start.
  if (!result || state.isStopped) return row.set({ due_at: now, attempts: claim.attempts - 1 }).execute();
  return store(ctx, ownerId, id, result, createHash('sha256').update(source.bytes).digest('hex'));
}

export async function readWaitingDocuments(ctx: Context): Promise<void> {
  while (!stateOf(ctx).isStopped) {
    const next = await ctx.db
      .selectFrom('readings')
      .select(['owner_id', 'document_id'])
      .where('due_at', '<=', ctx.clock.now())
      .orderBy('due_at')
      .limit(1)
      .executeTakeFirst();
    if (!next) return;
    await read(ctx, next.owner_id, next.document_id);
  }
}

export function stopReading(ctx: Context): void {
  stateOf(ctx).isStopped = true;
  stateOf(ctx).reader.stop();
}

/** Reads beside the job, so that no file can delay a handover. Gives back the way to stop. */
export function startReading(ctx: Context): () => Promise<void> {
  let round = Promise.resolve();
  const wake = () => {
    round = round
      .then(() => readWaitingDocuments(ctx))
      .catch((error) => ctx.report(error, 'reading a document'));
  };
  // Not at once, so that the upload's answer leaves first.
  stateOf(ctx).wake = () => void setTimeout(wake, 20);
  const timer = setInterval(wake, MINUTE);
  wake();
  return () => {
    clearInterval(timer);
    stopReading(ctx);
    return round;
  };
}
