import { COLLECTION_TABLES, lapsTable, toColumn } from "./tables";

const BULK_CACHE_KIB = 65_536;
const DEFAULT_CACHE_KIB = 2000;

/**
 * Like db.runTransaction, with a larger page cache. Random ids touch every index page in each batch, and the default
 * cache would write and read those pages again each time.
 */
export async function runBulkTransaction(db, write) {
  await db.runScript(`PRAGMA cache_size = -${BULK_CACHE_KIB}`);
  try {
    await db.runTransaction(write);
  } finally {
    await db.runScript(`PRAGMA cache_size = -${DEFAULT_CACHE_KIB}`);
  }
}

/** Resolves to a Map from id to updatedAt for each collection that has that field. */
export async function selectRowVersions(db) {
  const selections = Object.entries(COLLECTION_TABLES)
    .filter(([, table]) => table.fields.includes("updatedAt"))
    .map(([key, table]) => `(SELECT json_group_array(json_array(id, updated_at)) FROM ${table.name}) AS ${key}`);
  const row = await db.getFirst(`SELECT ${selections}`);
  return Object.fromEntries(Object.entries(row).map(([key, json]) => [key, new Map(JSON.parse(json))]));
}

/** Deletes every row that a backup holds. Saved laps go with their sessions, and those of a running stopwatch stay. */
export function deleteBackupRows(db) {
  const tables = Object.values(COLLECTION_TABLES).filter((table) => table !== lapsTable);
  // Children go first, so that no foreign key action updates a row that is about to be deleted.
  const statements = tables.reverse().map((table) => `DELETE FROM ${table.name};`);
  return db.runScript(statements.join("\n"));
}

/** Leaves the database as a fresh install has it. */
export async function resetDatabase(db) {
  await deleteBackupRows(db);
  await db.run("DELETE FROM laps");
  await db.run("INSERT OR REPLACE INTO settings (id) VALUES (1)");
  await db.run("INSERT OR REPLACE INTO timer_state (id) VALUES (1)");
}

/** Removes the bytes of deleted rows from the database file and its write-ahead log. It cannot run in a transaction. */
export function compactDatabase(db) {
  return db.runScript("VACUUM; PRAGMA wal_checkpoint(TRUNCATE);");
}

export function deleteLapsOfSessions(db, sessionIds) {
  return db.run("DELETE FROM laps WHERE session_id IN (SELECT value FROM json_each(?))", [JSON.stringify(sessionIds)]);
}

/** Sets field where it is null. links is [[id, targetId]]. */
export function restoreLinks(db, table, field, links) {
  const column = toColumn(field);
  // The unary plus keeps SQLite off the index of column, which would make it scan links once for each null row.
  return db.run(
    `UPDATE ${table.name} SET ${column} = link.value ->> 1 FROM json_each(?) AS link
     WHERE ${table.name}.id = link.value ->> 0 AND +${column} IS NULL`,
    [JSON.stringify(links)],
  );
}

/** Renumbers the subtasks of each task in which two share a position. A tie keeps their insertion order. */
export function renumberCollidingSubtasks(db) {
  return db.run(
    `UPDATE subtasks SET position = ranked.position
     FROM (
       SELECT id, row_number() OVER (PARTITION BY task_id ORDER BY position, rowid) - 1 AS position FROM subtasks
       WHERE task_id IN (SELECT task_id FROM subtasks GROUP BY task_id, position HAVING count(*) > 1)
     ) AS ranked
     WHERE subtasks.id = ranked.id`,
  );
}

/** Links the timer to taskId, or to no task when that id does not exist. */
export function relinkTimer(db, taskId) {
  return db.run("UPDATE timer_state SET task_id = (SELECT id FROM tasks WHERE id = ?)", [taskId]);
}
