import { MINUTE_MS } from "./time";

export function getReminderTimeMs({ dueAt, reminderOffsetMin }) {
  return Date.parse(dueAt) - reminderOffsetMin * MINUTE_MS;
}

/**
 * Returns the notifications that should be pending, most important first. src/platform/scheduler.js documents
 * their shape. tasks holds the open tasks that have a reminder.
 */
export function buildNotificationRequests({ tasks, timerState, nowMs, locale }) {
  return [...buildTimerRequests(timerState, locale), ...buildReminderRequests(tasks, locale)].filter(
    (request) => request.trigger.atMs > nowMs,
  );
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

function buildReminderRequests(tasks, { t, formatDateTime }) {
  return tasks
    .map((task) => {
      const atMs = getReminderTimeMs(task);
      return {
        identifier: `reminder:${task.id}`,
        kind: "reminder",
        title: task.title,
        body: t("notifications.reminderBody", { due: formatDateTime(task.dueAt, atMs) }),
        trigger: { type: "instant", atMs },
        data: { taskId: task.id },
      };
    })
    .sort((first, second) => first.trigger.atMs - second.trigger.atMs);
}
