import { limits } from '../limits';
import { formatCount } from '../text/count';
import { Unreadable } from './outcome';

/** The rows include the headings. */
export function checkSheetSize(rows: number, columns: number): void {
  if (rows > limits.importRows + 1)
    throw new Unreadable(`An import can have ${formatCount(limits.importRows)} rows. Split this file.`);
  if (columns > limits.importColumns)
    throw new Unreadable(`An import can have ${formatCount(limits.importColumns)} columns.`);
}

const FILLED_CELL = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>]*(?<!\/)>(?!<\/)/g;

/** The reading library fills in every cell up to the farthest one, so one stray cell could take all the memory. */
export function checkWorkbookSize(sheetsXml: string[]): void {
  let cells = 0;
  for (const xml of sheetsXml) {
    let [rows, lastColumn] = [0, ''];
    for (const match of xml.matchAll(FILLED_CELL)) {
      const column = match[1] ?? '';
      if (column.length === lastColumn.length ? column > lastColumn : column.length > lastColumn.length)
        lastColumn = column;
      rows = Math.max(rows, Number(match[2]));
    }
    const columns = [...lastColumn].reduce((count, letter) => 26 * count + letter.charCodeAt(0) - 64, 0);
    checkSheetSize(rows, columns);
    cells += rows * columns;
  }
  if (cells > limits.workbookCells)
    throw new Unreadable(
      `A workbook can span ${formatCount(limits.workbookCells)} cells. Save the one sheet as CSV.`,
    );
}
