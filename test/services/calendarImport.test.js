import { deleteRow, upsertRows } from "@/db/rows.queries";
import { tasksTable } from "@/db/tables";
import { listDefaultCheckedIds } from "@/domain/calendar/importItems";
import { importCalendar, pickCalendarFile, previewCalendar } from "@/services/calendar.service";
import { buildCategory } from "../helpers/builders";
import { buildCalendar, buildDeadline, readCalendarFixture } from "../helpers/calendars";
import { createTestContext, readCollection } from "../helpers/testContext";

const FIRST_DUE_AT = "2027-02-01T11:00:00.000Z";
const MOVED_DUE_AT = "2027-02-08T11:00:00.000Z";
const STUDENT_DUE_AT = "2027-01-30T17:00:00.000Z";
const FIRST_CALENDAR = buildCalendar([buildDeadline()]);
const MOVED_CALENDAR = buildCalendar([buildDeadline({ start: "20270208T110000Z" })]);
const RENAMED_CALENDAR = buildCalendar([buildDeadline({ title: "Final essay" })]);

async function previewText(context, text, sizeBytes) {
  context.platform.files.setPickedFile({ name: "courses.ics", text, sizeBytes });
  return previewCalendar(context, await pickCalendarFile(context), "Untitled event");
}

/** Imports the events in checkedIds, or else those that the preview checks. */
async function importText(context, text, checkedIds) {
  const preview = await previewText(context, text);
  return importCalendar(context, preview, new Set(checkedIds ?? listDefaultCheckedIds(preview.items)));
}

/** Returns a context that has imported text, after which the student made edits to its first task. */
async function createImportedContext(edits = {}, text = FIRST_CALENDAR) {
  const context = await createTestContext();
  await importText(context, text);
  const [task] = await readTasks(context);
  await upsertRows(context.db, tasksTable, [{ ...task, ...edits }]);
  return context;
}

const readTasks = (context) => readCollection(context, "tasks");

describe("a first import", () => {
  test("adds only the future deadlines by default", async () => {
    const context = await createImportedContext({}, readCalendarFixture("canvas"));

    expect(await readTasks(context)).toMatchObject([
      { title: "Problem set 7 [optional]", dueAt: "2027-01-22T16:00:00.000Z", status: "open" },
      { title: "Series quiz (Section 2)", dueAt: "2027-01-29T11:00:00.000Z", status: "open" },
      { title: "Source analysis", dueAt: "2027-02-12T22:59:00.000Z", status: "open" },
    ]);
  });

  test("adds any event that the student checks", async () => {
    const context = await createTestContext();

    await importText(context, readCalendarFixture("timetable"), ["activity-2@timetable.example.edu"]);

    expect(await readTasks(context)).toMatchObject([{ title: "Linear algebra midterm", notes: "Hall A" }]);
  });

  test("reuses a category with the course's name and creates the others", async () => {
    const context = await createTestContext({ categories: [buildCategory({ name: "history" })] });

    await importText(context, readCalendarFixture("canvas"));

    const namesById = new Map((await readCollection(context, "categories")).map(({ id, name }) => [id, name]));
    const tasks = await readTasks(context);
    expect(tasks.map((task) => namesById.get(task.categoryId))).toEqual(["MATH 221", "MATH 221", "history"]);
  });

  test("keeps long course names that differ at the end apart", async () => {
    const text = buildCalendar([
      buildDeadline({ uid: "1", course: "Introduction to Physical Chemistry I" }),
      buildDeadline({ uid: "2", course: "Introduction to Physical Chemistry II" }),
    ]);

    expect(await readCollection(await createImportedContext({}, text), "categories")).toHaveLength(2);
  });

  test("shortens a title over 120 characters and keeps it whole in the description", async () => {
    const context = await createImportedContext({}, readCalendarFixture("moodle"));

    expect((await readTasks(context))[1]).toMatchObject({
      title:
        "Résumé of the assigned readings on the press, the salons and public opinion in France between the July Monarchy and the…",
      notes:
        "Résumé of the assigned readings on the press, the salons and public opinion in France between the July Monarchy and the Second Republic is due\n\nUpload one PDF.",
    });
  });

  test.each([
    ["splits no emoji in a long title", "📚".repeat(61), `${"📚".repeat(59)}…`],
    ["names an event that has no title", " ", "Untitled event"],
  ])("%s", async (_, title, expectedTitle) => {
    const context = await createImportedContext({}, buildCalendar([buildDeadline({ title })]));

    expect(await readTasks(context)).toMatchObject([{ title: expectedTitle }]);
  });

  test("shortens a description to 5,000 characters", async () => {
    const text = buildCalendar([[...buildDeadline(), `DESCRIPTION:${"a".repeat(6000)}`]]);

    const [task] = await readTasks(await createImportedContext({}, text));

    expect(task.notes).toHaveLength(5000);
  });

  test("changes nothing when its last statement fails", async () => {
    const context = await createTestContext();
    context.platform.sqlite.failStatements((sql) => sql.includes("INSERT INTO calendar_events"));

    await expect(importText(context, readCalendarFixture("canvas"))).rejects.toThrow("disk is full");

    expect([await readTasks(context), await readCollection(context, "categories")]).toEqual([[], []]);
  });

  test("runs as many statements for 300 deadlines as for one", async () => {
    async function countStatements(length) {
      const context = await createTestContext();
      await importText(context, buildCalendar(Array.from({ length }, (_, uid) => buildDeadline({ uid }))));
      return context.platform.sqlite.statements.length;
    }

    expect(await countStatements(300)).toBe(await countStatements(1));
  });
});

