import { getFireTimeMs, isRepeating, isUpcoming } from "@/domain/triggers";

/** setTimeout fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/**
 * The scheduler interface on setTimeout, under both the preview and the test fake.
 *
 * permission is granted, undetermined, denied or limited (Android, without exact alarms and full-screen intents).
 * onDeliver(request) runs for each notification that the system would show, deliveryDelayMs after it is due.
 */
export function createTimeoutScheduler({ os, permission, deliveryDelayMs = 0, onDeliver }) {
  const entries = new Map();
  let permissionName = permission;

  async function getPermission() {
    const isLimited = permissionName === "limited";
    return {
      status: isLimited ? "granted" : permissionName,
      canScheduleExactAlarms: !isLimited,
      canUseFullScreenIntent: !isLimited,
    };
  }

  function removeRequest(identifier) {
    clearTimeout(entries.get(identifier)?.timeoutId);
    entries.delete(identifier);
  }

  function addRequest(request, dueAtMs = getFireTimeMs(request.trigger, Date.now())) {
    const delayMs = dueAtMs + deliveryDelayMs - Date.now();
    const timeoutId =
      delayMs > MAX_TIMEOUT_MS
        ? setTimeout(() => addRequest(request, dueAtMs), MAX_TIMEOUT_MS)
        : setTimeout(() => fireRequest(request), delayMs);
    entries.set(request.identifier, { request, dueAtMs, timeoutId });
  }

  function fireRequest(request) {
    removeRequest(request.identifier);
    if (isRepeating(request.trigger)) addRequest(request);
    if (["granted", "limited"].includes(permissionName)) onDeliver(request);
  }

  /** Like the Android module, which rings such an alarm at once when it is scheduled again. */
  function isOverdueAlarm({ identifier, kind, trigger }) {
    const entry = entries.get(identifier);
    const hasSameTrigger = JSON.stringify(entry?.request.trigger) === JSON.stringify(trigger);
    return os === "android" && kind === "alarm" && hasSameTrigger && entry.dueAtMs <= Date.now();
  }

  return {
    pendingLimit: os === "ios" ? 64 : 450,
    canLoopSound: os === "android",
    getPermission,
    requestPermission() {
      if (permissionName === "undetermined") permissionName = "granted";
      return getPermission();
    },
    listScheduled: async () => [...entries.values()].map((entry) => entry.request),
    async schedule(request) {
      if (isOverdueAlarm(request)) fireRequest(request);
      removeRequest(request.identifier);
      // expo-notifications accepts a past date on Android and never fires it.
      if (isUpcoming(request.trigger, Date.now())) addRequest(request);
    },
    cancel: async (identifier) => removeRequest(identifier),

    /** Acts as the student in the system settings. */
    setPermission(name) {
      permissionName = name;
    },
  };
}
