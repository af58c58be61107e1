import { useEffect, useEffectEvent } from "react";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useStartFocus } from "@/hooks/useStartFocus";
import { selectIsRinging } from "@/store/ring.store";

/** Once nothing rings any more, asks whether to focus on the open task of a dismissed alarm. Renders nothing itself. */
export function FocusOffer() {
  const { t } = useLocale();
  const taskId = useAppStore("ring", (state) => (selectIsRinging(state) ? null : state.focusTaskId));
  const clearFocusTask = useAppStore("ring", (state) => state.clearFocusTask);
  const task = useAppStore("tasks", (state) => taskId && state.openTasks.find(({ id }) => id === taskId));
  const requestConfirmation = useAppStore("overlays", (state) => state.requestConfirmation);
  const showSnackbar = useAppStore("snackbars", (state) => state.showSnackbar);
  const { startFocus, errorMessage } = useStartFocus();

  const offerFocus = useEffectEvent(async () => {
    clearFocusTask();
    if (!task) return;

    const isConfirmed = await requestConfirmation({
      title: t("ring.focusOffer"),
      message: task.title,
      confirmLabel: t("common.startFocus"),
      cancelLabel: t("common.notNow"),
    });
    if (isConfirmed) await startFocus(task.id);
  });

  useEffect(() => {
    if (taskId !== null) offerFocus();
  }, [taskId]);

  useEffect(() => {
    if (errorMessage) showSnackbar({ message: errorMessage });
  }, [errorMessage, showSnackbar]);

  return null;
}
