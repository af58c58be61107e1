import { useCallback } from "react";
import { useAction } from "./useAction";
import { useAppStore } from "./useApp";
import { useLocale } from "./useLocale";

/**
 * Returns showUndoSnackbar({ message, group }, ...args). Its Undo calls restoreFunction(context, ...args); if that
 * fails, Undo is offered again.
 */
export function useUndoSnackbar(restoreFunction) {
  const { t } = useLocale();
  const showSnackbar = useAppStore("snackbars", (state) => state.showSnackbar);
  const { run: runRestore } = useAction(restoreFunction);

  return useCallback(
    (snackbar, ...args) => {
      async function handleUndo() {
        const { isSuccess } = await runRestore(...args);
        if (!isSuccess) showSnackbar({ message: t("common.errors.undoFailed"), onUndo: handleUndo });
      }

      showSnackbar({ ...snackbar, onUndo: handleUndo });
    },
    [runRestore, showSnackbar, t],
  );
}
