import Papa from 'papaparse';
import { limits } from '../limits';
import { type Cell, textCell } from './cells';
import { findHeader, HEADER_WITHIN } from './header';
import { Unreadable } from './outcome';

// The comma comes last, as it loses a draw: it also stands in amounts.
const DELIMITERS = ['\t', ';', '|', ','];

// ="0042" and '0042 are how people make a spreadsheet keep text as it is.
function tidy(cell: string): string {
  const text = textCell(cell);
  return text[0] === '=' || text[0] === "'" ? text.replace(/^="(.*)"$|^'(?=[=+\-@\d])/s, '$1') : text;
}

function parse(text: string, delimiter: string, preview: number) {
  // A space between a separator and a quote would otherwise make the quote part of the text.
  const spaced = new RegExp(`(^|[${delimiter}]) +(?=")`, 'gm');
  const tight = text.includes(' "') ? text.replace(spaced, '$1') : text;
  const { data, errors } = Papa.parse<string[]>(tight, {
    delimiter,
    newline: '\n',
    preview,
  });
  return { rows: data.map((row) => row.map(tidy)), errors };
}

/** The separator is the one that gives the best heading row: counting them fails on titles and decimal commas. */
export function readDelimited(source: string, today: string): Cell[][] {
  const text = source.replace(/\r\n?/g, '\n').replace(/\n$/, '');
  const start = text.slice(0, 100_000);
  const present = DELIMITERS.filter((delimiter) => start.includes(delimiter));
  const scores = present.map(
    (delimiter) => findHeader(parse(start, delimiter, HEADER_WITHIN).rows, today).score,
  );
  const { rows, errors } = parse(
    text,
    present[scores.indexOf(Math.max(...scores))] ?? ',',
    limits.importRows + 2,
  );
  const open = errors.find(({ code }) => code === 'MissingQuotes');
  if (open)
    throw new Unreadable(
      `Row ${(open.row ?? 0) + 1} opens a quotation mark and never closes it, so the rows after it cannot be told apart.`,
    );
  return rows;
}
