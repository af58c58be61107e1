import { createAlarmsStore } from "./alarms.store";
import { createCategoriesStore } from "./categories.store";
import { createNotificationsStore } from "./notifications.store";
import { createOverlaysStore } from "./overlays.store";
import { createProgressStore } from "./progress.store";
import { createRecoveryStore } from "./recovery.store";
import { createRingStore } from "./ring.store";
import { createSettingsStore } from "./settings.store";
import { createSnackbarsStore } from "./snackbars.store";
import { createTasksStore } from "./tasks.store";
import { createTimerStore } from "./timer.store";

/** Resolves to the stores of one app instance, loaded with what the first screen needs. */
export async function createStores(context) {
  return {
    settings: await createSettingsStore(context),
    categories: await createCategoriesStore(context),
    tasks: await createTasksStore(context),
    timer: await createTimerStore(context),
    progress: await createProgressStore(context),
    alarms: await createAlarmsStore(context),
    ring: createRingStore(context),
    notifications: await createNotificationsStore(context),
    recovery: createRecoveryStore(context),
    overlays: createOverlaysStore(),
    snackbars: createSnackbarsStore(),
  };
}
