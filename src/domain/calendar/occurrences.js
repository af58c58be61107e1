import { addYears } from "date-fns/addYears";
import { toTimestamp } from "../time";
import { DAY_MS, formatWallDate, formatWallDateTime } from "./calendarTime";

/**
 * Resolves to { occurrences, isComplete } for the entries that share one UID. An occurrence is { entry, key, dueMs },
 * where key identifies it within a series and is null for an event that does not repeat.
 *
 * scope is { timeZones, expandRule, yieldWhenDue, nowMs }.
 */
export async function listOccurrences(entries, scope) {
  const { timeZones, yieldWhenDue } = scope;
  const mainEntries = entries.filter((entry) => !entry.recurrenceId);
  const firstEntry = mainEntries[0] ?? entries[0];
  // Some timetables write a series as separate events that share a UID.
  const isSeries = entries.some(
    ({ rule, recurrenceId, extraTimes, start }) =>
      rule || recurrenceId || extraTimes.length > 0 || start.wallMs !== firstEntry.start.wallMs,
  );
  const getKey = (time) => (isSeries ? getOccurrenceKey(time, firstEntry.start, timeZones) : null);
  const occurrencesByKey = new Map();
  let isComplete = true;

  for (const entry of mainEntries) {
    const repeats = listUpcomingRepeats(entry, scope);
    const excludedKeys = new Set(entry.excludedTimes.map(getKey));
    isComplete &&= repeats.isComplete;

    for (const time of [entry.start, ...entry.extraTimes, ...repeats.times]) {
      const key = getKey(time);
      const isExcluded = excludedKeys.has(key) || excludedKeys.has(formatWallDate(time.wallMs));
      if (!isExcluded) occurrencesByKey.set(key, { entry, key, dueMs: timeZones.toInstant(time) });
      await yieldWhenDue();
    }
  }

  for (const entry of entries.filter(({ recurrenceId }) => recurrenceId)) {
    const key = getKey(entry.recurrenceId);
    occurrencesByKey.set(key, { entry, key, dueMs: timeZones.toInstant(entry.start) });
    await yieldWhenDue();
  }

  return { occurrences: [...occurrencesByKey.values()].filter(({ entry }) => entry.isActive), isComplete };
}

/** The key is the same in whichever time zone the file writes time, and wherever the device is. */
function getOccurrenceKey(time, seriesStart, timeZones) {
  if (time.isDate || seriesStart.isDate) return formatWallDate(time.wallMs);

  const zonedTime = { ...time, timeZoneId: time.timeZoneId ?? seriesStart.timeZoneId };
  if (timeZones.isDeviceTime(zonedTime)) return formatWallDateTime(time.wallMs);
  return toTimestamp(timeZones.toInstant(zonedTime));
}

/** Returns the times that the entry's RRULE gives from nowMs to one year later. */
function listUpcomingRepeats({ start, rule, ruleEnd }, { timeZones, expandRule, nowMs }) {
  if (!rule) return { times: [], isComplete: true };

  const endMs = Math.min(addYears(nowMs, 1).getTime(), getRuleEndMs(ruleEnd, start, timeZones));
  if (endMs < nowMs) return { times: [], isComplete: true };

  // A wall time is within a day of its instant, so the slower conversion runs only on times that may qualify.
  const { wallTimes, isComplete } = expandRule(rule, start.wallMs, endMs + DAY_MS);
  const times = wallTimes
    .filter((wallMs) => wallMs >= nowMs - 2 * DAY_MS)
    .map((wallMs) => ({ ...start, wallMs }))
    .filter((time) => {
      const instantMs = timeZones.toInstant(time);
      return instantMs >= nowMs && instantMs <= endMs;
    });
  return { times, isComplete };
}

/** When UNTIL or DTSTART is a date, the occurrence on the day of UNTIL is the last. */
function getRuleEndMs(ruleEnd, start, timeZones) {
  if (!ruleEnd) return Infinity;
  if (start.isDate) return timeZones.toInstant({ ...start, wallMs: ruleEnd.wallMs });
  if (ruleEnd.isDate) return timeZones.toInstant({ ...start, wallMs: ruleEnd.wallMs + DAY_MS }) - 1;
  return timeZones.toInstant(ruleEnd);
}
