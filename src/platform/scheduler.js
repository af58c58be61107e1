import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

/*
 * A request is { identifier, kind, title, body, trigger, data }.
 *
 * kind       data
 * timer      {}
 * reminder   { taskId }
 * alarm      { alarmId, sound, vibrate, snoozeMin }
 * notice     {}, an ordinary notification about alarms
 *
 * trigger.type   fields
 * instant        atMs
 * wallClock      date (YYYY-MM-DD) and time (HH:mm), in the time zone that the phone is in when it fires
 * daily          time
 * weekly         weekdayIndex (0 is Monday) and time
 *
 * An event is { type, request }, where type is "received" or "opened".
 */

export function createScheduler() {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      // In the foreground, the app announces a phase end itself.
      const isVisible = toRequest(notification.request).kind !== "timer";
      return {
        shouldShowBanner: isVisible,
        shouldShowList: isVisible,
        shouldPlaySound: isVisible,
        shouldSetBadge: false,
      };
    },
  });

  return {
    // iOS keeps 64 pending notifications, and Android allows an app 500 alarms.
    pendingLimit: Platform.OS === "ios" ? 64 : 450,
    /** False where the system plays an alarm notification's sound only once. */
    canLoopSound: Platform.OS === "android",
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => toPermission(await Notifications.requestPermissionsAsync()),
    openSettings: () => Linking.openSettings(),
    listScheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(toRequest),
    schedule: scheduleRequest,
    cancel: Notifications.cancelScheduledNotificationAsync,
    subscribe: subscribeToEvents,
  };
}

function toPermission({ status }) {
  return { status, canScheduleExactAlarms: true, canUseFullScreenIntent: true };
}

function toRequest(nativeRequest) {
  return JSON.parse(nativeRequest.content.data.request);
}

/** Replaces any pending request with the same identifier. t translates the names of Android channels. */
async function scheduleRequest(request, t) {
  const { identifier, kind, title, body, trigger } = request;
  await Notifications.setNotificationChannelAsync(kind, {
    name: t(`ring.channels.${kind}`),
    importance: Notifications.AndroidImportance.HIGH,
  });
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound: true, data: { request: JSON.stringify(request) } },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: trigger.atMs, channelId: kind },
  });
}

/** Also delivers the tap that started the app. Returns the function that unsubscribes. */
function subscribeToEvents(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener({ type: "opened", request: toRequest(response.notification.request) });
  }

  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleResponse),
    Notifications.addNotificationReceivedListener(({ request }) => {
      listener({ type: "received", request: toRequest(request) });
    }),
  ];
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return () => subscriptions.forEach((subscription) => subscription.remove());
}
