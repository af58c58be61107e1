import { expect, test } from "../helpers/browserTest";

test("a planned task is focused on across a reload, and its session shows on the task and in Stats", async ({
  page,
  openApp,
}) => {
  const pressButton = (name) => page.getByRole("button", { name }).click();
  await openApp("/");
  await pressButton("Add task");
  await page.getByLabel("Title").fill("Essay draft");
  await page.getByRole("radio", { name: "High" }).click();
  await pressButton("Category");
  await page.getByLabel("New category").pressSequentially("History\n");
  await expect(page.getByRole("button", { name: "Category History" })).toBeVisible();
  await page.getByLabel("Add subtask").pressSequentially("Collect sources\nOutline\nWrite\n");
  await pressButton("Start focus");
  await expect(page.getByRole("button", { name: "Pause" })).toBeVisible();
  await page.waitForURL("/timer");

  await page.reload();
  await expect(page.getByRole("button", { name: "Pause" })).toBeVisible();
  await page.clock.fastForward("25:00");
  await expect(page.getByText("25 min added").first()).toBeVisible();
  await page.reload();

  await page.getByRole("tab", { name: "Stats" }).click();
  await expect(page.getByLabel("Hours studied: 0.4 h")).toBeVisible();
  await page.getByRole("tab", { name: "Tasks" }).click();
  await pressButton("Essay draft, High priority, History, 0 of 3 subtasks, 25 min");
  await expect(page.getByRole("button", { name: /^Today, 9:4\d AM.*25 min/ })).toBeVisible();
});
