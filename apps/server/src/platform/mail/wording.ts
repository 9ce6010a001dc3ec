import { utcDateOf } from '@organizer/core/dates/calendar-date';
import { formatDate } from '@organizer/core/dates/format';

/** Mail and the contacts' pages are in this language. */
export const LOCALE = 'en-US';

export const dayOf = (instant: number): string => formatDate(utcDateOf(instant), LOCALE, 'full');
