import { SECOND } from '@organizer/core/dates/instant';
import { type Context, perContext } from '../platform/context';
import { ApiError, fieldError, notFound } from '../platform/http/errors';
import { CannotRead, createReader } from './reader-process';
import { pictureOf, sourceOf } from './readings';

const PAGE_SIDE = 2000;
const MAX_WAITING = 50;

interface Wanted {
  ownerId: string;
  id: string;
  page: number;
  password?: string;
}

// A second reader, so that nobody waits for a page behind the recognition of a long scan.
const stateOf = perContext(() => ({
  reader: createReader(20 * SECOND),
  opened: { key: '', pages: 0 },
  lastTurn: Promise.resolve() as Promise<unknown>,
  waiting: 0,
}));

export const stopPreviews = (ctx: Context): void => stateOf(ctx).reader.stop();

async function draw(ctx: Context, { ownerId, id, page, password }: Wanted) {
  const state = stateOf(ctx);
  const key = ctx.keys.digest('preview', JSON.stringify([ownerId, id, password]));
  if (state.opened.key !== key || !state.reader.isRunning()) {
    state.opened.key = '';
    state.opened = {
      key,
      ...(await state.reader.ask('open', { ...(await sourceOf(ctx, ownerId, id)), password })),
    };
  }
  if (page > state.opened.pages) throw notFound('page');
  return { ...pictureOf(await state.reader.ask('draw', page, PAGE_SIDE)), pages: state.opened.pages };
}

/** Pages are drawn when asked for, one at a time, and never stored. */
export async function previewPage(ctx: Context, wanted: Wanted) {
  const state = stateOf(ctx);
  if (state.waiting >= MAX_WAITING)
    throw new ApiError(429, 'busy', 'Many pages are being drawn just now. Please try again in a moment.');
  state.waiting++;
  const turn = state.lastTurn.then(() => draw(ctx, wanted));
  state.lastTurn = turn.catch(() => {}).finally(() => state.waiting--);
  return turn.catch((error) => {
    if (!(error instanceof CannotRead)) throw error;
    throw error.problem === 'password'
      ? fieldError(
          403,
          'password',
          'password',
          wanted.password ? 'That is not this PDF’s password.' : 'This PDF needs its password.',
        )
      : new ApiError(
          422,
          'unreadable',
          'This file is damaged, or too large or complex to show. It is kept as it is, and you can still download it.',
        );
  });
}
