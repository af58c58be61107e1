import { hasAnyTask, listOpenTasks } from "@/services/tasks.service";
import { createDataStore } from "./createDataStore";
import { reuseUnchangedRows } from "./reuseUnchangedRows";

/** hasTasks also counts completed tasks, which the store does not hold. */
export function createTasksStore(context) {
  return createDataStore(context, ["tasks", "sessions"], async (previousState) => {
    const openTasks = reuseUnchangedRows(previousState?.openTasks ?? [], await listOpenTasks(context));
    return { openTasks, hasTasks: openTasks.length > 0 || (await hasAnyTask(context)) };
  });
}
