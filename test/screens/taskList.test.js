import { act, fireEvent, screen } from "expo-router/testing-library";
import { MINUTE_MS } from "@/domain/time";
import { ANIMATION_MS } from "@/theme/metrics";
import { buildCategory, buildSession, buildTask } from "../helpers/builders";
import {
  advanceTime,
  flushEffects,
  mountApp,
  pressButton,
  pressControl,
  renderApp,
  typeText,
  unmountApp,
} from "../helpers/renderApp";

const DATA = {
  categories: [buildCategory({ id: "history" })],
  tasks: [
    buildTask({
      id: "essay",
      categoryId: "history",
      dueAt: "2027-01-14T08:45:00.000Z",
      reminderOffsetMin: 2,
      estimateMin: 240,
    }),
    buildTask({ title: "Midterm", priority: "urgent" }),
    buildTask({ title: "Résumé", completedAt: "2027-01-12T08:00:00.000Z" }),
  ],
  sessions: [buildSession({ taskId: "essay", durationSec: 4500 })],
};

function listRowTitles() {
  return screen.queryAllByRole("checkbox").map((checkbox) => checkbox.props.accessibilityLabel);
}

async function toggleTask(title) {
  await pressControl("checkbox", title);
  await advanceTime(ANIMATION_MS);
}

test("a row names its due time, priority, category and progress", async () => {
  await renderApp({ data: DATA });

  expect(
    screen.getByRole("button", { name: "Essay draft, 9:45 AM, Medium priority, History, 75 of 240 min" }),
  ).toBeOnTheScreen();
});

test("a task moves from Today to Overdue when its time passes", async () => {
  await renderApp({ data: DATA });
  expect(screen.queryByRole("heading", { name: "Overdue" })).toBeNull();

  await advanceTime(4 * MINUTE_MS);

  expect(screen.getByRole("heading", { name: "Overdue" })).toBeOnTheScreen();
});

test("the check mark fills before its row leaves", async () => {
  await renderApp({ data: DATA });

  await pressControl("checkbox", "Midterm");
  expect(screen.getByRole("checkbox", { name: "Midterm" })).toBeChecked();
  await advanceTime(ANIMATION_MS);

  expect(listRowTitles()).toEqual(["Essay draft"]);
});

test("after two completions, the only Undo reverses the second", async () => {
  await renderApp({ data: DATA });
  await toggleTask("Essay draft");
  await toggleTask("Midterm");
  expect(screen.getByText("All done")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Undo" }));
  await flushEffects();

  expect(listRowTitles()).toEqual(["Midterm"]);
});

test("a failed completion shows an error and clears the check mark", async () => {
  const { platform } = await renderApp({ data: DATA });
  platform.sqlite.failWrites();

  await toggleTask("Midterm");

  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save that/);
  expect(screen.getByRole("checkbox", { name: "Midterm" })).not.toBeChecked();
});

test("unchecking a task under Completed returns it to the open list", async () => {
  await renderApp({ data: DATA });
  await pressButton("Completed");

  await toggleTask("Résumé");
  await pressButton("Completed");

  expect(screen.getByRole("checkbox", { name: "Résumé" })).not.toBeChecked();
});

test("the delete accessibility action removes a row until Undo", async () => {
  await renderApp({ data: DATA });

  fireEvent(screen.getByRole("button", { name: /^Midterm/ }), "accessibilityAction", {
    nativeEvent: { actionName: "delete" },
  });
  await flushEffects();
  expect(listRowTitles()).toEqual(["Essay draft"]);
  await pressButton("Undo");

  expect(listRowTitles()).toEqual(["Essay draft", "Midterm"]);
});

test.each([
  ["Category", "History", "Essay draft"],
  ["Priority", "Urgent", "Midterm"],
])("the %s filter %s leaves only %s", async (filterName, optionName, expectedTitle) => {
  await renderApp({ data: DATA });

  await pressButton(filterName);
  await pressControl("radio", optionName);

  expect(listRowTitles()).toEqual([expectedTitle]);
});

test("a task added under a category filter appears in the filtered list", async () => {
  await renderApp({ data: DATA });
  await pressButton("Category");
  await pressControl("radio", "History");

  await pressButton("Add task");
  await typeText("Title", "Timeline");
  await pressButton("Save");

  expect(listRowTitles()).toEqual(["Essay draft", "Timeline"]);
});

test("search ignores accents and includes completed tasks", async () => {
  await renderApp({ data: DATA });

  await pressButton("Search");
  await typeText("Search tasks", "RESUME");

  expect(listRowTitles()).toEqual(["Résumé"]);
});

test("tapping a reminder opens its task from a cold start", async () => {
  const { platform } = await renderApp({ data: DATA });
  await unmountApp();
  await advanceTime(2 * MINUTE_MS);

  platform.scheduler.tapNotification("reminder:essay");
  await mountApp(platform);

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Essay draft");
});

describe("a reminder tapped while another task is being edited", () => {
  async function editTimeline() {
    const { platform } = await renderApp({ url: "/task/new", data: DATA });
    await typeText("Title", "Timeline");
    return platform;
  }

  async function tapReminder(platform) {
    await advanceTime(2 * MINUTE_MS);
    act(() => platform.scheduler.tapNotification("reminder:essay"));
    await flushEffects();
  }

  test("keeps the typed text", async () => {
    await tapReminder(await editTimeline());

    await pressButton("Back");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Timeline");
  });

  test("closes the sheet of the other task", async () => {
    const platform = await editTimeline();
    await pressButton(/^Due/);

    await tapReminder(platform);

    expect(screen.queryByText("Pick date and time", { includeHiddenElements: true })).toBeNull();
  });

  test("returns to the typed text on Keep editing after Start focus", async () => {
    await tapReminder(await editTimeline());

    await pressButton("Start focus");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Timeline");
  });
});
