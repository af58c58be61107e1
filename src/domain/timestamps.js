import { parseISO } from "date-fns/parseISO";

/** Every MM-DD of a common year. */
const MONTH_DAY = /(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])|(?:0[13-9]|1[0-2])-(?:29|30)|(?:0[13578]|1[02])-31/;
const UTC_TIME = /(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z/;

/** A match is already in the stored form and needs no parsing, which would dominate a large import. */
const STORED_PATTERN = new RegExp(`^\\d{4}-(?:${MONTH_DAY.source})T${UTC_TIME.source}$`);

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
