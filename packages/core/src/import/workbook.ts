import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import { utcDateOf } from '../dates/calendar-date';
import { limits } from '../limits';
import { formatFileSize } from '../text/file-size';
import type { Cell, Sheet } from './cells';
import { withCurrenciesShown } from './currency-formats';
import { Unreadable } from './outcome';

function cellOf(value: unknown): Cell {
  if (value instanceof Date) return { date: utcDateOf(value.getTime()) };
  return value && typeof value === 'object' ? (value as Cell) : String(value ?? '').trim();
}

function parseNumber(text: string): Cell {
  const [digits, shownWith] = text.split(' ');
  return Number.isFinite(Number(digits)) ? { number: String(Number(digits)), shownWith } : text;
}

/** Unpacked here to bound its size. The reader would also inflate in a Web Worker, which phones lack. */
function uncompressed(bytes: Uint8Array): Uint8Array {
  let size = 0;
  const parts = unzipSync(bytes, {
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
  return zipSync(withCurrenciesShown(parts), { level: 0 });
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const sheets = await readExcelFile(uncompressed(bytes).buffer as ArrayBuffer, { parseNumber });
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(cellOf)) }));
  } catch (error) {
    throw error instanceof Unreadable
      ? error
      : new Unreadable('This is not an XLSX workbook, or it is damaged. Save it again as XLSX or CSV.');
  }
}
