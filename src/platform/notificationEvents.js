import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { SECOND_MS } from "@/domain/time";
import { parseNativeRequest } from "./nativeRequests";

/*
 * An event is { type, request, deliveredAtMs }.
 *
 * type       meaning
 * received   It fired with the app in the foreground or, for an alarm on Android, in any state
 * opened     The student tapped it
 * snooze     The student pressed Snooze on an alarm's notification (iOS)
 * dismiss    The student pressed Dismiss on an alarm's notification (iOS)
 * stopped    The module ended a ring, after one of those buttons or a timeout (Android)
 */

/** Also delivers the tap that started the app and the alarms that already ring. Returns the function that unsubscribes. */
export function subscribeToEvents(alarmRing, listener) {
  function handleNotification(type, { request, date }) {
    // date is in seconds on iOS and in milliseconds on Android.
    const deliveredAtMs = Platform.OS === "ios" ? date * SECOND_MS : date;
    listener({ type, request: parseNativeRequest(request), deliveredAtMs });
  }

  function handleResponse({ actionIdentifier, notification }) {
    Notifications.clearLastNotificationResponse();
    const isTap = actionIdentifier === Notifications.DEFAULT_ACTION_IDENTIFIER;
    handleNotification(isTap ? "opened" : actionIdentifier, notification);
  }

  function handleRingChange({ isRinging, request, deliveredAtMs }) {
    listener({ type: isRinging ? "received" : "stopped", request: JSON.parse(request), deliveredAtMs });
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((notification) => handleNotification("received", notification)),
    Notifications.addNotificationResponseReceivedListener(handleResponse),
  ];
  if (alarmRing) {
    subscriptions.push(alarmRing.addListener("onRingChange", handleRingChange));
    alarmRing.getRingingAlarms().forEach(handleRingChange);
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);

  return () => subscriptions.forEach((subscription) => subscription.remove());
}
