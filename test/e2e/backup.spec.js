import { expect, test } from "../helpers/browserTest";

test("a downloaded export restores the data after an erase", async ({ page, openApp }) => {
  const pressButton = (name) => page.getByRole("button", { name }).click();
  await openApp("/settings", { hasSampleData: true });
  const [download] = await Promise.all([page.waitForEvent("download"), pressButton("Export data")]);
  await pressButton("Erase all data");
  await page.getByLabel("Type ERASE to confirm").fill("ERASE");
  await pressButton("Erase everything");
  await expect(page.getByRole("button", { name: "Categories 0" })).toBeVisible();

  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton("Import data")]);
  await chooser.setFiles(await download.path());
  await pressButton("Replace all");
  await expect(page.getByText("Backup imported")).toBeVisible();
  await pressButton("Back");

  await expect(page.getByText("Essay draft").first()).toBeVisible();
});
