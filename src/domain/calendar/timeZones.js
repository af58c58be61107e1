import { SECOND_MS } from "../time";
import { DAY_MS, formatWallDate, formatWallDateTime } from "./calendarTime";
import { findValue, loadIcal } from "./jcal";
import { isBoundedRule } from "./recurrence";

/** ical.js expands each rule of a VTIMEZONE from its first year, which is 1601 in Outlook's. */
const MAX_TRANSITION_RULE_COUNT = 40;
const OBSERVANCE_PROPERTIES = ["dtstart", "tzoffsetfrom", "tzoffsetto"];
const LAST_DATE_TIME = "2099-12-31T00:00:00";

/**
 * Converts the calendar times of one file to instants. definitions are its jCal VTIMEZONE components. A TZID is looked
 * up in those, then in the device's time zone database; one that is in neither is read as device time.
 */
export function createTimeZoneResolver(definitions) {
  const definitionsById = new Map(definitions.map((definition) => [findValue(definition, "tzid"), definition]));
  const offsetLookupsById = new Map([
    [null, null],
    ["UTC", () => 0],
  ]);
  const unknownIds = [];
  let transitionRuleCount = 0;

  function createOffsetLookup(timeZoneId) {
    const definition = definitionsById.get(timeZoneId);
    const [, , observances = []] = definition ?? [];
    const rules = observances.map((observance) => findValue(observance, "rrule")).filter(Boolean);
    transitionRuleCount += rules.length;
    const isUsable =
      observances.length > 0 &&
      observances.every((observance) => OBSERVANCE_PROPERTIES.every((name) => findValue(observance, name))) &&
      transitionRuleCount <= MAX_TRANSITION_RULE_COUNT &&
      rules.every((rule) => rule.freq === "YEARLY" && isBoundedRule(rule));

    try {
      return isUsable ? createDefinitionLookup(definition) : createIntlLookup(timeZoneId);
    } catch {
      unknownIds.push(timeZoneId);
      return null;
    }
  }

  /** Returns the function from wallMs to the UTC offset in milliseconds, or null for device time. */
  function getOffsetLookup(timeZoneId) {
    if (!offsetLookupsById.has(timeZoneId)) offsetLookupsById.set(timeZoneId, createOffsetLookup(timeZoneId));
    return offsetLookupsById.get(timeZoneId);
  }

  return {
    unknownIds,
    isDeviceTime: ({ timeZoneId }) => getOffsetLookup(timeZoneId) === null,
    /** Returns epoch milliseconds. A date means 23:59 on that day. */
    toInstant({ wallMs, isDate, timeZoneId }) {
      const getOffsetMs = getOffsetLookup(timeZoneId);
      if (getOffsetMs) return wallMs - getOffsetMs(wallMs);
      return Date.parse(isDate ? `${formatWallDate(wallMs)}T23:59:00` : formatWallDateTime(wallMs));
    },
  };
}

function createDefinitionLookup(definition) {
  const { Component, Time, Timezone, UtcOffset } = loadIcal();
  const timeZone = new Timezone(new Component(definition));
  // ical.js expands every rule again whenever it is asked about a later year, so the last year goes first.
  timeZone.utcOffset(Time.fromDateTimeString(LAST_DATE_TIME));

  const [, , observances] = definition;
  const getStart = (observance) => findValue(observance, "dtstart");
  const firstObservance = observances.reduce((first, next) => (getStart(next) < getStart(first) ? next : first));
  const initialOffsetSec = UtcOffset.fromString(findValue(firstObservance, "tzoffsetfrom")).toSeconds();

  return (wallMs) => {
    const dateTime = formatWallDateTime(wallMs);
    // ical.js treats a time before the first transition as UTC.
    if (dateTime < getStart(firstObservance)) return initialOffsetSec * SECOND_MS;
    return timeZone.utcOffset(Time.fromDateTimeString(dateTime)) * SECOND_MS;
  };
}

/** Throws a RangeError when the device does not know timeZone. */
function createIntlLookup(timeZone) {
  const formatter = new Intl.DateTimeFormat("en-US", {
    timeZone,
    hour12: false,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
    hour: "2-digit",
    minute: "2-digit",
    second: "2-digit",
  });

  // Hermes on iOS has no reliable formatToParts or offset names, so the offset comes from the digits of format().
  function getOffsetAt(instantMs) {
    const [month, day, year, hour, minute, second] = formatter.format(instantMs).match(/\d+/g).map(Number);
    // With hour12 off, some engines write midnight as 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute, second) - instantMs;
  }

  // RFC 5545 gives a skipped or repeated wall time the offset from before the transition.
  return (wallMs) => {
    const earlierOffsetMs = getOffsetAt(wallMs - DAY_MS);
    const offsetMs = getOffsetAt(wallMs - earlierOffsetMs);
    const isSkippedTime = offsetMs !== earlierOffsetMs && getOffsetAt(wallMs - offsetMs) !== offsetMs;
    return isSkippedTime ? earlierOffsetMs : offsetMs;
  };
}
