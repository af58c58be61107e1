import { selectSingleton, updateSingleton } from "@/db/rows.queries";
import { timerStateTable } from "@/db/tables";
import { eraseAllData } from "@/services/erase.service";
import { getSettings } from "@/services/settings.service";
import { getTodayStudySeconds } from "@/services/stats.service";
import minimalBackup from "../fixtures/minimal-backup.json";
import { buildBackupText, buildLap, buildLinkedData, exportText, importText, readAllData } from "../helpers/backups";
import { buildNote, buildSession, buildSubtask, buildTask, buildTodo } from "../helpers/builders";
import { createTestContext, readCollection } from "../helpers/testContext";

const MINIMAL_TEXT = JSON.stringify(minimalBackup);
const WRITE_PATTERN = /^\s*(INSERT|UPDATE|DELETE|COMMIT)/;

async function importIntoEmptyDatabase(text) {
  const context = await createTestContext();
  await importText(context, text, "replace");
  return readAllData(context);
}

async function createContextWithRunningTimer() {
  const context = await createTestContext({ tasks: [buildTask({ id: "essay" })] });
  await updateSingleton(context.db, timerStateTable, {
    ...(await selectSingleton(context.db, timerStateTable)),
    taskId: "essay",
    sessionId: "running",
    phaseStartedAt: "2027-01-14T08:35:00.000Z",
    phaseEndsAt: "2027-01-14T09:00:00.000Z",
    phaseLengthSec: 1500,
  });
  return context;
}

test("a backup with only the required fields imports, with defaults for the rest", async () => {
  expect(await importIntoEmptyDatabase(MINIMAL_TEXT)).toMatchObject({
    categories: [{ name: "History", updatedAt: "2027-01-10T18:30:00.000Z" }],
    tasks: [{ title: "Essay draft", categoryId: "history", estimateMin: null, repeatRule: null, hasSuccessor: false }],
    subtasks: [{ taskId: "essay", done: true }],
    sessions: [{ taskId: "essay", localDate: "2027-01-09" }],
    laps: [{ sessionId: "reading" }],
    alarms: [{ time: "07:00", sound: "default", pausedUntil: null }],
    notes: [{ color: "#FFF59D", taskId: null }],
    todos: [{ text: "Buy graph paper" }],
    settings: { focusMin: 50, language: "system" },
  });
});

test("a task with 3 subtasks keeps their order through export, erase and import", async () => {
  const subtasks = [2, 0, 1].map((position) => buildSubtask({ taskId: "essay", title: `Step ${position}`, position }));
  const context = await createTestContext({ tasks: [buildTask({ id: "essay" })], subtasks });
  const text = await exportText(context);
  await eraseAllData(context);

  await importText(context, text, "replace");

  expect(await readAllData(context)).toMatchObject({ tasks: [{ id: "essay" }], subtasks });
});

test("a 7 MB file whose last row is invalid changes nothing", async () => {
  const context = await createTestContext(buildLinkedData());
  const expected = await readAllData(context);
  const notes = Array.from({ length: 3500 }, () => buildNote({ body: "x".repeat(2000) }));
  const text = buildBackupText({ notes, todos: [buildTodo({ done: "maybe" })] });

  await expect(importText(context, text, "replace")).rejects.toMatchObject({ details: { collection: "todos" } });

  expect(await readAllData(context)).toEqual(expected);
});

test("replace deletes the rows that the file lacks", async () => {
  const context = await createTestContext(buildLinkedData());

  await importText(context, buildBackupText(), "replace");

  const { settings, ...collections } = await readAllData(context);
  expect(Object.values(collections).flat()).toEqual([]);
});

test("replace updates the study totals", async () => {
  const context = await createTestContext({ sessions: [buildSession({ durationSec: 1500 })] });

  await importText(context, buildBackupText({ sessions: [buildSession({ durationSec: 600 })] }), "replace");

  expect(await getTodayStudySeconds(context)).toBe(600);
});

test("replace takes the file's row over a newer local one", async () => {
  const context = await createTestContext({
    tasks: [buildTask({ id: "essay", title: "Newer", updatedAt: "2027-01-13T08:00:00.000Z" })],
  });

  await importText(context, MINIMAL_TEXT, "replace");

  expect(await readCollection(context, "tasks")).toMatchObject([{ title: "Essay draft" }]);
});

test.each([
  ["replace", 50],
  ["merge", 25],
])("after %s of a file with focusMin 50, focusMin is %i", async (mode, expected) => {
  const context = await createTestContext();

  await importText(context, MINIMAL_TEXT, mode);

  expect((await getSettings(context)).focusMin).toBe(expected);
});

