import { test } from "../helpers/browserTest";

const clickButton = (page, name) => page.getByRole("button", { name }).last().click();

test("list and editor", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/alarms", { hasSampleData: true });
  await captureScreen("alarms-list");

  await clickButton(page, "Calculus lecture");
  await captureScreen("alarms-editor");

  await clickButton(page, t("alarms.sound"));
  await page.getByRole("radio", { name: t("alarms.sounds.marimba") }).click();
  await captureScreen("alarms-sound");
  await clickButton(page, t("common.done"));

  await clickButton(page, t("alarms.skipNext"));
  await page.getByRole("button", { name: t("alarms.delete") }).scrollIntoViewIfNeeded();
  await captureScreen("alarms-editor-paused");

  await clickButton(page, t("common.save"));
  await page.getByRole("button", { name: t("alarms.add") }).waitFor();
  await captureScreen("alarms-paused");
});

test("ring", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/alarms", { hasSampleData: true });
  await page.getByRole("switch", { name: "Review cards" }).click();
  await page.getByText(t("alarms.ringsIn", { duration: t("alarms.days", { count: 2 }) })).waitFor();

  await page.clock.fastForward("05:19:00");
  await page.getByRole("heading", { name: "Library" }).waitFor();
  await captureScreen("alarms-ring");

  await clickButton(page, t("ring.snooze"));
  await page.getByText(t("alarms.snoozedUntil", { time: "" })).scrollIntoViewIfNeeded();
  await captureScreen("alarms-snoozed");

  await page.clock.fastForward("05:00");
  await page.getByRole("heading", { name: "Library" }).waitFor();
  await clickButton(page, t("ring.dismiss"));
  await page.getByRole("alertdialog").waitFor();
  await captureScreen("alarms-focus-offer");
});

test("empty list and new alarm", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/alarms", { permission: "undetermined" });
  await captureScreen("alarms-empty");

  await clickButton(page, t("alarms.add"));
  await captureScreen("alarms-new");

  await clickButton(page, t("common.save"));
  await page.getByRole("alertdialog").waitFor();
  await captureScreen("alarms-permission-prompt");

  await clickButton(page, t("common.notNow"));
  await captureScreen("alarms-undetermined");
});

for (const permission of ["denied", "limited"]) {
  test(`${permission} permission`, async ({ openApp, captureScreen }) => {
    await openApp("/alarms", { hasSampleData: true, permission });
    await captureScreen(`alarms-${permission}`);
  });
}

for (const scheduler of ["ios", "failing"]) {
  test(`${scheduler} scheduler`, async ({ openApp, captureScreen }) => {
    await openApp("/alarms", { hasSampleData: true, scheduler });
    await captureScreen(`alarms-${scheduler}`);
  });
}

test("ring screen with no alarm", async ({ openApp, captureScreen }) => {
  await openApp("/ring");
  await captureScreen("alarms-ring-idle");
});

test("deleted alarm", async ({ openApp, captureScreen }) => {
  await openApp("/alarm/missing");
  await captureScreen("alarms-missing");
});
