import {
  countNotesAndTodos,
  createQuickNote,
  deleteNoteById,
  listNotes,
  listTaskNotes,
  saveNote,
  setNotePinned,
} from "@/services/notes.service";
import { buildNote, buildTask, buildTodo } from "../helpers/builders";
import { createTestContext, readCollection } from "../helpers/testContext";

async function listTitles(context, { searchText = "", limit = 40 } = {}) {
  const notes = await listNotes(context, { searchText, limit });
  return notes.map(({ title }) => title);
}

describe("listNotes", () => {
  const notes = [
    buildNote({ title: "Old", updatedAt: "2027-01-05T08:00:00.000Z" }),
    buildNote({ title: "Pinned", pinned: true, updatedAt: "2027-01-01T08:00:00.000Z" }),
    buildNote({ title: "Recent", updatedAt: "2027-01-12T08:00:00.000Z" }),
  ];

  test("orders pinned notes first, then the most recently edited", async () => {
    const context = await createTestContext({ notes });

    expect(await listTitles(context)).toEqual(["Pinned", "Recent", "Old"]);
  });

  test("returns at most limit notes", async () => {
    const context = await createTestContext({ notes });

    expect(await listTitles(context, { limit: 2 })).toEqual(["Pinned", "Recent"]);
  });

  test("returns the first 240 characters of text instead of the body", async () => {
    const context = await createTestContext({ notes: [buildNote({ body: `\n\n ${"x".repeat(19000)}` })] });

    const [summary] = await listNotes(context, { searchText: "", limit: 40 });

    expect(summary.excerpt).toBe("x".repeat(240));
    expect(summary).not.toHaveProperty("body");
  });

  test.each([
    ["resume", ["Résumé"]],
    ["RÉSUMÉ", ["Résumé"]],
    ["100%", ["Yield"]],
    ["%", ["Yield"]],
    ["a_b", ["Variables"]],
    ["_", ["Variables"]],
    ["tutor's", ["Résumé"]],
    ["tutor  resume", ["Résumé"]],
    ["resume yield", []],
    ['" OR 1=1 --\\', []],
  ])("finds %j in %j", async (searchText, expectedTitles) => {
    const context = await createTestContext({
      notes: [
        buildNote({ title: "Résumé", body: `${"x".repeat(5000)} Add the tutor’s name.` }),
        buildNote({ title: "Yield", body: "Nearly 100% pure" }),
        buildNote({ title: "Variables", body: "Rename a_b" }),
        buildNote({ title: "Lab", body: "1000 mL of a base" }),
      ],
    });

    expect(await listTitles(context, { searchText })).toEqual(expectedTitles);
  });
});

test("listTaskNotes returns only the notes linked to the task", async () => {
  const context = await createTestContext({
    tasks: [buildTask({ id: "essay" })],
    notes: [buildNote({ title: "Thesis", taskId: "essay" }), buildNote()],
  });

  expect(await listTaskNotes(context, { taskId: "essay" })).toMatchObject([{ title: "Thesis" }]);
});

test("countNotesAndTodos counts open and done todos separately", async () => {
  const context = await createTestContext({
    notes: [buildNote()],
    todos: [buildTodo(), buildTodo(), buildTodo({ done: true })],
  });

  expect(await countNotesAndTodos(context)).toEqual({ noteCount: 1, openTodoCount: 2, doneTodoCount: 1 });
});

test.each([
  [120, "title"],
  [121, "body"],
])("createQuickNote stores %i characters as the %s", async (length, field) => {
  const context = await createTestContext();

  await createQuickNote(context, ` ${"x".repeat(length)} `);

  expect(await readCollection(context, "notes")).toMatchObject([{ title: "", body: "", [field]: "x".repeat(length) }]);
});

test("createQuickNote rejects whitespace", async () => {
  const context = await createTestContext();

  await expect(createQuickNote(context, "  ")).rejects.toMatchObject({ messageKey: "common.errors.required" });
});

test.each([
  ["title", 121],
  ["body", 20001],
])("saveNote rejects a %s of %i characters", async (field, length) => {
  const context = await createTestContext();

  await expect(saveNote(context, buildNote({ [field]: "x".repeat(length) }))).rejects.toMatchObject({
    field,
    messageKey: "common.errors.tooLong",
  });
});

test("saveNote deletes a note that holds only whitespace", async () => {
  const note = buildNote();
  const context = await createTestContext({ notes: [note] });

  await saveNote(context, { ...note, title: " ", body: "\n" });

  expect(await readCollection(context, "notes")).toEqual([]);
});

test("saveNote stores a note whose task no longer exists with a null taskId", async () => {
  const context = await createTestContext();

  await saveNote(context, buildNote({ taskId: "deleted-task" }));

  expect(await readCollection(context, "notes")).toMatchObject([{ title: "Office hours", taskId: null }]);
});

test("saveNote restores every field of a note that deleteNoteById returned", async () => {
  const note = buildNote({ body: "x".repeat(20000), color: "teal", pinned: true, taskId: "essay" });
  const context = await createTestContext({ tasks: [buildTask({ id: "essay" })], notes: [note] });
  const deletedNote = await deleteNoteById(context, note.id);
  expect(await readCollection(context, "notes")).toEqual([]);

  await saveNote(context, deletedNote);

  expect(await readCollection(context, "notes")).toEqual([note]);
});

test("setNotePinned advances updatedAt, so that a merge keeps the change", async () => {
  const context = await createTestContext({ notes: [buildNote({ id: "note" })] });

  await setNotePinned(context, "note", true);

  expect(await readCollection(context, "notes")).toMatchObject([
    { pinned: true, updatedAt: "2027-01-14T08:41:00.000Z" },
  ]);
});

test("a note keeps the text that follows a pasted NUL character", async () => {
  const context = await createTestContext();

  await saveNote(context, buildNote({ body: "Page 1\0 Page 2" }));

  expect(await readCollection(context, "notes")).toMatchObject([{ body: "Page 1 Page 2" }]);
});
