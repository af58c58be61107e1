import {
  getNextPhase,
  getPhaseMinutes,
  getPhaseStatus,
  getRemainingSeconds,
  isFirstPhase,
  isPhaseExpired,
} from "./pomodoro";
import { pauseStopwatch } from "./stopwatch";
import { SECOND_MS, toTimestamp } from "./time";
import { buildFocusSession } from "./timerSessions";

// A transition takes (timerState, input) and returns { timerState, session }, where session is the study session to
// store with the new state, or null. input is { settings, nowMs, newSessionId }.

const IDLE_FIELDS = {
  phaseEndsAt: null,
  pausedRemainingSec: null,
  sessionId: null,
  phaseStartedAt: null,
  phaseLengthSec: null,
};

/** Returns the result of a transition with changes applied to its timerState. */
export function mergeState({ timerState, session }, changes) {
  return { timerState: { ...timerState, ...changes }, session };
}

/** Starts an idle phase or resumes a paused one. It pauses the stopwatch, which would count the same minutes. */
export function startPhase(timerState, input) {
  const status = getPhaseStatus(timerState);
  if (status === "running") return { timerState, session: null };

  const runningState = status === "idle" ? beginPhase(timerState, input) : resumePhase(timerState, input);
  const isNewCycle = status === "idle" && isFirstPhase(timerState);
  return {
    timerState: { ...pauseStopwatch(runningState, input.nowMs), hasCycleInteraction: !isNewCycle },
    session: null,
  };
}

export function pausePhase(timerState, input) {
  if (getPhaseStatus(timerState) !== "running") return { timerState, session: null };
  if (isPhaseExpired(timerState, input.nowMs)) return skipPhase(timerState, input);

  const pausedRemainingSec = getRemainingSeconds(timerState, input.nowMs);
  return {
    timerState: { ...timerState, phaseEndsAt: null, pausedRemainingSec, hasCycleInteraction: true },
    session: null,
  };
}

/** Ends the phase and leaves the next one idle. An expired focus phase is still saved as completed. */
export function skipPhase(timerState, input) {
  return mergeState(stopPhase(timerState, input), getNextPhase(timerState, input.settings));
}

/** Returns a started phase to idle, and an idle phase to the start of the cycle. */
export function resetPhase(timerState, input) {
  if (isPhaseExpired(timerState, input.nowMs)) return skipPhase(timerState, input);
  if (getPhaseStatus(timerState) !== "idle") return stopPhase(timerState, input);
  return { timerState: { ...timerState, phase: "focus", round: 1 }, session: null };
}

/** Makes the current phase idle and saves the focus time spent in it. */
export function stopPhase(timerState, { nowMs }) {
  return {
    timerState: { ...timerState, ...IDLE_FIELDS, hasCycleInteraction: true },
    session: buildFocusSession(timerState, nowMs),
  };
}

/** Saves an expired phase and moves to the next one. input also has hasEndedInForeground. */
export function completeExpiredPhase(timerState, input) {
  const { settings, nowMs, hasEndedInForeground } = input;
  const isCycleEnd = timerState.phase === "longBreak";
  // A timer left on the desk stops after one cycle instead of logging sessions all night.
  const isUnattended = isCycleEnd && !timerState.hasCycleInteraction;
  const shouldAutoStart = settings.autoStartNext && hasEndedInForeground && !isUnattended;
  const idleState = {
    ...timerState,
    ...IDLE_FIELDS,
    ...getNextPhase(timerState, settings),
    hasCycleInteraction: timerState.hasCycleInteraction && !isCycleEnd,
    // The notification of a phase that ended in the background has to lead to the Pomodoro.
    mode: hasEndedInForeground ? timerState.mode : "pomodoro",
  };

  return {
    timerState: shouldAutoStart ? beginPhase(idleState, input) : idleState,
    session: buildFocusSession(timerState, nowMs),
  };
}

function beginPhase(timerState, { settings, nowMs, newSessionId }) {
  const phaseLengthSec = getPhaseMinutes(timerState.phase, settings) * 60;
  return {
    ...timerState,
    sessionId: newSessionId,
    phaseLengthSec,
    phaseStartedAt: toTimestamp(nowMs),
    phaseEndsAt: toTimestamp(nowMs + phaseLengthSec * SECOND_MS),
  };
}

function resumePhase(timerState, { nowMs }) {
  const phaseEndsAt = toTimestamp(nowMs + timerState.pausedRemainingSec * SECOND_MS);
  return { ...timerState, phaseEndsAt, pausedRemainingSec: null };
}
