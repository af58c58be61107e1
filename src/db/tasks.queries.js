/** What a list row needs: no description, and totals read from covering indexes. */
const TASK_SUMMARY_SELECT = `
  SELECT id, title, priority, status, category_id AS categoryId, due_at AS dueAt, completed_at AS completedAt,
    estimate_min AS estimateMin, repeat_rule AS repeatRule, created_at AS createdAt,
    (SELECT count(*) FROM subtasks WHERE task_id = tasks.id) AS subtaskCount,
    (SELECT count(*) FROM subtasks WHERE task_id = tasks.id AND done = 1) AS doneSubtaskCount,
    (SELECT coalesce(sum(duration_sec), 0) FROM sessions WHERE task_id = tasks.id) AS loggedSec
  FROM tasks`;

export function selectOpenTaskSummaries(db) {
  return db.getAll(`${TASK_SUMMARY_SELECT} WHERE status = 'open'`);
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
