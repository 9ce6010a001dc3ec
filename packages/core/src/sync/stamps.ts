import type { SyncRecord } from './record';

export const stampAll = (fields: object, stamp: number): Record<string, number> =>
  Object.fromEntries(Object.keys(fields).map((name) => [name, stamp]));

export function latestStamp(record: SyncRecord): number {
  let latest = Math.max(0, ...Object.values(record.stamps));
  for (const point of record.type === 'asset' ? (record.points ?? []) : []) {
    if ('stamp' in point && point.stamp > latest) latest = point.stamp;
  }
  return latest;
}

/** The stamp for an edit made at `now`: always after whatever the editor could see in the record. */
export const nextStamp = (record: SyncRecord | undefined, now: number): number =>
  Math.max(now, record ? latestStamp(record) + 1 : 0);

export function mapStamps<R extends SyncRecord>(record: R, restamp: (stamp: number) => number): R {
  const stamps = Object.fromEntries(Object.entries(record.stamps).map(([name, at]) => [name, restamp(at)]));
  if (record.type !== 'asset' || !record.points) return { ...record, stamps };
  const points = record.points.map((point) =>
    'stamp' in point ? { ...point, stamp: restamp(point.stamp) } : point,
  );
  return { ...record, stamps, points };
}

/** Brings stamps from the future back to now, so that a fast clock cannot win for ever. */
export function clampStamps<R extends SyncRecord>(change: R, record: R | undefined, now: number): R {
  const ceiling = nextStamp(record, now);
  return latestStamp(change) > ceiling ? mapStamps(change, (stamp) => Math.min(stamp, ceiling)) : change;
}
