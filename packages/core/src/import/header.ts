import { limits } from '../limits';
import type { Cell } from './cells';
import { hasAmounts, isUsable, type Role } from './columns';
import { rolesOf } from './roles';

export const HEADER_WITHIN = 50;
const SAMPLE_ROWS = 200;

/** The row that is most like a heading. Failing that, the first of the widest, for the owner to explain. */
export function findHeader(rows: Cell[][], today: string): { index: number; roles: Role[]; score: number } {
  let best = { index: 0, roles: [] as Role[], score: -1 };
  for (const [index, header] of rows.slice(0, HEADER_WITHIN).entries()) {
    // Such a sheet is refused, and that must be quick.
    if (header.length > limits.importColumns) return { index, roles: [], score: Infinity };
    const body = rows.slice(index + 1, index + SAMPLE_ROWS);
    const roles = rolesOf(header, body, today);
    const isTable =
      isUsable(roles) && body.some((row) => roles.some((role, place) => hasAmounts(role) && row[place]));
    const named = roles.filter((role, place) => role !== 'ignored' && header[place]).length;
    const score = (isTable ? 10_000 : 0) + 10 * named + Math.min(9, header.filter(Boolean).length);
    if (score > best.score) best = { index, roles, score };
    // A row of data below can look like headings too, as its dates and years would be periods.
    if (isTable && named > 1 && (!roles.includes('period') || named > 2)) break;
  }
  return best;
}
