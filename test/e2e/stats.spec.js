import { dragBy } from "../helpers/browserGestures";
import { expect, test } from "../helpers/browserTest";

test("dragging across the chart selects the bar under the pointer", async ({ page, openApp }) => {
  await openApp("/stats", { hasSampleData: true });

  await dragBy(page, page.getByRole("button", { name: "January 8" }), { x: 140 });

  await expect(page.getByLabel("Study time chart")).toHaveText(/^135 min.*Monday, January 11$/);
});

test("swiping a session left deletes it", async ({ page, openApp }) => {
  await openApp("/sessions", { hasSampleData: true });
  const row = page.getByRole("button", { name: "Essay draft, 9:10 AM" });

  await dragBy(page, row, { x: -160 });

  await expect(page.getByText("Session deleted")).toBeVisible();
  await expect(row).toBeHidden();
});

test("scrolling the history loads every page, down to the oldest day", async ({ page, openApp }) => {
  await openApp("/sessions", { hasSampleData: true });
  await page.getByRole("heading", { name: "Today" }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByRole("heading", { name: "Sep 26, 2026" })).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [0] });
});
