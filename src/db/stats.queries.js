import { toTimestampRange } from "@/domain/dateRanges";
import { MIN_ACTIVE_DAY_SEC } from "@/domain/stats";

/** Returns the first and last session date and completion timestamp. Each is null when there is none. */
export function selectActivityBounds(db) {
  // SQLite reads min or max from the end of an index only when it is the sole aggregate of its query.
  return db.getFirst(
    `SELECT (SELECT min(local_date) FROM sessions) AS firstSessionDate,
       (SELECT max(local_date) FROM sessions) AS lastSessionDate,
       (SELECT min(completed_at) FROM tasks WHERE status = 'done') AS firstCompletedAt,
       (SELECT max(completed_at) FROM tasks WHERE status = 'done') AS lastCompletedAt`,
  );
}

export function selectRangeTotals(db, range) {
  const { startAt, endAt } = toTimestampRange(range);
  return db.getFirst(
    `SELECT coalesce(sum(total_sec), 0) AS totalSec, count(*) FILTER (WHERE total_sec >= ?) AS activeDayCount,
       (SELECT count(*) FROM tasks WHERE status = 'done' AND completed_at >= ? AND completed_at < ?)
         AS completedTaskCount
     FROM daily_totals WHERE local_date BETWEEN ? AND ?`,
    [MIN_ACTIVE_DAY_SEC, startAt, endAt, range.firstDate, range.lastDate],
  );
}

/** Returns buckets, each with the totalSec of the days from its firstDate to its lastDate. */
export async function selectBucketTotals(db, buckets) {
  const rows = await db.getAll(
    `SELECT (
       SELECT coalesce(sum(total_sec), 0) FROM daily_totals
       WHERE local_date BETWEEN bucket.value ->> 'firstDate' AND bucket.value ->> 'lastDate'
     ) AS totalSec
     FROM json_each(?) AS bucket ORDER BY bucket.key`,
    [JSON.stringify(buckets)],
  );
  return buckets.map((bucket, index) => ({ ...bucket, totalSec: rows[index].totalSec }));
}

/** Returns { localDate, totalSec } for each day that has study time. */
export function selectDailyTotals(db, { firstDate, lastDate }) {
  return db.getAll(
    "SELECT local_date AS localDate, total_sec AS totalSec FROM daily_totals WHERE local_date BETWEEN ? AND ?",
    [firstDate, lastDate],
  );
}

/**
 * Returns { id, name, color, totalSec } by descending total. Uncategorized time comes last, with a null id. A null
 * range selects every session, which SQLite sums from the sessions_by_task index without sorting.
 */
export function selectCategoryTotals(db, range) {
  return db.getAll(
    `SELECT categories.id, categories.name, categories.color, sum(task_sec) AS totalSec
     FROM (
       SELECT task_id, sum(duration_sec) AS task_sec FROM sessions
       ${range ? "WHERE local_date BETWEEN ? AND ?" : ""} GROUP BY task_id
     )
     LEFT JOIN tasks ON tasks.id = task_id
     LEFT JOIN categories ON categories.id = tasks.category_id
     GROUP BY categories.id HAVING totalSec > 0
     ORDER BY categories.id IS NULL, totalSec DESC, categories.name`,
    range ? [range.firstDate, range.lastDate] : [],
  );
}

/** Returns the lengths in days of the current streak, which ends today or yesterday, and of the longest one. */
export function selectStreaks(db, today) {
  // Consecutive dates have the same difference between their day number and their row number.
  return db.getFirst(
    `WITH active_days AS (
       SELECT local_date, julianday(local_date) - row_number() OVER (ORDER BY local_date) AS streak_id
       FROM daily_totals WHERE total_sec >= ?1
     ), streaks AS (
       SELECT min(local_date) AS first_date, max(local_date) AS last_date, count(*) AS day_count
       FROM active_days GROUP BY streak_id
     )
     SELECT coalesce(max(day_count), 0) AS bestStreakDays,
       coalesce(max(day_count) FILTER (WHERE first_date <= ?2 AND last_date >= date(?2, '-1 day')), 0)
         AS currentStreakDays
     FROM streaks`,
    [MIN_ACTIVE_DAY_SEC, today],
  );
}
