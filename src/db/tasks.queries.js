/** What a list row needs: no description, and totals read from covering indexes. */
const TASK_SUMMARY_SELECT = `
  SELECT id, title, priority, status, category_id AS categoryId, due_at AS dueAt, completed_at AS completedAt,
    estimate_min AS estimateMin, repeat_rule AS repeatRule, created_at AS createdAt,
    (SELECT count(*) FROM subtasks WHERE task_id = tasks.id) AS subtaskCount,
    (SELECT count(*) FROM subtasks WHERE task_id = tasks.id AND done = 1) AS doneSubtaskCount,
    (SELECT coalesce(sum(duration_sec), 0) FROM sessions WHERE task_id = tasks.id) AS loggedSec
  FROM tasks`;

const OPEN_TASK_ORDER = `due_at NULLS LAST,
  CASE priority WHEN 'urgent' THEN 0 WHEN 'high' THEN 1 WHEN 'medium' THEN 2 ELSE 3 END, created_at`;

export function selectOpenTaskSummaries(db) {
  return db.getAll(`${TASK_SUMMARY_SELECT} WHERE status = 'open'`);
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
