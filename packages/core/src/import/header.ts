import { limits } from '../limits';
import { isAmount } from './amounts';
import type { Cell } from './cells';
import { isName } from './column-contents';
import { hasAmounts, isUsable, type Role } from './columns';
import { rolesOf } from './roles';

export const HEADER_WITHIN = 50;
export const SAMPLE_ROWS = 200;

/** The row that is most like a heading. Failing that, the widest up to the first row of data, so that none is lost. */
export function findHeader(rows: Cell[][], today: string): { index: number; roles: Role[]; score: number } {
  let best = { index: 0, roles: [] as Role[], score: -1 };
  let isBelowData = false;
  for (const [index, header] of rows.slice(0, HEADER_WITHIN).entries()) {
    // Such a sheet is refused, and that must be quick.
    if (header.length > limits.importColumns) return { index, roles: [], score: Infinity };
    const body = rows.slice(index + 1, index + SAMPLE_ROWS);
    const roles = rolesOf(header, body, today);
    const isTable =
      isUsable(roles) && body.some((row) => roles.some((role, place) => hasAmounts(role) && row[place]));
    const isData = !isTable && header.some(isAmount) && header.some(isName);
    const named = isData ? 0 : roles.filter((role, place) => role !== 'ignored' && header[place]).length;
    const score = (isTable ? 10_000 : 0) + 10 * named + Math.min(9, header.filter(Boolean).length);
    if (score > best.score && (isTable || !isBelowData))
      best = { index, roles: isData ? roles.map(() => 'ignored') : roles, score };
    isBelowData ||= isData;
    // A row of data below can look like headings too, as its dates and years would be periods.
    if (isTable && named > 1 && (!roles.includes('period') || named > 2)) break;
  }
  return best;
}
