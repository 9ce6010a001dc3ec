// Instants are milliseconds since 1970, UTC.
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Spreadsheets store a date as the days since this one. */
export const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);

/** Keeps the day of the month, or takes the last day of a shorter month. */
export function addMonths(instant: number, months: number): number {
  const date = new Date(instant);
  const day = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + months + 1, 0);
  return date.setUTCDate(Math.min(day, date.getUTCDate()));
}

export const toIso = (instant: number): string => new Date(instant).toISOString();
