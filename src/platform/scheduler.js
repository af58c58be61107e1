import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { createRequestScheduler, parseNativeRequest } from "./nativeRequests";
import { subscribeToEvents } from "./notificationEvents";
import { createPermissions } from "./notificationPermissions";

/**
 * Schedules the requests of src/domain/notificationRequests.js through expo-notifications. alarmRing is the module in
 * modules/alarm-ring on Android, and null on iOS.
 */
export function createScheduler(alarmRing) {
  let hasSubscriber = false;
  // An error screen has no subscriber, and under Control Center iOS is "inactive" and the app plays nothing.
  const canAppAlert = () => hasSubscriber && AppState.currentState === "active";
  Notifications.setNotificationHandler({
    handleNotification: async (notification) => getForegroundBehavior(notification, canAppAlert()),
  });

  return {
    ...createPermissions(alarmRing),
    // iOS keeps 64 pending notifications, and Android allows an app 500 alarms.
    pendingLimit: Platform.OS === "ios" ? 64 : 450,
    /** False where the system plays an alarm notification's sound only once. */
    canLoopSound: Platform.OS === "android",
    listScheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(parseNativeRequest),
    schedule: createRequestScheduler(),
    cancel: Notifications.cancelScheduledNotificationAsync,
    dismissAll: Notifications.dismissAllNotificationsAsync,
    /** Removes an alarm's delivered notifications. On Android it also ends the app's stay over the lock screen. */
    stopRinging: (alarmId) => (alarmRing ? alarmRing.stopRinging(alarmId) : dismissNotifications(alarmId)),
    subscribe(listener) {
      const unsubscribe = subscribeToEvents(alarmRing, listener);
      hasSubscriber = true;
      return () => {
        hasSubscriber = false;
        unsubscribe();
      };
    },
  };
}

/** Hides the notification of a phase end or an alarm when the app itself can chime or ring. */
function getForegroundBehavior(notification, canAppAlert) {
  const isVisible = !canAppAlert || !["timer", "alarm"].includes(parseNativeRequest(notification.request).kind);
  return { shouldShowBanner: isVisible, shouldShowList: isVisible, shouldPlaySound: isVisible, shouldSetBadge: false };
}

async function dismissNotifications(alarmId) {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (parseNativeRequest(request).data.alarmId === alarmId) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
}
