import { selectTotalRowCount } from "@/db/export.queries";
import {
  deleteBackupRows,
  deleteLapsOfSessions,
  relinkTimer,
  renumberCollidingSubtasks,
  restoreLinks,
  runBulkTransaction,
  selectRowVersions,
} from "@/db/import.queries";
import { selectSingleton, updateSingleton, upsertRows } from "@/db/rows.queries";
import { COLLECTION_TABLES, settingsTable, timerStateTable } from "@/db/tables";
import { countRows, InvalidBackupError, MAX_BACKUP_MEGABYTES, MEGABYTE } from "@/domain/backupFormat";
import { buildImportedRows, listRestoredLinks } from "@/domain/backupMerge";
import { parseBackup } from "@/domain/backupParser";
import { ALL_TOPICS, publishChange } from "./changes.service";
import { syncNotifications } from "./notifications.service";
import { pruneSnapshots, writeSnapshot } from "./snapshots.service";

const BATCH_SIZE = 2000;

/** Resolves to the validated content of a picked file or a snapshot, or rejects with an InvalidBackupError. */
export async function readBackup(file, onProgress) {
  if (file.sizeBytes > MAX_BACKUP_MEGABYTES * MEGABYTE) {
    throw new InvalidBackupError("tooLarge", { limit: MAX_BACKUP_MEGABYTES });
  }
  return parseBackup((await file.readText()).trim(), onProgress);
}

/**
 * Saves a snapshot and writes the result of readBackup, in one transaction. mode is "replace" or "merge".
 * onProgress receives a fraction from 0 to 1. Aborting signal before the last batch rolls back and rejects.
 */
export async function importBackup(context, backup, { mode, signal, onProgress }) {
  const applyBackup = { replace: replaceData, merge: mergeData }[mode];
  let snapshotName = null;

  try {
    await runBulkTransaction(context.db, async (tx) => {
      const totalRowCount = (await selectTotalRowCount(tx)) + countRows(backup.collections);
      const reportRows = createProgressReporter(totalRowCount, { signal, onProgress });
      snapshotName = await writeSnapshot(context, tx, "import", reportRows);
      await applyBackup(tx, backup, reportRows);
    });
  } catch (error) {
    // The data is unchanged, so this snapshot would only displace a useful one.
    if (snapshotName) await context.platform.files.deleteSnapshotFile(snapshotName);
    throw error;
  }

  await pruneSnapshots(context, "import", snapshotName);
  await Promise.all([syncNotifications(context, { shouldRescheduleAll: true }), publishChange(context, ALL_TOPICS)]);
}

/** Returns reportRows(rowCount), which adds to the progress and throws once signal is aborted. */
export function createProgressReporter(totalRowCount, { signal, onProgress }) {
  let processedRowCount = 0;

  return function reportRows(rowCount) {
    if (signal?.aborted) throw new Error(`signal was aborted after ${processedRowCount} of ${totalRowCount} rows`);
    processedRowCount += rowCount;
    if (rowCount > 0) onProgress?.(processedRowCount / totalRowCount);
  };
}

/** A backup holds no timer state, so a running timer continues, and keeps its task if the backup has it. */
export async function replaceData(tx, backup, reportRows) {
  const timerState = await selectSingleton(tx, timerStateTable);
  await deleteBackupRows(tx);
  await writeRows(tx, buildImportedRows(backup, await selectRowVersions(tx)), reportRows);
  await updateSingleton(tx, settingsTable, backup.settings);
  await relinkTimer(tx, timerState.taskId);
}

async function mergeData(tx, backup, reportRows) {
  const localVersions = await selectRowVersions(tx);
  const importedRows = buildImportedRows(backup, localVersions);
  reportRows(countRows(backup.collections) - countRows(importedRows));

  const sessionIds = importedRows.sessions.map((session) => session.id);
  await deleteLapsOfSessions(tx, sessionIds);
  await writeRows(tx, importedRows, reportRows);
  for (const { key, field, links } of listRestoredLinks(backup, localVersions)) {
    await restoreLinks(tx, COLLECTION_TABLES[key], field, links);
  }
  await renumberCollidingSubtasks(tx);
}

async function writeRows(tx, collections, reportRows) {
  for (const [key, rows] of Object.entries(collections)) {
    for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
      const batch = rows.slice(startIndex, startIndex + BATCH_SIZE);
      await upsertRows(tx, COLLECTION_TABLES[key], batch);
      reportRows(batch.length);
    }
  }
}
