import { startOf } from '@organizer/core/dates/calendar-date';
import { minorUnits } from '@organizer/core/money/currencies';
import { toDecimal, toDecimalText } from '@organizer/core/money/decimal';
import writeExcelFile, { type Cell } from 'write-excel-file/node';

/** A string is always stored as text, so `=1+1` and `0042` stay as they were typed. */
export type Value = string | { amount: string; currency?: string } | { date: string } | null | undefined;

export interface Sheet {
  name: string;
  rows: Record<string, Value>[];
}

/** Spreadsheets keep 15 digits of a number. */
const MAX_DIGITS = 15;

function cellOf(value: Value): Cell {
  if (!value) return null;
  if (typeof value === 'string') return { type: String, value, format: '@' };
  if ('date' in value) return { type: Date, value: new Date(startOf(value.date)), format: 'yyyy-mm-dd' };
  const exact = toDecimalText(toDecimal(value.amount));
  if (exact.replace(/\D/g, '').length > MAX_DIGITS) return cellOf(exact);
  const format = value.currency && `#,##${(0).toFixed(minorUnits(value.currency))}`;
  return { type: Number, value: Number(exact), format };
}

/** A column that is empty in every row is left out. */
function sheetOf({ name, rows }: Sheet) {
  const headings = Object.keys(rows[0] ?? {}).filter((heading) => rows.some((row) => row[heading]));
  const head = headings.map((value): Cell => ({ value, fontWeight: 'bold' }));
  return {
    sheet: name,
    stickyRowsCount: 1,
    columns: headings.map(() => ({ width: 22 })),
    data: [head, ...rows.map((row) => headings.map((heading) => cellOf(row[heading])))],
  };
}

export const spreadsheetOf = (sheets: Sheet[]): Promise<Buffer> =>
  writeExcelFile(sheets.map(sheetOf)).toBuffer();
