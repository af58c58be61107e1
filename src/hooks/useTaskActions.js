import { useCallback } from "react";
import { completeTask, reopenTask, undoCompletion } from "@/services/taskCompletion.service";
import { deleteTask, restoreTask } from "@/services/tasks.service";
import { useAction } from "./useAction";
import { usePlatform } from "./useApp";
import { useLocale } from "./useLocale";
import { useUndoableDelete } from "./useUndoableDelete";
import { useUndoSnackbar } from "./useUndoSnackbar";

/** The actions that the list and the editor share. Each takes a task id and resolves to { isSuccess }. */
export function useTaskActions() {
  const { t, formatDateTime } = useLocale();
  const { haptics } = usePlatform();
  const { run: runComplete, errorMessage: completeError } = useAction(completeTask);
  const showUndoSnackbar = useUndoSnackbar(undoCompletion);
  const reopenAction = useAction(reopenTask);
  const deleteAction = useUndoableDelete(deleteTask, restoreTask, t("tasks.deleted"));

  const completeWithUndo = useCallback(
    async (taskId) => {
      const { isSuccess, value: successor } = await runComplete(taskId);
      if (isSuccess) {
        haptics.playSuccess();
        const message = successor
          ? t("tasks.completedAndRepeated", { due: formatDateTime(successor.dueAt, Date.now()) })
          : t("tasks.completed");
        showUndoSnackbar({ message, group: "taskCompletion" }, taskId, successor);
      }
      return { isSuccess };
    },
    [runComplete, haptics, showUndoSnackbar, t, formatDateTime],
  );

  return {
    completeTask: completeWithUndo,
    reopenTask: reopenAction.run,
    deleteTask: deleteAction.run,
    errorMessage: completeError ?? reopenAction.errorMessage ?? deleteAction.errorMessage,
  };
}
