import { shallow } from "zustand/vanilla/shallow";
import { getTaskSummary } from "@/services/tasks.service";
import { getTimerState } from "@/services/timer.service";
import { createDataStore } from "./createDataStore";

const TOPICS = ["timer", "stopwatch", "tasks", "sessions"];

/** Holds the stored timerState, its linkedTask (open or completed), and the savedSession that the Timer tab reports. */
export async function createTimerStore(context) {
  const store = await createDataStore(context, TOPICS, async (previousState) => {
    const timerState = await getTimerState(context);
    return {
      timerState: shallow(timerState, previousState?.timerState) ? previousState.timerState : timerState,
      linkedTask: await getTaskSummary(context, { taskId: timerState.taskId }),
    };
  });

  store.setState({ savedSession: null, setSavedSession: (savedSession) => store.setState({ savedSession }) });
  return store;
}
