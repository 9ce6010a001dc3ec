import { type CalendarDate, calendarDateSchema, utcDateOf } from '../dates/calendar-date';
import { DAY } from '../dates/instant';
import { monthNamed } from '../dates/typed-date';
import { withWesternDigits } from '../text/digits';
import { folded } from '../text/folded';
import { type Cell, dayZeroOf, textOf } from './cells';

interface Reading {
  today: CalendarDate;
  dateOrder: 'dmy' | 'mdy';
  /** A bare number above a column is a year or nothing. */
  isHeading?: boolean;
}

const LANGUAGES = ['de', 'fr', 'es', 'it', 'nl', 'pt'];

const TIME = /[t ]+(at )?\d{1,2}:\d\d.*$/;
const DAY_AND_MONTH = /^(\d{1,2}) ?([-/.]) ?(\d{1,2}) ?\2 ?(\d\d|\d{4})$/;

const plainOf = (cell: Cell) =>
  folded(withWesternDigits(textOf(cell)).replace(/\p{Cf}/gu, ''))
    .replace(
      /^(current |market )?(value|balance|amount|worth|as of|as at|wert|saldo|stand|solde|valeur|valore?|situacao)( (as of|as at|at|on|in|per|am|zum|au|al|em))?\W+(.*?)\)?$/,
      '$5',
    )
    .replace(TIME, '')
    .replace(/(\d)(st|nd|rd|th)\b/g, '$1');

/** The order that a date such as 03/04/2026 proves, or 'either'. With points it is day first everywhere. */
export function orderShownBy(cell: Cell): 'dmy' | 'mdy' | 'either' | undefined {
  const [, first, mark, second] = DAY_AND_MONTH.exec(plainOf(cell)) ?? [];
  if (!first || Number(first) === Number(second) || Math.min(Number(first), Number(second)) > 12)
    return undefined;
  if (Number(second) > 12) return 'mdy';
  return Number(first) > 12 || mark === '.' ? 'dmy' : 'either';
}

function fullYear(year: string, today: CalendarDate): number {
  if (year.length > 2) return Number(year);
  return Number(year) + (2000 + Number(year) > Number(today.slice(0, 4)) + 1 ? 1900 : 2000);
}

/** Without a day it is the month's last, or today while that month lasts. */
function dateOf(
  today: CalendarDate,
  year: string,
  month: number | string,
  day?: string,
): CalendarDate | null {
  const start = `${fullYear(year, today)}-${String(month).padStart(2, '0')}`;
  const date = calendarDateSchema.safeParse(`${start}-${(day ?? '1').padStart(2, '0')}`).data ?? null;
  if (day || !date) return date;
  return today.startsWith(start) ? today : utcDateOf(Date.UTC(fullYear(year, today), Number(month), 0));
}

/** A year or a quarter, at its end, or today while it lasts. */
function periodEnd(
  today: CalendarDate,
  year: string,
  firstMonth: number,
  lastMonth: number,
): CalendarDate | null {
  const [start, end] = [dateOf(today, year, firstMonth, '1'), dateOf(today, year, lastMonth)];
  return start && end && start <= today && today < end ? today : end;
}

/** From 1, for a word that is a month's name or the start of one. */
export function monthCalled(text: string): number | undefined {
  const [, word] = /^(\p{L}{3,})\.?$/u.exec(text) ?? [];
  return word ? LANGUAGES.map((language) => monthNamed(folded(word), language)).find(Boolean) : undefined;
}

function readNamed(text: string, today: CalendarDate): CalendarDate | null {
  const words = (text.match(/\p{L}{3,}/gu) ?? []).filter(
    (word) => !/^((mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?|value|balance)$/.test(word),
  );
  const [word = ''] = words;
  const month = words.length === 1 && monthCalled(word);
  const [first, second, extra] = text.match(/\d+/g) ?? [];
  if (!month || !first || extra) return null;
  if (!second) return /^(\d\d|\d{4})$/.test(first) ? dateOf(today, first, month) : null;
  return first.length === 4 ? dateOf(today, first, month, second) : dateOf(today, second, month, first);
}

export function readDate(cell: Cell, { today, dateOrder, isHeading }: Reading): CalendarDate | null {
  const text = plainOf(cell);
  if (!/\d/.test(text)) return null;
  const [, year, month = '', day] =
    /^(\d{4}) ?[-/.年] ?(\d{1,2})(?: ?[-/.月] ?(\d{1,2}))?[.日月]?$/.exec(text) ??
    /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(text) ??
    [];
  if (year) return dateOf(today, year, month, day);

  const [, first = '', , second = '', last] = DAY_AND_MONTH.exec(text) ?? [];
  if (last) {
    const shown = orderShownBy(cell);
    return (shown === 'either' ? dateOrder : shown) === 'mdy'
      ? dateOf(today, last, first, second)
      : dateOf(today, last, second, first);
  }
  const [, monthOnly = '', ofYear] = /^(\d{1,2})[-/.](\d{4})$/.exec(text) ?? [];
  if (ofYear) return dateOf(today, ofYear, monthOnly);

  const quarter = Number(/^(\d{4}\W?)?q([1-4])(\W?\d{4})?$/.exec(text)?.[2]);
  const [anyYear] = /(19|20)\d\d/.exec(text) ?? [];
  if (anyYear && quarter) return periodEnd(today, anyYear, quarter * 3 - 2, quarter * 3);
  if (anyYear && anyYear === text) return periodEnd(today, anyYear, 1, 12);
  // What a date becomes when its cell loses its format.
  if (/^[2-6]\d{4}([.,]\d+)?$/.test(text))
    return isHeading ? null : utcDateOf(dayZeroOf(cell) + Number.parseInt(text, 10) * DAY);
  return readNamed(text, today);
}

/** A date that is no number too, as a year, 2026.11 and a spreadsheet's count of days are. */
export const isPlainlyDate = (cell: Cell, today: CalendarDate): boolean =>
  !/^\d{4,}([.,]\d+)?$/.test(textOf(cell)) && readDate(cell, { today, dateOrder: 'dmy' }) !== null;
