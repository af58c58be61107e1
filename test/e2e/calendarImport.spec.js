import { expect, test } from "../helpers/browserTest";
import { buildCalendar, buildDeadline } from "../helpers/calendars";

test("a calendar of nearly 10 MB opens in a virtualized list and its deadline imports", async ({ page, openApp }) => {
  const lectures = Array.from({ length: 15_000 }, (_, index) => [
    `UID:lecture-${index}`,
    "SUMMARY:Lecture",
    "DTSTART;TZID=America/Chicago:20270120T090000",
    "DURATION:PT1H",
    `DESCRIPTION:${"Bring the reading. ".repeat(28)}`,
  ]);
  const buffer = Buffer.from(buildCalendar([...lectures, buildDeadline({ title: "Résumé" })]));
  await openApp("/calendar-import");

  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose a file" }).click();
  await (await chooser).setFiles({ name: "courses.ics", mimeType: "text/calendar", buffer });

  await expect(page.getByRole("checkbox", { name: "Résumé" })).toBeChecked({ timeout: 60_000 });
  expect(await page.getByRole("checkbox").count()).toBeLessThan(50);

  await page.getByRole("button", { name: "Add 1 task" }).click();

  await expect(page.getByRole("button", { name: "Focus on Résumé" })).toBeVisible();
});
