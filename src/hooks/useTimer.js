import { useAction } from "./useAction";
import { useAppStore } from "./useApp";

export function useTimerState() {
  return useAppStore("timer", (state) => state.timerState);
}

/**
 * One useAction for all the controls of a timer. runControl(serviceFunction, ...args) resolves to true on success,
 * after which the Timer tab reports the session that the control saved, if any.
 */
export function useTimerControl() {
  const { run, errorMessage } = useAction(callTimerService);
  const setSavedSession = useAppStore("timer", (state) => state.setSavedSession);

  async function runControl(serviceFunction, ...args) {
    const { isSuccess, value } = await run(serviceFunction, ...args);
    if (isSuccess) setSavedSession(value?.session ?? null);
    return isSuccess;
  }

  return { runControl, errorMessage };
}

function callTimerService(context, serviceFunction, ...args) {
  return serviceFunction(context, ...args);
}
