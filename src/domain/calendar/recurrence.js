import { formatWallDateTime } from "./calendarTime";
import { loadIcal } from "./jcal";

// A step is about the work of one daily occurrence. A rule is always stepped from its DTSTART, however old.
const MAX_STEPS_PER_RULE = 10_000;
const MAX_STEPS_PER_FILE = 50_000;

/** The combinations of BY parts that calendar apps write, sorted by name. */
const PART_SETS_BY_FREQUENCY = {
  DAILY: ["", "byday"],
  WEEKLY: ["", "byday"],
  MONTHLY: ["", "byday", "byday,bysetpos", "bymonthday"],
  YEARLY: ["", "bymonth", "byday,bymonth", "byday,bymonth,bysetpos", "bymonth,bymonthday"],
};

/**
 * Returns true when ical.js finds each occurrence of a jCal rule in bounded time. Its iterator cannot be interrupted,
 * and never returns from a rule that no date satisfies, such as FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30.
 */
export function isBoundedRule(rule) {
  const { freq, interval = 1, byday = [], bysetpos = [] } = rule;
  const partNames = Object.keys(rule).filter((name) => name.startsWith("by"));
  if (!PART_SETS_BY_FREQUENCY[freq]?.includes(partNames.sort().join())) return false;
  if (freq === "DAILY" && partNames.length > 0 && interval !== 1) return false;

  const positions = [bysetpos].flat();
  const ordinals = [byday].flat().flatMap((weekday) => parseInt(weekday, 10) || []);
  const allowsOrdinals = isMonthBased(rule) && positions.length === 0;
  if (ordinals.length > 0 && !allowsOrdinals) return false;

  // Every month has four of each weekday, but some never have a fifth.
  return [...positions, ...ordinals].every((position) => position !== 0 && Math.abs(position) <= 4);
}

/**
 * Returns expandRule(rule, startWallMs, endWallMs) for one file, whose rules share a limit on work. Its result is
 * { wallTimes, isComplete }, where isComplete is false for a rule that is unbounded or reached a limit.
 */
export function createRuleExpander() {
  const { Recur, Time } = loadIcal();
  let fileStepCount = 0;

  return function expandRule(rule, startWallMs, endWallMs) {
    const wallTimes = [];
    if (!isBoundedRule(rule)) return { wallTimes, isComplete: false };

    const stepLimit = Math.min(MAX_STEPS_PER_RULE, MAX_STEPS_PER_FILE - fileStepCount);
    const occurrenceLimit = Math.floor(stepLimit / getStepsPerOccurrence(rule));
    if (occurrenceLimit === 0) return { wallTimes, isComplete: false };

    // Recur would copy a part of any other name over its own members.
    const parts = Object.entries(rule).filter(([name]) => /^(freq|interval|count|wkst|by.+)$/.test(name));
    const recurrence = Recur.fromData({ ...Object.fromEntries(parts), until: formatWallDateTime(endWallMs) });
    const iterator = recurrence.iterator(Time.fromDateTimeString(formatWallDateTime(startWallMs)));
    while (wallTimes.length < occurrenceLimit) {
      fileStepCount += getStepsPerOccurrence(rule);
      const time = iterator.next();
      if (!time) return { wallTimes, isComplete: true };
      wallTimes.push(Date.parse(`${time.toString()}Z`));
    }
    return { wallTimes, isComplete: false };
  };
}

/** To find a weekday within a month, ical.js tests each day of that month. */
function getStepsPerOccurrence(rule) {
  return (rule.interval ?? 1) * (isMonthBased(rule) && rule.byday ? 31 : 1);
}

function isMonthBased({ freq }) {
  return freq === "MONTHLY" || freq === "YEARLY";
}
