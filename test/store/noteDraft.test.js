import { createNoteDraftStore } from "@/store/noteDraft.store";
import { buildNote } from "../helpers/builders";
import { createTestContext, readCollection } from "../helpers/testContext";

const NOTE = buildNote({ body: "Stored" });

let context;
let store;

beforeEach(async () => {
  context = await createTestContext({ notes: [NOTE] });
  store = createNoteDraftStore(context, NOTE);
});

test("continuous typing is saved 500 ms after its first keystroke", async () => {
  for (const body of ["a", "ab", "abc", "abcd"]) {
    store.getState().editNote({ body });
    await jest.advanceTimersByTimeAsync(200);
  }

  expect(await readCollection(context, "notes")).toMatchObject([{ body: "abc" }]);
});

test("a keystroke during a write is saved by the next write", async () => {
  store.getState().editNote({ body: "a" });
  store.getState().saveDraft();

  store.getState().editNote({ body: "ab" });
  await jest.advanceTimersByTimeAsync(500);

  expect(await readCollection(context, "notes")).toMatchObject([{ body: "ab" }]);
});

test("saveDraft runs no statement for an unchanged note", async () => {
  const { statements } = context.platform.sqlite;
  const previousCount = statements.length;

  await store.getState().saveDraft();

  expect(statements.slice(previousCount)).toEqual([]);
});

test("pauseAutosave blocks a scheduled write", async () => {
  store.getState().editNote({ body: "Edited" });

  store.getState().pauseAutosave();
  await jest.advanceTimersByTimeAsync(500);

  expect(await readCollection(context, "notes")).toMatchObject([{ body: "Stored" }]);
});

test("resumeAutosave writes the edits made during the pause", async () => {
  store.getState().pauseAutosave();
  store.getState().editNote({ body: "Edited" });

  await store.getState().resumeAutosave();

  expect(await readCollection(context, "notes")).toMatchObject([{ body: "Edited" }]);
});

test("replaceNote keeps unsaved changes", () => {
  store.getState().editNote({ body: "Unsaved" });

  store.getState().replaceNote({ ...NOTE, body: "Reloaded" });

  expect(store.getState().note.body).toBe("Unsaved");
});
