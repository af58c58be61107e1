import { isInterruptedByFocus } from "@/domain/pomodoroTasks";
import { startTaskFocus } from "@/services/timer.service";
import { openTab } from "./navigation";
import { useTimerControl } from "./useTimer";
import { useTimerConfirmations } from "./useTimerConfirmations";

/**
 * startFocus(taskId) runs a focus phase on a task, or on none for null, and opens the Timer tab. It asks first if that
 * interrupts the stopwatch or another task's focus, and resolves to false if the student declines or the write fails.
 */
export function useStartFocus() {
  const { runControl, errorMessage } = useTimerControl();
  const { confirmPause, confirmTaskSwitch } = useTimerConfirmations();

  async function startFocus(taskId) {
    if (!(await confirmPause("stopwatch"))) return false;
    if (!(await confirmTaskSwitch(taskId, isInterruptedByFocus))) return false;

    const isStarted = await runControl(startTaskFocus, taskId);
    if (isStarted) openTab("/timer");
    return isStarted;
  }

  return { startFocus, errorMessage };
}
