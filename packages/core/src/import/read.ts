import { limits } from '../limits';
import { decoded } from '../text/decoded';
import { formatFileSize } from '../text/file-size';
import { assetsOf } from './assets';
import { type Sheet, textOf } from './cells';
import { hasAmounts, isUsable } from './columns';
import { type Conventions, conventionsOf } from './conventions';
import { inCurrenciesHeld } from './currency-columns';
import { readDelimited } from './delimited';
import { readGhostfolio } from './ghostfolio';
import { lineReader } from './lines';
import { type Choices, type OnProgress, type Outcome, type Problem, Unreadable } from './outcome';
import { outlineOf } from './outline';
import { checkAgainstOwnTotal } from './own-total';
import { endedEarly, withDatesCarriedDown, withoutChanges, withoutUnfilledDates } from './series';
import { checkSheetSize } from './sheet-size';
import { type Table, tableIn } from './table';
import { doubtsAbout } from './table-doubts';
import { readWorkbook } from './workbook';

const ROWS_AT_A_TIME = 250;

export interface OpenedFile {
  sheets: Sheet[];
  problems: Problem[];
}

export function checkImportSize(bytes: number): void {
  if (bytes > limits.importBytes)
    throw new Unreadable(
      `This file is ${formatFileSize(bytes)}, and an import can be ${formatFileSize(limits.importBytes)}.`,
    );
}

/** Goes by what is in the file, never by its name. */
export async function openImport(
  bytes: Uint8Array,
  today: string,
  onProgress?: OnProgress,
): Promise<OpenedFile> {
  checkImportSize(bytes.length);
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  if (start === 'PK\x03\x04') return { sheets: await readWorkbook(bytes, onProgress), problems: [] };
  if (start === '\xd0\xcf\x11\xe0')
    throw new Unreadable(
      'This is an old or password-protected Excel file. Save it as XLSX without a password.',
    );
  const text = decoded(bytes);
  if (text.trim() === '') throw new Unreadable('This file is empty.');
  if (/[\0\uFFFD]/.test(text))
    throw new Unreadable(
      'This is not UTF-8 text, so some letters would come out wrong. Save it as “CSV UTF-8” or as XLSX.',
    );
  const { rows, problems } = /^\s*(\{|\[\s*\{)/.test(text)
    ? readGhostfolio(text)
    : { rows: readDelimited(text, today), problems: [] };
  return { sheets: [{ name: '', rows }], problems };
}

/** The first with headings that we know, or else the first that can be read at all. */
function likeliestSheet(sheets: Sheet[], { currency, today }: Choices): Sheet | undefined {
  const filled = sheets.filter(({ rows }) => rows.length > 0);
  if (filled.length < 2) return filled[0];
  let readable: Sheet | undefined;
  for (const sheet of filled) {
    const table = tableIn(sheet, { currency, today });
    if ('answers' in table) readable ??= sheet;
    else if (isUsable(table.roles) && table.inferred.length === 0) return sheet;
    else if (isUsable(table.roles)) readable ??= sheet;
  }
  return readable ?? filled[0];
}

function chosenSheet(sheets: Sheet[], choices: Choices): Sheet {
  const { sheet } = choices;
  const chosen = sheet ? sheets.find(({ name }) => name === sheet) : likeliestSheet(sheets, choices);
  if (!chosen)
    throw new Unreadable(sheet ? `This file has no sheet called “${sheet}”.` : 'This file is empty.');
  checkSheetSize(
    chosen.rows.length,
    chosen.rows.reduce((widest, { length }) => Math.max(widest, length), 0),
  );
  return chosen;
}

/** A row that holds a year's months is read once for each of them. */
const withoutRepeats = (problems: Problem[]): Problem[] => [
  ...new Map(problems.map((problem) => [`${problem.row} ${problem.message}`, problem])).values(),
];

async function readTable(table: Table, choices: Choices & Conventions, onProgress?: OnProgress) {
  const { roles, body, debtTitles } = table;
  const reader = lineReader(table, choices);
  for (let start = 0; start < body.length; start += ROWS_AT_A_TIME) {
    await onProgress?.((0.8 * start) / body.length);
    body.slice(start, start + ROWS_AT_A_TIME).forEach(reader.read);
  }
  await onProgress?.(0.8);
  const outline = outlineOf(
    [...debtTitles.map((title) => ({ ...title, entries: [] })), ...reader.lines],
    roles,
  );
  await onProgress?.(0.9);

  const problems = [...doubtsAbout(table, choices.today), ...reader.problems, ...outline.problems];
  const isGrid = roles.includes('period') || roles.includes('asset');
  const held = inCurrenciesHeld(outline.entries, roles, problems);
  const dated = roles.includes('date') && !isGrid ? withDatesCarriedDown(held, problems) : held;
  const entries = withoutChanges(withoutUnfilledDates(dated, problems), problems);
  const assets = assetsOf(entries, choices, problems);
  if ('message' in assets) return { problems: [assets] };
  await onProgress?.(1);

  problems.push(...(isGrid ? endedEarly(assets) : []), ...checkAgainstOwnTotal(assets, reader.totals));
  return { assets, problems: withoutRepeats(problems), skipped: withoutRepeats(outline.skipped) };
}

/** Stores nothing. */
export async function readImport(
  file: OpenedFile,
  choices: Choices,
  onProgress?: OnProgress,
): Promise<Outcome> {
  const sheet = chosenSheet(file.sheets, choices);
  const sheets = file.sheets.map(({ name }) => name);
  const problems = [...file.problems];
  if (file.sheets.some((other) => other !== sheet && other.rows.length > 0))
    problems.push({ message: `Only the sheet “${sheet.name}” is read. Import the others one at a time.` });
  const outcome: Outcome = { sheets, sheet: sheet.name, columns: [], assets: [], skipped: [], problems };

  const table = tableIn(sheet, choices);
  if ('answers' in table) return { ...outcome, question: table };
  outcome.columns = table.roles.map((role, place) => ({
    heading: textOf(table.header.cells[place]),
    example: textOf(table.body.slice(0, 10).find(({ cells }) => cells[place])?.cells[place]).slice(0, 40),
    role,
  }));
  if (!isUsable(table.roles)) {
    const lacking = table.roles.some(hasAmounts) ? 'Name' : 'Value';
    const message = `No column of ${lacking.toLowerCase()}s was recognized. Name its heading “${lacking}”, or choose it under Columns.`;
    return { ...outcome, problems: [{ message }] };
  }

  await onProgress?.(0);
  const conventions = conventionsOf(table, choices);
  if ('answers' in conventions) return { ...outcome, question: conventions };
  const read = await readTable(table, { ...choices, ...conventions }, onProgress);
  return {
    ...outcome,
    ...read,
    problems: [...problems, ...read.problems].sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
  };
}
