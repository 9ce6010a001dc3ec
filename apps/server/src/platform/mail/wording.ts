import { utcDateOf } from '@organizer/core/dates/calendar-date';
import { formatDate } from '@organizer/core/dates/format';
import { DAY, HOUR } from '@organizer/core/dates/instant';

/** Mail and the contacts' pages are in this language. */
export const LOCALE = 'en-US';

export const dayOf = (instant: number): string => formatDate(utcDateOf(instant), LOCALE, 'full');

/** For "before …": a day that has begun in every time zone by then. */
export const deadlineDayOf = (instant: number): string => dayOf(instant - 12 * HOUR);

/** When to act. Near the end that day may have begun for the reader, who must not think that it is too late. */
export const inTimeFor = (instant: number, now: number): string =>
  instant - now > 2 * DAY ? `before ${deadlineDayOf(instant)}` : 'now';
