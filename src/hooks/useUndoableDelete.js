import { useCallback } from "react";
import { Keyboard } from "react-native";
import { useAction } from "./useAction";
import { useUndoSnackbar } from "./useUndoSnackbar";

/**
 * Like useAction(deleteFunction, actionOptions), and shows message with Undo after a delete. Undo passes the result
 * of deleteFunction to restoreFunction.
 */
export function useUndoableDelete(deleteFunction, restoreFunction, message, actionOptions) {
  const { run: runDelete, ...deleteState } = useAction(deleteFunction, actionOptions);
  const showUndoSnackbar = useUndoSnackbar(restoreFunction);

  const run = useCallback(
    async (...args) => {
      // An open keyboard would cover the snackbar.
      Keyboard.dismiss();
      const result = await runDelete(...args);
      if (result.isSuccess) showUndoSnackbar({ message }, result.value);
      return result;
    },
    [runDelete, showUndoSnackbar, message],
  );

  return { ...deleteState, run };
}
