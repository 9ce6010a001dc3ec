import type { CalendarDate } from '../dates/calendar-date';

/** Text, or what a workbook already knows to be a number or a date. */
export type Cell =
  | string
  | { number: string /** The currency's sign or code in its format. */; shownWith?: string }
  | { date: CalendarDate };

export interface Sheet {
  name: string;
  rows: Cell[][];
}

export const textOf = (cell: Cell | undefined): string =>
  typeof cell === 'object' ? ('number' in cell ? cell.number : cell.date) : (cell ?? '');
