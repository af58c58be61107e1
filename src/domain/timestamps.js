import { parseISO } from "date-fns/parseISO";

/** The stored form, on a day that every month has. A match needs no parsing, which would dominate a large import. */
const STORED_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|1\d|2[0-8])T([01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

/** parseISO alone reads "20" as the year 2000, a bare date as midnight and a malformed offset as UTC. */
const DATE_TIME_PATTERN = /^\d{4}-?\d\d-?\d\d[T ]\d\d:?\d\d(:?\d\d([.,]\d+)?)?(Z|[+-]([01]\d|2[0-3])(:?\d\d)?)?$/;

/** Returns the stored form of an ISO 8601 date and time, or null for other text. No offset means local time. */
export function normalizeTimestamp(text) {
  if (STORED_PATTERN.test(text)) return text;
  return DATE_TIME_PATTERN.test(text) ? parseISO(text).toJSON() : null;
}

/** Returns true for a YYYY-MM-DD date that exists. */
export function isCalendarDate(text) {
  return /^\d{4}-\d\d-\d\d$/.test(text) && normalizeTimestamp(`${text}T00:00:00.000Z`) !== null;
}
