import { addDays } from "date-fns/addDays";
import { EVERY_DAY, getNextRingMs, isPaused, listWeeklyTriggers, resolveSound, toClockDate } from "./alarms";
import { MINUTE_MS, SECOND_MS, toLocalDate } from "./time";
import { getFireTimeMs, toWallClockTrigger } from "./triggers";
import { getWeekdayIndex } from "./weekdays";

const WEEKDAY_SUFFIXES = ["mon", "tue", "wed", "thu", "fri", "sat", "sun"];
const DAYS_SCHEDULED_AFTER_PAUSE = 14;
const NOTICE_DELAY_MS = 30 * MINUTE_MS;
const FOLLOW_UP_DELAYS_MS = [30, 60, 90, 120].map((delaySec) => delaySec * SECOND_MS);

function toIdentifier(alarmId, suffix) {
  return `alarm:${alarmId}:${suffix}`;
}

function hasSuffix({ kind, identifier, data }, suffix) {
  return kind === "alarm" && identifier === toIdentifier(data.alarmId, suffix);
}

export const isOnceRequest = (request) => hasSuffix(request, "once");
export const isSnoozeRequest = (request) => hasSuffix(request, "snooze");
export const isFollowUpRequest = (request) => "ringAtMs" in request.data;

/** Only the student's edits change updatedAt, so this is false once they edit, switch or delete the alarm. */
export function isRequestCurrent({ data }, alarm) {
  return alarm !== undefined && alarm.updatedAt === data.updatedAt;
}

/** alarm carries the taskTitle of its linked task. */
function buildRequest(alarm, suffix, trigger, { t, formatTime }) {
  return {
    identifier: toIdentifier(alarm.id, suffix),
    kind: "alarm",
    title: alarm.label || t("alarms.defaultLabel"),
    body: [formatTime(toClockDate(alarm.time)), alarm.taskTitle].filter(Boolean).join(" · "),
    trigger,
    data: {
      alarmId: alarm.id,
      updatedAt: alarm.updatedAt,
      sound: resolveSound(alarm.sound),
      vibrate: alarm.vibrate,
      snoozeMin: alarm.snoozeMin,
    },
  };
}

export function buildSnoozeRequest(alarm, nowMs, locale) {
  return buildRequest(alarm, "snooze", { type: "instant", atMs: nowMs + alarm.snoozeMin * MINUTE_MS }, locale);
}

/** Returns the requests that make an enabled alarm ring. */
export function buildAlarmRequests(alarm, nowMs, locale) {
  const { time, repeatDays } = alarm;
  if (repeatDays === 0) {
    const date = toLocalDate(getNextRingMs(alarm, nowMs));
    return [buildRequest(alarm, "once", { type: "wallClock", date, time }, locale)];
  }
  if (isPaused(alarm, nowMs)) return buildPausedRequests(alarm, nowMs, locale);
  if (repeatDays === EVERY_DAY) return [buildRequest(alarm, "daily", { type: "daily", time }, locale)];
  return buildWeeklyRequests(alarm, listWeeklyTriggers(alarm), locale);
}

function buildWeeklyRequests(alarm, triggers, locale) {
  return triggers.map((trigger) => buildRequest(alarm, WEEKDAY_SUFFIXES[trigger.weekdayIndex], trigger, locale));
}

/** A weekly trigger cannot start later, so each weekday that the pause touches gets dated requests instead. */
function buildPausedRequests(alarm, nowMs, locale) {
  const pausedUntilMs = Date.parse(alarm.pausedUntil);
  const weeklyTriggers = listWeeklyTriggers(alarm).filter((trigger) => getFireTimeMs(trigger, nowMs) >= pausedUntilMs);
  const endMs = addDays(pausedUntilMs, DAYS_SCHEDULED_AFTER_PAUSE).getTime();

  const datedTimes = [];
  for (let ringMs = getNextRingMs(alarm, nowMs); ringMs <= endMs; ringMs = getNextRingMs(alarm, ringMs)) {
    if (!weeklyTriggers.some((trigger) => trigger.weekdayIndex === getWeekdayIndex(ringMs))) datedTimes.push(ringMs);
  }

  return [
    ...buildWeeklyRequests(alarm, weeklyTriggers, locale),
    ...datedTimes
      .map(toLocalDate)
      .map((date) => buildRequest(alarm, date, { type: "wallClock", date, time: alarm.time }, locale)),
    buildNoticeRequest(alarm.id, datedTimes.at(-1), locale),
  ];
}

/** Asks the student, shortly after the ring at ringAtMs, to open the app so that later rings get scheduled. */
export function buildNoticeRequest(suffix, ringAtMs, { t }) {
  return {
    identifier: `notice:${suffix}`,
    kind: "notice",
    title: t("notifications.openAppTitle"),
    body: t("notifications.openAppBody"),
    trigger: toWallClockTrigger(ringAtMs + NOTICE_DELAY_MS),
    data: {},
  };
}

/** Returns the copies of an alarm request that replay its sound where the system plays it only once. */
export function buildFollowUpRequests(request, nowMs) {
  const ringAtMs = getFireTimeMs(request.trigger, nowMs);

  return FOLLOW_UP_DELAYS_MS.map((delayMs) => {
    const atMs = ringAtMs + delayMs;
    const wallClockTrigger = toWallClockTrigger(atMs);
    return {
      ...request,
      identifier: toIdentifier(request.data.alarmId, `${wallClockTrigger.date}T${wallClockTrigger.time}`),
      trigger: request.trigger.type === "instant" ? { type: "instant", atMs } : wallClockTrigger,
      data: { ...request.data, ringAtMs },
    };
  });
}
