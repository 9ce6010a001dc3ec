import type { CalendarDate } from '../dates/calendar-date';
import { SPREADSHEET_DAY_ZERO } from '../dates/instant';
import { limits } from '../limits';

interface NumberCell {
  number: string;
  /** The currency in its format. */
  shownWith?: string;
  /** Where its workbook counts days from, in case it is a date that has lost its format. */
  dayZero?: number;
}

/** Text, or what a workbook knows to be a number or a date. */
export type Cell = string | NumberCell | { date: CalendarDate };

export const isNumberCell = (cell: Cell): cell is NumberCell => typeof cell === 'object' && 'number' in cell;

export const dayZeroOf = (cell: Cell): number => (isNumberCell(cell) && cell.dayZero) || SPREADSHEET_DAY_ZERO;

export interface Sheet {
  name: string;
  rows: Cell[][];
}

export interface NumberedRow {
  cells: Cell[];
  /** As a spreadsheet numbers it. */
  row: number;
}

/** Cut where it is too long to store anyway, so that no huge cell holds up the search for headings. */
export const textCell = (text: string): string =>
  text
    .trim()
    .slice(0, 2 * limits.textLength)
    .replace(/\xa0/g, ' ');

export const textOf = (cell: Cell | undefined): string =>
  typeof cell === 'object' ? ('number' in cell ? cell.number : cell.date) : (cell ?? '');
