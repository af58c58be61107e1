import { selectFingerprints, selectTotalRowCount, updateSnapshotFingerprint } from "@/db/export.queries";
import { buildSnapshotName, hasDailySnapshot, listExpiredSnapshots, toSnapshots } from "@/domain/snapshots";
import { toTimestamp } from "@/domain/time";
import { publishChange } from "./changes.service";
import { serializeBackup } from "./export.service";

/** Resolves to [{ name, kind, createdAtMs, sizeBytes, readText() }], newest first. It needs no database. */
export async function listSnapshots({ platform }) {
  return toSnapshots(await platform.files.listSnapshotFiles());
}

/** Does nothing when today already has a snapshot, the data has not changed since the last one, or there is no data. */
export async function saveDailySnapshot(context) {
  if (hasDailySnapshot(await listSnapshots(context), Date.now())) return;

  const name = await context.db.runTransaction(async (tx) => {
    const { fingerprint, snapshotFingerprint } = await selectFingerprints(tx);
    if (fingerprint === snapshotFingerprint || (await selectTotalRowCount(tx)) === 0) return null;

    await updateSnapshotFingerprint(tx, fingerprint);
    return writeSnapshot(context, tx, "daily");
  });
  if (name === null) return;

  await pruneSnapshots(context, "daily", name);
  await publishChange(context, ["backups"]);
}

/** Saves the data as tx sees it, and resolves to the name of the file. */
export async function writeSnapshot(context, tx, kind, onRowsRead) {
  const nowMs = Date.now();
  const name = buildSnapshotName(kind, nowMs);
  await context.platform.files.writeSnapshotFile(name, await serializeBackup(tx, toTimestamp(nowMs), onRowsRead));
  return name;
}

/** Runs after a commit, so a failure is logged and not thrown. The next call deletes what this one left. */
export async function pruneSnapshots(context, kind, latestName) {
  try {
    for (const { name } of listExpiredSnapshots(await listSnapshots(context), kind, latestName)) {
      await context.platform.files.deleteSnapshotFile(name);
    }
  } catch (error) {
    console.warn(`Failed to prune snapshots of kind "${kind}"`, error);
  }
}
