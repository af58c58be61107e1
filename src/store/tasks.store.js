import { compareTasks } from "@/domain/tasks";
import { hasAnyTask, listOpenTasks } from "@/services/tasks.service";
import { createDataStore } from "./createDataStore";
import { reuseUnchangedRows } from "./reuseUnchangedRows";

/** hasTasks also counts completed tasks, which the store does not hold. */
export function createTasksStore(context) {
  return createDataStore(context, ["tasks", "sessions"], async (previousState, scope) => {
    const openTasks =
      scope?.savedTask && previousState.loadError === null
        ? mergeSavedTask(previousState.openTasks, scope.savedTask)
        : reuseUnchangedRows(previousState?.openTasks ?? [], await listOpenTasks(context));
    return { openTasks, hasTasks: openTasks.length > 0 || (await hasAnyTask(context)) };
  });
}

/** Needs no query, so the saved task's row renders in the frame in which its editor closes. */
function mergeSavedTask(openTasks, savedTask) {
  const otherTasks = openTasks.filter(({ id }) => id !== savedTask.id);
  return savedTask.status === "open" ? [...otherTasks, savedTask].sort(compareTasks) : otherTasks;
}
