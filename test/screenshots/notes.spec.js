import { test } from "../helpers/browserTest";

test("empty notes and todos", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/notes");
  await captureScreen("notes-empty");

  await page.getByRole("button", { name: t("notes.new") }).click();
  await captureScreen("notes-editor-new");

  await page.getByRole("button", { name: t("common.back") }).click();
  await page.getByRole("radio", { name: t("notes.todos.title") }).click();
  await page.getByLabel(t("notes.todos.quickAdd")).press("Enter");
  await captureScreen("notes-todos-empty");
});

test("the note grid, search and editor", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/notes", { hasSampleData: true });
  await captureScreen("notes-grid");

  await page.getByRole("button", { name: "Integration" }).click({ delay: 900 });
  await captureScreen("notes-actions");

  await page.getByRole("button", { name: t("notes.delete") }).click();
  await page.getByText(t("notes.deleted")).waitFor();
  await page.getByLabel(t("notes.quickAdd")).fill("Ask the library for the 1848 pamphlets");
  await page.keyboard.press("Enter");
  await page.keyboard.type("Exam is in hall B");
  await captureScreen("notes-quick-add");

  await page.getByRole("button", { name: t("common.search"), exact: true }).click();
  await page.getByLabel(t("notes.search")).fill("entropy");
  await captureScreen("notes-no-results");

  await page.getByLabel(t("notes.search")).fill("harvest");
  await page.getByRole("button", { name: "Essay thesis" }).click();
  await page.getByRole("button", { name: t("common.undo") }).waitFor({ state: "hidden" });
  await captureScreen("notes-editor");

  await page.getByRole("button", { name: t("notes.editor.color") }).click();
  await captureScreen("notes-color");
});

test("quick todos", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/notes", { hasSampleData: true });
  await page.getByRole("radio", { name: t("notes.todos.title") }).click();
  await captureScreen("notes-todos");

  await page.getByRole("button", { name: "Book a study room" }).click();
  await captureScreen("notes-todo-editor");
});

test("a missing note", async ({ openApp, captureScreen }) => {
  await openApp("/note/missing");
  await captureScreen("notes-missing");
});

test("the notes of a task", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/task/essay", { hasSampleData: true });
  await page.getByRole("button", { name: t("notes.add") }).scrollIntoViewIfNeeded();
  await captureScreen("notes-task-section");
});

test("a failed autosave", async ({ page, t, openApp, failStatements, captureScreen }) => {
  await openApp("/note/new");
  await failStatements();
  await page.getByLabel(t("notes.editor.body")).fill("Ask about question 4b");
  await page.getByRole("button", { name: t("common.retry") }).waitFor();
  await captureScreen("notes-editor-failed");
});
