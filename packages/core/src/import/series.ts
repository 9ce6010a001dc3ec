import type { CalendarDate } from '../dates/calendar-date';
import type { Entry } from './lines';
import type { ImportedAsset, Problem } from './outcome';

// In a grid of assets and dates, each date is meant to give the whole picture.

/** A template shows zeros for the month that has not been filled in yet. */
export function withoutUnfilledDates(entries: Entry[], problems: Problem[]): Entry[] {
  let lastFilled = '';
  for (const { date = '', amount } of entries) if (date > lastFilled && Number(amount) > 0) lastFilled = date;
  const filled = entries.filter(({ date = '' }) => date <= lastFilled);
  // One asset by itself may really have gone to zero.
  const held = filled.filter(({ date, amount }) => date === lastFilled && Number(amount) > 0).length;
  if (held < 2 || entries.length - filled.length < held) return entries;
  problems.push({ message: `Left out. After ${lastFilled} there are only zeros, as if not filled in yet.` });
  return filled;
}

/** An empty cell may mean that nothing has changed, or that the account is closed. */
export function endedEarly(assets: ImportedAsset[]): Problem[] {
  const lastOf = ({ history }: ImportedAsset): CalendarDate => (history.at(-1) ?? history[0]).date;
  const latest = assets.map(lastOf).sort().at(-1);
  return assets
    .filter(
      (asset) => lastOf(asset) !== latest && !asset.stated.closedOn && Number(asset.history.at(-1)?.amount),
    )
    .map((asset) => ({
      row: asset.row,
      message: `“${asset.stated.name}” has no value after ${lastOf(asset)}, so that one still counts. If it is gone, close it after the import.`,
    }));
}
