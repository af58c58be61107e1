import { createStore } from "zustand/vanilla";
import { RING_TIMEOUT_MS } from "@/domain/alarms";
import { cancelFollowUps, cancelSnooze, scheduleSnooze } from "@/services/ring.service";

export const selectIsRinging = (state) => state.rings.length > 0;

/**
 * Holds the ringing alarms, oldest first, each as { alarm, endsAtMs, hasSnoozeFailed }. focusTaskId is the task of the
 * last dismissed alarm, until the student has been offered to focus on it.
 */
export function createRingStore(context) {
  return createStore((set, get) => {
    const listOtherRings = (alarmId) => get().rings.filter((ring) => ring.alarm.id !== alarmId);

    async function removeRing(alarmId) {
      // The scheduler hides the app behind the lock screen again, which must happen before the ring screen closes.
      await context.platform.scheduler
        .stopRinging(alarmId)
        .catch((error) => console.warn(`stopRinging failed for alarmId ${alarmId}`, error));
      set({ rings: listOtherRings(alarmId) });
    }

    return {
      rings: [],
      focusTaskId: null,

      /** Does nothing for an alarm that is already ringing, as it is when a follow-up or a tap arrives. */
      startRing(alarm, deliveredAtMs) {
        if (get().rings.some((ring) => ring.alarm.id === alarm.id)) return;
        set({ rings: [...get().rings, { alarm, endsAtMs: deliveredAtMs + RING_TIMEOUT_MS, hasSnoozeFailed: false }] });
      },

      /** Ends a ring and keeps the alarm's snooze, if it has one. */
      async stopRing(alarmId) {
        await removeRing(alarmId);
        await cancelFollowUps(context, alarmId);
      },

      /** If the snooze cannot be scheduled, the alarm keeps ringing, so that nobody goes back to sleep trusting it. */
      async snoozeRing(alarm) {
        try {
          await scheduleSnooze(context, alarm);
        } catch (error) {
          console.warn(`scheduleSnooze failed for alarmId ${alarm.id}`, error);
          const ring = { alarm, endsAtMs: Date.now() + RING_TIMEOUT_MS, hasSnoozeFailed: true };
          set({ rings: [ring, ...listOtherRings(alarm.id)] });
          return;
        }
        await get().stopRing(alarm.id);
      },

      async dismissRing(alarm) {
        await removeRing(alarm.id);
        if (alarm.taskId !== null) set({ focusTaskId: alarm.taskId });
        await cancelSnooze(context, alarm.id);
      },

      clearFocusTask: () => set({ focusTaskId: null }),
    };
  });
}
