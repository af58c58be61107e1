import { router } from "expo-router";
import { useContext, useEffect } from "react";
import { selectIsRinging } from "@/store/ring.store";
import { AppContext } from "./useApp";

/**
 * Reloads JavaScript when the app returns to the foreground in a time zone that Date does not know of yet. With an
 * editor or a sheet open, or an alarm ringing, it waits for a later return.
 */
export function useTimeZoneReload() {
  const { context, stores } = useContext(AppContext);

  useEffect(() => {
    const { appState, runtime } = context.platform;
    const isBusy = () =>
      router.canDismiss() || stores.overlays.getState().sheets.length > 0 || selectIsRinging(stores.ring.getState());

    return appState.subscribe((isForeground) => {
      if (isForeground && runtime.hasStaleTimeZone() && !isBusy()) runtime.reload();
    });
  }, [context, stores]);
}
