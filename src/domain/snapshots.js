import { toLocalDate } from "./time";

/** How many snapshots of each kind are kept. */
export const SNAPSHOT_LIMITS = { import: 3, daily: 7 };

const NAME_PATTERN = /^(import|daily)-(\d+)\.json$/;

export function buildSnapshotName(kind, createdAtMs) {
  return `${kind}-${createdAtMs}.json`;
}

/** Returns the files that have a snapshot's name, newest first, each with its kind and createdAtMs. */
export function toSnapshots(files) {
  return files
    .filter((file) => NAME_PATTERN.test(file.name))
    .map((file) => {
      const [, kind, createdAtMs] = file.name.match(NAME_PATTERN);
      return { ...file, kind, createdAtMs: Number(createdAtMs) };
    })
    .sort((first, second) => second.createdAtMs - first.createdAtMs);
}

export function hasDailySnapshot(snapshots, nowMs) {
  return snapshots.some(({ kind, createdAtMs }) => kind === "daily" && toLocalDate(createdAtMs) === toLocalDate(nowMs));
}

/** Returns the snapshots of kind beyond its limit. latestName is kept even if the clock was set back. */
export function listExpiredSnapshots(snapshots, kind, latestName) {
  return snapshots
    .filter((snapshot) => snapshot.kind === kind && snapshot.name !== latestName)
    .slice(SNAPSHOT_LIMITS[kind] - 1);
}
