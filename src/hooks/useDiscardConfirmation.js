import { useAppStore } from "./useApp";
import { useLocale } from "./useLocale";

/** Returns confirmDiscard, which asks "Discard changes?" and resolves to true on confirmation. */
export function useDiscardConfirmation() {
  const { t } = useLocale();
  const requestConfirmation = useAppStore("overlays", (state) => state.requestConfirmation);

  return function confirmDiscard() {
    return requestConfirmation({
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
      cancelLabel: t("common.discard.cancel"),
      isDestructive: true,
    });
  };
}
