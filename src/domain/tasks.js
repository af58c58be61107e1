import { PRIORITIES, taskSchema } from "./schemas";
import { toTimestamp } from "./time";
import { parseEntity } from "./validation";

/** Returns an open task with defaults for the omitted fields, or throws a ValidationError. */
export function buildNewTask({ nowMs, ...fields }) {
  const now = toTimestamp(nowMs);
  return parseEntity(taskSchema, {
    notes: "",
    priority: "medium",
    ...fields,
    status: "open",
    completedAt: null,
    hasSuccessor: false,
    createdAt: now,
    updatedAt: now,
  });
}

/** Orders by dueAt with undated tasks last, then by descending priority, then by creation. */
export function compareTasks(first, second) {
  return (
    compareTimestamps(first.dueAt, second.dueAt) ||
    PRIORITIES.indexOf(second.priority) - PRIORITIES.indexOf(first.priority) ||
    compareTimestamps(first.createdAt, second.createdAt)
  );
}

function compareTimestamps(first, second) {
  if (first === second) return 0;
  if (first === null) return 1;
  if (second === null) return -1;
  return first < second ? -1 : 1;
}
