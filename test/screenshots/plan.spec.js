import { buildCalendar, buildDeadline, readCalendarFixture } from "../helpers/calendars";
import { test } from "../helpers/browserTest";

test("study plan", async ({ page, t, openApp, captureScreen }) => {
  const getButton = (name) => page.getByRole("button", { name });
  await openApp("/", { hasSampleData: true });
  await captureScreen("plan-goal-card");

  await getButton(t("common.todayProgress", { minutes: 50, goal: 120 })).click();
  await captureScreen("plan-shortfall");

  await getButton(t("plan.shortfall.adopt", { suggestedGoalMin: 135 })).click();
  await page.getByText(t("plan.fits.partialTitle")).waitFor();
  await captureScreen("plan-fits");

  await page.clock.fastForward(5000);
  await getButton(/\b18\b.*, 1 /).click();
  await captureScreen("plan-days-ahead");

  await page.mouse.wheel(0, -5000);
  await getButton(t("plan.estimates.link", { count: 4 })).click();
  await captureScreen("plan-estimates");

  for (const title of ["Lab report", "Read chapter"]) {
    await getButton(t("plan.estimates.option", { duration: t("common.hours", { hours: 4 }), title })).click();
  }
  await captureScreen("plan-estimated");

  await page.mouse.wheel(0, -9000);
  await captureScreen("plan-many-shortfalls");
});

test("calendar import", async ({ page, t, openApp, captureScreen }) => {
  const getButton = (name) => page.getByRole("button", { name });

  async function chooseFile(buttonKey, text) {
    const [chooser] = await Promise.all([page.waitForEvent("filechooser"), getButton(t(buttonKey)).click()]);
    await chooser.setFiles({ name: "spring-semester.ics", mimeType: "text/calendar", buffer: Buffer.from(text) });
  }

  await openApp("/plan");
  await captureScreen("plan-empty");

  await getButton(t("calendar.title")).click();
  await captureScreen("calendar-intro");

  await chooseFile("calendar.chooseFile", "<!doctype html>");
  await captureScreen("calendar-error");

  await chooseFile("calendar.chooseFile", buildCalendar([]));
  await captureScreen("calendar-empty");

  await chooseFile("calendar.chooseAnotherFile", readCalendarFixture("google") + buildCalendar([["UID:no-date"]]));
  await captureScreen("calendar-no-deadlines");

  const semester = readCalendarFixture("canvas") + readCalendarFixture("moodle");
  await chooseFile("calendar.chooseAnotherFile", semester);
  await captureScreen("calendar-preview");

  await page.getByRole("checkbox", { name: "Series quiz" }).click();
  await getButton(t("calendar.submit.add", { count: 4 })).click();
  await page.getByText(t("calendar.result.add", { count: 4 })).waitFor();
  await captureScreen("calendar-imported");

  await openApp("/plan");
  await captureScreen("plan-no-estimates");

  await openApp("/calendar-import");
  const newerSemester = semester.replaceAll("20270122T", "20270126T") + buildCalendar([buildDeadline()]);
  await chooseFile("calendar.chooseFile", newerSemester);
  await captureScreen("calendar-changes");
});
