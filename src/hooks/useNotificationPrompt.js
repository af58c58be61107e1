import { useAppStore } from "./useApp";
import { useLocale } from "./useLocale";

/**
 * Returns promptForNotifications(reason), where reason is "timer", "reminder" or "alarm". If the system has not asked
 * yet, it explains the reason and then requests the permission.
 */
export function useNotificationPrompt() {
  const { t } = useLocale();
  const status = useAppStore("notifications", (state) => state.permission.status);
  const requestPermission = useAppStore("notifications", (state) => state.requestPermission);
  const requestConfirmation = useAppStore("overlays", (state) => state.requestConfirmation);

  return async function promptForNotifications(reason) {
    if (status !== "undetermined") return;

    const isConfirmed = await requestConfirmation({
      title: t("notifications.promptTitle"),
      message: t(`notifications.promptReasons.${reason}`),
      confirmLabel: t("notifications.promptConfirm"),
      cancelLabel: t("common.notNow"),
    });
    if (isConfirmed) await requestPermission();
  };
}
