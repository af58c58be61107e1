import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createRequestScheduler, parseNativeRequest } from "./nativeRequests";
import { subscribeToEvents } from "./notificationEvents";
import { createPermissions } from "./notificationPermissions";

/**
 * Schedules the requests of src/domain/notificationRequests.js through expo-notifications. alarmRing is the module in
 * modules/alarm-ring on Android, and null on iOS.
 */
export function createScheduler(alarmRing) {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  return {
    ...createPermissions(alarmRing),
    // iOS keeps 64 pending notifications, and Android allows an app 500 alarms.
    pendingLimit: Platform.OS === "ios" ? 64 : 450,
    /** False where the system plays an alarm notification's sound only once. */
    canLoopSound: Platform.OS === "android",
    listScheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(parseNativeRequest),
    schedule: createRequestScheduler(),
    cancel: Notifications.cancelScheduledNotificationAsync,
    /** Removes an alarm's delivered notifications. On Android it also ends the app's stay over the lock screen. */
    stopRinging: (alarmId) => (alarmRing ? alarmRing.stopRinging(alarmId) : dismissNotifications(alarmId)),
    subscribe: (listener) => subscribeToEvents(alarmRing, listener),
  };
}

async function getForegroundBehavior(notification) {
  // In the foreground, the app itself announces a phase end and rings an alarm.
  const isVisible = !["timer", "alarm"].includes(parseNativeRequest(notification.request).kind);
  return { shouldShowBanner: isVisible, shouldShowList: isVisible, shouldPlaySound: isVisible, shouldSetBadge: false };
}

async function dismissNotifications(alarmId) {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (parseNativeRequest(request).data.alarmId === alarmId) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}
