import type { Role } from './columns';
import type { Entry } from './lines';
import { oncePerIdentity } from './namesakes';
import type { Problem } from './outcome';

/** With a column for each currency, those that an asset is not held in often show zeros. */
export function inCurrenciesHeld(entries: Entry[], roles: Role[], problems: Problem[]): Entry[] {
  if (roles.indexOf('value') === roles.lastIndexOf('value')) return entries;
  const isValue = ({ column }: Entry) => roles[column] === 'value';
  const columnsOf = oncePerIdentity(() => new Set<number>());
  const values = entries.filter(isValue);
  for (const { stated, column, row } of values.filter(({ amount }) => Number(amount))) {
    const held = columnsOf(stated);
    if (held.size === 1 && !held.has(column))
      problems.push({
        row,
        message: `“${stated.name}” has values in more than one column. Each counts as an asset of its own.`,
      });
    held.add(column);
  }
  for (const { stated, column } of values) if (columnsOf(stated).size === 0) columnsOf(stated).add(column);
  return entries.filter((entry) => !isValue(entry) || columnsOf(entry.stated).has(entry.column));
}
