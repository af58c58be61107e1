import { test } from "../helpers/browserTest";

const clickButton = (page, name) => page.getByRole("button", { name }).last().click();

test("task list", async ({ page, t, openApp, captureScreen }) => {
  const clickChip = (key) => page.getByRole("button", { name: t(key), exact: true }).click();
  await openApp("/", { hasSampleData: true });
  await captureScreen("tasks-list");

  await page.getByRole("checkbox", { name: "Lab report" }).click();
  await page.getByText(t("tasks.completed")).waitFor();
  await captureScreen("tasks-list-undo");

  await clickChip("tasks.groups.completed");
  await captureScreen("tasks-list-completed");
  await clickChip("tasks.fields.priority");
  await captureScreen("tasks-list-filter");
  await page.getByRole("radio", { name: t("tasks.priorities.urgent") }).click();
  await clickChip("tasks.groups.completed");

  await clickChip("common.search");
  await page.getByRole("textbox").fill("problem");
  await captureScreen("tasks-list-no-results");
  await clickButton(page, t("tasks.filters.clear"));
  await captureScreen("tasks-list-search");
});

test("task editor", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/task/essay", { hasSampleData: true });
  await page.getByText("Essay thesis").waitFor();
  await captureScreen("tasks-editor");

  for (const field of ["due", "reminder", "estimate", "repeat"]) {
    await page
      .getByRole("button", { name: t(`tasks.fields.${field}`) })
      .first()
      .click();
    if (field === "repeat") await page.getByRole("radio", { name: t("tasks.repeat.weekly") }).click();
    await captureScreen(`tasks-editor-${field}`);
    await clickButton(page, t("common.close"));
  }

  await clickButton(page, t("tasks.subtasks.menu", { title: "Outline" }));
  await captureScreen("tasks-editor-subtask-menu");
  await clickButton(page, t("tasks.subtasks.delete"));
  await page.getByRole("checkbox", { name: "Write the introduction" }).click();
  await captureScreen("tasks-editor-done-prompt");
  await clickButton(page, t("common.notNow"));

  await page.getByLabel(t("tasks.subtasks.name")).last().click();
  await page.getByRole("button", { name: t("tasks.delete") }).scrollIntoViewIfNeeded();
  await captureScreen("tasks-editor-end");
});

test("first task", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/", { permission: "denied" });
  await captureScreen("tasks-first-empty");

  await clickButton(page, t("tasks.add"));
  await captureScreen("tasks-first-new");
  await clickButton(page, t("common.save"));
  await captureScreen("tasks-first-new-error");

  const title = `Essay draft ${t("common.tomorrow").toLowerCase()} #History !high 4h`;
  await page.getByLabel(t("tasks.fields.title")).fill(title);
  await captureScreen("tasks-first-quick-entry");
  await clickButton(page, t("tasks.fields.reminder"));
  await page.getByRole("radio", { name: t("tasks.reminder.atDueTime") }).click();
  await page.getByRole("button", { name: t("common.openSettings") }).scrollIntoViewIfNeeded();
  await captureScreen("tasks-first-reminder-blocked");
  await clickButton(page, t("tasks.fields.reminder"));
  await page.getByRole("radio", { name: t("tasks.reminder.daysBefore", { count: 2 }) }).click();
  await page.getByText(t("tasks.reminder.pastMessage")).scrollIntoViewIfNeeded();
  await captureScreen("tasks-first-reminder-passed");

  await clickButton(page, t("common.save"));
  await clickButton(page, t("tasks.groups.completed"));
  await captureScreen("tasks-first-none-completed");
  await clickButton(page, t("tasks.groups.completed"));
  await page.getByRole("checkbox", { name: "Essay draft" }).click();
  await page.getByText(t("tasks.allDone.title")).waitFor();
  await captureScreen("tasks-first-all-done");
  await clickButton(page, t("tasks.groups.completed"));
  await clickButton(page, "Essay draft");
  await captureScreen("tasks-first-completed");
});

test("deleted task", async ({ openApp, captureScreen }) => {
  await openApp("/task/deleted");
  await captureScreen("tasks-missing");
});
