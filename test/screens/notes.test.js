import { fireEvent, screen } from "expo-router/testing-library";
import { buildNote, buildTodo } from "../helpers/builders";
import { flushEffects, pressButton, pressControl, renderApp, submitText, typeText } from "../helpers/renderApp";

const NOTE_FIELD = "Jot something down…";
const TODO_FIELD = "Add a todo…";

describe("notes", () => {
  const renderNotes = (notes) => renderApp({ url: "/notes", data: { notes } });

  async function longPressNote(name) {
    fireEvent(screen.getByRole("button", { name }), "longPress");
    await flushEffects();
  }

  test("Enter in the quick-add field adds a card", async () => {
    await renderNotes([buildNote()]);

    await submitText(NOTE_FIELD, "Exam in hall B");

    expect(screen.getByRole("button", { name: "Exam in hall B, Just now" })).toBeOnTheScreen();
    expect(screen.getByText("2 notes · 0 todos")).toBeOnTheScreen();
  });

  test("a failed quick add shows an error and keeps the text", async () => {
    const { platform } = await renderNotes([]);
    platform.sqlite.failWrites();

    await submitText(NOTE_FIELD, "Exam in hall B");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save that/);
    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue("Exam in hall B");
  });

  test("quick-add text survives a switch to the todos and back", async () => {
    await renderNotes([]);
    await typeText(NOTE_FIELD, "Exam in");

    await pressControl("radio", "Quick todos");
    await pressControl("radio", "Notes");

    expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue("Exam in");
  });

  test("search shows only the matching cards", async () => {
    await renderNotes([buildNote({ title: "Résumé" }), buildNote({ title: "Office hours" })]);

    await pressButton("Search");
    await typeText("Search notes", "resume");

    expect(screen.getByText("Résumé")).toBeOnTheScreen();
    expect(screen.queryByText("Office hours")).toBeNull();
  });

  test("a long press can pin a card", async () => {
    await renderNotes([buildNote({ title: "Office hours" })]);

    await longPressNote(/^Office hours/);
    await pressButton("Pin note");

    expect(screen.getByRole("button", { name: /^Office hours, Pinned/ })).toBeOnTheScreen();
  });

  test("Undo restores a card that was deleted by a long press", async () => {
    await renderNotes([buildNote({ title: "Office hours" })]);
    await longPressNote(/^Office hours/);
    await pressButton("Delete note");
    expect(screen.getByText("No notes yet")).toBeOnTheScreen();

    await pressButton("Undo");

    expect(screen.getByRole("button", { name: "Office hours, 4 Jan" })).toBeOnTheScreen();
  });
});

describe("quick todos", () => {
  let app;

  beforeEach(async () => {
    const todos = [buildTodo({ text: "Print the handout", done: true }), buildTodo({ text: "Buy graph paper" })];
    app = await renderApp({ url: "/notes", data: { todos } });
    await pressControl("radio", "Quick todos");
  });

  test("text typed while the previous todo is being written stays in the field", async () => {
    await typeText(TODO_FIELD, "Email the tutor");

    fireEvent(screen.getByLabelText(TODO_FIELD), "submitEditing");
    await typeText(TODO_FIELD, "Pay");

    expect(screen.getByRole("checkbox", { name: "Email the tutor" })).toBeOnTheScreen();
    expect(screen.getByLabelText(TODO_FIELD)).toHaveDisplayValue("Pay");
  });

  test("a failed check shows an error and leaves the todo unchecked", async () => {
    app.platform.sqlite.failWrites();

    await pressControl("checkbox", "Buy graph paper");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save that/);
    expect(screen.getByRole("checkbox", { name: "Buy graph paper" })).not.toBeChecked();
  });

  test("Undo restores the todos that Clear done removed", async () => {
    await pressControl("checkbox", "Buy graph paper");
    await pressButton("Clear done");
    expect(screen.getByText("2 todos cleared")).toBeOnTheScreen();
    expect(screen.queryByRole("checkbox")).toBeNull();

    await pressButton("Undo");

    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
  });

  test("an edited todo shows its new text", async () => {
    await pressButton("Buy graph paper");

    await submitText("Todo text", "Buy lined paper");

    expect(screen.getByRole("checkbox", { name: "Buy lined paper" })).toBeOnTheScreen();
  });

  test("a todo can be deleted without a swipe", async () => {
    await pressButton("Buy graph paper");

    await pressButton("Delete todo");

    expect(await app.readCollection("todos")).toMatchObject([{ text: "Print the handout" }]);
  });

  test("Make a task opens a task with the todo's edited text", async () => {
    await pressButton("Buy graph paper");
    await typeText("Todo text", "Plot the curve");

    await pressButton("Make a task");

    const [task] = await app.readCollection("tasks");
    expect(task.title).toBe("Plot the curve");
    expect(screen).toHavePathname(`/task/${task.id}`);
  });
});
