import { BACKUP_COLLECTIONS } from "@/domain/backupFormat";
import { exportBackup } from "@/services/export.service";
import { importBackup, readBackup } from "@/services/import.service";
import { getSettings } from "@/services/settings.service";
import { createFakeFile } from "../fakes/files";
import minimalBackup from "../fixtures/minimal-backup.json";
import { buildAlarm, buildCategory, buildNote, buildSession, buildSubtask, buildTask, buildTodo } from "./builders";
import { readCollection } from "./testContext";

/** Returns the text of a backup whose collections are empty, except those in overrides. */
export function buildBackupText(overrides) {
  const emptyCollections = Object.fromEntries(BACKUP_COLLECTIONS.map(({ key }) => [key, []]));
  return JSON.stringify({ ...minimalBackup, ...emptyCollections, ...overrides });
}

/** Returns one row in each required collection, with every reference set. */
export function buildLinkedData() {
  return {
    categories: [buildCategory({ id: "history" })],
    tasks: [buildTask({ id: "essay", categoryId: "history" })],
    subtasks: [buildSubtask({ id: "sources", taskId: "essay" })],
    sessions: [buildSession({ id: "reading", taskId: "essay", kind: "stopwatch" })],
    laps: [buildLap({ id: "chapter", sessionId: "reading" })],
    alarms: [buildAlarm({ id: "seminar", taskId: "essay", enabled: false })],
    notes: [buildNote({ id: "thesis", taskId: "essay" })],
    todos: [buildTodo({ id: "paper" })],
  };
}

export function buildLap(fields) {
  return { index: 1, splitMs: 60_000, totalMs: 60_000, ...fields };
}

export function readBackupText(text) {
  return readBackup(createFakeFile({ name: "backup.json", text }));
}

export async function importText(context, text, mode, options) {
  await importBackup(context, await readBackupText(text), { mode, ...options });
}

export async function exportText(context) {
  await exportBackup(context);
  return context.platform.files.getSharedFile().text;
}

/** Returns the settings and every collection. */
export async function readAllData(context) {
  const data = { settings: await getSettings(context) };
  for (const { key } of BACKUP_COLLECTIONS) data[key] = await readCollection(context, key);
  return data;
}
