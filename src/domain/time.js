export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;

/** Returns the stored form of an instant: ISO 8601 in UTC, which sorts chronologically as text. */
export function toTimestamp(instant) {
  return new Date(instant).toISOString();
}

export function padTwoDigits(value) {
  return String(value).padStart(2, "0");
}

/** Returns the YYYY-MM-DD date of an instant in the device's time zone. */
export function toLocalDate(instant) {
  const date = new Date(instant);
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

export function toWholeMinutes(durationSec) {
  return Math.floor(durationSec / 60);
}
