import { Readable } from 'node:stream';
import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { startOf } from '@organizer/core/dates/calendar-date';
import { DAY, SPREADSHEET_DAY_ZERO } from '@organizer/core/dates/instant';
import { minorUnits } from '@organizer/core/money/currencies';
import { toDecimal, toDecimalText } from '@organizer/core/money/decimal';
import { ZipFile } from 'yazl';
import { MAIN_NAMESPACE, styles, workbookParts, xmlText } from './workbook-parts';

// Written row by row: the usual libraries build a whole sheet at once, which holds up the server over a long history.

/** A string is always stored as text, so `=1+1` and `0042` stay as they were typed. */
export type Value = string | { amount: string; currency?: string } | { date: string } | null | undefined;

export interface Sheet {
  name: string;
  /** Each with the same keys, of which there are 26 at most. */
  rows: Record<string, Value>[];
}

/** Spreadsheets keep 15 digits of a number. */
const MAX_DIGITS = 15;
/** Excel's days are right only from here on, as it believes in a 29 February 1900. */
const FIRST_DATE = '1900-03-01';

const ROWS_AT_A_TIME = 500;

function cellOf(place: string, value: Value, textStyle = styles.text): string {
  const numberCell = (number: string | number, style: number) =>
    `<c r="${place}" s="${style}"><v>${number}</v></c>`;
  if (!value) return '';
  if (typeof value === 'string')
    return `<c r="${place}" s="${textStyle}" t="inlineStr"><is><t xml:space="preserve">${xmlText(value)}</t></is></c>`;
  if ('date' in value)
    return value.date < FIRST_DATE
      ? cellOf(place, value.date)
      : numberCell((startOf(value.date) - SPREADSHEET_DAY_ZERO) / DAY, styles.date);
  const exact = toDecimalText(toDecimal(value.amount));
  if (exact.replace(/\D/g, '').length > MAX_DIGITS) return cellOf(place, exact);
  return numberCell(exact, value.currency ? styles.wholeAmount + minorUnits(value.currency) : styles.plain);
}

const rowOf = (number: number, values: Value[], textStyle?: number) =>
  `<row r="${number}">${values.map((value, column) => cellOf(String.fromCharCode(65 + column) + number, value, textStyle)).join('')}</row>`;

/** A column that is empty in every row is left out. */
async function* xmlOf({ rows }: Sheet): AsyncGenerator<string> {
  const headings = Object.keys(rows[0] ?? {}).filter((heading) => rows.some((row) => row[heading]));
  yield `<worksheet xmlns="${MAIN_NAMESPACE}">
    <sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
    <cols><col min="1" max="26" width="22" customWidth="1"/></cols>
    <sheetData>${rowOf(1, headings, styles.heading)}`;
  for (let start = 0; start < rows.length; start += ROWS_AT_A_TIME) {
    yield rows
      .slice(start, start + ROWS_AT_A_TIME)
      .map((row, index) =>
        rowOf(
          start + index + 2,
          headings.map((heading) => row[heading]),
        ),
      )
      .join('');
    await yieldToRequests();
  }
  yield '</sheetData></worksheet>';
}

export async function spreadsheetOf(sheets: Sheet[]): Promise<Buffer> {
  const zip = new ZipFile();
  const content = zip.outputStream as Readable;
  for (const [path, xml] of Object.entries(workbookParts(sheets.map(({ name }) => name))))
    zip.addBuffer(Buffer.from(xml), path);
  for (const [index, sheet] of sheets.entries())
    zip.addReadStream(
      Readable.from(xmlOf(sheet), { objectMode: false }).on('error', (error) => content.destroy(error)),
      `xl/worksheets/sheet${index + 1}.xml`,
    );
  zip.end();
  return Buffer.concat(await content.toArray());
}
