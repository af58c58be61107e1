import { router } from "expo-router";
import { useContext } from "react";
import { deleteAlarm, restoreAlarm } from "@/services/alarms.service";
import { useAction } from "./useAction";
import { useAlarmText } from "./useAlarmText";
import { AppContext, useAppStore } from "./useApp";
import { useLocale } from "./useLocale";
import { useNotificationPrompt } from "./useNotificationPrompt";
import { useUndoableDelete } from "./useUndoableDelete";

/** id is an alarm's id, or "new". */
export function openAlarmEditor(id) {
  router.navigate({ pathname: "/alarm/[id]", params: { id } });
}

/**
 * Like useAction, for a service function that resolves to the alarm it wrote. If that alarm is on, run asks for the
 * notification permission when needed and then says when the alarm rings.
 */
export function useAlarmWrite(serviceFunction, options) {
  const action = useAction(serviceFunction, options);
  const { formatRingsIn } = useAlarmText();
  const promptForNotifications = useNotificationPrompt();
  const showSnackbar = useAppStore("snackbars", (state) => state.showSnackbar);
  const notificationsStore = useContext(AppContext).stores.notifications;

  async function runWrite(...args) {
    const result = await action.run(...args);
    if (!result.isSuccess || !result.value.enabled) return result;

    await promptForNotifications("alarm");
    // Read after the prompt and the sync: an alarm that cannot ring must not be confirmed.
    const { permission, syncError } = notificationsStore.getState();
    if (permission.status === "granted" && !syncError) {
      showSnackbar({ group: "nextRing", message: formatRingsIn(Date.parse(result.value.nextFireAt), Date.now()) });
    }
    return result;
  }

  return { ...action, run: runWrite };
}

export function useAlarmDelete() {
  const { t } = useLocale();
  return useUndoableDelete(deleteAlarm, restoreAlarm, t("alarms.deleted"));
}
