import { upsertCollections } from "@/db/rows.queries";
import { importBackup, readBackup } from "@/services/import.service";
import { recoverDatabase } from "@/services/recovery.service";
import { updateSettings } from "@/services/settings.service";
import { listSnapshots, saveDailySnapshot } from "@/services/snapshots.service";
import {
  buildBackupText,
  buildLinkedData,
  exportText,
  importText,
  readAllData,
  readBackupText,
} from "../helpers/backups";
import { buildTodo } from "../helpers/builders";
import { createTestContext, readCollection } from "../helpers/testContext";

function setJanuaryDay(day) {
  jest.setSystemTime(new Date(2027, 0, day, 10));
}

function saveTodo(context, fields) {
  return upsertCollections(context.db, { todos: [buildTodo(fields)] });
}

async function saveChangesOnDays(context, days) {
  for (const day of days) {
    setJanuaryDay(day);
    await saveTodo(context);
    await saveDailySnapshot(context);
  }
}

async function importOnDays(context, days) {
  for (const day of days) {
    setJanuaryDay(day);
    await importText(context, buildBackupText(), "merge");
  }
}

async function listSnapshotDays(context, kind) {
  const snapshots = await listSnapshots(context);
  return snapshots
    .filter((snapshot) => snapshot.kind === kind)
    .map(({ createdAtMs }) => new Date(createdAtMs).getDate());
}

describe("the daily snapshot", () => {
  test("has the same text as an export", async () => {
    const context = await createTestContext(buildLinkedData());

    await saveDailySnapshot(context);

    const [snapshot] = await listSnapshots(context);
    expect(await snapshot.readText()).toBe(await exportText(context));
  });

  test("is not saved for an empty database", async () => {
    const context = await createTestContext();

    await saveDailySnapshot(context);

    expect(await listSnapshots(context)).toEqual([]);
  });

  test("is saved once a day", async () => {
    const context = await createTestContext();

    await saveChangesOnDays(context, [14, 14]);

    expect(context.platform.files.writeSnapshotFile).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["no change", [14], () => {}],
    ["an export", [14], exportText],
    ["an insert", [15, 14], saveTodo],
    ["an edit", [15, 14], (context) => saveTodo(context, { id: "paper", updatedAt: "2027-01-15T08:00:00.000Z" })],
    ["a delete", [15, 14], (context) => context.db.run("DELETE FROM notes")],
    ["a changed setting", [15, 14], (context) => updateSettings(context, { focusMin: 30 })],
  ])("after %s exists for the days %j", async (_, expectedDays, changeData) => {
    const context = await createTestContext(buildLinkedData());
    await saveDailySnapshot(context);
    setJanuaryDay(15);
    await changeData(context);

    await saveDailySnapshot(context);

    expect(await listSnapshotDays(context, "daily")).toEqual(expectedDays);
  });

  test("is tried again after a failed write", async () => {
    const context = await createTestContext(buildLinkedData());
    context.platform.files.writeSnapshotFile.mockRejectedValueOnce(new Error("disk is full"));
    await expect(saveDailySnapshot(context)).rejects.toThrow("disk is full");

    await saveDailySnapshot(context);

    expect(await listSnapshotDays(context, "daily")).toEqual([14]);
  });
});

describe("pruning", () => {
  test("keeps the last 7 daily snapshots and, separately, the last 3 from imports", async () => {
    const context = await createTestContext();

    await importOnDays(context, [1, 2, 3, 4]);
    await saveChangesOnDays(context, [11, 12, 13, 14, 15, 16, 17, 18]);

    expect(await listSnapshotDays(context, "import")).toEqual([4, 3, 2]);
    expect(await listSnapshotDays(context, "daily")).toEqual([18, 17, 16, 15, 14, 13, 12]);
  });

  test("keeps the latest snapshot after the clock is set back", async () => {
    const context = await createTestContext();

    await importOnDays(context, [11, 12, 13, 1]);

    expect(await listSnapshotDays(context, "import")).toEqual([13, 12, 1]);
  });

  test("leaves the snapshots as they were after a failed import", async () => {
    const context = await createTestContext();
    await importOnDays(context, [1, 2, 3]);
    context.platform.sqlite.failWrites();

    await expect(importOnDays(context, [4])).rejects.toThrow("disk is full");

    expect(await listSnapshotDays(context, "import")).toEqual([3, 2, 1]);
  });
});

describe("the snapshot before an import", () => {
  test("undoes a replace", async () => {
    const context = await createTestContext(buildLinkedData());
    const expected = await readAllData(context);
    await importText(context, buildBackupText(), "replace");

    const [snapshot] = await listSnapshots(context);
    await importBackup(context, await readBackup(snapshot), { mode: "replace" });

    expect(await readAllData(context)).toEqual(expected);
  });

  test("stops the import when it cannot be written", async () => {
    const context = await createTestContext(buildLinkedData());
    context.platform.files.writeSnapshotFile.mockRejectedValue(new Error("disk is full"));

    await expect(importText(context, buildBackupText(), "replace")).rejects.toThrow("disk is full");

    expect(await readCollection(context, "tasks")).toHaveLength(1);
  });
});

test("a failed recoverDatabase puts the original database back", async () => {
  const context = await createTestContext(buildLinkedData());
  const backup = await readBackupText(buildBackupText());
  context.platform.sqlite.failWrites();

  await expect(recoverDatabase(context.platform, backup)).rejects.toThrow("disk is full");

  expect(await readCollection(context, "tasks")).toHaveLength(1);
});
