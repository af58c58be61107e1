import * as v from "valibot";
import { PRIORITIES, subtaskSchema, taskSchema } from "./schemas";
import { toTimestamp } from "./time";
import { parseEntity } from "./validation";

/** Wrapped in an object, so that a ValidationError's field has the form "subtasks.2.title". */
const subtaskListSchema = v.object({ subtasks: v.array(subtaskSchema) });

/** The fields that the student edits, with their values in a new task. */
export const DEFAULT_TASK_FIELDS = {
  title: "",
  notes: "",
  priority: "medium",
  categoryId: null,
  dueAt: null,
  reminderOffsetMin: null,
  estimateMin: null,
  repeatRule: null,
  repeatDays: 0,
};

/** Returns an open task with defaults for the omitted fields, or throws a ValidationError. */
export function buildNewTask({ nowMs, ...fields }) {
  const now = toTimestamp(nowMs);
  return applyTaskChanges({ ...DEFAULT_TASK_FIELDS, status: "open", createdAt: now, updatedAt: now }, fields, nowMs);
}

/**
 * Returns task with changes applied, or throws a ValidationError. updatedAt moves only if a value differs, because a
 * backup merge compares it. A new repeatRule or dueAt restarts the series.
 */
export function applyTaskChanges(task, changes, nowMs) {
  const nextTask = parseEntity(taskSchema, { ...task, ...changes });
  const isChanged = (field) => nextTask[field] !== task[field];

  if (Object.keys(nextTask).some(isChanged)) nextTask.updatedAt = toTimestamp(nowMs);
  if (isChanged("repeatRule") || isChanged("dueAt")) {
    nextTask.repeatAnchorAt = nextTask.repeatRule === null ? null : nextTask.dueAt;
  }
  return nextTask;
}

/** A reminder and a repeat both count from the due date, so fields that have no dueAt lose them. */
export function clearUndatedFields(fields) {
  return fields.dueAt === null ? { ...fields, reminderOffsetMin: null, repeatRule: null, repeatDays: 0 } : fields;
}

/**
 * Converts drafts, the ordered [{ id, title, done }] of a task, to entities and returns those that differ from
 * storedSubtasks. An unchanged subtask thus keeps its updatedAt, which a backup merge compares.
 */
export function listChangedSubtasks({ taskId, drafts, storedSubtasks, nowMs }) {
  const updatedAt = toTimestamp(nowMs);
  const { subtasks } = parseEntity(subtaskListSchema, {
    subtasks: drafts.map((draft, position) => ({ ...draft, taskId, position, updatedAt })),
  });

  return subtasks.filter((subtask) => {
    const storedSubtask = storedSubtasks.find(({ id }) => id === subtask.id);
    return ["title", "done", "position"].some((field) => subtask[field] !== storedSubtask?.[field]);
  });
}

/** Returns the dueAt of a date that has no time: 23:59 local time. */
export function toDateOnlyDueAt(instant) {
  return toTimestamp(new Date(instant).setHours(23, 59, 0, 0));
}

export function isPastDue(dueAt, nowMs) {
  return dueAt !== null && Date.parse(dueAt) <= nowMs;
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
