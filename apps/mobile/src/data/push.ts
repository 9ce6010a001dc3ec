import { pushChanges } from '@organizer/core/api/sync';
import { limits } from '@organizer/core/limits';
import { merge } from '@organizer/core/sync/merge';
import { keyOf, type SyncRecord } from '@organizer/core/sync/record';
import { api } from './session';
import type { QueuedChange, Store, Stored } from './store';

// A character can take three bytes.
const BATCH_CHARACTERS = limits.pushBytes / 3;

function nextBatch({ changes }: Stored): [string, QueuedChange][] {
  const batch: [string, QueuedChange][] = [];
  let characters = 0;
  for (const [id, queued] of changes) {
    if (queued.refusal) continue;
    characters += JSON.stringify(queued).length;
    if (batch.length === limits.changesPerPush || (batch.length > 0 && characters > BATCH_CHARACTERS)) break;
    batch.push([id, queued]);
  }
  return batch;
}

/** Sends the oldest queued changes. False if there were none. */
export async function pushBatch(store: Store): Promise<boolean> {
  const batch = nextBatch(store.snapshot.get());
  if (batch.length === 0) return false;
  const { refused } = await api(pushChanges, { body: { changes: batch.map(([, { change }]) => change) } });
  const refusals = new Map(refused.map(({ index, message }) => [index, message]));

  await store.update(({ records }) => {
    // Accepted changes join the server's records at once, so that they do not vanish until the next pull.
    const merged = new Map<string, SyncRecord>();
    for (const [index, [, { change }]] of batch.entries()) {
      const key = keyOf(change);
      if (!refusals.has(index)) merged.set(key, merge(merged.get(key) ?? records.get(key), change));
    }
    return {
      records: [...merged],
      changes: batch.map(([id, { change }], index) => [
        id,
        refusals.has(index) ? { change, refusal: refusals.get(index) } : undefined,
      ]),
    };
  });
  return true;
}
