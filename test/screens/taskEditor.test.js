import { fireEvent, screen } from "expo-router/testing-library";
import { MINUTE_MS } from "@/domain/time";
import { buildSubtask, buildTask } from "../helpers/builders";
import {
  advanceTime,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  submitText,
  typeText,
} from "../helpers/renderApp";

function renderNewTask(options) {
  return renderApp({ url: "/task/new", ...options });
}

function renderEssay(fields, { subtasks, ...options } = {}) {
  return renderApp({
    url: "/task/essay",
    data: { tasks: [buildTask({ id: "essay", ...fields })], subtasks },
    ...options,
  });
}

function renderEssayWithSubtasks() {
  const subtasks = ["Sources", "Outline"].map((title, position) => buildSubtask({ taskId: "essay", title, position }));
  return renderEssay({}, { subtasks });
}

describe("saving", () => {
  test("Save tapped twice quickly stores one task", async () => {
    const app = await renderNewTask();
    await typeText("Title", "Essay draft");

    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    await pressButton("Save");

    expect(await app.readCollection("tasks")).toHaveLength(1);
  });

  test("a whitespace title gets an inline error", async () => {
    await renderNewTask();
    await typeText("Title", "  ");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/Give the task a title/);
  });

  test("a failed write shows an error and keeps the typed text", async () => {
    const { platform } = await renderEssay();
    await typeText("Title", "Final essay");
    platform.sqlite.failWrites();

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save that/);
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Final essay");
  });

  test("Back asks before it discards a half-typed subtask", async () => {
    await renderEssay();
    await typeText("Add subtask", "Conclu");

    await pressButton("Back");

    expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
  });

  test("Start focus saves a new task and opens the timer", async () => {
    const app = await renderNewTask();
    await typeText("Title", "Essay draft");

    await pressButton("Start focus");

    expect(screen).toHavePathname("/timer");
    expect(await app.readCollection("tasks")).toMatchObject([{ title: "Essay draft" }]);
  });

  test("a cancelled Start focus leaves the new task open as a stored one", async () => {
    await renderApp({ data: { tasks: [buildTask({ title: "Midterm" })] } });
    await pressButton("Focus on Midterm");
    await advanceTime(2 * MINUTE_MS);
    await pressControl("tab", "Tasks");
    await pressButton("Add task");
    await typeText("Title", "Essay draft");

    await pressButton("Start focus");
    await pressButton("Cancel");

    expect(screen.getByRole("button", { name: "Delete task" })).toBeOnTheScreen();
  });

  test("Undo restores a task that was deleted in its editor", async () => {
    await renderEssayWithSubtasks();

    await pressButton("Delete task");
    expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
    await pressButton("Undo");

    expect(screen.getByRole("button", { name: /0 of 2 subtasks/ })).toBeOnTheScreen();
  });

  test("an unknown id shows that the task is gone", async () => {
    await renderApp({ url: "/task/deleted" });

    expect(screen.getByText("Task not found")).toBeOnTheScreen();
  });
});

describe("subtasks", () => {
  test("a checked subtask is stored at once, so Back does not ask", async () => {
    await renderEssayWithSubtasks();

    await pressControl("checkbox", "Sources");
    await pressButton("Back");

    expect(screen.getByRole("button", { name: /1 of 2 subtasks/ })).toBeOnTheScreen();
  });

  test("Save includes the text that is still in the Add subtask field", async () => {
    await renderEssayWithSubtasks();
    await submitText("Add subtask", "Introduction");
    await typeText("Add subtask", "Conclusion");

    await pressButton("Save");

    expect(screen.getByRole("button", { name: /0 of 4 subtasks/ })).toBeOnTheScreen();
  });

  test("Move up reorders a subtask without a drag", async () => {
    const app = await renderEssayWithSubtasks();

    await pressButton("Move or delete Outline");
    await pressButton("Move up");
    await pressButton("Save");

    expect(await app.readCollection("subtasks")).toMatchObject([
      { title: "Sources", position: 1 },
      { title: "Outline", position: 0 },
    ]);
  });

  test("a subtask renamed to nothing gets an inline error", async () => {
    await renderEssayWithSubtasks();
    fireEvent.changeText(screen.getByDisplayValue("Sources"), "");

    await pressButton("Save");

    expect(screen.getByRole("alert")).toHaveTextContent(/A subtask is empty/);
  });
});

