import { getElapsedSeconds, getPhaseStatus, hasSavableTime, isPhaseExpired } from "./pomodoro";
import { sessionSchema } from "./schemas";
import { getStopwatchSeconds, MIN_STOPWATCH_SESSION_SEC } from "./stopwatch";
import { SECOND_MS, toLocalDate, toTimestamp } from "./time";
import { parseEntity, ValidationError } from "./validation";

/** Returns the session for a phase that has expired or is interrupted at nowMs, or null if it has no time to save. */
export function buildFocusSession(timerState, nowMs) {
  if (!hasSavableTime(timerState, nowMs)) return null;

  const durationSec = getElapsedSeconds(timerState, nowMs);
  const startedAtMs = Date.parse(timerState.phaseStartedAt);
  const isPaused = getPhaseStatus(timerState) === "paused";
  return buildTimedSession({
    id: timerState.sessionId,
    taskId: timerState.taskId,
    kind: "pomodoro",
    completed: isPhaseExpired(timerState, nowMs),
    durationSec,
    startedAtMs,
    // A phase can stay paused for days, which must not extend its session.
    endedAtMs: isPaused ? startedAtMs + durationSec * SECOND_MS : Date.parse(timerState.phaseEndsAt),
    nowMs,
  });
}

/** Returns the session for the first durationSec of the stopwatch's time. */
export function buildStopwatchSession(timerState, { id, taskId, durationSec, nowMs }) {
  const elapsedSec = getStopwatchSeconds(timerState, nowMs);
  if (durationSec < MIN_STOPWATCH_SESSION_SEC || durationSec > elapsedSec) {
    throw new ValidationError(
      `durationSec must be between ${MIN_STOPWATCH_SESSION_SEC} and ${elapsedSec}, received ${durationSec}`,
      { field: "durationSec", messageKey: "timer.save.invalidDuration" },
    );
  }

  const startedAtMs = Date.parse(timerState.stopwatchStartedAt);
  return buildTimedSession({
    id,
    taskId,
    kind: "stopwatch",
    completed: true,
    durationSec,
    startedAtMs,
    endedAtMs: startedAtMs + durationSec * SECOND_MS,
    nowMs,
  });
}

function buildTimedSession({ startedAtMs, endedAtMs, nowMs, ...fields }) {
  const boundedEndMs = Math.min(endedAtMs, nowMs);
  // After the clock was set back, startedAtMs can be later than durationSec allows.
  const boundedStartMs = Math.min(startedAtMs, boundedEndMs - fields.durationSec * SECOND_MS);
  return parseEntity(sessionSchema, {
    ...fields,
    startedAt: toTimestamp(boundedStartMs),
    endedAt: toTimestamp(boundedEndMs),
    localDate: toLocalDate(boundedStartMs),
    updatedAt: toTimestamp(nowMs),
  });
}
