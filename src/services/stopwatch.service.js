import { selectSingleton, updateSingleton, upsertRows } from "@/db/rows.queries";
import { lapsTable, sessionsTable, timerStateTable } from "@/db/tables";
import { assignUnsavedLaps, deleteUnsavedLaps, selectUnsavedLaps } from "@/db/timer.queries";
import { pausePhase } from "@/domain/pomodoroTransitions";
import {
  buildLap,
  clearStopwatch,
  getStopwatchMs,
  isStopwatchRunning,
  MAX_LAP_COUNT,
  pauseStopwatch,
  resumeStopwatch,
} from "@/domain/stopwatch";
import { buildStopwatchSession } from "@/domain/timerSessions";
import { commitChange } from "./changes.service";
import { commitTransition } from "./timer.service";

export function listStopwatchLaps(context) {
  return selectUnsavedLaps(context.db);
}

/** Pauses a running Pomodoro phase, which would count the same minutes. */
export function startStopwatch(context) {
  return commitTransition(context, (previousState, input) => {
    const { timerState, session } = pausePhase(previousState, input);
    return { timerState: resumeStopwatch(timerState, input.nowMs), session };
  });
}

export function stopStopwatch(context) {
  const nowMs = Date.now();
  return commitChange(context, ["stopwatch"], async (tx) => {
    const timerState = await selectSingleton(tx, timerStateTable);
    await updateSingleton(tx, timerStateTable, pauseStopwatch(timerState, nowMs));
  });
}

/** Does nothing when the stopwatch is stopped or has MAX_LAP_COUNT laps. */
export function recordLap(context) {
  const nowMs = Date.now();
  return commitChange(context, ["stopwatch"], async (tx) => {
    const timerState = await selectSingleton(tx, timerStateTable);
    const previousLaps = await selectUnsavedLaps(tx);
    if (!isStopwatchRunning(timerState) || previousLaps.length >= MAX_LAP_COUNT) return;

    const totalMs = getStopwatchMs(timerState, nowMs);
    await upsertRows(tx, lapsTable, [buildLap({ id: context.platform.createId(), previousLaps, totalMs })]);
    // Storing the time counted so far keeps the next split from going negative if the clock is set back.
    await updateSingleton(tx, timerStateTable, resumeStopwatch(timerState, nowMs));
  });
}

export function resetStopwatch(context) {
  return commitChange(context, ["stopwatch"], async (tx) => {
    const timerState = await selectSingleton(tx, timerStateTable);
    await deleteUnsavedLaps(tx);
    await updateSingleton(tx, timerStateTable, clearStopwatch(timerState));
  });
}

/** Stores durationSec of the stopwatch's time with its laps, resets the stopwatch and resolves to the session. */
export function saveStopwatchSession(context, { taskId, durationSec }) {
  return commitChange(context, ["stopwatch", "sessions"], async (tx) => {
    const timerState = await selectSingleton(tx, timerStateTable);
    const id = context.platform.createId();
    const session = buildStopwatchSession(timerState, { id, taskId, durationSec, nowMs: Date.now() });
    await upsertRows(tx, sessionsTable, [session]);
    await assignUnsavedLaps(tx, id);
    await updateSingleton(tx, timerStateTable, clearStopwatch(timerState));
    return session;
  });
}
