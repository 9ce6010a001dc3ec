import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';

/** The files of a ZIP by their paths inside its one folder. Throws if anything lies outside it. */
export function filesIn(zip: Uint8Array): Record<string, Buffer> {
  const entries = Object.entries(unzipSync(zip));
  const folder = `${entries[0]?.[0].split('/')[0]}/`;
  if (entries.some(([path]) => !path.startsWith(folder) || path.split('/').includes('..')))
    throw new Error('An entry lies outside the folder');
  return Object.fromEntries(entries.map(([path, bytes]) => [path.slice(folder.length), Buffer.from(bytes)]));
}

export async function readPdf(bytes: Uint8Array): Promise<{ text: string; pages: number }> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const lines: string[] = [];
  for (let page = 1; page <= pdf.numPages; page++) {
    const { items } = await (await pdf.getPage(page)).getTextContent();
    lines.push(...items.map((item) => ('str' in item ? item.str : '')));
  }
  await pdf.destroy();
  return { text: lines.join(' ').replace(/\s+/g, ' '), pages: pdf.numPages };
}

export const readSheets = async (bytes: Buffer) =>
  Object.fromEntries((await readExcelFile(bytes)).map(({ sheet, data }) => [sheet, data]));

/** Everything inside a spreadsheet, whether a cell shows it or not. */
export const xmlIn = (spreadsheet: Uint8Array): string =>
  Object.values(unzipSync(spreadsheet))
    .map((part) => strFromU8(part))
    .join('\n');
