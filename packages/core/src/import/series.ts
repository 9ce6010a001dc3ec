import type { CalendarDate } from '../dates/calendar-date';
import { type Decimal, toDecimal } from '../money/decimal';
import type { Entry } from './lines';
import type { ImportedAsset, Problem } from './outcome';
import { isOwed, SHORT_SHEET } from './sums';
import { groupNamedBy } from './vocabulary';

// In a sheet of assets and dates, each date is meant to give the whole picture.

/** A date is often written once, beside the first of its rows. The names below it then come again with each date. */
export function withDatesCarriedDown(entries: Entry[], problems: Problem[]): Entry[] {
  if (entries.every(({ date }) => date)) return entries;
  const [names, namesOnDates] = [new Set<string>(), new Set<string>()];
  let date: Entry['date'];
  const carried = entries.map((entry) => {
    date = entry.date ?? date;
    if (entry.date || !date) return entry;
    names.add(entry.stated.name);
    namesOnDates.add(date + entry.stated.name);
    return { ...entry, date };
  });
  // In a list of assets of which only some are dated, a few may share a name.
  if (namesOnDates.size <= 1.4 * names.size) return entries;
  problems.push({ message: 'A row without a date is given the date above it.' });
  return carried;
}

/** A template shows zeros for the month that has not been filled in yet. */
export function withoutUnfilledDates(entries: Entry[], problems: Problem[]): Entry[] {
  let lastFilled = '';
  for (const { date = '', amount } of entries) if (date > lastFilled && Number(amount) > 0) lastFilled = date;
  const filled = entries.filter(({ date = '' }) => date <= lastFilled);
  if (!lastFilled || filled.length === entries.length) return entries;
  const held = new Set(
    filled
      .filter(({ date, amount }) => date === lastFilled && Number(amount) > 0)
      .map(({ stated }) => stated.name),
  );
  const zeros = entries.filter(({ date = '', stated }) => date > lastFilled && held.has(stated.name));
  // One asset by itself may really have gone to zero.
  if (new Set(zeros.map(({ stated }) => stated.name)).size < 2 || zeros.length < held.size) return entries;
  problems.push({ message: `Left out. After ${lastFilled} there are only zeros, as if not filled in yet.` });
  return filled;
}

/** What each name comes to on one date, and all of them together. */
function pictureOn(date: Entry['date'], entries: Entry[]) {
  const worth = new Map<string, Decimal>();
  const of = (name: string) => worth.get(name) ?? 0n;
  for (const entry of entries)
    if (entry.date === date)
      worth.set(
        entry.stated.name,
        of(entry.stated.name) + toDecimal(entry.amount) * (isOwed(entry) ? -1n : 1n),
      );
  const net = [...worth.values()].reduce((sum, one) => sum + one, 0n);
  return { names: [...worth.keys()], of, without: (name: string) => net - of(name) };
}

/** In any language, the change since the date before gives itself away by its last two amounts. */
export function withoutChanges(entries: Entry[], problems: Problem[]): Entry[] {
  const dates = [...new Set(entries.map(({ date }) => date))].sort().slice(-3);
  const [first, second, last] = dates.length < 3 ? [] : dates.map((date) => pictureOn(date, entries));
  if (!first || !second || !last || last.names.length > SHORT_SHEET) return entries;
  const change = last.names.find((name) => {
    const [earlier, latest] = [second.of(name), last.of(name)];
    // A steady 500 beside savings that grow by 500 a month is chance.
    if (!earlier || !latest || earlier === latest || groupNamedBy(name)) return false;
    return (
      earlier === second.without(name) - first.without(name) &&
      latest === last.without(name) - second.without(name)
    );
  });
  if (!change) return entries;
  problems.push({
    message: `Left out. “${change}” is what the others changed by from one date to the next.`,
  });
  return entries.filter(({ stated }) => stated.name !== change);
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
