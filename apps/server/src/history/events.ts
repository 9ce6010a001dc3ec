import type { HandoverEvent } from '@organizer/core/api/plan';
import { HOUR, toIso } from '@organizer/core/dates/instant';
import { v7 as orderedId } from 'uuid';
import type { Context } from '../platform/context';
import type { Db } from '../platform/db/database';

const PAGE = 100;

/** What a contact does again within the hour is kept once, so that reloading cannot bury the history. */
export async function recordEvent(
  ctx: Context,
  db: Db,
  ownerId: string,
  event: HandoverEvent,
): Promise<void> {
  const [id, at] = [orderedId(), ctx.clock.now()];
  const isVisit = event.type === 'opened' || event.type === 'downloaded';
  await db
    .insertInto('handover_events')
    .values({
      id,
      owner_id: ownerId,
      at,
      sealed: (await ctx.keys.forOwner(db, ownerId)).seal(`event/${id}`, event),
      repeat_digest: isVisit
        ? ctx.keys.digest('event', JSON.stringify([ownerId, event, Math.floor(at / HOUR)]))
        : null,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listEvents(ctx: Context, ownerId: string, before?: string) {
  const sealer = await ctx.keys.forOwner(ctx.db, ownerId);
  const all = ctx.db.selectFrom('handover_events').selectAll().where('owner_id', '=', ownerId);
  const rows = await (before ? all.where('id', '<', before) : all)
    .orderBy('id', 'desc')
    .limit(PAGE + 1)
    .execute();
  return {
    events: rows.slice(0, PAGE).map(({ id, at, sealed }) => ({
      id,
      at: toIso(at),
      ...sealer.open<HandoverEvent>(`event/${id}`, sealed),
    })),
    more: rows.length > PAGE,
  };
}
