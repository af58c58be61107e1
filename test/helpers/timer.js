import { getPhaseStatus } from "@/domain/pomodoro";
import { getTimerState, reconcileTimer } from "@/services/timer.service";

/** Moves the wall clock, backwards for a negative durationSec, without running any timeout. */
export function shiftClock(durationSec) {
  jest.setSystemTime(Date.now() + Math.round(durationSec * 1000));
}

/** Reconciles the timer as the app does at start and on returning to the foreground. */
export function reconcileOnResume(context) {
  return reconcileTimer(context, { foregroundSinceMs: Date.now() });
}

/** Runs the current phase to its end with the app in the foreground. */
export async function finishPhase(context) {
  const foregroundSinceMs = Date.now();
  const { phaseEndsAt } = await getTimerState(context);
  jest.setSystemTime(Date.parse(phaseEndsAt));
  await reconcileTimer(context, { foregroundSinceMs });
}

export async function readPhase(context) {
  const timerState = await getTimerState(context);
  return { phase: timerState.phase, round: timerState.round, status: getPhaseStatus(timerState) };
}
