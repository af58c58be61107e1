import { createEmitter } from "@/services/emitter";
import { createTimeoutScheduler } from "./timeoutScheduler";

/** permission is granted, undetermined, denied or limited. */
export function createPreviewScheduler(permission) {
  const events = createEmitter();
  const { setPermission, ...scheduler } = createTimeoutScheduler({
    os: "android",
    permission,
    onDeliver: (request) => events.emit({ type: "received", request, deliveredAtMs: Date.now() }),
  });

  return {
    ...scheduler,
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
