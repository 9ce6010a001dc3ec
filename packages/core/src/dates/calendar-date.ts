import { z } from 'zod';

/** A day as YYYY-MM-DD, the same in every time zone. Such strings sort by date. */
export type CalendarDate = string;

export const calendarDateSchema = z.iso
  .date('Enter a real date, such as 2026-03-31.')
  .refine((date) => date >= '1900' && date < '2200', 'Enter a date between 1900 and 2199.');

export const utcDateOf = (instant: number): CalendarDate => new Date(instant).toISOString().slice(0, 10);

/** Midnight UTC on that day, for arithmetic and formatting. */
export const startOf = (date: CalendarDate): number => Date.parse(`${date}T00:00:00Z`);

/** The day that the wall calendar shows where this code runs. */
export const localDateOf = (instant: number): CalendarDate =>
  utcDateOf(instant - new Date(instant).getTimezoneOffset() * 60_000);
