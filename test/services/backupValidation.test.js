import { formatInvalidReason } from "@/components/backup/backupText";
import { createLocale } from "@/i18n";
import { readBackup } from "@/services/import.service";
import { createFakeFile } from "../fakes/files";
import minimalBackup from "../fixtures/minimal-backup.json";
import { buildBackupText, buildLap, readBackupText } from "../helpers/backups";
import { buildAlarm, buildSession, buildSubtask, buildTask, buildTodo } from "../helpers/builders";

const MINIMAL_TEXT = JSON.stringify(minimalBackup);

/** Resolves to the cause that the student sees. */
function readInvalidReason(text) {
  return readBackupText(text).catch((error) => formatInvalidReason(error, createLocale("en", {})));
}

test.each([
  ["a byte order mark", `\uFEFF${MINIMAL_TEXT}`],
  ["tabs and CRLF line endings", JSON.stringify(minimalBackup, null, "\t").replaceAll("\n", "\r\n")],
  ["reversed keys", JSON.stringify(Object.fromEntries(Object.entries(minimalBackup).reverse()))],
  ["unknown keys", MINIMAL_TEXT.replaceAll("{", '{"device":"tablet",')],
  ["a UTC offset", MINIMAL_TEXT.replaceAll("T08:00:00Z", "T13:30:00+05:30")],
  ["an omitted nullable field", MINIMAL_TEXT.replace('"completedAt":null,', "")],
])("a file with %s reads like the clean file", async (_, text) => {
  expect(await readBackupText(text)).toEqual(await readBackupText(MINIMAL_TEXT));
});

test.each([
  [" \n", "It's empty."],
  ["BEGIN:VCALENDAR", "It's another kind of file. Choose the .json file that Carrel exported."],
  [MINIMAL_TEXT.slice(0, 45), "It's cut short. Copy or export it again."],
  [
    '{"format":"study-planner-backup",}',
    "It's no longer valid JSON, perhaps after an edit. Use the file as Carrel exported it.",
  ],
  ['{"format":"todo-app"}', "It wasn't exported by Carrel."],
  ["null", "It wasn't exported by Carrel."],
  ["[]", "It wasn't exported by Carrel."],
])("the text %j is rejected with: %s", async (text, expected) => {
  expect(await readInvalidReason(text)).toBe(expected);
});

test.each([
  ["It comes from a newer version of Carrel. Update the app, then try again.", { version: 99 }],
  ["“version” can't be 0.", { version: 0 }],
  ["“version” must be a number, not “1”.", { version: "1" }],
  ["“exportedAt” is missing.", { exportedAt: undefined }],
  ["Its “laps” section is missing.", { laps: undefined }],
  ["Its “settings” section is missing.", { settings: null }],
  ["Settings: “focusMin” can't be 0.", { settings: { ...minimalBackup.settings, focusMin: 0 } }],
  ["Task 2: “priority” can't be “critical”.", { tasks: [buildTask(), buildTask({ priority: "critical" })] }],
  ["Task 1: “title” is missing.", { tasks: [buildTask({ title: undefined })] }],
  ["Quick todo 1: “text” is missing.", { todos: [buildTodo({ text: "  " })] }],
  ["Task 1: “title” is longer than 120 characters.", { tasks: [buildTask({ title: "x".repeat(121) })] }],
  ["Task 1: “dueAt” can't be “01/02/2027”.", { tasks: [buildTask({ dueAt: "01/02/2027" })] }],
  ["Session 1: “durationSec” can't be -60.", { sessions: [buildSession({ durationSec: -60 })] }],
  ["Alarm 1: “time” can't be “24:00”.", { alarms: [buildAlarm({ time: "24:00" })] }],
  ["Note 1: this entry is damaged.", { notes: [null] }],
  ["Task 2: this entry appears twice.", { tasks: [buildTask({ id: "essay" }), buildTask({ id: "essay" })] }],
  ["Subtask 1: its task isn't in the file.", { subtasks: [buildSubtask({ taskId: "missing" })] }],
  ["Lap 1: its session isn't in the file.", { laps: [buildLap({ id: "lap", sessionId: "missing" })] }],
])("a backup is rejected with: %s", async (expected, overrides) => {
  expect(await readInvalidReason(buildBackupText(overrides))).toBe(expected);
});

test("a file over 100 MB is rejected before it is read", async () => {
  const file = createFakeFile({ name: "lecture.mp4", text: "", sizeBytes: 100_000_001 });

  await expect(readBackup(file)).rejects.toMatchObject({ reason: "tooLarge" });

  expect(file.readText).not.toHaveBeenCalled();
});

test("validation reports progress and waits for a timer after each time slice", async () => {
  const file = createFakeFile({ name: "backup.json", text: buildBackupText({ todos: [buildTodo(), buildTodo()] }) });
  const onProgress = jest.fn();
  let nowMs = 0;
  const nowSpy = jest.spyOn(Date, "now").mockImplementation(() => (nowMs += 100));

  const backupPromise = readBackup(file, onProgress);
  await jest.runAllTimersAsync();
  await backupPromise;
  nowSpy.mockRestore();

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});
