import { markShownBy } from './amounts';
import type { NumberedRow } from './cells';
import { hasAmounts, type Role } from './columns';
import { orderShownBy } from './dates';
import type { Choices, Question } from './outcome';
import type { Table } from './table';

export type Conventions = Required<Pick<Choices, 'decimalMark' | 'dateOrder'>>;

type Sample = { row: number; text: string };

/** The first text of each form. What a workbook knows to be a number or a date leaves no doubt. */
function samplesIn(rows: NumberedRow[], places: number[], formOf = (text: string) => text): Sample[] {
  const samples = new Map<string, Sample>();
  for (const { cells, row } of rows)
    for (const place of places) {
      const text = cells[place];
      if (typeof text !== 'string') continue;
      const form = formOf(text);
      if (!samples.has(form)) samples.set(form, { row, text });
    }
  return [...samples.values()];
}

/** The one convention that the cells prove. Otherwise the first cell that depends on it, if any does. */
function survey<Convention>(samples: Sample[], shownBy: (text: string) => Convention | 'either' | undefined) {
  const proved = new Set<Convention>();
  let doubt: string | undefined;
  for (const { row, text } of samples) {
    const shown = shownBy(text);
    if (shown === 'either') doubt ??= `Row ${row} has “${text}”.`;
    else if (shown) proved.add(shown);
  }
  return proved.size === 1 ? { proved: [...proved][0] } : { doubt };
}

/** The file's own evidence comes before the owner's answer, and nothing is ever guessed. */
export function conventionsOf({ header, roles, body }: Table, choices: Choices): Conventions | Question {
  const placesOf = (wanted: (role: Role) => boolean) =>
    roles.flatMap((role, place) => (wanted(role) ? [place] : []));
  const amounts = samplesIn(body, placesOf(hasAmounts), (text) => text.replace(/[2-9]/g, '1'));
  const dates = [
    ...samplesIn(
      [header],
      placesOf((role) => role === 'period'),
    ),
    ...samplesIn(
      body,
      placesOf((role) => role === 'date' || role === 'closedOn'),
    ),
  ];
  const marks = survey(amounts, markShownBy);
  if (marks.doubt && !choices.decimalMark)
    return {
      text: `${marks.doubt} Which mark comes before the decimals in this file?`,
      answers: [
        { label: 'A point, as in 1,234.50', choice: { decimalMark: '.' } },
        { label: 'A comma, as in 1.234,50', choice: { decimalMark: ',' } },
      ],
    };
  const orders = survey(dates, orderShownBy);
  if (orders.doubt && !choices.dateOrder)
    return {
      text: `${orders.doubt} Does the day or the month come first in this file?`,
      answers: [
        { label: 'The day, as in 31/12', choice: { dateOrder: 'dmy' } },
        { label: 'The month, as in 12/31', choice: { dateOrder: 'mdy' } },
      ],
    };
  return {
    decimalMark: marks.proved ?? choices.decimalMark ?? '.',
    dateOrder: orders.proved ?? choices.dateOrder ?? 'dmy',
  };
}
