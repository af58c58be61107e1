import { buildBackupText, buildLap, buildLinkedData, exportText, importText, readAllData } from "../helpers/backups";
import { buildCategory, buildNote, buildSession, buildSubtask, buildTask, buildTodo } from "../helpers/builders";
import { createTestContext } from "../helpers/testContext";

const LATER = "2027-01-10T12:00:00.000Z";

async function mergeData(localData, fileData) {
  const context = await createTestContext(localData);
  await importText(context, buildBackupText(fileData), "merge");
  return readAllData(context);
}

test.each([
  ["2027-01-10T12:00:01Z", "File"],
  ["2027-01-10T08:00:00-05:00", "File"],
  ["2027-01-10T12:30:00+01:00", "Local"],
  ["2027-01-10T12:00:00Z", "Local"],
  [undefined, "Local"],
])("a file row with updatedAt %s against a local row from 12:00Z leaves %s", async (updatedAt, expected) => {
  const { todos } = await mergeData(
    { todos: [buildTodo({ id: "paper", text: "Local", updatedAt: LATER })] },
    { todos: [buildTodo({ id: "paper", text: "File", updatedAt })] },
  );

  expect(todos).toMatchObject([{ text: expected }]);
});

test("two categories with one name and different ids both stay", async () => {
  const { categories } = await mergeData({ categories: [buildCategory()] }, { categories: [buildCategory()] });

  expect(categories).toMatchObject([{ name: "History" }, { name: "History" }]);
});

test("a newer task keeps its local subtasks, sessions and links", async () => {
  const data = await mergeData(buildLinkedData(), { tasks: [buildTask({ id: "essay", updatedAt: LATER })] });

  expect(data).toMatchObject({
    subtasks: [{ taskId: "essay" }],
    sessions: [{ taskId: "essay" }],
    alarms: [{ taskId: "essay" }],
    notes: [{ taskId: "essay" }],
  });
});

test("a link to a row that only the phone has is kept", async () => {
  const { notes } = await mergeData(
    { tasks: [buildTask({ id: "essay" })] },
    { notes: [buildNote({ taskId: "essay" })] },
  );

  expect(notes).toMatchObject([{ taskId: "essay" }]);
});

test("subtasks added at one position on both sides get distinct positions, the local one first", async () => {
  const tasks = [buildTask({ id: "essay" })];
  const buildStep = (id, position) => buildSubtask({ id, position, taskId: "essay" });

  const { subtasks } = await mergeData(
    { tasks, subtasks: [buildStep("shared", 0), buildStep("local", 1)] },
    { tasks, subtasks: [buildStep("shared", 0), buildStep("file", 1)] },
  );

  expect(subtasks).toMatchObject([
    { id: "shared", position: 0 },
    { id: "local", position: 1 },
    { id: "file", position: 2 },
  ]);
});

test.each([
  [LATER, "file-lap"],
  ["2027-01-01T12:00:00.000Z", "local-lap"],
])("laps follow their session: a file session from %s leaves only %s", async (updatedAt, expectedId) => {
  const { laps } = await mergeData(
    { sessions: [buildSession({ id: "run" })], laps: [buildLap({ id: "local-lap", sessionId: "run" })] },
    { sessions: [buildSession({ id: "run", updatedAt })], laps: [buildLap({ id: "file-lap", sessionId: "run" })] },
  );

  expect(laps).toMatchObject([{ id: expectedId }]);
});

test.each(["tasks", "categories"])("merging an earlier export restores deleted %s with their links", async (table) => {
  const context = await createTestContext(buildLinkedData());
  const expected = await readAllData(context);
  const text = await exportText(context);
  await context.db.run(`DELETE FROM ${table}`);

  await importText(context, text, "merge");

  expect(await readAllData(context)).toEqual(expected);
});

test("a row edited since the export stays unlinked when its former task returns", async () => {
  const { notes } = await mergeData(
    { notes: [buildNote({ id: "thesis", updatedAt: LATER })] },
    { tasks: [buildTask({ id: "essay" })], notes: [buildNote({ id: "thesis", taskId: "essay" })] },
  );

  expect(notes).toMatchObject([{ taskId: null }]);
});
