import { selectSingleton, updateSingleton, upsertRows } from "@/db/rows.queries";
import { sessionsTable, settingsTable, timerStateTable } from "@/db/tables";
import { isPhaseExpired } from "@/domain/pomodoro";
import { changeLinkedTask, focusOnTask } from "@/domain/pomodoroTasks";
import { completeExpiredPhase, pausePhase, resetPhase, skipPhase, startPhase } from "@/domain/pomodoroTransitions";
import { correctClockRollback } from "@/domain/timerClock";
import { publishChange } from "./changes.service";

export function getTimerState(context) {
  return selectSingleton(context.db, timerStateTable);
}

export function setTimerMode(context, mode) {
  return commitTransition(context, (timerState) => ({ timerState: { ...timerState, mode }, session: null }));
}

export function startPomodoro(context) {
  return commitTransition(context, startPhase);
}

export function pausePomodoro(context) {
  return commitTransition(context, pausePhase);
}

export function skipPomodoroPhase(context) {
  return commitTransition(context, skipPhase);
}

export function resetPomodoro(context) {
  return commitTransition(context, resetPhase);
}

export function linkTimerTask(context, taskId) {
  return commitTransition(context, (timerState, input) => changeLinkedTask(timerState, { ...input, taskId }));
}

export function startTaskFocus(context, taskId) {
  return commitTransition(context, (timerState, input) => focusOnTask(timerState, { ...input, taskId }));
}

/**
 * Brings the stored timer up to date with the clock. The app has been in the foreground from foregroundSinceMs until
 * now. It is safe to call at any time: only the call that completes a phase has hasPhaseEnded in its result.
 */
export function reconcileTimer(context, { foregroundSinceMs }) {
  return commitTransition(context, (timerState, input) => {
    if (!isPhaseExpired(timerState, input.nowMs)) {
      return { timerState: correctClockRollback(timerState, input.nowMs), session: null };
    }

    const hasEndedInForeground = foregroundSinceMs < Date.parse(timerState.phaseEndsAt);
    return {
      ...completeExpiredPhase(timerState, { ...input, hasEndedInForeground }),
      hasPhaseEnded: true,
      hasEndedInForeground,
    };
  });
}

/**
 * Applies a transition (see domain/pomodoroTransitions.js) and resolves to its result. The state is read, and written
 * with its session, in one transaction, so concurrent calls cannot save a phase twice. It publishes by itself instead
 * of through commitChange, because its topics depend on the result.
 */
export async function commitTransition(context, transition) {
  const { result, topics } = await context.db.runTransaction(async (tx) => {
    const timerState = await selectSingleton(tx, timerStateTable);
    const settings = await selectSingleton(tx, settingsTable);
    const next = transition(timerState, { settings, nowMs: Date.now(), newSessionId: context.platform.createId() });
    if (next.timerState === timerState) return { result: next, topics: [] };

    await updateSingleton(tx, timerStateTable, next.timerState);
    if (next.session) await upsertRows(tx, sessionsTable, [next.session]);
    return { result: next, topics: next.session ? ["timer", "sessions"] : ["timer"] };
  });
  await publishChange(context, topics);
  return result;
}
