import { runBulkTransaction } from "@/db/import.queries";
import { countRows } from "@/domain/backupFormat";
import { closeContext, openContext } from "./context.service";
import { createProgressReporter, replaceData } from "./import.service";

/** Moves the closed database aside, so that the next start creates a new one. Resolves to the function that undoes it. */
export function archiveDamagedDatabase(platform) {
  return platform.files.archiveDatabase(`damaged-${Date.now()}`);
}

/**
 * Archives a damaged, closed database and writes backup to a new one. progressOptions is { signal, onProgress },
 * as in importBackup.
 */
export async function recoverDatabase(platform, backup, progressOptions = {}) {
  const reportRows = createProgressReporter(countRows(backup.collections), progressOptions);
  const unarchiveDatabase = await archiveDamagedDatabase(platform);
  try {
    const context = await openContext(platform);
    const writeBackup = (tx) => replaceData(tx, backup, reportRows);
    await runBulkTransaction(context.db, writeBackup).finally(() => closeContext(context));
  } catch (error) {
    // Otherwise the next start would open an empty database, although the original may only have lacked disk space.
    await unarchiveDatabase();
    throw error;
  }
}
