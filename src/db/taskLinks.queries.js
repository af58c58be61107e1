/** The tables whose task_id becomes null when its task is deleted. */
const LINKED_TABLES = ["sessions", "alarms", "notes", "calendar_events", "timer_state"];

/** Returns [{ tableName, rowIds }] for the tables that refer to a task. rowIds is a JSON array. */
export async function selectTaskLinks(db, taskId) {
  const selects = LINKED_TABLES.map(
    (tableName) =>
      `SELECT '${tableName}' AS tableName, json_group_array(id) AS rowIds FROM ${tableName} WHERE task_id = ?1`,
  );
  const links = await db.getAll(selects.join(" UNION ALL "), [taskId]);
  return links.filter(({ rowIds }) => rowIds !== "[]");
}

/** Restores the result of selectTaskLinks. A row that has been linked to another task since keeps that task. */
export async function restoreTaskLinks(db, taskId, links) {
  for (const { tableName, rowIds } of links) {
    await db.run(
      `UPDATE ${tableName} SET task_id = coalesce(task_id, ?) WHERE id IN (SELECT value FROM json_each(?))`,
      [taskId, rowIds],
    );
  }
}
