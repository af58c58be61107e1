import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { MINUTE_MS } from "@/domain/time";
import { useIsForeground } from "./useIsForeground";

/**
 * Returns the time in epoch milliseconds, updated at each multiple of intervalMs counted from originMs. It does not
 * tick while the screen is hidden or the app is in the background.
 */
export function useCurrentTime(intervalMs = MINUTE_MS, originMs = 0) {
  const [nowMs, setNowMs] = useState(Date.now);
  const isForeground = useIsForeground();

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;

      let timeoutId;
      function updateTime() {
        const currentMs = Date.now();
        const getTickIndex = (timeMs) => Math.floor((timeMs - originMs) / intervalMs);
        setNowMs((previousMs) => (getTickIndex(previousMs) === getTickIndex(currentMs) ? previousMs : currentMs));
        timeoutId = setTimeout(updateTime, originMs + (getTickIndex(currentMs) + 1) * intervalMs - currentMs);
      }
      updateTime();
      return () => clearTimeout(timeoutId);
    }, [intervalMs, originMs, isForeground]),
  );

  return nowMs;
}
