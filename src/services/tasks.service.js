import { selectRow, upsertRows } from "@/db/rows.queries";
import { tasksTable } from "@/db/tables";
import { selectOpenTaskSummaries, selectTaskSummary } from "@/db/tasks.queries";
import { taskSchema } from "@/domain/schemas";
import { buildNewTask, compareTasks } from "@/domain/tasks";
import { toTimestamp } from "@/domain/time";
import { parseEntity } from "@/domain/validation";
import { commitChange } from "./changes.service";

export async function listOpenTasks(context) {
  const tasks = await selectOpenTaskSummaries(context.db);
  return tasks.sort(compareTasks);
}

/** Returns the list row of an open or completed task, or null. */
export async function getTaskSummary(context, { taskId }) {
  return taskId === null ? null : selectTaskSummary(context.db, taskId);
}

export async function createTask(context, fields) {
  const task = buildNewTask({ ...fields, id: context.platform.createId(), nowMs: Date.now() });
  await commitChange(context, ["tasks"], (tx) => upsertRows(tx, tasksTable, [task]));
  return task;
}

export function setTaskEstimate(context, taskId, estimateMin) {
  return commitChange(context, ["tasks"], async (tx) => {
    const task = await selectRow(tx, tasksTable, taskId);
    const updatedAt = toTimestamp(Date.now());
    await upsertRows(tx, tasksTable, [parseEntity(taskSchema, { ...task, estimateMin, updatedAt })]);
  });
}
