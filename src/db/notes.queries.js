/** More characters than the widest card shows. */
const EXCERPT_LENGTH = 240;

/** What a card needs: only the start of the body leaves SQLite, without its leading whitespace. */
const NOTE_SUMMARY_SELECT = `
  SELECT id, trim(title) AS title, color, pinned, task_id AS taskId, updated_at AS updatedAt,
    substr(ltrim(body, char(9, 10, 13, 32)), 1, ${EXCERPT_LENGTH}) AS excerpt
  FROM notes`;

/** The reverse order of the notes_by_recency index, so a page needs no sort. */
const NOTE_ORDER = "ORDER BY pinned DESC, updated_at DESC, rowid DESC";

const toSummary = (row) => ({ ...row, pinned: row.pinned === 1 });

/** Selects the notes that contain every one of searchTerms. instr has no wildcards, so % and _ match themselves. */
export async function selectNoteSummaries(db, searchTerms, limit) {
  const rows = await db.getAll(
    `${NOTE_SUMMARY_SELECT}
     WHERE NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0) ${NOTE_ORDER} LIMIT ?`,
    [JSON.stringify(searchTerms), limit],
  );
  return rows.map(toSummary);
}

export async function selectTaskNoteSummaries(db, taskId) {
  const rows = await db.getAll(`${NOTE_SUMMARY_SELECT} WHERE task_id = ? ${NOTE_ORDER}`, [taskId]);
  return rows.map(toSummary);
}

export function selectNoteAndTodoCounts(db) {
  return db.getFirst(
    `SELECT (SELECT count(*) FROM notes) AS noteCount,
       count(*) FILTER (WHERE done = 0) AS openTodoCount, count(*) FILTER (WHERE done = 1) AS doneTodoCount
     FROM todos`,
  );
}

export function updateNotePinned(db, noteId, pinned, updatedAt) {
  return db.run("UPDATE notes SET pinned = ?, updated_at = ? WHERE id = ?", [pinned, updatedAt, noteId]);
}
