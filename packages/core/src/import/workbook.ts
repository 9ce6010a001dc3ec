import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { utcDateOf } from '../dates/calendar-date';
import { limits } from '../limits';
import { onceFor } from '../once-for';
import { formatFileSize } from '../text/file-size';
import { type Cell, type Sheet, textCell } from './cells';
import { currenciesShownBy } from './currency-formats';
import { type OnProgress, Unreadable } from './outcome';
import { checkWorkbookSize } from './sheet-size';

type Parts = Record<string, Uint8Array>;

const BOOK = 'xl/workbook.xml';
const FROM_1904 = 'date1904="1"';

const textIn = (parts: Parts, name: string) => strFromU8(parts[name] ?? new Uint8Array());

function parseNumber(text: string, dayZero?: number): Cell {
  const [digits, shownWith] = text.split(' ');
  return Number.isFinite(Number(digits)) ? { number: String(Number(digits)), shownWith, dayZero } : text;
}

/** Unpacked here to bound its size. The reader would also inflate in a Web Worker, which phones lack. */
function unpacked(bytes: Uint8Array): Parts {
  let size = 0;
  return unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (name.endsWith('/data.json'))
        throw new Unreadable('This is a full export. Bring it in with “Restore an export”.');
      const isNeeded = /\.(xml|rels)$/.test(name);
      size += isNeeded ? originalSize : 0;
      if (size > limits.unpackedImportBytes)
        throw new Unreadable(
          `This workbook unpacks to more than ${formatFileSize(limits.unpackedImportBytes)}. Save the one sheet as CSV.`,
        );
      return isNeeded;
    },
  });
}

/** Checks the sheets, and writes into them what the reader would drop: currency signs, and errors such as #REF!. */
async function prepared(parts: Parts, onProgress?: OnProgress): Promise<Parts> {
  const sheets = Object.entries(parts).flatMap(([name, bytes]) =>
    name.includes('/worksheets/') ? [{ name, xml: strFromU8(bytes) }] : [],
  );
  await onProgress?.(0.1);
  checkWorkbookSize(sheets.map(({ xml }) => xml));
  const withCurrencies = currenciesShownBy(textIn(parts, 'xl/styles.xml'));
  const changed: Parts = {};
  for (const { name, xml } of sheets) {
    await onProgress?.(0.2);
    changed[name] = strToU8(withCurrencies(xml).replace(/ t="e"(?=[^<>]*>)/g, ' t="str"'));
  }
  // LibreOffice says "true" where dates count from 1904, and the reader knows only Excel's "1".
  changed[BOOK] = strToU8(textIn(parts, BOOK).replace('date1904="true"', FROM_1904));
  await onProgress?.(0.3);
  return { ...parts, ...changed };
}

export async function readWorkbook(bytes: Uint8Array, onProgress?: OnProgress): Promise<Sheet[]> {
  const dateAt = onceFor((instant: number): Cell => ({ date: utcDateOf(instant) }));
  function cellOf(value: unknown): Cell {
    if (value instanceof Date) return dateAt(value.getTime());
    return value && typeof value === 'object' ? (value as Cell) : textCell(String(value ?? ''));
  }
  try {
    const parts = await prepared(unpacked(bytes), onProgress);
    const { buffer } = zipSync(parts, { level: 0 });
    const dayZero = textIn(parts, BOOK).includes(FROM_1904) ? Date.UTC(1904, 0, 1) : undefined;
    await onProgress?.(0.4);
    const sheets = await readExcelFile(buffer as ArrayBuffer, {
      parseNumber: (text) => parseNumber(text, dayZero),
    });
    await onProgress?.(1);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(cellOf)) }));
  } catch (error) {
    throw error instanceof Unreadable
      ? error
      : new Unreadable('This is not an XLSX workbook, or it is damaged. Save it again as XLSX or CSV.');
  }
}
