import { screen } from "expo-router/testing-library";
import { pressControl, renderApp } from "../helpers/renderApp";

test.each([
  ["Tasks", "No tasks yet"],
  ["Timer", "25:00"],
  ["Alarms", "No alarms"],
  ["Notes", "No notes yet"],
  ["Stats", "Finish a focus session to see stats"],
])("check 1: on a fresh install the %s tab shows %s", async (tabName, expectedText) => {
  await renderApp({ permission: "undetermined" });

  await pressControl("tab", tabName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole("alert")).toBeNull();
});
