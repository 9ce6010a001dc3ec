import { markShownBy } from './amounts';
import { type Cell, textOf } from './cells';
import { orderShownBy } from './dates';
import type { Choices, Question } from './outcome';

export type Conventions = Required<Pick<Choices, 'decimalMark' | 'dateOrder'>>;

/** The one convention that the cells prove. Otherwise the first cell that depends on it, if any does. */
function survey<Convention>(
  cells: Iterable<[row: number, cell: Cell]>,
  shownBy: (cell: Cell) => Convention | 'either' | undefined,
) {
  const proved = new Set<Convention>();
  const seen = new Set<Cell>();
  let doubt: string | undefined;
  for (const [row, cell] of cells) {
    if (seen.has(cell)) continue;
    seen.add(cell);
    const shown = shownBy(cell);
    if (shown === 'either') doubt ??= `Row ${row} has “${textOf(cell)}”.`;
    else if (shown) proved.add(shown);
  }
  return proved.size === 1 ? { proved: [...proved][0] } : { doubt };
}

/** The file's own evidence comes before the owner's answer, and nothing is ever guessed. */
export function conventionsOf(
  amounts: Iterable<[number, Cell]>,
  dates: [number, Cell][],
  choices: Choices,
): Conventions | Question {
  const marks = survey(amounts, markShownBy);
  if (marks.doubt && !choices.decimalMark)
    return {
      text: `${marks.doubt} Which mark comes before the decimals in this file?`,
      answers: [
        { label: 'A point, as in 1,234.50', choice: { decimalMark: '.' } },
        { label: 'A comma, as in 1.234,50', choice: { decimalMark: ',' } },
      ],
    };
  const orders = survey(dates, orderShownBy);
  if (orders.doubt && !choices.dateOrder)
    return {
      text: `${orders.doubt} Does the day or the month come first in this file?`,
      answers: [
        { label: 'The day, as in 31/12', choice: { dateOrder: 'dmy' } },
        { label: 'The month, as in 12/31', choice: { dateOrder: 'mdy' } },
      ],
    };
  return {
    decimalMark: marks.proved ?? choices.decimalMark ?? '.',
    dateOrder: orders.proved ?? choices.dateOrder ?? 'dmy',
  };
}
