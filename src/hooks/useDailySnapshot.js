import { useEffect } from "react";
import { watchTopics } from "@/services/changes.service";
import { saveDailySnapshot } from "@/services/snapshots.service";
import { useServiceContext } from "./useApp";

/** Long enough for the visible screen to run its queries first. */
const SNAPSHOT_DELAY_MS = 5000;

/** Tries the daily snapshot shortly after start, after midnight and after each return to the foreground. */
export function useDailySnapshot() {
  const context = useServiceContext();

  useEffect(() => {
    let timeoutId;

    function scheduleSnapshot() {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => {
        saveDailySnapshot(context).catch((error) => console.warn("saveDailySnapshot failed", error));
      }, SNAPSHOT_DELAY_MS);
    }

    scheduleSnapshot();
    const unsubscribe = watchTopics(context, ["clock"], scheduleSnapshot);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [context]);
}
