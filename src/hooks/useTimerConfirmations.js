import { getElapsedSeconds } from "@/domain/pomodoro";
import { toWholeMinutes } from "@/domain/time";
import { getRunningMode } from "@/domain/timerClock";
import { useAppStore } from "./useApp";
import { useLocale } from "./useLocale";
import { useTimerState } from "./useTimer";

/** The questions asked before a timer is interrupted. Each resolves to true, without asking, if nothing would be. */
export function useTimerConfirmations() {
  const { t, formatMinutes } = useLocale();
  const timerState = useTimerState();
  const taskTitle = useAppStore("timer", (state) => state.linkedTask?.title);
  const requestConfirmation = useAppStore("overlays", (state) => state.requestConfirmation);

  /** mode is the timer that has to pause so that the other can start. */
  async function confirmPause(mode) {
    if (getRunningMode(timerState) !== mode) return true;

    return requestConfirmation({
      title: t(`timer.pauseOther.${mode}`),
      message: t("timer.pauseOther.message"),
      confirmLabel: t("timer.pauseOther.confirm"),
    });
  }

  /** isInterrupted is a predicate from domain/pomodoroTasks.js. */
  async function confirmTaskSwitch(taskId, isInterrupted) {
    const nowMs = Date.now();
    if (!isInterrupted(timerState, taskId, nowMs)) return true;

    const duration = formatMinutes(toWholeMinutes(getElapsedSeconds(timerState, nowMs)));
    return requestConfirmation({
      title: t("timer.switchTask.title"),
      message: taskTitle
        ? t("timer.switchTask.message", { duration, title: taskTitle })
        : t("timer.switchTask.messageWithoutTask", { duration }),
      confirmLabel: t("timer.switchTask.confirm"),
    });
  }

  return { confirmPause, confirmTaskSwitch };
}
