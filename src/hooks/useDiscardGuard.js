import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useAppStore } from "./useApp";
import { useLocale } from "./useLocale";

/**
 * Asks before an editor with unsaved changes closes, by any means. Returns allowExit, which the editor calls after a
 * save or delete and before it navigates.
 */
export function useDiscardGuard(hasUnsavedChanges) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const requestConfirmation = useAppStore("overlays", (state) => state.requestConfirmation);
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldExit =
      isExitAllowed.current ||
      (await requestConfirmation({
        title: t("common.discard.title"),
        message: t("common.discard.message"),
        confirmLabel: t("common.discard.confirm"),
        cancelLabel: t("common.discard.cancel"),
        isDestructive: true,
      }));
    if (shouldExit) navigation.dispatch(data.action);
  });

  return function allowExit() {
    isExitAllowed.current = true;
  };
}
