import type { PointEntry, SyncRecord } from './record';

/** Equal stamps fall back on the values, so that every device picks the same winner. */
const beats = (value: unknown, stamp: number, rival: unknown, rivalStamp: number) =>
  stamp > rivalStamp || (stamp === rivalStamp && JSON.stringify(value) > JSON.stringify(rival));

function replacesPoint(point: PointEntry, known: PointEntry | undefined): boolean {
  if (!known) return true;
  if ('removed' in known) return false;
  if ('removed' in point) return true;
  const contentOf = ({ amount, currency, date, rank }: typeof point) => [amount, currency, date, rank];
  return beats(contentOf(point), point.stamp, contentOf(known), known.stamp);
}

function mergePoints(known: PointEntry[], incoming: PointEntry[]): PointEntry[] {
  const points = new Map(known.map((point) => [point.id, point]));
  let changed = false;
  for (const point of incoming) {
    if (!replacesPoint(point, points.get(point.id))) continue;
    points.set(point.id, point);
    changed = true;
  }
  return changed ? [...points.values()] : known;
}

function mergeFields<R extends SyncRecord>(record: R, change: R): R {
  const known: Record<string, unknown> = record.fields;
  const winners = Object.entries(change.fields).filter(([name, value]) =>
    beats(value, change.stamps[name] ?? 0, known[name], record.stamps[name] ?? -1),
  );
  if (winners.length === 0) return record;
  return {
    ...record,
    fields: { ...record.fields, ...Object.fromEntries(winners) },
    stamps: { ...record.stamps, ...Object.fromEntries(winners.map(([name]) => [name, change.stamps[name]])) },
  };
}

/**
 * The last write wins for each field and each value point, and a deletion wins over everything.
 * The order of changes never matters. Gives back `record` itself when the change brings nothing new.
 */
export function merge<R extends SyncRecord>(record: R | undefined, change: R): R {
  if (record?.deleted) return record;
  const blank = { type: change.type, id: change.id, fields: {}, stamps: {} } as R;
  if (change.deleted) return { ...blank, deleted: true };

  const merged = mergeFields(record ?? blank, change);
  if (merged.type !== 'asset' || change.type !== 'asset' || !change.points) return merged;
  const points = mergePoints(merged.points ?? [], change.points);
  return points === merged.points ? merged : { ...merged, points };
}
