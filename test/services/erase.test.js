import { selectSingleton } from "@/db/rows.queries";
import { timerStateTable } from "@/db/tables";
import { eraseAllData } from "@/services/erase.service";
import { exportBackup, getLastExportedAt } from "@/services/export.service";
import { listSnapshots } from "@/services/snapshots.service";
import { createSettingsStore } from "@/store/settings.store";
import minimalBackup from "../fixtures/minimal-backup.json";
import { buildLap, importText, readAllData } from "../helpers/backups";
import { buildNote } from "../helpers/builders";
import { createTestContext } from "../helpers/testContext";

let context;

beforeEach(async () => {
  context = await createTestContext({
    settings: { theme: "dark" },
    notes: [buildNote({ body: "x".repeat(20_000) })],
    laps: [buildLap({ id: "unsaved", sessionId: null })],
  });
  await context.db.run("UPDATE timer_state SET round = 3, phase_ends_at = '2027-01-14T09:00:00.000Z'");
  await createSettingsStore(context);
  await importText(context, JSON.stringify(minimalBackup), "merge");
  await exportBackup(context);

  await eraseAllData(context);
});

test("eraseAllData leaves the rows and settings of a fresh install", async () => {
  expect(await readAllData(context)).toEqual(await readAllData(await createTestContext()));
});

test("eraseAllData leaves no daily study total", async () => {
  expect(await context.db.getAll("SELECT * FROM daily_totals")).toEqual([]);
});

test("eraseAllData resets the timer", async () => {
  expect(await selectSingleton(context.db, timerStateTable)).toMatchObject({ round: 1, phaseEndsAt: null });
});

test("eraseAllData clears the time of the last export", async () => {
  expect(await getLastExportedAt(context)).toBeNull();
});

test("eraseAllData deletes the snapshots", async () => {
  expect(await listSnapshots(context)).toEqual([]);
});

test("eraseAllData cancels the scheduled notifications", async () => {
  expect(await context.platform.scheduler.listScheduled()).toEqual([]);
});

test("eraseAllData removes the cached appearance", async () => {
  expect(await context.platform.storage.getItem("appearance")).toBeNull();
});

test("eraseAllData leaves no free page that could hold a deleted row", async () => {
  expect(await context.db.getFirst("PRAGMA freelist_count")).toEqual({ freelist_count: 0 });
});
