import { createEmitter } from "@/services/emitter";
import { createTimeoutScheduler } from "./timeoutScheduler";

/**
 * permission is granted, undetermined, denied or limited. variant is "ios" for the limits of iOS, "failing" to reject
 * every request, or null.
 */
export function createPreviewScheduler(permission, variant) {
  const events = createEmitter();
  const { setPermission, ...scheduler } = createTimeoutScheduler({
    os: variant === "ios" ? "ios" : "android",
    permission,
    onDeliver: (request) => events.emit({ type: "received", request, deliveredAtMs: Date.now() }),
  });

  return {
    ...scheduler,
    schedule: variant === "failing" ? rejectRequest : scheduler.schedule,
    /** Acts as a student who allows everything in the system settings and returns to the app. */
    async openSettings() {
      setPermission("granted");
      document.dispatchEvent(new Event("visibilitychange"));
    },
    dismissAll: async () => {},
    stopRinging: async () => {},
    subscribe: events.subscribe,
  };
}

async function rejectRequest({ identifier }) {
  throw new Error(`Failed to schedule identifier ${identifier}`);
}
