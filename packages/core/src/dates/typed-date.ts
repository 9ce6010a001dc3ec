import { onceFor } from '../once-for';
import { withWesternDigits } from '../text/digits';
import { folded } from '../text/folded';
import { type CalendarDate, calendarDateSchema, startOf, utcDateOf } from './calendar-date';
import { DAY } from './instant';

const format = (locale: string, options: Intl.DateTimeFormatOptions, instant: number) =>
  new Intl.DateTimeFormat(locale, { timeZone: 'UTC', calendar: 'gregory', ...options }).format(instant);

export const orderOf = onceFor((locale: string): 'ymd' | 'dmy' | 'mdy' => {
  const sample = format(
    locale,
    { year: 'numeric', month: 'numeric', day: 'numeric' },
    Date.UTC(2033, 10, 22),
  );
  // In the locale's own digits, since an iPhone cannot be asked for others.
  const placeOf = (part: number) => sample.indexOf(part.toLocaleString(locale));
  return placeOf(33) < placeOf(22) ? 'ymd' : placeOf(22) < placeOf(11) ? 'dmy' : 'mdy';
});

const monthNamesIn = onceFor((language: string) =>
  Array.from({ length: 12 }, (_, month) =>
    folded(format(language, { month: 'long' }, Date.UTC(2033, month))),
  ),
);

/** The month, from 1, that a word begins the name of, in the local language or in English. */
export function monthNamed(word: string, locale: string): number | undefined {
  for (const language of [locale, 'en']) {
    const months = monthNamesIn(language).flatMap((name, index) =>
      name.startsWith(word) ? [index + 1] : [],
    );
    if (months.length === 1) return months[0];
  }
  return undefined;
}

/**
 * Reads 2026-03-31, 3/31/2026, 31.3.26, 31 March 2026 or "today". Where day and month could swap, the local order
 * decides, so show the reading beside the field.
 */
export function readTypedDate(text: string, locale: string, today: CalendarDate): CalendarDate | null {
  const plain = folded(withWesternDigits(text)).replace(/(\d)(st|nd|rd|th)\b/g, '$1');
  const daysAgo = ['today', 'yesterday'].indexOf(plain.trim());
  if (daysAgo >= 0) return utcDateOf(startOf(today) - daysAgo * DAY);

  const numbers: string[] = plain.match(/\d+/g) ?? [];
  const words = plain.match(/\p{L}{3,}/gu) ?? [];
  const named = words.map((word) => monthNamed(word, locale)).find(Boolean);
  if (numbers.length !== (named ? 2 : 3) || (words.length > 0 && !named)) return null;

  const order = orderOf(locale);
  const isYearFirst = numbers[0]?.length === 4 || (order === 'ymd' && numbers.at(-1)?.length !== 4);
  const typedYear = (isYearFirst ? numbers.shift() : numbers.pop()) ?? '';
  const [first = 0, second = 0] = numbers.map(Number);
  const isDayFirst = !isYearFirst && (first > 12 || (order === 'dmy' && second <= 12));
  const [month, day] = named ? [named, first] : isDayFirst ? [second, first] : [first, second];

  // Two digits mean a year up to 30 ahead, or else the century before.
  const inThisCentury = 2000 + Number(typedYear);
  const year =
    typedYear.length === 2
      ? inThisCentury - (inThisCentury > Number(today.slice(0, 4)) + 30 ? 100 : 0)
      : typedYear;
  return (
    calendarDateSchema.safeParse([year, month, day].map((part) => String(part).padStart(2, '0')).join('-'))
      .data ?? null
  );
}

/** A date as the owner would type it. */
export function asTypedDate(date: CalendarDate, locale: string): string {
  const [year, month, day] = date.split('-');
  return { ymd: date, dmy: `${day}/${month}/${year}`, mdy: `${month}/${day}/${year}` }[orderOf(locale)];
}
