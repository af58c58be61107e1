import { selectSingleton } from "@/db/rows.queries";
import { settingsTable, timerStateTable } from "@/db/tables";
import { selectTasksWithReminder } from "@/db/tasks.queries";
import { buildNotificationRequests } from "@/domain/notificationRequests";
import { toTimestamp } from "@/domain/time";
import { createLocale } from "@/i18n";

/**
 * Makes the pending notifications match the database. The outcome is emitted on context.syncResults and never
 * thrown, because the write that caused the sync has already been committed.
 *
 * shouldRescheduleAll also schedules unchanged requests: a force-stop clears Android's alarms but not the list that
 * expo-notifications keeps.
 */
export function syncNotifications(context, { shouldRescheduleAll = false } = {}) {
  return context.enqueueSync(async () => {
    try {
      await applyRequests(context, shouldRescheduleAll);
      await context.syncResults.emit(null);
    } catch (error) {
      await context.syncResults.emit(error);
    }
  });
}

async function applyRequests({ db, platform }, shouldRescheduleAll) {
  const { scheduler } = platform;
  const nowMs = Date.now();
  const { language } = await selectSingleton(db, settingsTable);
  const locale = createLocale(language, platform.getDeviceLocale());
  const pendingRequests = await scheduler.listScheduled();
  const requests = buildNotificationRequests({
    tasks: await selectTasksWithReminder(db, toTimestamp(nowMs)),
    timerState: await selectSingleton(db, timerStateTable),
    nowMs,
    locale,
  }).slice(0, scheduler.pendingLimit);

  const identifiers = new Set(requests.map((request) => request.identifier));
  for (const { identifier } of pendingRequests) {
    if (!identifiers.has(identifier)) await scheduler.cancel(identifier);
  }

  const serializedRequests = new Set(pendingRequests.map((request) => JSON.stringify(request)));
  for (const request of requests) {
    if (shouldRescheduleAll || !serializedRequests.has(JSON.stringify(request))) {
      await scheduler.schedule(request, locale.t);
    }
  }
}
