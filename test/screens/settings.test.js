import { screen } from "expo-router/testing-library";
import minimalBackup from "../fixtures/minimal-backup.json";
import { buildNote, buildTask } from "../helpers/builders";
import { INJECTED_FAILURE_MESSAGE } from "../helpers/constants";
import { advanceTime, pressButton, pressControl, renderApp, typeText } from "../helpers/renderApp";

const BACKUP_FILE = { name: "backup.json", text: JSON.stringify(minimalBackup) };

function renderSettings(options) {
  return renderApp({ url: "/settings", data: { tasks: [buildTask({ title: "Lab report" })] }, ...options });
}

async function renderImportSheet(options) {
  const app = await renderSettings(options);
  app.platform.files.setPickedFile(BACKUP_FILE);
  await pressButton("Import data");
  return app;
}

describe("preferences", () => {
  test("the daily goal steps by 5 minutes", async () => {
    await renderSettings();

    await pressButton(/Daily goal/);
    await pressButton("Increase Daily goal");
    await pressButton("Done");

    expect(screen.getByRole("button", { name: /Daily goal/ })).toHaveTextContent(/125 min/);
  });

  test("choosing Français translates the screen at once", async () => {
    await renderSettings();

    await pressButton(/Language/);
    await pressControl("radio", "Français");

    expect(screen.getByRole("heading", { name: "Réglages" })).toBeOnTheScreen();
  });

  test.each([
    ["denied", /Blocked/, "notifications"],
    ["limited", /Limited/, "exactAlarms"],
  ])("a %s permission shows %s and links to the %s settings", async (permission, name, expectedPage) => {
    const { platform } = await renderSettings({ permission });

    await pressButton(name);

    expect(platform.scheduler.openSettings).toHaveBeenCalledWith(expectedPage);
  });
});

describe("export and erase", () => {
  test("the export row shows the day of the last export", async () => {
    await renderSettings();

    await pressButton(/Not exported yet/);

    expect(screen.getByText("Last export: Today")).toBeOnTheScreen();
  });

  test("a failed export shows an error", async () => {
    const { platform } = await renderSettings();
    platform.files.shareBackup.mockRejectedValue(new Error(INJECTED_FAILURE_MESSAGE));

    await pressButton(/Export data/);

    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't export/);
  });

  test("erase is disabled until the keyword is typed, in any case", async () => {
    await renderSettings();
    await pressButton("Erase all data");

    await typeText("Type ERASE to confirm", "eras");
    expect(screen.getByRole("button", { name: "Erase everything" })).toBeDisabled();

    await typeText("Type ERASE to confirm", "erase ");
    expect(screen.getByRole("button", { name: "Erase everything" })).toBeEnabled();
  });
});

