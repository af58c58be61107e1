import { selectRows } from "./rows.queries";
import { lapsTable } from "./tables";

/**
 * Returns the newest sessions as list rows. A null taskId selects every session. dayTotalSec sums the selected
 * sessions of the row's localDate, those beyond limit included.
 */
export async function selectSessionSummaries(db, { taskId, limit }) {
  const rows = await db.getAll(
    `SELECT page.id, kind, started_at AS startedAt, duration_sec AS durationSec, completed, local_date AS localDate,
       tasks.title AS taskTitle, tasks.category_id AS categoryId,
       (SELECT sum(duration_sec) FROM sessions
        WHERE local_date = page.local_date AND (?1 IS NULL OR task_id = ?1)) AS dayTotalSec
     FROM (
       SELECT * FROM sessions ${taskId === null ? "" : "WHERE task_id = ?1"}
       ORDER BY local_date DESC, started_at DESC LIMIT ?2
     ) AS page
     LEFT JOIN tasks ON tasks.id = page.task_id
     ORDER BY local_date DESC, started_at DESC`,
    [taskId, limit],
  );
  return rows.map((row) => ({ ...row, completed: row.completed === 1 }));
}

export function selectTaskSessionTotals(db, taskId) {
  return db.getFirst(
    "SELECT count(*) AS sessionCount, coalesce(sum(duration_sec), 0) AS totalSec FROM sessions WHERE task_id = ?",
    [taskId],
  );
}

export function selectSessionLaps(db, sessionId) {
  return selectRows(db, lapsTable, 'WHERE session_id = ? ORDER BY "index"', [sessionId]);
}

/** Among the sessions dated within a range, returns the latest other one that shares time with this one, or null. */
export function selectOverlappingSession(db, { id, startedAt, endedAt }, { firstDate, lastDate }) {
  return db.getFirst(
    `SELECT started_at AS startedAt, ended_at AS endedAt FROM sessions
     WHERE local_date BETWEEN ? AND ? AND started_at < ? AND ended_at > ? AND id <> ?
     ORDER BY started_at DESC LIMIT 1`,
    [firstDate, lastDate, endedAt, startedAt, id],
  );
}
