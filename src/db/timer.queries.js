import { selectRows } from "./rows.queries";
import { lapsTable } from "./tables";

// A lap belongs to the stopwatch, with a null session_id, until its session is saved.

export function selectUnsavedLaps(db) {
  return selectRows(db, lapsTable, 'WHERE session_id IS NULL ORDER BY "index"');
}

export function assignUnsavedLaps(db, sessionId) {
  return db.run("UPDATE laps SET session_id = ? WHERE session_id IS NULL", [sessionId]);
}

export function deleteUnsavedLaps(db) {
  return db.run("DELETE FROM laps WHERE session_id IS NULL");
}
