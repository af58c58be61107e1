import { useCallback } from "react";
import { getEstimateForRemaining } from "@/domain/studyPlan";
import { setTaskEstimate } from "@/services/tasks.service";
import { useAction } from "./useAction";
import { useLocale } from "./useLocale";
import { useUndoSnackbar } from "./useUndoSnackbar";

/** setRemainingMinutes(task, remainingMin) estimates a task by the work that is left on it, and offers Undo. */
export function useQuickEstimate() {
  const { t, formatDuration } = useLocale();
  const { run: saveEstimate, errorMessage } = useAction(setTaskEstimate);
  const showUndoSnackbar = useUndoSnackbar(setTaskEstimate);

  const setRemainingMinutes = useCallback(
    async (task, remainingMin) => {
      const { isSuccess } = await saveEstimate(task.id, getEstimateForRemaining(task, remainingMin));
      const message = t("plan.estimates.added", { duration: formatDuration(remainingMin) });
      if (isSuccess) showUndoSnackbar({ message, group: "estimate" }, task.id, task.estimateMin);
    },
    [saveEstimate, showUndoSnackbar, t, formatDuration],
  );

  return { setRemainingMinutes, errorMessage };
}
