import { shallow } from "zustand/vanilla/shallow";
import { getTaskSummary } from "@/services/tasks.service";
import { getTimerState } from "@/services/timer.service";
import { createDataStore } from "./createDataStore";

const TOPICS = ["timer", "stopwatch", "tasks", "sessions"];

/** Holds the stored timerState, which keeps its identity until it changes, and its linkedTask, open or completed. */
export async function createTimerStore(context) {
  const store = await createDataStore(context, TOPICS, async (previousState) => {
    const timerState = await getTimerState(context);
    return {
      timerState: shallow(timerState, previousState?.timerState) ? previousState.timerState : timerState,
      linkedTask: await getTaskSummary(context, { taskId: timerState.taskId }),
    };
  });

  store.setState({
    /** The session that the Timer tab reports as just saved. */
    savedSession: null,
    setSavedSession: (savedSession) => store.setState({ savedSession }),
    /** The last timerState for which reconcileTimer failed. */
    unreconciledState: null,
    setUnreconciledState: (unreconciledState) => store.setState({ unreconciledState }),
  });
  return store;
}
