import { buildSnoozeRequest, isFollowUpRequest, isSnoozeRequest } from "@/domain/alarmRequests";
import { createLocale } from "@/i18n";
import { syncNotifications } from "./notifications.service";
import { getSettings } from "./settings.service";

/** Bypasses the sync queue, which is busy rescheduling everything when an alarm has cold-started the app. */
export async function scheduleSnooze(context, alarm) {
  const { scheduler, getDeviceLocale } = context.platform;
  const locale = createLocale((await getSettings(context)).language, getDeviceLocale());
  await scheduler.schedule(buildSnoozeRequest(alarm, Date.now(), locale), locale.t);
}

/** Cancels the follow-ups that are left of an alarm's current ring. */
export function cancelFollowUps(context, alarmId) {
  return syncNotifications(context, {
    shouldDiscard: (request) => request.data.alarmId === alarmId && isFollowUpRequest(request),
  });
}

/** Cancels an alarm's snooze and follow-ups. Its regular rings stay. */
export function cancelSnooze(context, alarmId) {
  return syncNotifications(context, {
    shouldDiscard: (request) =>
      request.data.alarmId === alarmId && (isSnoozeRequest(request) || isFollowUpRequest(request)),
  });
}
