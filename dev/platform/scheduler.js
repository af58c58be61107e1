/** setTimeout fires at once for a longer delay. */
const MAX_TIMEOUT_MS = 2 ** 31 - 1;

/** Fires requests from setTimeout. permissionName is granted, undetermined, denied or limited. */
export function createPreviewScheduler(permissionName) {
  const entries = new Map();
  const listeners = new Set();
  const isLimited = permissionName === "limited";
  let status = isLimited ? "granted" : permissionName;

  const getPermission = async () => ({
    status,
    canScheduleExactAlarms: !isLimited,
    canUseFullScreenIntent: !isLimited,
  });

  async function cancelRequest(identifier) {
    clearTimeout(entries.get(identifier)?.timeoutId);
    entries.delete(identifier);
  }

  function fireRequest(request) {
    entries.delete(request.identifier);
    if (status === "granted") listeners.forEach((listener) => listener({ type: "received", request }));
  }

  return {
    pendingLimit: 450,
    canLoopSound: true,
    getPermission,
    requestPermission() {
      if (status === "undetermined") status = "granted";
      return getPermission();
    },
    openSettings: async () => {},
    listScheduled: async () => [...entries.values()].map((entry) => entry.request),
    async schedule(request) {
      await cancelRequest(request.identifier);
      const delayMs = request.trigger.atMs - Date.now();
      const timeoutId = delayMs < MAX_TIMEOUT_MS ? setTimeout(() => fireRequest(request), delayMs) : undefined;
      entries.set(request.identifier, { request, timeoutId });
    },
    cancel: cancelRequest,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
