import { dragBy } from "../helpers/browserGestures";
import { expect, test } from "../helpers/browserTest";

test("a swipe to the right completes a task", async ({ page, openApp }) => {
  await openApp("/", { hasSampleData: true });

  await dragBy(page, page.getByRole("button", { name: /^Read chapter 12/ }), { x: 150 });

  await expect(page.getByText("Task completed")).toBeVisible();
  await page.getByRole("button", { name: "Completed" }).click();
  await expect(page.getByRole("checkbox", { name: "Read chapter 12" })).toBeChecked();
});

test("a swipe to the left deletes a task, and Undo restores its subtasks and time", async ({ page, openApp }) => {
  await openApp("/", { hasSampleData: true });
  const row = page.getByRole("button", { name: /^Lab report/ });

  await dragBy(page, row, { x: -150 });
  await expect(row).toBeHidden();
  await page.getByRole("button", { name: "Undo" }).click();

  await expect(row).toHaveAccessibleName(/4 of 5 subtasks, 130 min/);
});

test("dragging a subtask's handle changes the stored order", async ({ page, openApp }) => {
  await openApp("/task/essay", { hasSampleData: true });

  await dragBy(page, page.getByRole("button", { name: "Move or delete Collect sources" }), { y: 104 });
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByRole("button", { name: /^Essay draft/ }).click();

  await expect(page.getByLabel("Subtask name")).toHaveText([
    "Outline the argument",
    "Write the introduction",
    "Collect sources",
  ]);
});

test("the Add subtask field keeps focus and stays in view for 12 subtasks", async ({ page, openApp }) => {
  await openApp("/task/new");
  const field = page.getByLabel("Add subtask");

  await field.click();
  for (let step = 1; step <= 12; step++) await page.keyboard.type(`Step ${step}\n`, { delay: 30 });

  await expect(page.getByText("0/12")).toBeAttached();
  await expect(field).toBeFocused();
  await expect(field).toBeInViewport({ ratio: 1 });
});
