import { deleteRow, selectRow, upsertCollections, upsertRows } from "@/db/rows.queries";
import { selectSubtasks } from "@/db/subtasks.queries";
import { tasksTable } from "@/db/tables";
import { buildSuccessor, needsSuccessor } from "@/domain/repeats";
import { applyTaskChanges } from "@/domain/tasks";
import { toTimestamp } from "@/domain/time";
import { commitChange } from "./changes.service";
import { DELETE_TOPICS, updateTask } from "./tasks.service";

const OPEN_FIELDS = { status: "open", completedAt: null };

/** Completes an open task. Returns the next occurrence if it created one, and otherwise null. */
export function completeTask(context, taskId) {
  return commitChange(context, ["tasks"], async (tx) => {
    const nowMs = Date.now();
    const task = await selectRow(tx, tasksTable, taskId);
    if (task?.status !== "open") return null;

    const successor = needsSuccessor(task) ? await insertSuccessor(context, tx, task, nowMs) : null;
    const changes = {
      status: "done",
      completedAt: toTimestamp(nowMs),
      hasSuccessor: task.hasSuccessor || successor !== null,
    };
    await upsertRows(tx, tasksTable, [applyTaskChanges(task, changes, nowMs)]);
    return successor;
  });
}

/** The next occurrence of a repeating task stays, because the student may have worked on it since. */
export function reopenTask(context, taskId) {
  return updateTask(context, taskId, OPEN_FIELDS);
}

/** Reverses completeTask. successor is the value that it returned. */
export function undoCompletion(context, taskId, successor) {
  return commitChange(context, DELETE_TOPICS, async (tx) => {
    const task = await selectRow(tx, tasksTable, taskId);
    if (task === null) return;

    const changes = { ...OPEN_FIELDS, hasSuccessor: task.hasSuccessor && successor === null };
    await upsertRows(tx, tasksTable, [applyTaskChanges(task, changes, Date.now())]);
    if (successor) await deleteRow(tx, tasksTable, successor.id);
  });
}

async function insertSuccessor(context, tx, task, nowMs) {
  const subtasks = await selectSubtasks(tx, task.id);
  const successor = buildSuccessor({ task, subtasks, createId: context.platform.createId, nowMs });
  await upsertCollections(tx, { tasks: [successor.task], subtasks: successor.subtasks });
  return successor.task;
}