describe("dates", () => {
  test("a picked date and time is stored as its local instant", async () => {
    const app = await renderEssay();

    await pressButton(/^Due/);
    await pressButton("Pick date and time");
    await pickDateTime(app.platform, "2027-10-31T14:00");
    await pressButton("Save");

    expect(await app.readCollection("tasks")).toMatchObject([{ dueAt: "2027-10-31T13:00:00.000Z" }]);
  });

  test("a date with no time is due at 23:59", async () => {
    await renderNewTask();

    await pressButton(/^Due/);
    await pressControl("radio", /^Tomorrow/);

    expect(screen.getByText("Tomorrow, 11:59 PM")).toBeOnTheScreen();
  });

  test("removing the due date removes the reminder and the repeat", async () => {
    const app = await renderEssay({ dueAt: "2027-01-18T08:00:00.000Z", reminderOffsetMin: 30, repeatRule: "daily" });

    await pressButton(/^Due/);
    await pressButton("Remove due date");
    await pressButton("Save");

    expect(await app.readCollection("tasks")).toMatchObject([
      { dueAt: null, reminderOffsetMin: null, repeatRule: null },
    ]);
  });

  test("a reminder whose time has passed says so", async () => {
    await renderEssay({ dueAt: "2027-01-14T16:00:00.000Z", reminderOffsetMin: 1440 });

    expect(screen.getByText("This reminder's time has passed")).toBeOnTheScreen();
  });

  test("the first reminder asks for the notification permission", async () => {
    await renderEssay({ dueAt: "2027-01-14T16:00:00.000Z" }, { permission: "undetermined" });

    await pressButton(/^Reminder/);
    await pressControl("radio", "30 min before");

    expect(screen.getByText("Allow notifications?")).toBeOnTheScreen();
  });

  test("an undated task that repeats on Mondays is first due on Monday", async () => {
    await renderNewTask();

    await pressButton("Repeat");
    await pressControl("radio", "Every week");
    await pressControl("checkbox", "Monday");
    await pressControl("checkbox", "Thursday");
    await pressButton("Done");

    expect(screen.getByText("Mon 18 Jan, 11:59 PM")).toBeOnTheScreen();
  });
});

describe("quick entry", () => {
  test("Save applies the recognized words and removes them from the title", async () => {
    await renderNewTask();

    await typeText("Title", "Essay draft fri 5pm #History !high 4h");
    await pressButton("Save");

    expect(
      screen.getByRole("button", { name: "Essay draft, Tomorrow, High priority, History, 0 of 240 min" }),
    ).toBeOnTheScreen();
  });

  test("a removed chip leaves its words in the title", async () => {
    const app = await renderNewTask();
    await typeText("Title", "Essay on Black Friday 4h");

    fireEvent.press(screen.getByRole("button", { name: "Tomorrow, 11:59 PM", selected: true }));
    await pressButton("Save");

    expect(await app.readCollection("tasks")).toMatchObject([
      { title: "Essay on Black Friday", dueAt: null, estimateMin: 240 },
    ]);
  });

  test("choosing a priority replaces the typed one", async () => {
    const app = await renderNewTask();
    await typeText("Title", "Essay draft !high");

    await pressControl("radio", "Low");
    await pressButton("Save");

    expect(await app.readCollection("tasks")).toMatchObject([{ title: "Essay draft", priority: "low" }]);
  });

  test("choosing an estimate leaves an earlier duration in the title", async () => {
    const app = await renderNewTask();
    await typeText("Title", "Essay on Le Mans 24h 2h");

    await pressButton(/^Estimate/);
    await pressButton("30 min");
    await pressButton("Save");

    expect(await app.readCollection("tasks")).toMatchObject([{ title: "Essay on Le Mans 24h", estimateMin: 30 }]);
  });

  test("the title of a stored task is not parsed", async () => {
    const app = await renderEssay({ title: "Essay on Black Friday" });

    await pressButton("Save");

    expect(await app.readCollection("tasks")).toMatchObject([{ title: "Essay on Black Friday", dueAt: null }]);
  });
});
