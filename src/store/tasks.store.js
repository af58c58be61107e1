import { listOpenTasks } from "@/services/tasks.service";
import { createDataStore } from "./createDataStore";
import { reuseUnchangedRows } from "./reuseUnchangedRows";

export function createTasksStore(context) {
  return createDataStore(context, ["tasks", "sessions"], async (previousState) => ({
    openTasks: reuseUnchangedRows(previousState?.openTasks ?? [], await listOpenTasks(context)),
  }));
}
