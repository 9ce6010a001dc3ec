import { type Register, readRegister } from '@organizer/core/register/register';
import { merge } from '@organizer/core/sync/merge';
import { keyOf, type SyncRecord } from '@organizer/core/sync/record';
import type { Database, Table, Writes } from './database';
import { type Observable, observable } from './observable';

/** An edit that the server does not have. With a `refusal` it is set aside: shown, and no longer sent or applied. */
export interface QueuedChange {
  change: SyncRecord;
  refusal?: string;
}

export interface Upload {
  sizeBytes: number;
  sha256?: string;
  failure?: string;
}

/** The database's tables, as they are on disk. `records` holds only what the server has. */
export interface Stored {
  records: Map<string, SyncRecord>;
  /** Oldest first. */
  changes: Map<string, QueuedChange>;
  uploads: Map<string, Upload>;
  settings: Map<string, unknown>;
}

export interface Snapshot extends Stored {
  /** The server's records with the queue merged over them. */
  current: Map<string, SyncRecord>;
  register: Register;
  pendingKeys: Set<string>;
}

export interface Store {
  snapshot: Observable<Snapshot>;
  /** Stores what `decide` makes of the latest snapshot. Screens see it only once it is on disk. */
  update(decide: (snapshot: Snapshot) => Writes): Promise<void>;
  /** Erases the device's copy. Nothing is stored afterwards. */
  wipe(): Promise<void>;
}

function viewOf({ records, changes }: Stored): Omit<Snapshot, Table> {
  const current = new Map(records);
  const pendingKeys = new Set<string>();
  for (const { change, refusal } of changes.values()) {
    if (refusal) continue;
    current.set(keyOf(change), merge(current.get(keyOf(change)), change));
    pendingKeys.add(keyOf(change));
  }
  return { current, pendingKeys, register: readRegister(current.values()) };
}

function withWrites<T>(rows: Map<string, T>, writes: Writes[Table]): Map<string, T> {
  if (!writes?.length) return rows;
  const next = new Map(rows);
  for (const [key, value] of writes) {
    if (value === undefined) next.delete(key);
    else next.set(key, value as T);
  }
  return next;
}

/** Rows that put these changes at the end of the queue. */
export function queueing({ changes }: Stored, added: SyncRecord[]): [string, QueuedChange][] {
  const last = Number([...changes.keys()].at(-1) ?? 0);
  return added.map((change, index) => [String(last + index + 1).padStart(12, '0'), { change }]);
}

export async function openStore(database: Database): Promise<Store> {
  const [records, changes, uploads, settings] = await Promise.all([
    database.readAll<SyncRecord>('records'),
    database.readAll<QueuedChange>('changes'),
    database.readAll<Upload>('uploads'),
    database.readAll('settings'),
  ]);
  const stored: Stored = { records, changes, uploads, settings };
  const snapshot = observable<Snapshot>({ ...stored, ...viewOf(stored) });
  let isWiped = false;
  let lastTurn: Promise<unknown> = Promise.resolve();

  function inTurn(work: () => Promise<void>): Promise<void> {
    const turn = lastTurn.then(() => (isWiped ? undefined : work()));
    lastTurn = turn.catch(() => {});
    return turn;
  }

  return {
    snapshot,
    update: (decide) =>
      inTurn(async () => {
        const before = snapshot.get();
        const writes = decide(before);
        if (Object.values(writes).every((rows) => rows.length === 0)) return;
        await database.write(writes);
        const after: Stored = {
          records: withWrites(before.records, writes.records),
          changes: withWrites(before.changes, writes.changes),
          uploads: withWrites(before.uploads, writes.uploads),
          settings: withWrites(before.settings, writes.settings),
        };
        const isSameView = after.records === before.records && after.changes === before.changes;
        snapshot.set({ ...(isSameView ? before : viewOf(after)), ...after });
      }),
    wipe: () =>
      inTurn(async () => {
        await database.wipe();
        isWiped = true;
      }),
  };
}
