import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useDiscardConfirmation } from "./useDiscardConfirmation";

/**
 * Asks before an editor with unsaved changes closes, by any means. Returns allowExit, which the editor calls after a
 * save or delete and before it navigates. allowExit returns the function that restores the guard.
 *
 * An editor that autosaves passes saveChanges, which runs first. The question follows only if it resolves to false.
 */
export function useDiscardGuard(hasUnsavedChanges, saveChanges) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldExit = isExitAllowed.current || (await saveChanges?.()) || (await confirmDiscard());
    if (shouldExit) navigation.dispatch(data.action);
  });

  return function allowExit() {
    isExitAllowed.current = true;
    return () => {
      isExitAllowed.current = false;
    };
  };
}
