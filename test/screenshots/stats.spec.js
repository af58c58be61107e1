import { test } from "../helpers/browserTest";

test("stats without sessions", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/stats");
  await captureScreen("stats-empty");

  await page.getByRole("button", { name: t("stats.history.title") }).click();
  await captureScreen("stats-history-empty");

  await page.getByRole("button", { name: t("stats.sessions.add") }).click();
  await captureScreen("stats-session-new");

  await page.getByLabel(t("stats.editor.units.minutes"), { exact: true }).fill("");
  await page.getByRole("button", { name: t("common.save") }).click();
  await captureScreen("stats-session-invalid");

  await page.getByRole("button", { name: "45" }).click();
  await page.getByRole("button", { name: t("common.save") }).click();
  await page.getByRole("heading", { name: t("common.today") }).waitFor();
  await page.getByRole("button", { name: t("common.back") }).click();
  await captureScreen("stats-first-session");
});

test("stats with a completed task and no session", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/task/new");
  await page.getByRole("textbox").first().fill("Essay draft");
  await page.getByRole("button", { name: t("common.save") }).click();
  await page.getByRole("checkbox", { name: "Essay draft" }).click();
  await page.getByText(t("tasks.completed")).waitFor();
  await page.getByRole("tab", { name: t("common.tabs.stats") }).click();
  await captureScreen("stats-tasks-only");
});

test("stats of a semester", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/stats", { hasSampleData: true });
  await captureScreen("stats-week");

  await page.getByRole("radio", { name: t("stats.periods.month") }).click();
  await page
    .getByRole("button", { name: /:.75.min/ })
    .last()
    .click();
  await captureScreen("stats-month-selected");

  await page.getByRole("radio", { name: t("stats.periods.all") }).click();
  await captureScreen("stats-all");

  const historyButton = page.getByRole("button", { name: t("stats.sessions.all") });
  await page.getByText(t("stats.thisWeek.title")).evaluate((element) => element.scrollIntoView());
  await captureScreen("stats-heatmap");

  await historyButton.click();
  await captureScreen("stats-history");

  await page.getByRole("button", { name: /Essay draft.*:40.*50.min/ }).click();
  await captureScreen("stats-session-laps");

  await page.getByRole("button", { name: t("common.back") }).click();
  await page
    .getByRole("button", { name: /Problem set 6/ })
    .first()
    .click();
  await page.getByLabel(t("stats.editor.units.hours"), { exact: true }).fill("2");
  await page.getByRole("button", { name: t("common.save") }).click();
  await captureScreen("stats-session-future");
});

test("a session that no longer exists", async ({ openApp, captureScreen }) => {
  await openApp("/session/missing");
  await captureScreen("stats-session-missing");
});

test("the sessions of a task", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/task/essay", { hasSampleData: true });
  await page.getByRole("button", { name: t("stats.sessions.add") }).scrollIntoViewIfNeeded();
  await captureScreen("stats-task-sessions");
});
