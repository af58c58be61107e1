import { screen } from "expo-router/testing-library";
import { buildSubtask, buildTask } from "../helpers/builders";
import { pressButton, pressControl, renderApp, submitText, typeText } from "../helpers/renderApp";

const SUBTASK_TITLES = ["Collect sources", "Outline the argument", "Write the introduction"];

test("check 2: a High task in a new category with 3 subtasks shows the red bar, the History chip and 0/3", async () => {
  await renderApp();

  await pressButton("Add task");
  await typeText("Title", "Essay draft");
  await pressControl("radio", "High");
  await pressButton(/^Category/);
  await submitText("New category", "History");
  for (const title of SUBTASK_TITLES) await submitText("Add subtask", title);
  await pressButton("Save");

  expect(screen).toHavePathname("/");
  expect(screen.getByTestId("priority-bar")).toHaveStyle({ backgroundColor: "#DC2626" });
  expect(screen.getByText("History")).toBeOnTheScreen();
  expect(screen.getByText("0/3")).toBeOnTheScreen();
});

test("check 3: confirming the prompt after the last subtask moves the task to Completed and counts it in Stats", async () => {
  const subtasks = SUBTASK_TITLES.map((title, position) => buildSubtask({ taskId: "essay", title, position }));
  await renderApp({ url: "/task/essay", data: { tasks: [buildTask({ id: "essay" })], subtasks } });

  for (const title of SUBTASK_TITLES) await pressControl("checkbox", title);
  expect(screen.getByText("Mark task done?")).toBeOnTheScreen();
  await pressButton("Mark done");

  await pressButton("Completed");
  expect(screen.getByRole("checkbox", { name: "Essay draft" })).toBeChecked();
  await pressControl("tab", "Stats");
  expect(screen.getByLabelText(/Tasks completed/)).toHaveTextContent(/^1\D/);
});
