import { replaceTitleInNotes, toTaskTitle } from "./taskFields";

/**
 * Compares the events of a file with the records of earlier imports. A record is the event as last imported, with the
 * current state of its task: { id, title, dueAt, taskId, taskTitle, taskDueAt, taskStatus }.
 *
 * Returns one item for each event: { event, record, status, section, isCheckedByDefault }. status is one of:
 * - new: never imported
 * - skipped: the student unchecked it or deleted its task
 * - moved, renamed: only the calendar changed that field
 * - conflict: the calendar and the student both moved the deadline
 * - unchanged: its task needs no update
 */
export function buildImportItems(events, records, nowMs) {
  const recordsById = new Map(records.map((record) => [record.id, record]));

  return events.map((event) => {
    const record = recordsById.get(event.id) ?? null;
    const status = getStatus(event, record);
    const section = getSection(event, status, nowMs);
    const isCheckedByDefault =
      status === "moved" || status === "renamed" || (status === "new" && section === "deadlines");
    return { event, record, status, section, isCheckedByDefault };
  });
}

export function listDefaultCheckedIds(items) {
  return items.filter((item) => item.isCheckedByDefault).map((item) => item.event.id);
}

function getStatus(event, record) {
  if (!record) return "new";
  if (record.taskId === null) return "skipped";
  if (record.taskStatus === "done") return "unchanged";
  if (event.dueAt !== record.dueAt && event.dueAt !== record.taskDueAt) {
    return record.taskDueAt === record.dueAt ? "moved" : "conflict";
  }
  return shouldRenameTask(event, record) ? "renamed" : "unchanged";
}

function shouldRenameTask(event, record) {
  return event.title !== record.title && record.taskTitle === toTaskTitle(record.title);
}

function getSection(event, status, nowMs) {
  if (status === "unchanged") return "imported";
  if (status !== "new" && status !== "skipped") return "changed";
  if (Date.parse(event.dueAt) < nowMs) return "past";
  return event.isDeadline ? "deadlines" : "other";
}

/** Returns true when checking item updates a task instead of adding one. */
export function hasTask(item) {
  return Boolean(item.record?.taskId);
}

/** Returns the fields of task that a checked item changes. */
export function getTaskChanges({ event, record }, task) {
  return {
    ...(event.dueAt !== record.dueAt && { dueAt: event.dueAt }),
    ...(shouldRenameTask(event, record) && {
      title: toTaskTitle(event.title),
      notes: replaceTitleInNotes(task.notes, record.title, event.title),
    }),
  };
}

/**
 * Returns true when an item that is left unchecked must still be recorded, so that the next import does not check it
 * or report its change again. An unresolved conflict keeps its old record and stays visible.
 */
export function shouldRecordUnchecked(item) {
  return item.isCheckedByDefault || (item.status === "unchanged" && item.record.taskStatus === "open");
}
