import { expect, test } from "../helpers/browserTest";

function pressButton(page, name) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

test("Pomodoro", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/timer", { hasSampleData: true });
  await captureScreen("timer-idle");

  await pressButton(page, t("timer.task.link"));
  await page.getByRole("textbox").fill("essay d");
  await page.getByRole("radio", { name: "Essay draft" }).click();
  await pressButton(page, t("timer.controls.start"));
  await expect(page.getByRole("button", { name: t("timer.controls.pause"), exact: true })).toBeVisible();
  await page.clock.fastForward("25:00");
  await expect(page.getByRole("timer")).toHaveText("05:00");
  await captureScreen("timer-finished");

  await pressButton(page, t("timer.controls.start"));
  await expect(page.getByRole("timer")).not.toHaveText("05:00");
  await page.clock.fastForward("01:50");
  await captureScreen("timer-break");

  await pressButton(page, t("timer.controls.skip"));
  await pressButton(page, t("timer.controls.start"));
  await expect(page.getByRole("timer")).toHaveText(/^24:/);
  await page.clock.fastForward("06:46");
  await captureScreen("timer-running");

  await page.getByRole("tab", { name: t("common.tabs.tasks") }).click();
  await captureScreen("timer-bar");

  await pressButton(page, t("timer.openRunning", { name: t("timer.phases.focus") }));
  await pressButton(page, t("timer.controls.pause"));
  await captureScreen("timer-paused");

  await page.getByRole("button", { name: t("timer.task.linked", { title: "Essay draft" }) }).click();
  await page.getByRole("radio", { name: "Lab report" }).click();
  await captureScreen("timer-switch-task");
});

test("longest focus, with notifications denied", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/timer", { permission: "denied" });
  await pressButton(page, t("timer.adjust"));
  await captureScreen("timer-settings");

  for (let minutes = 30; minutes <= 120; minutes += 5) {
    await pressButton(page, t("common.increase", { label: t("timer.phases.focus") }));
    await page.getByText(t("common.minutes", { minutes }), { exact: true }).waitFor();
  }
  await pressButton(page, t("common.done"));
  await captureScreen("timer-denied");
});

test("stopwatch", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/timer", { hasSampleData: true });
  await page.getByRole("radio", { name: t("timer.modes.stopwatch") }).click();
  await captureScreen("timer-stopwatch-idle");

  await pressButton(page, t("timer.controls.start"));
  await expect(page.getByRole("timer")).not.toHaveText("00:00.00");
  await page.clock.fastForward("15:19");
  await captureScreen("timer-stopwatch-running");

  await page.getByRole("radio", { name: t("timer.modes.pomodoro") }).click();
  await captureScreen("timer-stopwatch-bar");

  await pressButton(page, t("timer.controls.start"));
  await captureScreen("timer-pause-other");

  await pressButton(page, t("common.cancel"));
  await pressButton(page, t("timer.openRunning", { name: t("timer.modes.stopwatch") }));
  for (const split of ["14:12", "27:44", "15:31", "01:19"]) {
    await pressButton(page, t("timer.controls.lap"));
    await page.clock.fastForward(split);
  }
  await pressButton(page, t("timer.controls.stop"));
  await expect(page.getByRole("button", { name: t("timer.save.title") })).toBeEnabled();
  await captureScreen("timer-stopwatch-laps");

  await pressButton(page, t("timer.save.title"));
  await pressButton(page, t("common.decrease", { label: t("stats.editor.units.minutes") }));
  await captureScreen("timer-stopwatch-save");

  await pressButton(page, t("common.save"));
  await page.getByText(t("timer.saved.goalReached")).waitFor();
  await captureScreen("timer-stopwatch-saved");
});
