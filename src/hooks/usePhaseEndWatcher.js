import { useEffect, useEffectEvent, useState } from "react";
import { getRemainingMs } from "@/domain/pomodoro";
import { MINUTE_MS } from "@/domain/time";
import { getRunningMode, needsReconciliation } from "@/domain/timerClock";
import { reconcileTimer } from "@/services/timer.service";
import { useAppStore, useServiceContext } from "./useApp";
import { useIsForeground } from "./useIsForeground";
import { useTimerState } from "./useTimer";

/** A timeout does not follow a change of the clock, so none runs for longer than this. */
const MAX_DELAY_MS = MINUTE_MS;
const RETRY_DELAY_MS = 5000;

/**
 * Completes a phase when it ends in the foreground, and otherwise at the next start or resume, which a tap on its
 * notification also causes. Returns the latest phase end, { session, hasEndedInForeground }, or null.
 */
export function usePhaseEndWatcher() {
  const context = useServiceContext();
  const timerState = useTimerState();
  const isForeground = useIsForeground();
  const setUnreconciledState = useAppStore("timer", (state) => state.setUnreconciledState);
  const [phaseEnd, setPhaseEnd] = useState(null);

  const runReconciliation = useEffectEvent(async (foregroundSinceMs) => {
    try {
      const { hasPhaseEnded, hasEndedInForeground, session } = await reconcileTimer(context, { foregroundSinceMs });
      if (hasPhaseEnded) setPhaseEnd({ session, hasEndedInForeground });
    } catch (error) {
      console.warn("reconcileTimer failed", error);
      setUnreconciledState(timerState);
    }
  });

  useEffect(() => {
    if (!isForeground || getRunningMode(timerState) === null) return undefined;

    const foregroundSinceMs = Date.now();
    let timeoutId;
    function checkTimer() {
      const nowMs = Date.now();
      if (needsReconciliation(timerState, nowMs)) runReconciliation(foregroundSinceMs);
      timeoutId = setTimeout(checkTimer, getCheckDelayMs(timerState, nowMs));
    }
    checkTimer();
    return () => clearTimeout(timeoutId);
  }, [isForeground, timerState]);

  return phaseEnd;
}

function getCheckDelayMs(timerState, nowMs) {
  if (getRunningMode(timerState) === "stopwatch") return MAX_DELAY_MS;

  const remainingMs = getRemainingMs(timerState, nowMs);
  return remainingMs === 0 ? RETRY_DELAY_MS : Math.min(remainingMs, MAX_DELAY_MS);
}
