import { useCallback } from "react";
import { Keyboard } from "react-native";
import { useAction } from "./useAction";
import { useAppStore } from "./useApp";
import { useLocale } from "./useLocale";

/**
 * Like useAction(deleteFunction, actionOptions), and shows message with Undo after a delete. Undo passes the result
 * of deleteFunction to restoreFunction; if that fails, Undo is offered again.
 */
export function useUndoableDelete(deleteFunction, restoreFunction, message, actionOptions) {
  const { t } = useLocale();
  const showSnackbar = useAppStore("snackbars", (state) => state.showSnackbar);
  const { run: runDelete, ...deleteState } = useAction(deleteFunction, actionOptions);
  const { run: runRestore } = useAction(restoreFunction);

  const run = useCallback(
    async (...args) => {
      // An open keyboard would cover the snackbar.
      Keyboard.dismiss();
      const result = await runDelete(...args);

      async function handleUndo() {
        const { isSuccess } = await runRestore(result.value);
        if (!isSuccess) showSnackbar({ message: t("common.errors.undoFailed"), onUndo: handleUndo });
      }

      if (result.isSuccess) showSnackbar({ message, onUndo: handleUndo });
      return result;
    },
    [runDelete, runRestore, showSnackbar, message, t],
  );

  return { ...deleteState, run };
}
