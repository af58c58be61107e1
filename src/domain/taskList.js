import { endOfDay } from "date-fns/endOfDay";
import { isPastDue } from "./tasks";
import { toTimestamp } from "./time";

/** A null categoryId or priority matches every task. */
export const DEFAULT_TASK_FILTERS = { categoryId: null, priority: null, isCompleted: false };

export function filterTasks(tasks, { categoryId, priority }) {
  return tasks.filter(
    (task) =>
      (categoryId === null || task.categoryId === categoryId) && (priority === null || task.priority === priority),
  );
}

/** Returns the tasks of each group, in display order. A group keeps the order of tasks. */
export function groupTasksByDueDate(tasks, nowMs) {
  const todayEndsAt = toTimestamp(endOfDay(nowMs));
  const groups = { overdue: [], today: [], upcoming: [], noDate: [], completed: [] };

  for (const task of tasks) {
    if (task.status === "done") groups.completed.push(task);
    else if (task.dueAt === null) groups.noDate.push(task);
    else if (isPastDue(task.dueAt, nowMs)) groups.overdue.push(task);
    else if (task.dueAt <= todayEndsAt) groups.today.push(task);
    else groups.upcoming.push(task);
  }
  return groups;
}

/** Flattens the groups that have tasks into the "header" and "task" items of a virtualized list. */
export function toListItems(groups) {
  return Object.entries(groups)
    .filter(([, tasks]) => tasks.length > 0)
    .flatMap(([group, tasks]) => [
      { type: "header", key: `header:${group}`, group, taskCount: tasks.length },
      ...tasks.map((task, index) => ({
        type: "task",
        key: task.id,
        group,
        task,
        isFirst: index === 0,
        isLast: index === tasks.length - 1,
      })),
    ]);
}
