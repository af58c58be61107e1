import { expect, test } from "../helpers/browserTest";

async function dragHorizontally(page, locator, distance) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

test("dragging across the chart selects the bar under the pointer", async ({ page, openApp }) => {
  await openApp("/stats", { hasSampleData: true });

  await dragHorizontally(page, page.getByRole("button", { name: "January 8" }), 140);

  await expect(page.getByLabel("Study time chart")).toHaveText(/^135 min.*Monday, January 11$/);
});

test("swiping a session left deletes it", async ({ page, openApp }) => {
  await openApp("/sessions", { hasSampleData: true });
  const row = page.getByRole("button", { name: "Essay draft, 9:10 AM" });

  await dragHorizontally(page, row, -160);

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
