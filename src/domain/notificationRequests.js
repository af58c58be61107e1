import { subDays } from "date-fns/subDays";
import {
  buildAlarmRequests,
  buildFollowUpRequests,
  buildNoticeRequest,
  isFollowUpRequest,
  isRequestCurrent,
  isSnoozeRequest,
} from "./alarmRequests";
import { MINUTE_MS } from "./time";
import { getFireTimeMs, isAwaitingDelivery, isUpcoming } from "./triggers";

/*
 * A request is { identifier, kind, title, body, trigger, data }. triggers.js documents trigger.
 *
 * kind       data
 * timer      {}
 * reminder   { taskId }
 * alarm      { alarmId, updatedAt, sound, vibrate, snoozeMin }, and ringAtMs in a follow-up
 * notice     {}, an ordinary notification about alarms
 */

/** One slot for the timer and one for the next snooze. */
const RESERVED_SLOT_COUNT = 2;

export function getReminderTimeMs({ dueAt, reminderOffsetMin }) {
  return Date.parse(dueAt) - reminderOffsetMin * MINUTE_MS;
}

/**
 * Returns the requests that should be pending, most important first and within pendingLimit. tasks holds the open tasks
 * that have a reminder. pendingRequests is the scheduler's list, which is the only record of a snooze.
 */
export function buildNotificationRequests(
  { alarms, tasks, timerState, pendingRequests, nowMs },
  { locale, pendingLimit, canLoopSound },
) {
  const lateRequests = pendingRequests.filter((request) => isAwaitingDelivery(request.trigger, nowMs));
  const isLate = ({ identifier }) => lateRequests.some((request) => request.identifier === identifier);
  const canStillFire = (request) => isUpcoming(request.trigger, nowMs) || isLate(request);
  const alarmsById = new Map(alarms.map((alarm) => [alarm.id, alarm]));
  const currentRequests = pendingRequests.filter((request) =>
    isRequestCurrent(request, alarmsById.get(request.data.alarmId)),
  );

  const timerRequests = buildTimerRequests(timerState, locale).filter(canStillFire);
  const snoozes = currentRequests.filter((request) => isSnoozeRequest(request) && canStillFire(request));
  const alarmRequests = alarms.flatMap((alarm) => (alarm.enabled ? buildAlarmRequests(alarm, nowMs, locale) : []));
  const slotCount = pendingLimit - RESERVED_SLOT_COUNT;

  const otherRequests = removeDuplicates([
    ...snoozes,
    ...fitAlarmRequests(sortByFireTime(alarmRequests, nowMs), slotCount - snoozes.length, nowMs, locale),
    ...currentRequests.filter(isLate),
    ...(canLoopSound ? [] : listFollowUps([...snoozes, ...alarmRequests], currentRequests, nowMs)),
    ...buildReminderRequests(tasks, canStillFire, slotCount, locale),
  ]);
  return [...timerRequests, ...otherRequests.slice(0, slotCount)];
}

/** Keeps the first request with each identifier. */
function removeDuplicates(requests) {
  const requestsByIdentifier = new Map();
  for (const request of requests) {
    if (!requestsByIdentifier.has(request.identifier)) requestsByIdentifier.set(request.identifier, request);
  }
  return [...requestsByIdentifier.values()];
}

function sortByFireTime(requests, nowMs) {
  return [...requests].sort(
    (first, second) => getFireTimeMs(first.trigger, nowMs) - getFireTimeMs(second.trigger, nowMs),
  );
}

/** When sortedRequests exceed slotCount, a notice a day ahead takes the place of the first one that is left out. */
function fitAlarmRequests(sortedRequests, slotCount, nowMs, locale) {
  if (sortedRequests.length <= slotCount) return sortedRequests;

  const omittedRingMs = getFireTimeMs(sortedRequests[slotCount - 1].trigger, nowMs);
  const notice = buildNoticeRequest("pending-limit", subDays(omittedRingMs, 1).getTime(), locale);
  return [...sortedRequests.slice(0, slotCount - 1), notice];
}

/** Returns the follow-ups that are left of a ring in progress, then those of the soonest ring. */
function listFollowUps(ringRequests, currentRequests, nowMs) {
  const soonestRequest = sortByFireTime(ringRequests, nowMs).find(
    (request) => request.kind === "alarm" && isUpcoming(request.trigger, nowMs),
  );
  return [
    ...currentRequests.filter((request) => isFollowUpRequest(request) && request.data.ringAtMs <= nowMs),
    ...(soonestRequest ? buildFollowUpRequests(soonestRequest, nowMs) : []),
  ];
}

function buildTimerRequests({ phase, phaseEndsAt }, { t }) {
  if (phaseEndsAt === null) return [];

  const isFocus = phase === "focus";
  return [
    {
      identifier: "timer:phase-end",
      kind: "timer",
      title: t(isFocus ? "notifications.focusEndTitle" : "notifications.breakEndTitle"),
      body: t(isFocus ? "notifications.focusEndBody" : "notifications.breakEndBody"),
      trigger: { type: "instant", atMs: Date.parse(phaseEndsAt) },
      data: {},
    },
  ];
}

/** Formatting a date is slow on Hermes, so only the maxCount soonest reminders are built. */
function buildReminderRequests(tasks, shouldInclude, maxCount, { t, formatDateTime }) {
  return tasks
    .map((task) => ({
      task,
      identifier: `reminder:${task.id}`,
      trigger: { type: "instant", atMs: getReminderTimeMs(task) },
    }))
    .filter(shouldInclude)
    .sort((first, second) => first.trigger.atMs - second.trigger.atMs)
    .slice(0, maxCount)
    .map(({ task, identifier, trigger }) => ({
      identifier,
      kind: "reminder",
      title: task.title,
      body: t("notifications.reminderBody", { due: formatDateTime(task.dueAt, trigger.atMs) }),
      trigger,
      data: { taskId: task.id },
    }));
}
