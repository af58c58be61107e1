// A calendar time is { wallMs, isDate, timeZoneId }. wallMs is the written date and time, counted as if it were UTC.
// timeZoneId is null for a date or a floating time, which both follow the device's time zone.

export const DAY_MS = 24 * 60 * 60 * 1000;

// ical.js appends "T::" to a date that lacks VALUE=DATE.
const JCAL_TIME_PATTERN = /^((?:19|20)\d\d-\d\d-\d\d)(?:T(\d\d:\d\d:\d\d)(Z)?|T::)?$/;

/** Converts a jCal date or date-time from the years 1900 to 2099. Throws a RangeError for any other value. */
export function parseCalendarTime(value, timeZoneId = null) {
  const [, date, time, utcSuffix] = JCAL_TIME_PATTERN.exec(value) ?? [];
  const dateMs = Date.parse(`${date}T00:00:00Z`);
  const wallMs = time ? Date.parse(`${date}T${time}Z`) : dateMs;
  // Date.parse rolls 30 February over to March.
  if (Number.isNaN(wallMs) || formatWallDate(dateMs) !== date) {
    throw new RangeError(`value must be a date or date-time between 1900 and 2099, received ${value}`);
  }

  if (!time) return { wallMs, isDate: true, timeZoneId: null };
  return { wallMs, isDate: false, timeZoneId: utcSuffix ? "UTC" : timeZoneId };
}

/** Returns YYYY-MM-DD. */
export function formatWallDate(wallMs) {
  return new Date(wallMs).toISOString().slice(0, 10);
}

/** Returns YYYY-MM-DDTHH:mm:ss. */
export function formatWallDateTime(wallMs) {
  return new Date(wallMs).toISOString().slice(0, 19);
}
