import minimalBackup from "../fixtures/minimal-backup.json";
import { test } from "../helpers/browserTest";

function pressButton(page, name) {
  return page.getByRole("button", { name }).last().click();
}

async function closeSheet(page, t) {
  await pressButton(page, t("common.close"));
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

async function pickBackup(page, buttonName, backup) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), pressButton(page, buttonName)]);
  const buffer = Buffer.from(JSON.stringify(backup));
  await chooser.setFiles({ name: "carrel-backup-2027-01-10.json", mimeType: "application/json", buffer });
}

test("settings", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/settings", { hasSampleData: true });
  await captureScreen("settings-top");
  await page.getByText(t("settings.version")).scrollIntoViewIfNeeded();
  await captureScreen("settings-bottom");

  const textKeysBySheet = { goal: "settings.dailyGoal", language: "settings.language", erase: "settings.erase.title" };
  for (const [sheetName, textKey] of Object.entries(textKeysBySheet)) {
    await pressButton(page, t(textKey));
    await captureScreen(`settings-${sheetName}`);
    await closeSheet(page, t);
  }
});

test("import and snapshots", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/settings", { hasSampleData: true });
  const invalidTask = { ...minimalBackup.tasks[0], priority: "critical" };
  await pickBackup(page, t("backup.import"), { ...minimalBackup, tasks: [invalidTask] });
  await page.getByText(t("backup.invalidTitle")).waitFor();
  await captureScreen("backup-invalid");

  const sessions = Array.from({ length: 80_000 }, (_, index) => ({ ...minimalBackup.sessions[0], id: `${index}` }));
  await pickBackup(page, t("backup.chooseAnother"), { ...minimalBackup, sessions, laps: [] });
  await page.getByText(t("backup.snapshotHint")).waitFor();
  await captureScreen("backup-summary");
  await pressButton(page, t("backup.modes.merge.label"));
  await page.getByText(/^\d\d\s?%$/).waitFor();
  await captureScreen("backup-progress");
  await page.getByText(t("backup.outcomes.completed")).waitFor({ timeout: 60_000 });

  await pressButton(page, t("backup.snapshots.title"));
  await page.getByText(t("backup.snapshots.kinds.import")).last().waitFor();
  await captureScreen("backup-snapshots");
  await pressButton(page, t("backup.snapshots.kinds.import"));
  await captureScreen("backup-restore");
});

test("no snapshots", async ({ openApp, captureScreen }) => {
  await openApp("/snapshots");
  await captureScreen("backup-snapshots-empty");
});

test("damaged database", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/", { database: "damaged" });
  await captureScreen("recovery-error");
  await pressButton(page, t("backup.recovery.title"));
  await captureScreen("recovery-sources");
  await pressButton(page, t("backup.recovery.startOver.offer"));
  await captureScreen("recovery-start-over");
  await pressButton(page, t("common.cancel"));
  await pickBackup(page, t("backup.recovery.chooseFile"), minimalBackup);
  await captureScreen("recovery-summary");
});

test("damaged notes", async ({ page, t, openApp, captureScreen }) => {
  await openApp("/notes", { hasSampleData: true, database: "damaged-notes" });
  await captureScreen("recovery-offer");
  await pressButton(page, t("common.notNow"));
  await captureScreen("notes-load-error");
  await pressButton(page, t("settings.title"));
  await captureScreen("recovery-notice");

  // The daily snapshot follows the start by 5 s.
  await page.clock.fastForward(5000);
  await pressButton(page, t("backup.snapshots.title"));
  await pressButton(page, t("backup.snapshots.kinds.daily"));
  await captureScreen("recovery-sheet");
  await pressButton(page, t("backup.recovery.title"));
  await captureScreen("recovery-snapshots");
});

test("a failed export and import", async ({ page, t, openApp, failStatements, captureScreen }) => {
  await openApp("/settings");
  await failStatements();
  await pressButton(page, t("backup.export"));
  await page.getByText(t("backup.exportFailed")).scrollIntoViewIfNeeded();
  await captureScreen("backup-export-failed");

  await pickBackup(page, t("backup.import"), minimalBackup);
  await pressButton(page, t("backup.modes.merge.label"));
  await page.getByText(t("backup.importFailed")).waitFor();
  await captureScreen("backup-import-failed");
});
