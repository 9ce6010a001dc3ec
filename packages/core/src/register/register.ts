import type { AssetRecord, DocumentRecord, StampedPoint, SyncRecord } from '../sync/record';
import { type Asset, blankAsset } from './asset';
import { blankDocument, type VaultDocument } from './document';
import { blankPreferences, type Preferences } from './preferences';

/** Everything that an owner keeps, as screens and packages read it. */
export interface Register {
  assets: Map<string, Asset>;
  documents: Map<string, VaultDocument>;
  preferences: Preferences;
}

const compareText = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

const inHistoryOrder = (a: StampedPoint, b: StampedPoint) =>
  compareText(a.date, b.date) ||
  (a.rank ?? 0) - (b.rank ?? 0) ||
  a.stamp - b.stamp ||
  compareText(a.id, b.id);

// Records are never changed in place, so one edit sorts one history again, and the other assets keep their identity.
const assetsByRecord = new WeakMap<AssetRecord, Asset>();

function readAsset(record: AssetRecord): Asset {
  const known = assetsByRecord.get(record);
  if (known) return known;
  const history = (record.points ?? []).filter((point) => 'amount' in point).sort(inHistoryOrder);
  const asset = { ...blankAsset, ...record.fields, id: record.id, history, current: history.at(-1) ?? null };
  assetsByRecord.set(record, asset);
  return asset;
}

const readDocument = (record: DocumentRecord): VaultDocument => ({
  ...blankDocument,
  ...record.fields,
  id: record.id,
  file: record.file ?? null,
});

/** A link to a deleted asset reads as no link, so a deletion needs no second write to be complete. */
export function readRegister(records: Iterable<SyncRecord>): Register {
  const register: Register = {
    assets: new Map(),
    documents: new Map(),
    preferences: blankPreferences,
  };
  const { assets, documents } = register;

  for (const record of records) {
    if (record.deleted) continue;
    if (record.type === 'asset') assets.set(record.id, readAsset(record));
    else if (record.type === 'document') documents.set(record.id, readDocument(record));
    else register.preferences = { ...blankPreferences, ...record.fields };
  }

  for (const asset of assets.values()) {
    if (asset.securedOn && !assets.has(asset.securedOn)) assets.set(asset.id, { ...asset, securedOn: null });
  }
  for (const document of documents.values()) {
    if (document.assetId && !assets.has(document.assetId)) document.assetId = null;
  }
  return register;
}
