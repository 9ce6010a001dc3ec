import type { CalendarDate } from '../dates/calendar-date';
import { limits } from '../limits';

/** Text, or what a workbook knows to be a number or a date. `shownWith` is the currency in a number's format. */
export type Cell = string | { number: string; shownWith?: string } | { date: CalendarDate };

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