describe("a later import", () => {
  test.each(["canvas", "moodle", "blackboard"])("of the same %s file changes no task", async (name) => {
    const context = await createImportedContext({}, readCalendarFixture(name));

    expect(await importText(context, readCalendarFixture(name))).toEqual({ addedCount: 0, updatedCount: 0 });
  });

  test("of the same preview duplicates nothing", async () => {
    const context = await createTestContext();
    const preview = await previewText(context, FIRST_CALENDAR);

    await importCalendar(context, preview, new Set(["essay"]));
    await importCalendar(context, preview, new Set(["essay"]));

    expect(await readTasks(context)).toHaveLength(1);
  });

  test("adds a new deadline", async () => {
    const context = await createImportedContext();

    await importText(context, buildCalendar([buildDeadline(), buildDeadline({ uid: "quiz", title: "Quiz" })]));

    expect(await readTasks(context)).toMatchObject([{ title: "Essay" }, { title: "Quiz" }]);
  });

  test("moves a changed deadline and keeps the student's other edits", async () => {
    const edits = { title: "My essay", notes: "Ask about sources", priority: "high", estimateMin: 240 };
    const context = await createImportedContext(edits);

    await importText(context, MOVED_CALENDAR);

    expect(await readTasks(context)).toMatchObject([{ ...edits, dueAt: MOVED_DUE_AT }]);
  });

  test("moves the reminder with the deadline", async () => {
    const context = await createImportedContext({ reminderOffsetMin: 60 });

    await importText(context, MOVED_CALENDAR);

    const requests = await context.platform.scheduler.listScheduled();
    expect(requests).toMatchObject([{ trigger: { atMs: Date.parse("2027-02-08T10:00:00Z") } }]);
  });

  test("moves only the occurrence that a RECURRENCE-ID names", async () => {
    const series = [...buildDeadline(), "RRULE:FREQ=WEEKLY;COUNT=2"];
    const movedOccurrence = [...buildDeadline({ start: "20270210T110000Z" }), "RECURRENCE-ID:20270208T110000Z"];
    const context = await createImportedContext({}, buildCalendar([series]));

    await importText(context, buildCalendar([series, movedOccurrence]));

    expect(await readTasks(context)).toMatchObject([{ dueAt: FIRST_DUE_AT }, { dueAt: "2027-02-10T11:00:00.000Z" }]);
  });

  test("renames a task and keeps the due date that the student set", async () => {
    const context = await createImportedContext({ dueAt: STUDENT_DUE_AT });

    await importText(context, RENAMED_CALENDAR);

    expect(await readTasks(context)).toMatchObject([{ title: "Final essay", dueAt: STUDENT_DUE_AT }]);
  });

  test("keeps the student's title when the calendar renames the event", async () => {
    const context = await createImportedContext({ title: "My essay" });

    await importText(context, RENAMED_CALENDAR);

    expect(await readTasks(context)).toMatchObject([{ title: "My essay" }]);
  });

  test("replaces a long title in the description and keeps the student's text", async () => {
    const [firstTitle, nextTitle] = ["a".repeat(130), "b".repeat(130)];
    const firstText = buildCalendar([buildDeadline({ title: firstTitle })]);
    const context = await createImportedContext({ notes: `${firstTitle}\n\nAsk about sources` }, firstText);

    await importText(context, buildCalendar([buildDeadline({ title: nextTitle })]));

    expect(await readTasks(context)).toMatchObject([{ notes: `${nextTitle}\n\nAsk about sources` }]);
  });

  test("leaves a deadline that both sides moved unchecked, every time", async () => {
    const context = await createImportedContext({ dueAt: STUDENT_DUE_AT });

    await importText(context, MOVED_CALENDAR);

    expect((await previewText(context, MOVED_CALENDAR)).items).toMatchObject([
      {
        status: "conflict",
        isCheckedByDefault: false,
        event: { dueAt: MOVED_DUE_AT },
        record: { taskDueAt: STUDENT_DUE_AT },
      },
    ]);
  });

  test("takes the calendar's date when the student checks a deadline that both sides moved", async () => {
    const context = await createImportedContext({ dueAt: STUDENT_DUE_AT });

    await importText(context, MOVED_CALENDAR, ["essay"]);

    expect(await readTasks(context)).toMatchObject([{ dueAt: MOVED_DUE_AT }]);
  });

  test("does not apply a move that the student unchecked before", async () => {
    const context = await createImportedContext();
    await importText(context, MOVED_CALENDAR, []);

    await importText(context, MOVED_CALENDAR);

    expect(await readTasks(context)).toMatchObject([{ dueAt: FIRST_DUE_AT }]);
  });

  test("leaves an event that the student unchecked before unchecked", async () => {
    const context = await createTestContext();
    await importText(context, FIRST_CALENDAR, []);

    const { items } = await previewText(context, MOVED_CALENDAR);

    expect(items).toMatchObject([{ status: "skipped", isCheckedByDefault: false }]);
  });

  test("leaves an event whose task was deleted unchecked", async () => {
    const context = await createImportedContext();
    await deleteRow(context.db, tasksTable, (await readTasks(context))[0].id);

    const { items } = await previewText(context, FIRST_CALENDAR);

    expect(items).toMatchObject([{ status: "skipped", isCheckedByDefault: false }]);
  });

  test("adds a skipped event when the student checks it", async () => {
    const context = await createTestContext();
    await importText(context, FIRST_CALENDAR, []);

    expect(await importText(context, FIRST_CALENDAR, ["essay"])).toEqual({ addedCount: 1, updatedCount: 0 });
  });

  test("does not change a completed task", async () => {
    const context = await createImportedContext({ status: "done", completedAt: "2027-01-14T08:00:00.000Z" });

    await importText(context, MOVED_CALENDAR);

    expect(await readTasks(context)).toMatchObject([{ status: "done", dueAt: FIRST_DUE_AT }]);
  });

  test("keeps a task whose event has left the calendar", async () => {
    const context = await createImportedContext();

    await importText(context, buildCalendar([]));

    expect(await readTasks(context)).toHaveLength(1);
  });
});

