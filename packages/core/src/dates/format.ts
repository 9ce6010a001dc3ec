import { type CalendarDate, startOf } from './calendar-date';

const dateStyles = {
  /** Nov 12, 2026 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Nov 2026 */
  month: { year: 'numeric', month: 'short' },
  /** Thursday, November 12, 2026 */
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof dateStyles;

const formats = new Map<string, Intl.DateTimeFormat>();

export function formatDate(date: CalendarDate, locale: string, style: DateStyle = 'medium'): string {
  const key = `${locale} ${style}`;
  const format =
    formats.get(key) ?? new Intl.DateTimeFormat(locale, { ...dateStyles[style], timeZone: 'UTC' });
  formats.set(key, format);
  return format.format(startOf(date));
}
