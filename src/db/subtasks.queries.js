import { selectRows } from "./rows.queries";
import { subtasksTable } from "./tables";

export function selectSubtasks(db, taskId) {
  return selectRows(db, subtasksTable, "WHERE task_id = ? ORDER BY position", [taskId]);
}

export function updateSubtaskDone(db, { id, done, updatedAt }) {
  return db.run("UPDATE subtasks SET done = ?, updated_at = ? WHERE id = ?", [done, updatedAt, id]);
}

export async function deleteSubtasks(db, ids) {
  if (ids.length === 0) return;
  await db.run("DELETE FROM subtasks WHERE id IN (SELECT value FROM json_each(?))", [JSON.stringify(ids)]);
}