test.each([
  ["a sign-in page", "<!doctype html><title>Sign in</title>", "calendar.errors.notCalendar"],
  ["a contact card", "BEGIN:VCARD\r\nVERSION:4.0\r\nEND:VCARD\r\n", "calendar.errors.notCalendar"],
  ["an empty file", "", "calendar.errors.notCalendar"],
  ["an interrupted download", FIRST_CALENDAR.slice(0, 80), "calendar.errors.truncated"],
])("%s is refused with its cause", async (_, text, messageKey) => {
  await expect(previewText(await createTestContext(), text)).rejects.toMatchObject({ messageKey });
});

test("a file over 10 MB is refused before it is read", async () => {
  const context = await createTestContext();

  const preview = previewText(context, FIRST_CALENDAR, 10 * 1024 * 1024 + 1);

  await expect(preview).rejects.toMatchObject({ messageKey: "calendar.errors.tooLarge" });
  expect((await pickCalendarFile(context)).readText).not.toHaveBeenCalled();
});

test("a file that the device cannot read is refused with its cause", async () => {
  const file = { name: "courses.ics", sizeBytes: 100, readText: () => Promise.reject(new Error("No such file")) };

  const preview = previewCalendar(await createTestContext(), file, "Untitled event");

  await expect(preview).rejects.toMatchObject({ messageKey: "calendar.errors.unreadable" });
});
