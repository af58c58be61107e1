import { RING_TIMEOUT_MS } from "@/domain/alarms";
import { MINUTE_MS } from "@/domain/time";
import { createTimeoutScheduler } from "../../dev/platform/timeoutScheduler";

/** Adds the notification shade and the Android alarm module to createTimeoutScheduler, which takes the other options. */
export function createFakeScheduler({ appState, ...options }) {
  const scheduler = createTimeoutScheduler({ ...options, onDeliver: deliverRequest });
  const listeners = new Set();
  const deliveredRequests = [];
  /** The notifications in the shade, each as { request, deliveredAtMs }. */
  let notifications = [];
  let launchEvent = null;

  const isNativeAlarm = (request) => options.os === "android" && request.kind === "alarm";
  const emitEvent = (event) => listeners.forEach((listener) => listener(event));
  const findNotification = (identifier) => notifications.findLast(({ request }) => request.identifier === identifier);

  function deliverRequest(request) {
    const notification = { request, deliveredAtMs: Date.now() };
    deliveredRequests.push(request);
    notifications.push(notification);
    if (isNativeAlarm(request) || appState.isForeground()) emitEvent({ type: "received", ...notification });
  }

  function removeNotifications(alarmId) {
    notifications = notifications.filter(({ request }) => request.data.alarmId !== alarmId);
  }

  /** With the app killed, the next start receives the response. */
  function emitResponse(type, identifier) {
    const event = { type, ...findNotification(identifier) };
    if (listeners.size === 0) launchEvent = event;
    emitEvent(event);
  }

  function handleNativeAction(action, notification) {
    const { alarmId, snoozeMin } = notification.request.data;
    if (action === "snooze") {
      const trigger = { type: "instant", atMs: Date.now() + snoozeMin * MINUTE_MS };
      scheduler.schedule({ ...notification.request, identifier: `alarm:${alarmId}:snooze`, trigger });
    }
    removeNotifications(alarmId);
    emitEvent({ type: "stopped", ...notification });
  }

  return {
    ...scheduler,
    requestPermission: jest.fn(scheduler.requestPermission),
    openSettings: jest.fn(async () => {}),
    listScheduled: jest.fn(scheduler.listScheduled),
    schedule: jest.fn(scheduler.schedule),
    cancel: jest.fn(scheduler.cancel),
    async dismissAll() {
      notifications = [];
    },
    stopRinging: async (alarmId) => removeNotifications(alarmId),
    subscribe(listener) {
      listeners.add(listener);
      notifications
        .filter(({ request, deliveredAtMs }) => isNativeAlarm(request) && Date.now() - deliveredAtMs < RING_TIMEOUT_MS)
        .forEach((notification) => listener({ type: "received", ...notification }));
      if (launchEvent) listener(launchEvent);
      launchEvent = null;
      return () => listeners.delete(listener);
    },

    /** The notifications that have fired, oldest first. */
    deliveredRequests,
    /** The identifiers of the notifications in the shade. */
    listPresentedIdentifiers: () => notifications.map(({ request }) => request.identifier),
    tapNotification: (identifier) => emitResponse("opened", identifier),
    /** action is "snooze" or "dismiss". */
    pressNotificationAction(identifier, action) {
      const notification = findNotification(identifier);
      if (isNativeAlarm(notification.request)) handleNativeAction(action, notification);
      else emitResponse(action, identifier);
    },
  };
}
