import { MINUTE_MS, toTimestamp } from "./time";
import { getFireTimeMs, getTimeOnDayMs } from "./triggers";
import { hasWeekday, listWeekdays } from "./weekdays";

/** Each has a file in assets/sounds. */
export const ALARM_SOUNDS = ["chime", "sunrise", "marimba", "bells", "pulse"];
export const EVERY_DAY = 0b1111111;
/** An alarm that nobody answers stops after this long. */
export const RING_TIMEOUT_MS = 10 * MINUTE_MS;
/** Alternating off and on durations, in milliseconds. */
export const VIBRATION_PATTERN = [0, 700, 900];

export const DEFAULT_ALARM = {
  time: "07:00",
  label: "",
  repeatDays: 0,
  sound: ALARM_SOUNDS[0],
  vibrate: true,
  snoozeMin: 5,
  taskId: null,
  pausedUntil: null,
};

const HALF_DAY_MS = 12 * 60 * MINUTE_MS;

/** A backup may hold any string as the sound. An unknown one plays as the default. */
export function resolveSound(sound) {
  return ALARM_SOUNDS.includes(sound) ? sound : DEFAULT_ALARM.sound;
}

/**
 * Returns a Date that formats as time. Its day has no daylight saving change, and it lies in the future so that Hermes
 * and the native picker both apply the zone's current offset rather than a historical one.
 */
export function toClockDate(time) {
  return new Date(getTimeOnDayMs(new Date(2037, 0, 1), time));
}

export function listWeeklyTriggers({ repeatDays, time }) {
  return listWeekdays("mon")
    .filter((weekdayIndex) => hasWeekday(repeatDays, weekdayIndex))
    .map((weekdayIndex) => ({ type: "weekly", weekdayIndex, time }));
}

/** Returns the first ring after afterMs that a pause does not skip, whether or not the alarm is enabled. */
export function getNextRingMs(alarm, afterMs) {
  if (alarm.repeatDays === 0) return getFireTimeMs({ type: "daily", time: alarm.time }, afterMs);

  const startMs = alarm.pausedUntil === null ? afterMs : Math.max(afterMs, Date.parse(alarm.pausedUntil) - 1);
  return Math.min(...listWeeklyTriggers(alarm).map((trigger) => getFireTimeMs(trigger, startMs)));
}

/** Returns the soonest ring or snooze of alarms, or null. snoozeTimes maps an alarm id to the end of its snooze. */
export function getSoonestRingMs(alarms, snoozeTimes, nowMs) {
  const ringTimes = alarms.filter((alarm) => alarm.enabled).map((alarm) => getNextRingMs(alarm, nowMs));
  const futureTimes = [...ringTimes, ...snoozeTimes.values()].filter((timeMs) => timeMs > nowMs);
  return futureTimes.length > 0 ? Math.min(...futureTimes) : null;
}

/** Returns true while pausedUntil still has a ring to skip. */
export function isPaused(alarm, nowMs) {
  return getNextRingMs(alarm, nowMs) !== getNextRingMs({ ...alarm, pausedUntil: null }, nowMs);
}

/**
 * Returns the pausedUntil that skips every ring up to the one on lastSkippedDay. It lies just after that ring rather
 * than at midnight, so that flying east during a pause cannot skip one more.
 */
export function getPausedUntil({ time }, lastSkippedDay) {
  return toTimestamp(getTimeOnDayMs(lastSkippedDay, time) + MINUTE_MS);
}

/** Returns alarm at another time of day, paused for the same days. */
export function changeAlarmTime(alarm, time) {
  const pausedUntil = alarm.pausedUntil && getPausedUntil({ time }, Date.parse(alarm.pausedUntil) - MINUTE_MS);
  return { ...alarm, time, pausedUntil };
}

/**
 * Returns alarm with its nextFireAt recomputed, and disabled if it is a one-off whose time has passed. isOncePending
 * is true when the scheduler still holds its ring for a later time, as it does after a flight west.
 */
export function refreshAlarm(alarm, nowMs, isOncePending = false) {
  const enabled = alarm.enabled && (isOncePending || !hasOneOffPassed(alarm, nowMs));
  return { ...alarm, enabled, nextFireAt: enabled ? toTimestamp(getNextRingMs(alarm, nowMs)) : null };
}

function hasOneOffPassed(alarm, nowMs) {
  if (alarm.repeatDays !== 0 || alarm.nextFireAt === null) return false;

  // nextFireAt may come from another time zone, so the ring is the local occurrence of time that is closest to it.
  return getNextRingMs(alarm, Date.parse(alarm.nextFireAt) - HALF_DAY_MS) <= nowMs;
}
