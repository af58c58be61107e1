import { deleteRow, selectRow, upsertCollections, upsertRows } from "@/db/rows.queries";
import { deleteSubtasks, selectSubtasks, updateSubtaskDone } from "@/db/subtasks.queries";
import { categoriesTable, subtasksTable, tasksTable } from "@/db/tables";
import { restoreTaskLinks, selectTaskLinks } from "@/db/taskLinks.queries";
import {
  selectHasTasks,
  selectMatchingTaskSummaries,
  selectOpenTaskSummaries,
  selectTaskSummary,
} from "@/db/tasks.queries";
import { applyTaskChanges, buildNewTask, compareTasks, listChangedSubtasks } from "@/domain/tasks";
import { toTimestamp } from "@/domain/time";
import { findOrCreateCategories } from "./categories.service";
import { commitChange, commitScopedChange } from "./changes.service";

/** Deleting a task also unlinks the rows of these topics. */
export const DELETE_TOPICS = ["tasks", "sessions", "alarms", "notes", "timer"];

export async function listOpenTasks(context) {
  const tasks = await selectOpenTaskSummaries(context.db);
  return tasks.sort(compareTasks);
}

/** Returns the list rows that match { searchText, categoryId, priority, isCompleted, limit }, open tasks first. */
export function searchTasks(context, params) {
  return selectMatchingTaskSummaries(context.db, params);
}

export function hasAnyTask(context) {
  return selectHasTasks(context.db);
}

/** Returns the list row of an open or completed task, or null. */
export async function getTaskSummary(context, { taskId }) {
  return taskId === null ? null : selectTaskSummary(context.db, taskId);
}

/** Returns a task with its subtasks and loggedSec, or null. */
export async function getTaskDetail({ db }, { taskId }) {
  const [task, summary, subtasks] = await Promise.all([
    selectRow(db, tasksTable, taskId),
    selectTaskSummary(db, taskId),
    selectSubtasks(db, taskId),
  ]);
  return task && { ...task, loggedSec: summary.loggedSec, subtasks };
}

/**
 * Updates the task with this id, or creates it, so saving one draft twice stores one task. subtasks, if given, is the
 * whole list as [{ id, title, done }]. categoryName, if given, replaces categoryId and may name a new category.
 */
export function saveTask(context, { id, subtasks, categoryName, ...fields }) {
  const topics = categoryName ? ["tasks", "categories"] : ["tasks"];

  return commitScopedChange(context, topics, async (tx) => {
    const nowMs = Date.now();
    const storedTask = await selectRow(tx, tasksTable, id);
    const storedSubtasks = storedTask ? await selectSubtasks(tx, id) : [];
    const task = storedTask ? applyTaskChanges(storedTask, fields, nowMs) : buildNewTask({ ...fields, id, nowMs });
    const categoryId = categoryName
      ? (await findOrCreateCategories(context, tx, [categoryName])).get(categoryName)
      : await resolveCategoryId(tx, task.categoryId);

    await upsertRows(tx, tasksTable, [{ ...task, categoryId }]);
    if (subtasks) await replaceSubtasks(tx, { taskId: id, drafts: subtasks, storedSubtasks, nowMs });
    return { savedTask: await selectTaskSummary(tx, id) };
  });
}

/** Does nothing for a task that has been deleted. */
export function updateTask(context, taskId, changes) {
  return commitChange(context, ["tasks"], async (tx) => {
    const task = await selectRow(tx, tasksTable, taskId);
    if (task) await upsertRows(tx, tasksTable, [applyTaskChanges(task, changes, Date.now())]);
  });
}

export function setTaskEstimate(context, taskId, estimateMin) {
  return updateTask(context, taskId, { estimateMin });
}

export function setSubtaskDone(context, id, done) {
  return commitChange(context, ["tasks"], (tx) =>
    updateSubtaskDone(tx, { id, done, updatedAt: toTimestamp(Date.now()) }),
  );
}

/** Returns the parameter of restoreTask. */
export function deleteTask(context, taskId) {
  return commitChange(context, DELETE_TOPICS, async (tx) => {
    const deletion = {
      task: await selectRow(tx, tasksTable, taskId),
      subtasks: await selectSubtasks(tx, taskId),
      links: await selectTaskLinks(tx, taskId),
    };
    await deleteRow(tx, tasksTable, taskId);
    return deletion;
  });
}

export async function restoreTask(context, { task, subtasks, links }) {
  if (task === null) return;

  await commitChange(context, DELETE_TOPICS, async (tx) => {
    const categoryId = await resolveCategoryId(tx, task.categoryId);
    await upsertCollections(tx, { tasks: [{ ...task, categoryId }], subtasks });
    await restoreTaskLinks(tx, task.id, links);
  });
}

/** Returns null for a category that was deleted while a draft or an Undo held its id. */
async function resolveCategoryId(tx, categoryId) {
  return categoryId !== null && (await selectRow(tx, categoriesTable, categoryId)) ? categoryId : null;
}

async function replaceSubtasks(tx, { taskId, drafts, storedSubtasks, nowMs }) {
  const removedIds = storedSubtasks.map(({ id }) => id).filter((id) => !drafts.some((draft) => draft.id === id));
  await deleteSubtasks(tx, removedIds);
  await upsertRows(tx, subtasksTable, listChangedSubtasks({ taskId, drafts, storedSubtasks, nowMs }));
}
