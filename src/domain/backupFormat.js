import {
  alarmSchema,
  calendarEventSchema,
  categorySchema,
  lapSchema,
  noteSchema,
  sessionSchema,
  subtaskSchema,
  taskSchema,
  todoSchema,
} from "./schemas";

export const BACKUP_FORMAT = "study-planner-backup";
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 100;
export const MEGABYTE = 1_000_000;

const TASK_REFERENCE = { field: "taskId", collection: "tasks" };

/**
 * The collections of a backup in file order, which puts a referenced collection before those that refer to it.
 * A row cannot exist without its parent, and outlives the target of its link. An optional collection is omitted
 * when it is empty.
 */
export const BACKUP_COLLECTIONS = [
  { key: "categories", schema: categorySchema },
  { key: "tasks", schema: taskSchema, link: { field: "categoryId", collection: "categories" } },
  { key: "subtasks", schema: subtaskSchema, parent: TASK_REFERENCE },
  { key: "sessions", schema: sessionSchema, link: TASK_REFERENCE },
  { key: "laps", schema: lapSchema, parent: { field: "sessionId", collection: "sessions" } },
  { key: "alarms", schema: alarmSchema, link: TASK_REFERENCE },
  { key: "notes", schema: noteSchema, link: TASK_REFERENCE },
  { key: "todos", schema: todoSchema },
  { key: "calendarEvents", schema: calendarEventSchema, link: TASK_REFERENCE, isOptional: true },
];

/**
 * reason is a text key under backup.reasons. details holds the placeholders of that text and, for a fault in one row,
 * its collection and rowNumber, counted from 1.
 */
export class InvalidBackupError extends Error {
  constructor(reason, details = {}) {
    super(`Backup is invalid: ${reason} ${JSON.stringify(details)}`);
    this.name = "InvalidBackupError";
    this.reason = reason;
    this.details = details;
  }
}

/** Returns the number of rows in { tasks, subtasks, ... }. */
export function countRows(collections) {
  return Object.values(collections).reduce((total, rows) => total + rows.length, 0);
}
