import { selectJsonPage, selectLastExportedAt, selectSettingsJson, updateLastExportedAt } from "@/db/export.queries";
import { COLLECTION_TABLES } from "@/db/tables";
import { BACKUP_COLLECTIONS, BACKUP_FORMAT, BACKUP_VERSION } from "@/domain/backupFormat";
import { toLocalDate, toTimestamp } from "@/domain/time";
import { commitChange } from "./changes.service";

const PAGE_SIZE = 2000;

/** Opens the share sheet with a backup. The sheet reports no cancellation, so closing it counts as an export. */
export async function exportBackup(context) {
  const exportedAt = toTimestamp(Date.now());
  const chunks = await context.db.runTransaction((tx) => serializeBackup(tx, exportedAt));
  await context.platform.files.shareBackup(`carrel-backup-${toLocalDate(exportedAt)}.json`, chunks);
  await commitChange(context, ["backups"], (tx) => updateLastExportedAt(tx, exportedAt));
}

/** Resolves to a timestamp, or to null before the first export. */
export function getLastExportedAt(context) {
  return selectLastExportedAt(context.db);
}

/**
 * Resolves to the text of a backup in chunks, so that no string or native buffer has to hold the whole file.
 * onRowsRead receives the row count of each page.
 */
export async function serializeBackup(tx, exportedAt, onRowsRead = () => {}) {
  const chunks = [`{\n"format":"${BACKUP_FORMAT}",\n"version":${BACKUP_VERSION},\n"exportedAt":"${exportedAt}",\n`];
  for (const { key, isOptional } of BACKUP_COLLECTIONS) {
    const rowChunks = await serializeRows(tx, COLLECTION_TABLES[key], onRowsRead);
    if (rowChunks.length > 0 || !isOptional) chunks.push(`"${key}":[`, ...rowChunks, "\n],\n");
  }
  chunks.push(`"settings":${await selectSettingsJson(tx)}\n}\n`);
  return chunks;
}

async function serializeRows(tx, table, onRowsRead) {
  const chunks = [];
  let page = { lastRowId: 0 };
  do {
    page = await selectJsonPage(tx, table, page.lastRowId, PAGE_SIZE);
    if (page.rowCount > 0) chunks.push(chunks.length === 0 ? "\n" : ",\n", page.json);
    onRowsRead(page.rowCount);
  } while (page.rowCount === PAGE_SIZE);
  return chunks;
}
