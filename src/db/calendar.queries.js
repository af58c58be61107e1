import { selectRows } from "./rows.queries";
import { tasksTable } from "./tables";

/** Returns the calendar_events rows that have one of eventIds, each with the current state of its task. */
export function selectImportRecords(db, eventIds) {
  return db.getAll(
    `SELECT events.id, events.title, events.due_at AS dueAt, events.task_id AS taskId,
       tasks.title AS taskTitle, tasks.due_at AS taskDueAt, tasks.status AS taskStatus
     FROM calendar_events AS events LEFT JOIN tasks ON tasks.id = events.task_id
     WHERE events.id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(eventIds)],
  );
}

export function selectTasksByIds(db, taskIds) {
  return selectRows(db, tasksTable, "WHERE id IN (SELECT value FROM json_each(?))", [JSON.stringify(taskIds)]);
}
