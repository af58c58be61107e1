/** The SQL expression of each field that a list row needs: no description, and totals read from covering indexes. */
const SUMMARY_FIELDS = Object.entries({
  id: "id",
  title: "title",
  priority: "priority",
  status: "status",
  categoryId: "category_id",
  dueAt: "due_at",
  completedAt: "completed_at",
  estimateMin: "estimate_min",
  repeatRule: "repeat_rule",
  createdAt: "created_at",
  subtaskCount: "(SELECT count(*) FROM subtasks WHERE task_id = tasks.id)",
  doneSubtaskCount: "(SELECT count(*) FROM subtasks WHERE task_id = tasks.id AND done = 1)",
  loggedSec: "(SELECT coalesce(sum(duration_sec), 0) FROM sessions WHERE task_id = tasks.id)",
});

const TASK_SUMMARY_SELECT = `SELECT ${SUMMARY_FIELDS.map(([field, sql]) => `${sql} AS ${field}`)} FROM tasks`;
const TASK_SUMMARY_JSON = `json_object(${SUMMARY_FIELDS.map(([field, sql]) => `'${field}', ${sql}`)})`;

const OPEN_TASK_ORDER = `due_at NULLS LAST,
  CASE priority WHEN 'urgent' THEN 0 WHEN 'high' THEN 1 WHEN 'medium' THEN 2 ELSE 3 END, created_at`;

/** This runs after every task write, so its hundreds of rows leave SQLite as one JSON value instead of cell by cell. */
export async function selectOpenTaskSummaries(db) {
  const { json } = await db.getFirst(
    `SELECT json_group_array(${TASK_SUMMARY_JSON}) AS json FROM tasks WHERE status = 'open'`,
  );
  return JSON.parse(json);
}

/**
 * Returns open tasks in the order of compareTasks, then completed tasks, latest first. isCompleted leaves out the
 * open ones, and a null categoryId or priority matches every task.
 */
export async function selectMatchingTaskSummaries(db, { searchText, categoryId, priority, isCompleted, limit }) {
  const selectByStatus = (status, order, rowLimit) =>
    db.getAll(
      `${TASK_SUMMARY_SELECT}
       WHERE status = ?1 AND (?2 IS NULL OR category_id = ?2) AND (?3 IS NULL OR priority = ?3)
         AND instr(search_text, ?4) > 0
       ORDER BY ${order} LIMIT ?5`,
      [status, categoryId, priority, searchText, rowLimit],
    );

  const openTasks = isCompleted ? [] : await selectByStatus("open", OPEN_TASK_ORDER, limit);
  return [...openTasks, ...(await selectByStatus("done", "completed_at DESC", limit - openTasks.length))];
}

export async function selectHasTasks(db) {
  return (await db.getFirst("SELECT 1 FROM tasks LIMIT 1")) !== null;
}

export function selectTaskSummary(db, taskId) {
  return db.getFirst(`${TASK_SUMMARY_SELECT} WHERE id = ?`, [taskId]);
}

export function selectTasksWithReminder(db, dueAfter) {
  return db.getAll(
    `SELECT id, title, due_at AS dueAt, reminder_offset_min AS reminderOffsetMin FROM tasks
     WHERE status = 'open' AND reminder_offset_min IS NOT NULL AND due_at > ?`,
    [dueAfter],
  );
}