describe("import", () => {
  test("cancelling the picker opens no sheet", async () => {
    await renderSettings();

    await pressButton("Import data");

    expect(screen.queryByRole("heading", { name: "Import data" })).toBeNull();
  });

  test("a file that cannot be read shows that cause", async () => {
    const { platform } = await renderSettings();
    jest.spyOn(platform.files, "pickFile").mockRejectedValue(new Error("The provider is offline"));

    await pressButton("Import data");

    expect(screen.getByText(/It couldn't be read/)).toBeOnTheScreen();
  });

  test("a valid file shows its date and counts", async () => {
    await renderImportSheet();

    expect(screen.getByText(/10 Jan, 7:30 PM/)).toBeOnTheScreen();
    expect(screen.getByLabelText("1 task")).toBeOnTheScreen();
  });

  test("a failed import shows an error and can be tried again", async () => {
    const { platform } = await renderImportSheet();
    platform.sqlite.failWrites();
    await pressButton(/Merge/);
    expect(screen.getByRole("alert")).toHaveTextContent(/nothing was changed/);

    platform.sqlite.stopFailing();
    await pressButton(/Merge/);

    expect(screen.getByText("Backup imported")).toBeOnTheScreen();
  });

  test("Cancel under the progress bar leaves the data unchanged", async () => {
    const app = await renderImportSheet();
    app.platform.files.writeSnapshotFile.mockReturnValue(new Promise((resolve) => setTimeout(resolve, 100)));
    await pressButton(/Replace all/);
    expect(screen.getByRole("progressbar", { name: "Importing…" })).toBeOnTheScreen();

    await pressButton("Cancel");
    await advanceTime(100);

    expect(screen.getByText("Import canceled. Nothing was changed.")).toBeOnTheScreen();
    expect(await app.readCollection("tasks")).toMatchObject([{ title: "Lab report" }]);
  });

  test("importing alarms on a new phone asks for the notification permission", async () => {
    await renderImportSheet({ permission: "undetermined" });

    await pressButton(/Replace all/);

    expect(screen.getByText("Allow notifications?")).toBeOnTheScreen();
  });

  test("a mistaken Replace all is undone from Snapshots", async () => {
    const app = await renderImportSheet();
    await pressButton(/Replace all/);

    await pressButton("Snapshots");
    await pressButton(/Before an import/);
    await pressButton(/Replace all/);

    expect(await app.readCollection("tasks")).toMatchObject([{ title: "Lab report" }]);
  });
});

describe("a damaged database", () => {
  async function renderRecoveryScreen({ hasSnapshot = true } = {}) {
    const app = await renderSettings();
    // The daily snapshot follows the start by 5 s.
    if (hasSnapshot) await advanceTime(5000);
    const connection = await app.platform.openDatabase();
    await connection.execAsync("DROP TABLE tasks");
    await app.restart();
    await pressButton("Restore your data");
    return app;
  }

  test("is archived when a student with no backup starts over", async () => {
    const { platform } = await renderRecoveryScreen({ hasSnapshot: false });

    await pressButton("I have no backup");
    await pressButton("Start over");

    expect(screen.getByText("No tasks yet")).toBeOnTheScreen();
    expect(platform.files.archiveDatabase).toHaveBeenCalledTimes(1);
  });

  test("is restored from the daily snapshot", async () => {
    const app = await renderRecoveryScreen();

    await pressButton(/Daily snapshot/);
    await pressButton("Restore");

    expect(screen.getByRole("heading", { name: "Tasks" })).toBeOnTheScreen();
    expect(await app.readCollection("tasks")).toMatchObject([{ title: "Lab report" }]);
  });

  test("is not archived when the chosen file is invalid", async () => {
    const { platform } = await renderRecoveryScreen();
    platform.files.setPickedFile({ name: "backup.json", text: "" });

    await pressButton("Choose a backup file");

    expect(screen.getByText("It's empty.")).toBeOnTheScreen();
    expect(platform.files.archiveDatabase).not.toHaveBeenCalled();
  });
});

describe("a database that opens with a corrupt table", () => {
  // The failed import logs SQLite's own error.
  beforeEach(() => jest.spyOn(console, "warn").mockImplementation(() => {}));
  afterEach(() => console.warn.mockRestore());

  async function importIntoCorruptDatabase() {
    const app = await renderImportSheet({ data: { notes: [buildNote()] } });
    app.platform.sqlite.corruptTable("notes");
    await pressButton(/Replace all/);
    return app;
  }

  test("offers the recovery, which restores a backup file", async () => {
    const app = await importIntoCorruptDatabase();

    await pressButton("Restore your data");
    await pressButton("Choose a backup file");
    await pressButton("Restore");

    expect(await app.readCollection("tasks")).toMatchObject([{ title: "Essay draft" }]);
  });

  test("opens again when the recovery is closed", async () => {
    await importIntoCorruptDatabase();
    await pressButton("Restore your data");

    await pressButton("Back");

    expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
  });

  test("keeps the offer in Settings and the import sheet after Not now", async () => {
    await importIntoCorruptDatabase();

    await pressButton("Not now");

    expect(screen.getAllByRole("button", { name: "Restore your data" })).toHaveLength(2);
  });
});
