import { test } from "../helpers/browserTest";

test("unknown route", async ({ openApp, captureScreen }) => {
  await openApp("/missing");
  await captureScreen("shell-not-found");
});

test("database from a newer version", async ({ openApp, captureScreen }) => {
  await openApp("/", { database: "newer" });
  await captureScreen("shell-newer-database");
});

test("render error", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/");
  // The editor creates the new task's id while it renders.
  await page.evaluate("crypto.randomUUID = null");
  await page.getByRole("button", { name: t("tasks.add") }).click();
  await page.getByText(t("common.crash.title")).waitFor();
  await captureScreen("shell-render-error");
});

test("failed and pending query", async ({ page, t, openApp, failStatements, captureScreen }) => {
  await openApp("/");
  await failStatements();
  await page.getByRole("tab", { name: t("common.tabs.stats") }).click();
  await page.getByText(t("common.loadError.title")).waitFor();
  await captureScreen("shell-load-error");

  // expo-sqlite's worker never receives the statement, so the query stays pending.
  await page.evaluate("Worker.prototype.postMessage = () => {}");
  await page.getByRole("tab", { name: t("common.tabs.notes") }).click();
  await page.getByRole("progressbar", { name: t("common.loading") }).waitFor();
  await captureScreen("shell-skeleton");
});
