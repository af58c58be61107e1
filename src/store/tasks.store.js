import { compareTasks } from "@/domain/tasks";
import { getTaskSummary, hasAnyTask, listOpenTasks } from "@/services/tasks.service";
import { createDataStore } from "./createDataStore";
import { reuseUnchangedRows } from "./reuseUnchangedRows";

/** hasTasks also counts completed tasks, which the store does not hold. */
export function createTasksStore(context) {
  return createDataStore(context, ["tasks", "sessions"], async (previousState, scope) => {
    const openTasks =
      scope?.taskId && previousState.loadError === null
        ? await reloadTask(context, previousState.openTasks, scope.taskId)
        : reuseUnchangedRows(previousState?.openTasks ?? [], await listOpenTasks(context));
    return { openTasks, hasTasks: openTasks.length > 0 || (await hasAnyTask(context)) };
  });
}

/** Reads one row instead of every open task, so a saved task appears as fast in a long list as in a short one. */
async function reloadTask(context, openTasks, taskId) {
  const task = await getTaskSummary(context, { taskId });
  const otherTasks = openTasks.filter(({ id }) => id !== taskId);
  return task?.status === "open" ? [...otherTasks, task].sort(compareTasks) : otherTasks;
}
