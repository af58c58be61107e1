/** permission is granted, undetermined, denied or limited (Android, without exact alarms and full-screen intents). */
export function createFakeScheduler({ os, permission }) {
  const entries = new Map();
  const listeners = new Set();
  const deliveredRequests = [];
  let permissionName = permission;
  let launchEvent = null;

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

  function fireRequest(request) {
    entries.delete(request.identifier);
    if (!["granted", "limited"].includes(permissionName)) return;
    deliveredRequests.push(request);
    listeners.forEach((listener) => listener({ type: "received", request }));
  }

  return {
    pendingLimit: os === "ios" ? 64 : 450,
    canLoopSound: os === "android",
    getPermission,
    requestPermission: jest.fn(() => {
      if (permissionName === "undetermined") permissionName = "granted";
      return getPermission();
    }),
    openSettings: jest.fn(async () => {}),
    listScheduled: async () => [...entries.values()].map((entry) => entry.request),
    schedule: jest.fn(async (request) => {
      removeRequest(request.identifier);
      const delayMs = request.trigger.atMs - Date.now();
      // expo-notifications accepts a past date on Android and never fires it.
      if (delayMs > 0)
        entries.set(request.identifier, { request, timeoutId: setTimeout(() => fireRequest(request), delayMs) });
    }),
    cancel: jest.fn(async (identifier) => removeRequest(identifier)),
    subscribe(listener) {
      listeners.add(listener);
      if (launchEvent) listener(launchEvent);
      launchEvent = null;
      return () => listeners.delete(listener);
    },

    /** The notifications that have fired, oldest first. */
    deliveredRequests,
    setPermission(name) {
      permissionName = name;
    },
    /** Taps a delivered notification. With the app killed, the next start receives the tap. */
    tapNotification(identifier) {
      const event = {
        type: "opened",
        request: deliveredRequests.findLast((request) => request.identifier === identifier),
      };
      if (listeners.size === 0) launchEvent = event;
      listeners.forEach((listener) => listener(event));
    },
  };
}
