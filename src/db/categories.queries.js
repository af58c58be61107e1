/** Counts open and completed tasks alike. A category without tasks has no row. */
export function selectTaskCountsByCategory(db) {
  return db.getAll(
    `SELECT category_id AS categoryId, count(*) AS taskCount FROM tasks
     WHERE category_id IS NOT NULL GROUP BY category_id`,
  );
}
