import type { AnswerOf } from '@organizer/core/api/endpoint';
import { pullRecords } from '@organizer/core/api/sync';
import { SECOND } from '@organizer/core/dates/instant';
import { keyOf, type SyncRecord } from '@organizer/core/sync/record';
import { latestStamp, mapStamps, nextStamp } from '@organizer/core/sync/stamps';
import type { Writes } from './database';
import { api } from './session';
import { type QueuedChange, queueing, type Store, type Stored } from './store';
import { syncPositionOf } from './sync-position';

type Page = AnswerOf<typeof pullRecords>;

const CLOCK_TOLERANCE = 2 * SECOND;

/**
 * Moves queued stamps that lie in the server's future back by as much as this device's clock was fast.
 * They are stored before they are pushed, so that a repeated push is the same push.
 */
function withStampsCorrected(
  { records, changes }: Stored,
  serverTime: number,
  fastBy: number,
): [string, QueuedChange][] {
  const floors = new Map<string, number>();
  const corrected: [string, QueuedChange][] = [];
  for (const [id, { change, refusal }] of changes) {
    const key = keyOf(change);
    const floor = floors.get(key) ?? 0;
    const ceiling = Math.max(floor, nextStamp(records.get(key), serverTime));
    const restamp = (stamp: number) =>
      stamp > ceiling ? Math.max(floor, Math.min(stamp - fastBy, ceiling)) : stamp;
    floors.set(key, restamp(latestStamp(change)) + 1);
    if (latestStamp(change) > ceiling) corrected.push([id, { change: mapStamps(change, restamp), refusal }]);
  }
  return corrected;
}

/** The server was restored from a backup: all that it once sent is queued, and merging sorts out what it lacks. */
function startingOver(stored: Stored, epoch: string): Writes {
  const records = [...stored.records.values()].map(({ ...record }): SyncRecord => {
    if (record.type === 'document') delete record.file;
    return record;
  });
  // Waiting edits go behind those, since the server refuses an edit to a record that it has never seen.
  const waiting = [...stored.changes].filter(([, { refusal }]) => !refusal);
  return {
    records: records.map((record) => [keyOf(record), undefined]),
    changes: [
      ...waiting.map(([id]): [string, undefined] => [id, undefined]),
      ...queueing(stored, [...records, ...waiting.map(([, { change }]) => change)]),
    ],
    settings: [['sync', { ...syncPositionOf(stored), epoch, cursor: 0 }]],
  };
}

function storing(stored: Stored, page: Page, clockOffset: number): Writes {
  const position = syncPositionOf(stored);
  const fastBy = position.clockOffset - clockOffset;
  const isNews =
    page.cursor !== position.cursor || !position.isComplete || Math.abs(fastBy) > CLOCK_TOLERANCE;
  const next = {
    epoch: page.epoch,
    cursor: page.cursor,
    isComplete: position.isComplete || !page.more,
    clockOffset,
  };
  return {
    records: page.records.map((record) => [keyOf(record), record]),
    changes: withStampsCorrected(stored, Date.now() + clockOffset, Math.max(0, fastBy)),
    settings: isNews ? [['sync', next]] : [],
  };
}

export async function pull(store: Store): Promise<void> {
  for (let more = true; more; ) {
    const { epoch, cursor } = syncPositionOf(store.snapshot.get());
    const page = await api(pullRecords, { querystring: { after: cursor } });
    const clockOffset = page.serverTime - Date.now();
    const wasRestored = epoch !== undefined && epoch !== page.epoch;
    await store.update((stored) =>
      wasRestored ? startingOver(stored, page.epoch) : storing(stored, page, clockOffset),
    );
    more = page.more || wasRestored;
  }
}
