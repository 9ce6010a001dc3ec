import { type CalendarDate, localDateOf } from '@organizer/core/dates/calendar-date';
import { formatDate } from '@organizer/core/dates/format';
import type { Decimal } from '@organizer/core/money/decimal';
import { formatMoney } from '@organizer/core/money/format';
import { decimalMark, locale } from '../../platform/locale';

export const money = (amount: Decimal, currency: string, places?: number): string =>
  formatMoney(amount, currency, locale, places);
export const date = (day: CalendarDate): string => formatDate(day, locale);
export const dateOfInstant = (iso: string): string => date(localDateOf(Date.parse(iso)));
export const timeOfInstant = (iso: string): string =>
  `${dateOfInstant(iso)}, ${new Date(iso).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' })}`;

export const percent = (permille: number): string =>
  `${Math.floor(permille / 10)}${decimalMark}${permille % 10}%`;

const collator = new Intl.Collator(locale, { numeric: true });
export const compareNames = (a: string, b: string): number => collator.compare(a, b);
