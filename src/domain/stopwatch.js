import { SECOND_MS, toTimestamp } from "./time";

// The stopwatch's time is stopwatchAccumulatedMs plus, while it runs, the time since stopwatchResumedAt.

export const MAX_LAP_COUNT = 99;
export const MIN_STOPWATCH_SESSION_SEC = 1;

export function isStopwatchRunning(timerState) {
  return timerState.stopwatchResumedAt !== null;
}

export function getStopwatchMs({ stopwatchAccumulatedMs, stopwatchResumedAt }, nowMs) {
  if (stopwatchResumedAt === null) return stopwatchAccumulatedMs;
  return stopwatchAccumulatedMs + Math.max(nowMs - Date.parse(stopwatchResumedAt), 0);
}

export function getStopwatchSeconds(timerState, nowMs) {
  return Math.floor(getStopwatchMs(timerState, nowMs) / SECOND_MS);
}

/** Returns the instant at which a running stopwatch would have shown zero, or null when it is stopped. */
export function getStopwatchOriginMs({ stopwatchAccumulatedMs, stopwatchResumedAt }) {
  return stopwatchResumedAt === null ? null : Date.parse(stopwatchResumedAt) - stopwatchAccumulatedMs;
}

export function canSaveStopwatch(timerState) {
  return !isStopwatchRunning(timerState) && timerState.stopwatchAccumulatedMs >= MIN_STOPWATCH_SESSION_SEC * SECOND_MS;
}

/** Runs the stopwatch from nowMs and keeps the time counted so far, which no later clock change can reduce. */
export function resumeStopwatch(timerState, nowMs) {
  return {
    ...timerState,
    stopwatchStartedAt: timerState.stopwatchStartedAt ?? toTimestamp(nowMs),
    stopwatchResumedAt: toTimestamp(nowMs),
    stopwatchAccumulatedMs: getStopwatchMs(timerState, nowMs),
  };
}

export function pauseStopwatch(timerState, nowMs) {
  return { ...timerState, stopwatchResumedAt: null, stopwatchAccumulatedMs: getStopwatchMs(timerState, nowMs) };
}

export function clearStopwatch(timerState) {
  return { ...timerState, stopwatchStartedAt: null, stopwatchResumedAt: null, stopwatchAccumulatedMs: 0 };
}

/** Returns the unsaved lap that follows previousLaps and ends at totalMs. */
export function buildLap({ id, previousLaps, totalMs }) {
  const splitMs = totalMs - (previousLaps.at(-1)?.totalMs ?? 0);
  return { id, sessionId: null, index: previousLaps.length + 1, splitMs, totalMs };
}

/** Returns laps newest first, each with a rank of "fastest", "slowest" or null. The earlier lap wins a tie. */
export function rankLaps(laps) {
  const sortedLaps = [...laps].sort((first, second) => first.index - second.index);
  const splits = sortedLaps.map((lap) => lap.splitMs);
  const fastestIndex = splits.indexOf(Math.min(...splits));
  const slowestIndex = splits.indexOf(Math.max(...splits));
  const ranksByIndex = fastestIndex === slowestIndex ? {} : { [fastestIndex]: "fastest", [slowestIndex]: "slowest" };
  return sortedLaps.map((lap, index) => ({ ...lap, rank: ranksByIndex[index] ?? null })).reverse();
}
