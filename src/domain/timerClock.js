import { getRemainingMs, isPhaseExpired } from "./pomodoro";
import { isStopwatchRunning, resumeStopwatch } from "./stopwatch";
import { padTwoDigits, SECOND_MS, toTimestamp } from "./time";

/** Returns "pomodoro" or "stopwatch", or null when neither runs. */
export function getRunningMode(timerState) {
  if (timerState.phaseEndsAt !== null) return "pomodoro";
  return isStopwatchRunning(timerState) ? "stopwatch" : null;
}

/**
 * A clock set back to before a timer's start would hold that timer still until the clock caught up, so this restarts
 * the count from nowMs. Returns timerState itself when there is nothing to correct.
 */
export function correctClockRollback(timerState, nowMs) {
  const runningMode = getRunningMode(timerState);
  if (runningMode === "stopwatch" && Date.parse(timerState.stopwatchResumedAt) > nowMs) {
    return resumeStopwatch(timerState, nowMs);
  }
  if (runningMode === "pomodoro") {
    const endsAtMs = nowMs + getRemainingMs(timerState, nowMs);
    if (endsAtMs < Date.parse(timerState.phaseEndsAt)) return { ...timerState, phaseEndsAt: toTimestamp(endsAtMs) };
  }
  return timerState;
}

/** Returns true when the stored timer is out of date: its phase has expired, or the clock was set back. */
export function needsReconciliation(timerState, nowMs) {
  return isPhaseExpired(timerState, nowMs) || correctClockRollback(timerState, nowMs) !== timerState;
}

/** Returns "05:00" or "120:00". */
export function formatCountdown(totalSec) {
  return `${padTwoDigits(Math.floor(totalSec / 60))}:${padTwoDigits(totalSec % 60)}`;
}

/** Returns "24:07", or "1:24:07" from one hour. */
export function formatElapsedTime(totalSec) {
  const hours = Math.floor(totalSec / 3600);
  const minutesAndSeconds = formatCountdown(totalSec % 3600);
  return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds}`;
}

/** Returns the whole seconds and the hundredths, as ["24:07", ".36"]. */
export function formatStopwatchParts(elapsedMs) {
  const hundredths = Math.floor((elapsedMs % SECOND_MS) / 10);
  return [formatElapsedTime(Math.floor(elapsedMs / SECOND_MS)), `.${padTwoDigits(hundredths)}`];
}