test.each([
  ["done", null, "2027-01-04T08:00:00.000Z"],
  ["open", "2027-01-09T08:00:00.000Z", null],
])("a task with status %s and completedAt %s gets completedAt %s", async (status, completedAt, expected) => {
  const { tasks } = await importIntoEmptyDatabase(buildBackupText({ tasks: [buildTask({ status, completedAt })] }));

  expect(tasks).toMatchObject([{ status, completedAt: expected }]);
});

test("a link to a missing row becomes null", async () => {
  const { sessions, alarms, notes } = buildLinkedData();
  const text = buildBackupText({ tasks: [buildTask({ categoryId: "missing" })], sessions, alarms, notes });

  expect(await importIntoEmptyDatabase(text)).toMatchObject({
    tasks: [{ categoryId: null }],
    sessions: [{ taskId: null }],
    alarms: [{ taskId: null }],
    notes: [{ taskId: null }],
  });
});

test("a lap with a null sessionId is skipped", async () => {
  const { laps } = await importIntoEmptyDatabase(buildBackupText({ laps: [buildLap({ id: "lap", sessionId: null })] }));

  expect(laps).toEqual([]);
});

test("an imported reminder is scheduled", async () => {
  const context = await createTestContext();

  await importText(context, MINIMAL_TEXT, "merge");

  expect(await context.platform.scheduler.listScheduled()).toContainEqual(
    expect.objectContaining({ identifier: "reminder:essay" }),
  );
});

test("replace cancels the notifications of deleted rows", async () => {
  const context = await createTestContext();
  await importText(context, MINIMAL_TEXT, "merge");

  await importText(context, buildBackupText(), "replace");

  expect(await context.platform.scheduler.listScheduled()).toEqual([]);
});

test.each([
  ["has", "essay", MINIMAL_TEXT],
  ["lacks", null, buildBackupText()],
])("when the file %s its task, a running timer continues with taskId %s", async (_, taskId, text) => {
  const context = await createContextWithRunningTimer();

  await importText(context, text, "replace");

  expect(await selectSingleton(context.db, timerStateTable)).toMatchObject({
    taskId,
    phaseEndsAt: "2027-01-14T09:00:00.000Z",
  });
});

test("replace keeps the laps of an unsaved stopwatch run", async () => {
  const context = await createTestContext({ laps: [buildLap({ id: "unsaved", sessionId: null })] });

  await importText(context, buildBackupText(), "replace");

  expect(await readCollection(context, "laps")).toMatchObject([{ id: "unsaved" }]);
});

test("progress covers the snapshot and then each batch", async () => {
  const buildTodos = (length) => Array.from({ length }, () => buildTodo());
  const context = await createTestContext({ todos: buildTodos(1000) });
  const onProgress = jest.fn();

  await importText(context, buildBackupText({ todos: buildTodos(3000) }), "merge", { onProgress });

  expect(onProgress.mock.calls).toEqual([[0.25], [0.75], [1]]);
});

test("aborting an import midway changes nothing", async () => {
  const context = await createTestContext(buildLinkedData());
  const expected = await readAllData(context);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: (progress) => progress > 0.7 && controller.abort() };

  await expect(importText(context, MINIMAL_TEXT, "replace", options)).rejects.toThrow("aborted");

  expect(await readAllData(context)).toEqual(expected);
});

test.each(["replace", "merge"])("failing each write statement of a %s in turn changes nothing", async (mode) => {
  const localData = { tasks: [buildTask({ id: "essay", title: "Older" })], notes: [buildNote()] };
  const referenceContext = await createTestContext(localData);
  const { statements } = referenceContext.platform.sqlite;
  const startIndex = statements.length;
  await importText(referenceContext, MINIMAL_TEXT, mode);
  const transaction = statements.slice(startIndex, statements.indexOf("COMMIT", startIndex) + 1);
  const writeCount = transaction.filter((sql) => WRITE_PATTERN.test(sql)).length;
  expect(writeCount).toBeGreaterThan(8);

  const context = await createTestContext(localData);
  const expected = await readAllData(context);
  for (let failingIndex = 0; failingIndex < writeCount; failingIndex++) {
    let writeIndex = 0;
    context.platform.sqlite.failStatements((sql) => WRITE_PATTERN.test(sql) && writeIndex++ === failingIndex);

    await expect(importText(context, MINIMAL_TEXT, mode)).rejects.toThrow("disk is full");

    expect(await readAllData(context)).toEqual(expected);
  }
});
