import { onceFor } from '../once-for';
import type { Role } from './columns';
import type { Entry } from './lines';
import type { Problem } from './outcome';

/** With a column for each currency, those that an asset is not held in often show zeros. */
export function inCurrenciesHeld(entries: Entry[], roles: Role[], problems: Problem[]): Entry[] {
  if (roles.indexOf('value') === roles.lastIndexOf('value')) return entries;
  const isValue = ({ column }: Entry) => roles[column] === 'value';
  const columnsOf = onceFor((_name: string) => new Set<number>());
  const values = entries.filter(isValue);
  for (const { stated, column, row } of values.filter(({ amount }) => Number(amount))) {
    const held = columnsOf(stated.name);
    if (held.size === 1 && !held.has(column))
      problems.push({
        row,
        message: `“${stated.name}” has values in more than one column. Each counts as an asset of its own.`,
      });
    held.add(column);
  }
  for (const { stated, column } of values)
    if (columnsOf(stated.name).size === 0) columnsOf(stated.name).add(column);
  return entries.filter((entry) => !isValue(entry) || columnsOf(entry.stated.name).has(entry.column));
}
