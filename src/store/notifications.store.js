import { createStore } from "zustand/vanilla";
import { watchTopics } from "@/services/changes.service";
import { syncNotifications } from "@/services/notifications.service";

/** Holds the notification permissions, the error of the last sync if it failed, and each snooze's end by alarm id. */
export async function createNotificationsStore(context) {
  const { scheduler } = context.platform;
  const permission = await scheduler.getPermission();
  const store = createStore(() => ({
    permission,
    syncError: null,
    snoozeTimes: new Map(),
    requestPermission: async () => applyPermission(await scheduler.requestPermission()),
  }));

  async function applyPermission(nextPermission) {
    if (JSON.stringify(nextPermission) === JSON.stringify(store.getState().permission)) return;

    store.setState({ permission: nextPermission });
    // A request that was scheduled without a permission stays inexact or silent until it is scheduled again.
    await syncNotifications(context, { shouldRescheduleAll: true });
  }

  context.syncResults.subscribe(({ error, snoozeTimes }) =>
    store.setState((state) => ({ syncError: error, snoozeTimes: snoozeTimes ?? state.snoozeTimes })),
  );
  watchTopics(context, ["clock"], async () => applyPermission(await scheduler.getPermission()));
  return store;
}
