import { limits } from '../limits';
import { formatCount } from '../text/count';
import type { SyncRecord } from './record';

export interface Refusal {
  code: string;
  message: string;
}

/** Why a merged record cannot be stored, or null if it can. */
export function refusalOf(record: SyncRecord): Refusal | null {
  if (record.deleted) return null;
  if (record.type === 'document' && !(record.fields.title && record.fields.folder)) {
    return { code: 'incomplete', message: 'A new document needs a title and a folder.' };
  }
  if (record.type !== 'asset') return null;
  if (!(record.fields.name && record.fields.kind && record.points?.length)) {
    return { code: 'incomplete', message: 'A new asset needs a name, a kind and a value.' };
  }
  if (record.points.filter((point) => 'amount' in point).length > limits.valuePointsPerAsset) {
    const message = `An asset can hold ${formatCount(limits.valuePointsPerAsset)} values. Remove some older ones first.`;
    return { code: 'too_many_values', message };
  }
  return null;
}
