import { ANIMATION_MS } from "@/theme/metrics";

/** Drags from the center of locator. Each pause lets the gesture's animation frames run. */
export async function dragBy(page, locator, { x = 0, y = 0 }) {
  await locator.hover();
  const box = await locator.boundingBox();
  await page.waitForTimeout(ANIMATION_MS);
  await page.mouse.down();
  await page.waitForTimeout(ANIMATION_MS);
  await page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 12 });
  await page.waitForTimeout(ANIMATION_MS);
  await page.mouse.up();
}
