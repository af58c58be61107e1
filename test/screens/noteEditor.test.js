import { screen } from "expo-router/testing-library";
import { buildNote, buildTask } from "../helpers/builders";
import { advanceTime, pressButton, pressControl, renderApp, setForeground, typeText } from "../helpers/renderApp";

const NOTE = buildNote({ id: "hours", title: "Office hours", body: "Ask about 4b" });
const TASK = buildTask({ id: "essay", title: "Essay draft" });

function renderEditor(overrides) {
  return renderApp({ url: "/note/hours", data: { tasks: [TASK], notes: [{ ...NOTE, ...overrides }] } });
}

describe("autosave", () => {
  test("text is saved when the app goes to the background at once", async () => {
    const app = await renderApp({ url: "/note/new" });
    await typeText("Note text", "Exam in hall B");

    await setForeground(app.platform, false);

    expect(await app.readCollection("notes")).toMatchObject([{ body: "Exam in hall B" }]);
  });

  test("Back right after a keystroke shows the change in the grid", async () => {
    await renderApp({ url: "/notes", data: { notes: [NOTE] } });
    await pressButton(/^Office hours/);
    await typeText("Note text", "Ask about 4c");

    await pressButton("Back");

    expect(screen.getByRole("button", { name: "Office hours, Ask about 4c, Just now" })).toBeOnTheScreen();
  });

  test("the color, pin and linked task are saved", async () => {
    const app = await renderEditor();

    await pressButton("Pin note");
    await pressButton("Note color");
    await pressControl("radio", "Teal");
    await pressButton("Link a task");
    await pressControl("radio", "Essay draft");
    await advanceTime(500);

    expect(await app.readCollection("notes")).toMatchObject([{ color: "teal", pinned: true, taskId: "essay" }]);
  });

  test("a new note whose text is erased leaves no row", async () => {
    const app = await renderApp({ url: "/note/new" });
    await typeText("Title", "Idea");
    await advanceTime(500);

    await typeText("Title", " ");
    await pressButton("Back");

    expect(await app.readCollection("notes")).toEqual([]);
  });
});

describe("after a failed autosave", () => {
  let app;

  beforeEach(async () => {
    app = await renderEditor();
    app.platform.sqlite.failWrites();
    await typeText("Note text", "Ask about 4c");
    await advanceTime(500);
  });

  test("an error is shown, and both the typed and the stored text remain", async () => {
    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save that/);
    expect(screen.getByLabelText("Note text")).toHaveDisplayValue("Ask about 4c");
    expect(await app.readCollection("notes")).toEqual([NOTE]);
  });

  test("Retry saves the typed text", async () => {
    app.platform.sqlite.stopFailing();

    await pressButton("Retry");

    expect(await app.readCollection("notes")).toMatchObject([{ body: "Ask about 4c" }]);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test("Back asks before it discards the typed text", async () => {
    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Note text")).toHaveDisplayValue("Ask about 4c");
  });
});

describe("delete", () => {
  test("a pending autosave does not insert the deleted note again", async () => {
    const app = await renderEditor();
    await typeText("Note text", "Ask about 4c");

    await pressButton("Delete note");
    await advanceTime(500);

    expect(await app.readCollection("notes")).toEqual([]);
  });

  test("Undo restores the note with its unsaved keystrokes", async () => {
    const app = await renderEditor();
    await typeText("Note text", "Ask about 4c");
    await pressButton("Delete note");

    await pressButton("Undo");

    expect(await app.readCollection("notes")).toMatchObject([{ body: "Ask about 4c" }]);
  });

  test("Undo restores a note that was erased and closed", async () => {
    const app = await renderEditor();
    await typeText("Title", "");
    await typeText("Note text", "");
    await advanceTime(500);
    await pressButton("Back");

    await pressButton("Undo");

    expect(await app.readCollection("notes")).toEqual([NOTE]);
  });

  test("Undo restores an erased note after another screen covered its editor", async () => {
    const app = await renderEditor({ title: "", taskId: "essay" });
    await typeText("Note text", "");
    await advanceTime(500);
    await pressButton("Open task");
    await pressButton("Back");
    await pressButton("Back");

    await pressButton("Undo");

    expect(await app.readCollection("notes")).toMatchObject([{ body: "Ask about 4b" }]);
  });
});

describe("the linked task", () => {
  test("lists a note that was added from it", async () => {
    await renderApp({ url: "/task/essay", data: { tasks: [TASK] } });

    await pressButton("Add note");
    await typeText("Title", "Sources");
    await pressButton("Back");

    expect(screen).toHavePathname("/task/essay");
    expect(screen.getByRole("button", { name: "Sources" })).toBeOnTheScreen();
  });

  test("keeps its unsaved changes when its note opens it again", async () => {
    await renderApp({ url: "/task/essay", data: { tasks: [TASK], notes: [{ ...NOTE, taskId: "essay" }] } });
    await typeText("Title", "Final essay");
    await pressButton(/Office hours/);

    await pressButton("Open task");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Final essay");
  });

  test("can open the note again, and the first editor shows the edits made there", async () => {
    await renderEditor({ taskId: "essay" });
    await pressButton("Open task");
    await pressButton(/Office hours/);
    await typeText("Note text", "Ask about 4c");

    await pressButton("Back");
    await pressButton("Back");

    expect(screen.getByLabelText("Note text")).toHaveDisplayValue("Ask about 4c");
  });
});

test("the character count appears near the length limit", async () => {
  await renderEditor({ body: "x".repeat(19000) });

  expect(screen.getByText("19,000 / 20,000")).toBeOnTheScreen();
});

test("a missing note leads to the Notes tab", async () => {
  await renderApp({ url: "/note/missing" });

  await pressButton("Go to Notes");

  expect(screen).toHavePathname("/notes");
});
