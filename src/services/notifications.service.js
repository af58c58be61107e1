import { subDays } from "date-fns/subDays";
import { selectAlarms, updateAlarmSchedules } from "@/db/alarms.queries";
import { selectSingleton } from "@/db/rows.queries";
import { settingsTable, timerStateTable } from "@/db/tables";
import { selectTasksWithReminder } from "@/db/tasks.queries";
import { isOnceRequest, isSnoozeRequest } from "@/domain/alarmRequests";
import { refreshAlarm } from "@/domain/alarms";
import { buildNotificationRequests } from "@/domain/notificationRequests";
import { toTimestamp } from "@/domain/time";
import { isUpcoming } from "@/domain/triggers";
import { createLocale } from "@/i18n";

/** For each context, the serialized sources of its last sync, if that succeeded. */
const syncedSources = new WeakMap();

/**
 * Makes the pending notifications, and each alarm's enabled, nextFireAt and scheduledIds, match the database. It emits
 * { error, snoozeTimes } on context.syncResults and never throws, because the write that caused it is committed.
 *
 * Options:
 * - shouldRescheduleAll also schedules unchanged requests: a force-stop clears Android's alarms but not the list that
 *   expo-notifications keeps.
 * - shouldDiscard(request) selects pending snoozes and follow-ups to cancel; the others are kept.
 * - canSkip leaves the scheduler alone when no source has changed since the last sync.
 */
export function syncNotifications(context, { canSkip = false, ...options } = {}) {
  return context.enqueueSync(async () => {
    try {
      const sources = await readSources(context.db);
      const serializedSources = serializeSources(sources);
      if (canSkip && serializedSources === syncedSources.get(context)) return;

      const { error, snoozeTimes } = await applySources(context, sources, options);
      syncedSources.set(context, error ? null : serializedSources);
      await context.syncResults.emit({ error, snoozeTimes });
    } catch (error) {
      syncedSources.delete(context);
      await context.syncResults.emit({ error });
    }
  });
}

async function readSources(db) {
  return {
    language: (await selectSingleton(db, settingsTable)).language,
    alarms: await selectAlarms(db),
    // The reminder of a task that has just become due may still be awaiting delivery.
    tasks: await selectTasksWithReminder(db, toTimestamp(subDays(Date.now(), 1))),
    timerState: await selectSingleton(db, timerStateTable),
  };
}

/** Omits the fields that a sync itself writes. */
function serializeSources(sources) {
  return JSON.stringify({ ...sources, alarms: sources.alarms.map(({ scheduledIds, nextFireAt, ...alarm }) => alarm) });
}

async function applySources(context, sources, { shouldRescheduleAll = false, shouldDiscard = () => false }) {
  const { language, alarms: storedAlarms, tasks, timerState } = sources;
  const { scheduler, getDeviceLocale } = context.platform;
  const { pendingLimit, canLoopSound } = scheduler;
  const locale = createLocale(language, getDeviceLocale());
  const pendingRequests = await scheduler.listScheduled();
  const nowMs = Date.now();

  const pendingOnceAlarmIds = pendingRequests
    .filter((request) => isOnceRequest(request) && isUpcoming(request.trigger, nowMs))
    .map((request) => request.data.alarmId);
  const alarms = storedAlarms.map((alarm) => refreshAlarm(alarm, nowMs, pendingOnceAlarmIds.includes(alarm.id)));
  const requests = buildNotificationRequests(
    { alarms, tasks, timerState, pendingRequests: pendingRequests.filter((request) => !shouldDiscard(request)), nowMs },
    { locale, pendingLimit, canLoopSound },
  );

  const errors = await applyRequests(scheduler, { pendingRequests, requests, shouldRescheduleAll, t: locale.t });
  const scheduledRequests = requests.filter((request) => !errors.has(request.identifier));
  await storeAlarmSchedules(context, storedAlarms, alarms, scheduledRequests);

  const [error = null] = errors.values();
  const snoozes = scheduledRequests.filter(isSnoozeRequest);
  return { error, snoozeTimes: new Map(snoozes.map(({ data, trigger }) => [data.alarmId, trigger.atMs])) };
}

/** Applies the difference between the lists. A failed call does not stop the rest. Returns the errors by identifier. */
async function applyRequests(scheduler, { pendingRequests, requests, shouldRescheduleAll, t }) {
  const errors = new Map();

  // Cancelling first frees the slots that the new requests need.
  const identifiers = new Set(requests.map((request) => request.identifier));
  for (const { identifier } of pendingRequests) {
    if (!identifiers.has(identifier))
      await scheduler.cancel(identifier).catch((error) => errors.set(identifier, error));
  }

  const unchangedRequests = new Set(
    shouldRescheduleAll ? [] : pendingRequests.map((request) => JSON.stringify(request)),
  );
  for (const request of requests) {
    // Scheduling a past date would remove a request that is awaiting delivery.
    if (isUpcoming(request.trigger, Date.now()) && !unchangedRequests.has(JSON.stringify(request))) {
      await scheduler.schedule(request, t).catch((error) => errors.set(request.identifier, error));
    }
  }
  return errors;
}

async function storeAlarmSchedules(context, storedAlarms, refreshedAlarms, scheduledRequests) {
  const changedAlarms = refreshedAlarms
    .map((alarm) => ({
      ...alarm,
      scheduledIds: scheduledRequests
        .filter((request) => request.data.alarmId === alarm.id)
        .map((request) => request.identifier)
        .sort(),
    }))
    .filter((alarm, index) => JSON.stringify(alarm) !== JSON.stringify(storedAlarms[index]));
  if (changedAlarms.length === 0) return;

  await updateAlarmSchedules(context.db, changedAlarms);
  // publishChange would start another sync.
  await context.changes.emit(["alarms"]);
}
