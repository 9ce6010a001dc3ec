import type { CalendarDate } from '../dates/calendar-date';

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

export const textOf = (cell: Cell | undefined): string =>
  typeof cell === 'object' ? ('number' in cell ? cell.number : cell.date) : (cell ?? '');
