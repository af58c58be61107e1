import { useCallback } from "react";
import { completeTask, reopenTask, undoCompletion } from "@/services/taskCompletion.service";
import { deleteTask, restoreTask } from "@/services/tasks.service";
import { useAction } from "./useAction";
import { useAppStore, usePlatform } from "./useApp";
import { useLocale } from "./useLocale";
import { useUndoableDelete } from "./useUndoableDelete";

/** The actions that the list and the editor share. Each takes a task id and resolves to { isSuccess }. */
export function useTaskActions() {
  const { t, formatDateTime } = useLocale();
  const { haptics } = usePlatform();
  const showSnackbar = useAppStore("snackbars", (state) => state.showSnackbar);
  const { run: runComplete, errorMessage: completeError } = useAction(completeTask);
  const { run: runUndo } = useAction(undoCompletion);
  const reopenAction = useAction(reopenTask);
  const deleteAction = useUndoableDelete(deleteTask, restoreTask, t("tasks.deleted"));

  const completeWithUndo = useCallback(
    async (taskId) => {
      const { isSuccess, value: successor } = await runComplete(taskId);

      async function handleUndo() {
        const result = await runUndo(taskId, successor);
        if (!result.isSuccess) showSnackbar({ message: t("common.errors.undoFailed"), onUndo: handleUndo });
      }

      if (isSuccess) {
        haptics.playSuccess();
        const message = successor
          ? t("tasks.completedAndRepeated", { due: formatDateTime(successor.dueAt, Date.now()) })
          : t("tasks.completed");
        showSnackbar({ message, group: "taskCompletion", onUndo: handleUndo });
      }
      return { isSuccess };
    },
    [runComplete, runUndo, haptics, showSnackbar, t, formatDateTime],
  );

  return {
    completeTask: completeWithUndo,
    reopenTask: reopenAction.run,
    deleteTask: deleteAction.run,
    errorMessage: completeError ?? reopenAction.errorMessage ?? deleteAction.errorMessage,
  };
}
