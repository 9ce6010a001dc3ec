import type { CalendarDate } from '../dates/calendar-date';
import { type NumberedRow, textOf } from './cells';
import { orderShownBy, readDate } from './dates';
import type { Choices } from './outcome';
import { mentionsScale, type Unit, unitInTitle } from './units';

/** Something that a row above the table says about all of it. */
export type Titled<Fact> = Fact & { row: number; title: string };

const titlesIn = (rows: NumberedRow[]) =>
  rows.map(({ row, cells }) => ({ row, title: cells.filter(Boolean).map(textOf).join(' ') }));

export const unitAbove = (rows: NumberedRow[], { currency: usual }: Choices): Titled<Unit> | undefined =>
  titlesIn(rows)
    .map((found) => ({ ...found, ...unitInTitle(found.title, usual) }))
    .find(({ currency, scale }) => scale || (currency && currency !== usual));

export const scaleMentionedAbove = (rows: NumberedRow[]): Titled<unknown> | undefined =>
  titlesIn(rows).find(({ title }) => mentionsScale(title));

/** From "Net worth as of 31 March 2026". The day on which a file was made or exported says less. */
export function dateAbove(
  rows: NumberedRow[],
  { today, dateOrder }: Choices,
): Titled<{ date: CalendarDate }> | undefined {
  for (const found of titlesIn(rows)) {
    const [, text = ''] = /\b(?:as of|as at|per|stand|stichtag|au)\b[: ]+([^()]+)/i.exec(found.title) ?? [];
    const date = readDate(text, { today, dateOrder: dateOrder ?? 'dmy', isHeading: true });
    if (date && date <= today && (dateOrder || orderShownBy(text) !== 'either')) return { ...found, date };
  }
}
