import { syncNotifications } from "./notifications.service";

/**
 * A topic names data that a write can change and a reader can watch. "tasks" covers subtasks, and "sessions" covers
 * saved laps. "stopwatch" is the part of the timer that no notification depends on: its time and unsaved laps.
 * "backups" covers the snapshot files and the time of the last export.
 * "clock" has no table: it is published at midnight and when the app returns to the foreground.
 */
export const ALL_TOPICS = [
  "categories",
  "tasks",
  "sessions",
  "alarms",
  "notes",
  "todos",
  "settings",
  "timer",
  "stopwatch",
  "backups",
  "clock",
];

const NOTIFICATION_TOPICS = ["tasks", "alarms", "timer", "settings", "clock"];
/** After these, the scheduler's own list may have changed, so the sync reads it even if no source did. */
const FULL_SYNC_TOPICS = ["alarms", "clock"];

function hasCommonTopic(firstTopics, secondTopics) {
  return firstTopics.some((topic) => secondTopics.includes(topic));
}

/** Runs write(tx) in a transaction and returns its result. Only a committed write is published. */
export async function commitChange(context, topics, write) {
  const result = await context.db.runTransaction(write);
  await publishChange(context, topics);
  return result;
}

/**
 * Like commitChange, but resolves on commit, while the reloads and the notification sync still run. write returns the
 * scope of the change, such as { savedTask }, from which a store can update without a query.
 */
export async function commitScopedChange(context, topics, write) {
  const scope = await context.db.runTransaction(write);
  publishChange(context, topics, scope);
}

/** Reloads the stores and queries that watch these topics, and updates the scheduled notifications. */
export async function publishChange(context, topics, scope) {
  await Promise.all([
    context.changes.emit(topics, scope),
    hasCommonTopic(topics, NOTIFICATION_TOPICS) &&
      syncNotifications(context, { canSkip: !hasCommonTopic(topics, FULL_SYNC_TOPICS) }),
  ]);
}

/** Calls listener(scope) after each change to one of topics. Returns the function that unsubscribes. */
export function watchTopics(context, topics, listener) {
  return context.changes.subscribe((changedTopics, scope) => hasCommonTopic(topics, changedTopics) && listener(scope));
}
