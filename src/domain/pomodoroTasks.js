import { getPhaseStatus, hasSavableTime, isPhaseExpired } from "./pomodoro";
import { mergeState, skipPhase, startPhase, stopPhase } from "./pomodoroTransitions";

// The transitions that change the linked task. Their input also has taskId.

/** Returns true when focusOnTask would end a focus phase early and save its minutes. */
export function isInterruptedByFocus(timerState, taskId, nowMs) {
  return timerState.taskId !== taskId && hasSavableTime(timerState, nowMs) && !isPhaseExpired(timerState, nowMs);
}

/** The same for changeLinkedTask. Linking a phase that has no task only names what the student has been working on. */
export function isInterruptedByLink(timerState, taskId, nowMs) {
  return timerState.taskId !== null && isInterruptedByFocus(timerState, taskId, nowMs);
}

/** Leaves a focus phase running on taskId. It continues that task's own phase, and ends any other phase. */
export function focusOnTask(timerState, input) {
  const { timerState: nextState, session } = endOtherFocus(timerState, input);
  const focusState = nextState.phase === "focus" ? nextState : skipPhase(nextState, input).timerState;
  return { ...startPhase({ ...focusState, mode: "pomodoro", taskId: input.taskId }, input), session };
}

/** Links taskId, which may be null. Minutes spent on the previous task are saved to it, and the phase starts over. */
export function changeLinkedTask(timerState, input) {
  const { taskId, nowMs } = input;
  if (isPhaseExpired(timerState, nowMs)) return mergeState(skipPhase(timerState, input), { taskId });
  if (!isInterruptedByLink(timerState, taskId, nowMs)) {
    return { timerState: { ...timerState, taskId, hasCycleInteraction: true }, session: null };
  }
  if (getPhaseStatus(timerState) === "running") return focusOnTask(timerState, input);
  return mergeState(stopPhase(timerState, input), { taskId });
}

function endOtherFocus(timerState, input) {
  if (isPhaseExpired(timerState, input.nowMs)) return skipPhase(timerState, input);
  if (timerState.taskId !== input.taskId) return stopPhase(timerState, input);
  return { timerState, session: null };
}
