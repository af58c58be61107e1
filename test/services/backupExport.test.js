import { exportBackup, getLastExportedAt } from "@/services/export.service";
import minimalBackup from "../fixtures/minimal-backup.json";
import { buildLap, buildLinkedData, exportText } from "../helpers/backups";
import { buildTodo } from "../helpers/builders";
import { createTestContext } from "../helpers/testContext";

async function exportData(data) {
  return JSON.parse(await exportText(await createTestContext(data)));
}

test("an empty database exports exactly the version 1 shape", async () => {
  expect(await exportData({})).toEqual({
    format: "study-planner-backup",
    version: 1,
    exportedAt: "2027-01-14T08:41:00.000Z",
    categories: [],
    tasks: [],
    subtasks: [],
    sessions: [],
    laps: [],
    alarms: [],
    notes: [],
    todos: [],
    settings: {
      theme: "system",
      accent: "blue",
      focusMin: 25,
      shortBreakMin: 5,
      longBreakMin: 15,
      roundsBeforeLong: 4,
      autoStartNext: false,
      weekStart: "mon",
      dailyGoalMin: 120,
      language: "system",
    },
  });
});

test("rows are exported with their JSON types", async () => {
  const data = buildLinkedData();

  expect(await exportData(data)).toMatchObject(data);
});

test.each(Object.keys(buildLinkedData()))("exported %s have every required field", async (collection) => {
  const [row] = (await exportData(buildLinkedData()))[collection];

  expect(Object.keys(row)).toEqual(expect.arrayContaining(Object.keys(minimalBackup[collection][0])));
});

test("calendarEvents is exported when it has rows", async () => {
  const timestamp = "2027-01-18T08:00:00.000Z";
  const calendarEvents = [{ id: "quiz", taskId: null, title: "Quiz", dueAt: timestamp, updatedAt: timestamp }];

  expect((await exportData({ calendarEvents })).calendarEvents).toEqual(calendarEvents);
});

test("the laps of an unsaved stopwatch run are not exported", async () => {
  const { laps } = await exportData({ laps: [buildLap({ id: "unsaved", sessionId: null })] });

  expect(laps).toEqual([]);
});

test.each([2000, 4001])("%i rows are exported in order across pages", async (rowCount) => {
  const todos = Array.from({ length: rowCount }, () => buildTodo());

  expect((await exportData({ todos })).todos).toEqual(todos);
});

test("a write that starts during an export is not in the file", async () => {
  const context = await createTestContext(buildLinkedData());

  const [text] = await Promise.all([exportText(context), context.db.run("DELETE FROM tasks")]);

  expect(JSON.parse(text)).toMatchObject({ tasks: [{ id: "essay" }], subtasks: [{ taskId: "essay" }] });
});

test("the file name has the local date", async () => {
  const context = await createTestContext();
  jest.setSystemTime(Date.parse("2027-01-14T23:30:00Z"));

  await exportBackup(context);

  expect(context.platform.files.getSharedFile().name).toBe("carrel-backup-2027-01-15.json");
});

test("an export records its time", async () => {
  const context = await createTestContext();

  await exportBackup(context);

  expect(await getLastExportedAt(context)).toBe("2027-01-14T08:41:00.000Z");
});

test("a failed export records no time", async () => {
  const context = await createTestContext();
  context.platform.files.shareBackup.mockRejectedValue(new Error("disk is full"));

  await expect(exportBackup(context)).rejects.toThrow("disk is full");

  expect(await getLastExportedAt(context)).toBeNull();
});
