import { BACKUP_COLLECTIONS } from "./backupFormat";
import { toLocalDate } from "./time";

/** The fields that are computed on import, because a file may omit them or hold stale values. */
const DERIVE_FIELDS_BY_COLLECTION = {
  tasks: (task) => ({ completedAt: task.status === "done" ? (task.completedAt ?? task.updatedAt) : null }),
  sessions: (session) => ({ localDate: session.localDate ?? toLocalDate(session.startedAt) }),
  alarms: () => ({ scheduledIds: [], nextFireAt: null }),
};

// In this module, localVersions has a Map from id to updatedAt for each collection except laps.

/** Returns the rows of a parsed backup that an import writes, by collection and in their stored form. */
export function buildImportedRows({ collections, exportedAt }, localVersions) {
  const importedRows = {};

  for (const { key, link } of BACKUP_COLLECTIONS) {
    if (key === "laps") {
      // Laps have no updatedAt, so they follow their session.
      const sessionIds = collectIds(importedRows.sessions);
      importedRows.laps = collections.laps.filter((lap) => sessionIds.has(lap.sessionId));
      continue;
    }

    const deriveFields = DERIVE_FIELDS_BY_COLLECTION[key];
    importedRows[key] = collections[key]
      .filter((row) => shouldImportRow(row, localVersions[key]))
      .map((row) => ({ ...row, ...deriveFields?.(row), updatedAt: row.updatedAt ?? exportedAt }));

    if (link) {
      const fileIds = collectIds(collections[link.collection]);
      for (const row of importedRows[key]) {
        const targetId = row[link.field];
        if (!fileIds.has(targetId) && !localVersions[link.collection].has(targetId)) row[link.field] = null;
      }
    }
  }
  return importedRows;
}

/** Stored timestamps are in UTC, so their text order is their time order. */
function shouldImportRow({ id, updatedAt }, versions) {
  return !versions.has(id) || (updatedAt !== null && updatedAt > versions.get(id));
}

/**
 * Deleting a task or category clears the links to it without changing updatedAt, so the local rows win the tie.
 * Returns the links of such rows whose target a merge adds again, as [{ key, field, links: [[id, targetId]] }].
 */
export function listRestoredLinks({ collections }, localVersions) {
  return BACKUP_COLLECTIONS.filter(({ link }) => link).map(({ key, link: { field, collection } }) => {
    const addedIds = collectIds(collections[collection].filter(({ id }) => !localVersions[collection].has(id)));
    const links = collections[key]
      .filter((row) => addedIds.has(row[field]) && row.updatedAt === localVersions[key].get(row.id))
      .map((row) => [row.id, row[field]]);
    return { key, field, links };
  });
}

function collectIds(rows) {
  return new Set(rows.map((row) => row.id));
}
