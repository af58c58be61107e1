import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import { toLocalDate, toTimestamp } from "./time";
import { getWeekdayIndex, listWeekdays } from "./weekdays";

// A local date is YYYY-MM-DD text, which sorts chronologically. A range is { firstDate, lastDate }, both inclusive.

/** Returns the start of localDate in the device's time zone. The Date constructor would read it as UTC. */
export function parseLocalDate(localDate) {
  return parseISO(localDate);
}

export function shiftDate(localDate, dayCount) {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

export function countDays({ firstDate, lastDate }) {
  return differenceInCalendarDays(parseLocalDate(lastDate), parseLocalDate(firstDate)) + 1;
}

export function getWeekStartDate(localDate, weekStart) {
  return shiftDate(localDate, -listWeekdays(weekStart).indexOf(getWeekdayIndex(parseLocalDate(localDate))));
}

export function getMonthStartDate(localDate) {
  return localDate.replace(/\d\d$/, "01");
}

/** Returns the timestamps that bound a range: startAt is inclusive and endAt is exclusive. */
export function toTimestampRange({ firstDate, lastDate }) {
  return { startAt: toTimestamp(parseLocalDate(firstDate)), endAt: toTimestamp(addDays(parseLocalDate(lastDate), 1)) };
}
