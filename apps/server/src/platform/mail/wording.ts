import { utcDateOf } from '@organizer/core/dates/calendar-date';
import { formatDate } from '@organizer/core/dates/format';
import { HOUR } from '@organizer/core/dates/instant';

/** Mail and the contacts' pages are in this language. */
export const LOCALE = 'en-US';

export const dayOf = (instant: number): string => formatDate(utcDateOf(instant), LOCALE, 'full');

/** For "before …": a day that has begun in every time zone by then. */
export const deadlineDayOf = (instant: number): string => dayOf(instant - 12 * HOUR);
