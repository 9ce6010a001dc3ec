import Papa from 'papaparse';
import { limits } from '../limits';
import type { Cell } from './cells';
import { findHeader, HEADER_WITHIN } from './columns';
import { Unreadable } from './outcome';

const DELIMITERS = [',', ';', '\t', '|'];

// ="0042" and '0042 are how people make a spreadsheet keep text as it is.
const tidy = (cell: string) =>
  cell
    .trim()
    .replace(/^="(.*)"$/s, '$1')
    .replace(/^'(?=[=+\-@\d])/, '');

function parse(text: string, delimiter: string, preview: number) {
  // A space between a separator and a quote would otherwise make the quote part of the text.
  const spaced = new RegExp(`(^|[${delimiter}]) +(?=")`, 'gm');
  const { data, errors } = Papa.parse<string[]>(text.replace(spaced, '$1'), {
    delimiter,
    newline: '\n',
    preview,
  });
  return { rows: data.map((row) => row.map(tidy)), errors };
}

/** The separator is the one that gives the best heading row: counting them fails on titles and decimal commas. */
export function readDelimited(source: string, today: string): Cell[][] {
  const text = source.replace(/\r\n?/g, '\n');
  const scoreOf = (delimiter: string) =>
    findHeader(parse(text.slice(0, 100_000), delimiter, HEADER_WITHIN).rows, today).score;
  const scores = DELIMITERS.map(scoreOf);
  const { rows, errors } = parse(
    text,
    DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',',
    limits.importRows + 2,
  );
  const open = errors.find(({ code }) => code === 'MissingQuotes');
  if (open)
    throw new Unreadable(
      `Row ${(open.row ?? 0) + 1} opens a quotation mark and never closes it, so the rows after it cannot be told apart.`,
    );
  return rows;
}
