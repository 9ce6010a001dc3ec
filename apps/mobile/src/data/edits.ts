import { localDateOf } from '@organizer/core/dates/calendar-date';
import type { AssetEdit, AssetFields, ValuePoint } from '@organizer/core/register/asset';
import type { DocumentFields } from '@organizer/core/register/document';
import { PREFERENCES_ID, type Preferences } from '@organizer/core/register/preferences';
import type { AssetRecord } from '@organizer/core/sync/record';
import { keyOf, type RecordType, type SyncRecord } from '@organizer/core/sync/record';
import { nextStamp, stampAll } from '@organizer/core/sync/stamps';
import { randomUUID } from 'expo-crypto';
import type { PickedFile } from '../platform/types';
import type { Writes } from './database';
import { queueing, type Snapshot, type Store } from './store';
import { serverNow } from './sync-position';

/** With an `id`, it corrects that value point. */
export type Valuation = Omit<ValuePoint, 'id' | 'rank'> & { id?: string };

function changeTo(snapshot: Snapshot, type: RecordType, id: string, fields: object) {
  const stamp = nextStamp(snapshot.current.get(keyOf({ type, id })), serverNow(snapshot));
  return { stamp, change: { type, id, fields, stamps: stampAll(fields, stamp) } as SyncRecord };
}

function pointFor(
  snapshot: Snapshot,
  assetId: string,
  { id = randomUUID(), ...valuation }: Valuation,
): ValuePoint {
  const thatDay =
    snapshot.register.assets.get(assetId)?.history.filter(({ date }) => date === valuation.date) ?? [];
  const [corrected, last] = [thatDay.find((point) => point.id === id), thatDay.at(-1)];
  const rank = corrected ? corrected.rank : last && (last.rank ?? 0) + 1;
  return { id, ...valuation, ...(rank ? { rank } : {}) };
}

function changeFor(
  snapshot: Snapshot,
  { id, fields = {}, points = [], removedPointIds = [], isDeleted }: AssetEdit,
): SyncRecord {
  if (isDeleted) return { type: 'asset', id, fields: {}, stamps: {}, deleted: true };
  const { change, stamp } = changeTo(snapshot, 'asset', id, fields);
  return {
    ...(change as AssetRecord),
    points: [
      ...points.map((point) => ({ ...point, stamp })),
      ...removedPointIds.map((id) => ({ id, removed: true as const })),
    ],
  };
}

/** What the owner can do to the register. Each resolves once it is on disk, and never waits for the network. */
export function editsOn(store: Store, onSaved: () => void) {
  const save = (decide: (snapshot: Snapshot) => Writes) => store.update(decide).then(onSaved);
  const queue = (make: (snapshot: Snapshot) => SyncRecord) =>
    save((snapshot) => ({ changes: queueing(snapshot, [make(snapshot)]) }));

  return {
    /** Pass only the fields that changed, so that other devices' edits to the rest survive. */
    async saveAsset(fields: Partial<AssetFields>, valuation?: Valuation, id = randomUUID()): Promise<string> {
      await queue((snapshot) => {
        const { change, stamp } = changeTo(snapshot, 'asset', id, fields);
        return { ...change, ...(valuation && { points: [{ ...pointFor(snapshot, id, valuation), stamp }] }) };
      });
      return id;
    },

    removePoint: (assetId: string, id: string) =>
      queue((snapshot) => changeFor(snapshot, { id: assetId, removedPointIds: [id] })),

    /** All of them or none, together with the `settings`. */
    editAssets: (edits: AssetEdit[], settings: Writes['settings']) =>
      save((snapshot) => ({
        changes: queueing(
          snapshot,
          edits.map((edit) => changeFor(snapshot, edit)),
        ),
        settings,
      })),

    async addDocument(
      details: Omit<DocumentFields, 'addedOn'>,
      file: PickedFile,
      sha256: string,
    ): Promise<void> {
      const id = randomUUID();
      await file.keepAs(id);
      await save((snapshot) => ({
        changes: queueing(snapshot, [
          changeTo(snapshot, 'document', id, { ...details, addedOn: localDateOf(serverNow(snapshot)) })
            .change,
        ]),
        uploads: [[id, { sizeBytes: file.sizeBytes, sha256 }]],
      }));
    },

    editDocument: (id: string, fields: Partial<DocumentFields>) =>
      queue((snapshot) => changeTo(snapshot, 'document', id, fields).change),

    retryUpload: (id: string) =>
      save(({ uploads }) => ({
        uploads: uploads.has(id) ? [[id, { ...uploads.get(id), failure: undefined }]] : [],
      })),

    remove: (type: 'asset' | 'document', id: string) =>
      queue(() => ({ type, id, fields: {}, stamps: {}, deleted: true })),

    setPreferences: (fields: Partial<Preferences>) =>
      queue((snapshot) => changeTo(snapshot, 'preferences', PREFERENCES_ID, fields).change),

    dismissRefusal: (changeId: string) => save(() => ({ changes: [[changeId, undefined]] })),
  };
}
