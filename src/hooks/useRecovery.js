import { useContext, useEffect, useEffectEvent } from "react";
import { AppContext, useAppStore } from "./useApp";
import { useLocale } from "./useLocale";

/** For a database that opened but has a corrupt page. startRecovery replaces the routes with the recovery screen. */
export function useRecovery() {
  const { startRecovery } = useContext(AppContext);
  const isCorrupt = useAppStore("recovery", (state) => state.isCorrupt);

  return { isCorrupt, startRecovery };
}

/** Offers the recovery once after each start. Without it, the daily snapshots would fail unnoticed. */
export function useRecoveryOffer() {
  const { t } = useLocale();
  const { isCorrupt, startRecovery } = useRecovery();
  const requestConfirmation = useAppStore("overlays", (state) => state.requestConfirmation);

  const offerRecovery = useEffectEvent(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("backup.corruption.title"),
      message: t("backup.corruption.message"),
      confirmLabel: t("backup.recovery.title"),
      cancelLabel: t("common.notNow"),
    });
    if (isConfirmed) await startRecovery();
  });

  useEffect(() => {
    if (isCorrupt) offerRecovery();
  }, [isCorrupt]);
}
