import { COLLECTION_TABLES, lapsTable, settingsTable, toColumn } from "./tables";

// SQLite builds the JSON, off the JavaScript thread, and returns one string in place of thousands of row objects.

function buildJsonExpression({ fields, booleanFields, jsonFields }) {
  const entries = fields.map((field) => {
    const column = toColumn(field);
    if (booleanFields.includes(field)) return `'${field}', json(iif(${column}, 'true', 'false'))`;
    return jsonFields.includes(field) ? `'${field}', json(${column})` : `'${field}', ${column}`;
  });
  return `json_object(${entries})`;
}

/**
 * Resolves to { json, rowCount, lastRowId } for at most limit rows. json has one object a line, separated by commas.
 * The laps of an unsaved stopwatch run are left out.
 */
export function selectJsonPage(db, table, afterRowId, limit) {
  const filter = table === lapsTable ? "AND session_id IS NOT NULL" : "";
  return db.getFirst(
    `SELECT group_concat(${buildJsonExpression(table)}, ',' || char(10)) AS json, count(*) AS rowCount,
       max(row_id) AS lastRowId
     FROM (SELECT rowid AS row_id, * FROM ${table.name} WHERE rowid > ? ${filter} ORDER BY rowid LIMIT ?)`,
    [afterRowId, limit],
  );
}

export async function selectSettingsJson(db) {
  const { json } = await db.getFirst(`SELECT ${buildJsonExpression(settingsTable)} AS json FROM settings`);
  return json;
}

export async function selectTotalRowCount(db) {
  const counts = Object.values(COLLECTION_TABLES).map((table) => `(SELECT count(*) FROM ${table.name})`);
  const { rowCount } = await db.getFirst(`SELECT ${counts.join(" + ")} AS rowCount`);
  return rowCount;
}

/**
 * Resolves to { fingerprint, snapshotFingerprint }: a summary that changes when a row is added, edited or deleted or
 * a setting changes, and its value at the last daily snapshot.
 */
export function selectFingerprints(db) {
  const summaries = Object.values(COLLECTION_TABLES)
    .filter((table) => table.fields.includes("updatedAt"))
    .map((table) => `(SELECT json_array(count(*), sum(unixepoch(updated_at))) FROM ${table.name})`);
  return db.getFirst(
    `SELECT json_array(${summaries}, ${settingsTable.columns}) AS fingerprint,
       snapshot_fingerprint AS snapshotFingerprint
     FROM settings`,
  );
}

export function updateSnapshotFingerprint(db, fingerprint) {
  return db.run("UPDATE settings SET snapshot_fingerprint = ?", [fingerprint]);
}

export async function selectLastExportedAt(db) {
  const { lastExportedAt } = await db.getFirst("SELECT last_exported_at AS lastExportedAt FROM settings");
  return lastExportedAt;
}

export function updateLastExportedAt(db, exportedAt) {
  return db.run("UPDATE settings SET last_exported_at = ?", [exportedAt]);
}
