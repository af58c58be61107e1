import { dragBy } from "../helpers/browserGestures";
import { expect, test } from "../helpers/browserTest";

test.describe("quick todos", () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp("/notes", { hasSampleData: true });
    await page.getByRole("radio", { name: "Quick todos" }).click();
  });

  test("a left swipe deletes a todo, and Undo restores it", async ({ page }) => {
    const todo = page.getByRole("button", { name: "Buy graph paper" });

    await dragBy(page, todo, { x: -150 });
    await expect(todo).toBeHidden();
    await page.getByRole("button", { name: "Undo" }).click();

    await expect(todo).toBeVisible();
  });

  test("the add field keeps focus from one todo to the next", async ({ page }) => {
    await page.getByLabel("Add a todo…").click();

    await page.keyboard.type("Email the tutor\nCharge the calculator\nPay the lab fee\n");

    await expect(page.getByText("1 of 7 done")).toBeVisible();
    await expect(page.getByLabel("Add a todo…")).toBeFocused();
  });
});

test("scrolling the grid loads the notes beyond the first page", async ({ page, openApp }) => {
  await openApp("/notes");
  for (let index = 1; index <= 45; index++) {
    await page.getByLabel("Jot something down…").fill(`Lecture ${index}`);
    await page.keyboard.press("Enter");
  }
  await page.getByText("Lecture 45").hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText("Lecture 1", { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});
