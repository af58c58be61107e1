import { startOfTomorrow } from "date-fns/startOfTomorrow";
import { useEffect } from "react";
import { publishChange } from "@/services/changes.service";
import { useServiceContext } from "./useApp";

/** Publishes the "clock" topic at midnight and whenever the app returns to the foreground. */
export function useClockChanges() {
  const context = useServiceContext();

  useEffect(() => {
    let timeoutId;

    function scheduleMidnight() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(publishClockChange, startOfTomorrow() - Date.now());
    }

    function publishClockChange() {
      publishChange(context, ["clock"]);
      scheduleMidnight();
    }

    scheduleMidnight();
    const unsubscribe = context.platform.appState.subscribe((isForeground) => isForeground && publishClockChange());
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [context]);
}
