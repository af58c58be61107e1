import { test } from "../helpers/browserTest";

test("no categories", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/categories");
  await captureScreen("categories-empty");

  await page.getByRole("button", { name: t("categories.add") }).click();
  await page.getByRole("button", { name: t("common.save") }).click();
  await captureScreen("categories-new-invalid");
});

test("the category list and editor", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/categories", { hasSampleData: true });
  await captureScreen("categories-list");

  await page.getByRole("button", { name: "Calculus" }).click();
  await captureScreen("categories-editor");

  await page.getByRole("button", { name: t("categories.delete") }).click();
  await captureScreen("categories-delete");
});

test("the category picker", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/task/essay", { hasSampleData: true });
  await page.getByRole("button", { name: t("tasks.fields.category") }).click();
  await captureScreen("categories-picker");
});
