import { limits } from '../limits';
import { formatCount } from '../text/count';
import { decoded } from '../text/decoded';
import { formatFileSize } from '../text/file-size';
import { assetsOf } from './assets';
import { type Cell, type Sheet, textOf } from './cells';
import { findHeader, hasAmounts, isUsable, type Role } from './columns';
import { conventionsOf } from './conventions';
import { readDelimited } from './delimited';
import { readGhostfolio } from './ghostfolio';
import { headingIn } from './headings';
import { lineReader } from './lines';
import { type Choices, type Outcome, type Problem, Unreadable } from './outcome';
import { outlineOf } from './outline';
import { stacked } from './side-by-side';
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
export async function openImport(bytes: Uint8Array, today: string): Promise<OpenedFile> {
  checkImportSize(bytes.length);
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  if (start === 'PK\x03\x04') return { sheets: await readWorkbook(bytes), problems: [] };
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

function chosenSheet(sheets: Sheet[], { sheet, today }: Choices): Sheet {
  const chosen =
    sheets.find(({ name }) => name === sheet) ??
    sheets.find(({ rows }) => isUsable(findHeader(rows, today).roles)) ??
    sheets[0];
  if (!chosen?.rows.length) throw new Unreadable('This sheet is empty.');
  if (chosen.rows.length > limits.importRows + 1)
    throw new Unreadable(`An import can have ${formatCount(limits.importRows)} rows. Split this file.`);
  if (chosen.rows.some((row) => row.length > limits.importColumns))
    throw new Unreadable(`An import can have ${formatCount(limits.importColumns)} columns.`);
  return chosen;
}

/** Stores nothing. `onProgress` is awaited now and then, so that a screen can stay responsive. */
export async function readImport(
  file: OpenedFile,
  choices: Choices,
  onProgress?: (fraction: number) => Promise<unknown>,
): Promise<Outcome> {
  const { name, rows: asSaved } = chosenSheet(file.sheets, choices);
  const rows = stacked(asSaved.map((cells, index) => ({ cells, row: index + 1 })));
  const found = findHeader(
    rows.map(({ cells }) => cells),
    choices.today,
  );
  const headerRow = rows[found.index] ?? { cells: [], row: 1 };
  const header = headerRow.cells;
  const chosenRoles: Role[] = Object.values(choices.roles ?? {}).filter(
    (role) => role !== 'period' && role !== 'asset',
  );
  const roles = found.roles.map(
    (role, place) => choices.roles?.[place] ?? (chosenRoles.includes(role) ? 'ignored' : role),
  );
  const sheets = file.sheets.map((sheet) => sheet.name);
  const outcome: Outcome = {
    sheets,
    sheet: name,
    columns: roles.map((role, place) => ({ heading: textOf(header[place]), role })),
    assets: [],
    skipped: [],
    problems: [...file.problems],
  };
  if (sheets.length > 1)
    outcome.problems.push({ message: `Only the sheet “${name}” is read. Import the others one at a time.` });
  if (!isUsable(roles))
    return {
      ...outcome,
      problems: [
        {
          message: `No column of ${roles.includes('name') ? 'values' : 'names'} was recognized. Name its heading “${roles.includes('name') ? 'Value' : 'Name'}”, or choose it under Columns.`,
        },
      ],
    };

  const body = rows.slice(found.index + 1);
  function* cellsOf(wanted: (role: Role) => boolean, of = body): Generator<[number, Cell]> {
    const places = roles.flatMap((role, place) => (wanted(role) ? [place] : []));
    for (const { cells, row } of of) for (const place of places) if (cells[place]) yield [row, cells[place]];
  }
  const dates = [
    ...cellsOf((role) => role === 'period', [headerRow]),
    ...cellsOf((role) => role === 'date' || role === 'closedOn'),
  ];
  const conventions = conventionsOf(cellsOf(hasAmounts), dates, choices);
  if ('answers' in conventions) return { ...outcome, question: conventions };

  const reader = lineReader(header, roles, { ...choices, ...conventions });
  for (const [index, { cells, row }] of body.entries()) {
    reader.read(cells, row);
    if (index % ROWS_AT_A_TIME === 0) await onProgress?.(index / body.length);
  }
  // A sheet called "Debts", or with that word above its table, holds debts.
  const titles = [{ row: 1, cells: [name] }, ...rows.slice(0, found.index)]
    .map(({ row, cells }) => ({ row, label: textOf(cells.find(Boolean)), entries: [] }))
    .filter(({ label }) => headingIn(label)?.group === 'liability');
  const outline = outlineOf([...titles, ...reader.lines], roles);
  await onProgress?.(1);
  const { assets, problems } = assetsOf(outline.entries, choices);
  // "Jan 15" could as well be a day.
  const [month] = header.filter(
    (cell, place) => roles[place] === 'period' && /^\p{L}+ ([01]\d|3[01])$/u.test(textOf(cell)),
  );
  if (month)
    problems.push({
      row: headerRow.row,
      message: `“${textOf(month)}” is taken as a month and a year. If it is a day, add the year.`,
    });
  return {
    ...outcome,
    assets,
    skipped: outline.skipped,
    problems: [...outcome.problems, ...reader.problems, ...outline.problems, ...problems].sort(
      (a, b) => (a.row ?? 0) - (b.row ?? 0),
    ),
  };
}
