import { router, useNavigation } from "expo-router";
import { usePreventRemove, useRoute } from "expo-router/react-navigation";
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
  const route = useRoute();
  const confirmDiscard = useDiscardConfirmation();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const { routes, index } = navigation.getState();
    const screenCountAbove = index - routes.findIndex(({ key }) => key === route.key);

    const shouldExit = isExitAllowed.current || (await saveChanges?.()) || (await confirmDiscard());
    if (shouldExit) navigation.dispatch(data.action);
    // The exit may have started on a screen above the editor, and "Keep editing" must show the unsaved changes.
    else if (screenCountAbove > 0) router.dismiss(screenCountAbove);
  });

  return function allowExit() {
    isExitAllowed.current = true;
    return () => {
      isExitAllowed.current = false;
    };
  };
}
