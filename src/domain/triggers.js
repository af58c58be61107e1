import { addDays } from "date-fns/addDays";
import { MINUTE_MS, padTwoDigits, toLocalDate } from "./time";
import { getWeekdayIndex } from "./weekdays";

/*
 * A trigger says when a notification fires. All but "instant" follow the time zone that the phone is in at the time.
 *
 * type        fields
 * instant     atMs
 * wallClock   date (YYYY-MM-DD) and time (HH:mm or HH:mm:ss)
 * daily       time (HH:mm)
 * weekly      weekdayIndex (0 is Monday) and time (HH:mm)
 */

/** Doze and app standby can defer an inexact Android alarm by hours. */
const MAX_SINGLE_DELAY_MS = 24 * 60 * MINUTE_MS;
/** A repeating request stays pending after its delivery, so only Android's usual one-hour window is assumed. */
const MAX_REPEATING_DELAY_MS = 60 * MINUTE_MS;

export function parseTime(time) {
  const [hour, minute, second = 0] = time.split(":").map(Number);
  return { hour, minute, second };
}

export function parseDate(date) {
  const [year, month, day] = date.split("-").map(Number);
  return { year, month, day };
}

/** Returns the HH:mm time of an instant in the device's time zone. */
export function toLocalTime(instant) {
  const date = new Date(instant);
  return `${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** Returns the instant of time on the local date of day. A time that daylight saving skips moves an hour later. */
export function getTimeOnDayMs(day, time) {
  const { hour, minute, second } = parseTime(time);
  return new Date(day).setHours(hour, minute, second, 0);
}

export function toWallClockTrigger(instant) {
  const time = `${toLocalTime(instant)}:${padTwoDigits(new Date(instant).getSeconds())}`;
  return { type: "wallClock", date: toLocalDate(instant), time };
}

/** Returns the only fire time of an instant or wallClock trigger, or the first after afterMs of a repeating one. */
export function getFireTimeMs(trigger, afterMs) {
  if (trigger.type === "instant") return trigger.atMs;
  if (trigger.type === "wallClock") {
    const { year, month, day } = parseDate(trigger.date);
    return getTimeOnDayMs(new Date(year, month - 1, day), trigger.time);
  }

  const isWeekly = trigger.type === "weekly";
  const dayOffset = isWeekly ? (trigger.weekdayIndex - getWeekdayIndex(afterMs) + 7) % 7 : 0;
  const fireTimeMs = getTimeOnDayMs(addDays(afterMs, dayOffset), trigger.time);
  if (fireTimeMs > afterMs) return fireTimeMs;
  return getTimeOnDayMs(addDays(afterMs, dayOffset + (isWeekly ? 7 : 1)), trigger.time);
}

export function isRepeating(trigger) {
  return trigger.type === "daily" || trigger.type === "weekly";
}

export function isUpcoming(trigger, nowMs) {
  return getFireTimeMs(trigger, nowMs) > nowMs;
}

/** Returns true when the trigger of a pending request is due and the system may still deliver it. */
export function isAwaitingDelivery(trigger, nowMs) {
  const windowStartMs = nowMs - (isRepeating(trigger) ? MAX_REPEATING_DELAY_MS : MAX_SINGLE_DELAY_MS);
  const fireTimeMs = getFireTimeMs(trigger, windowStartMs);
  return fireTimeMs > windowStartMs && fireTimeMs <= nowMs;
}
