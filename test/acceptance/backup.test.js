import { screen } from "expo-router/testing-library";
import { buildBackupText, buildLinkedData } from "../helpers/backups";
import { buildAlarm, buildTask } from "../helpers/builders";
import { pressButton, renderApp, typeText } from "../helpers/renderApp";

test("check 10: export, erase and import with Replace all bring back the data and schedule the alarms", async () => {
  const collections = buildLinkedData();
  const alarms = [buildAlarm({ id: "seminar", repeatDays: 1 })];
  const app = await renderApp({ url: "/settings", data: { ...collections, alarms, settings: { theme: "dark" } } });
  const { files, scheduler } = app.platform;
  const expectedAlarms = await app.readCollection("alarms");
  await pressButton(/Export data/);
  await pressButton("Erase all data");
  await typeText("Type ERASE to confirm", "ERASE");
  await pressButton("Erase everything");
  expect([await app.readCollection("tasks"), await scheduler.listScheduled()]).toEqual([[], []]);

  files.setPickedFile(files.getSharedFile());
  await pressButton("Import data");
  await pressButton(/Replace all/);

  for (const [collection, expected] of Object.entries({ ...collections, alarms: expectedAlarms })) {
    expect(await app.readCollection(collection)).toEqual(expected);
  }
  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
  expect((await scheduler.listScheduled())[0]).toMatchObject({ kind: "alarm", data: { alarmId: "seminar" } });
});

test("check 11: a file with version 99 is rejected and the data is unchanged", async () => {
  const tasks = [buildTask()];
  const app = await renderApp({ url: "/settings", data: { tasks } });
  app.platform.files.setPickedFile({ name: "backup.txt", text: buildBackupText({ version: 99 }) });

  await pressButton("Import data");

  expect(screen.getByText("This file isn't a valid backup")).toBeOnTheScreen();
  expect(screen.getByText(/It comes from a newer version of Carrel/)).toBeOnTheScreen();
  expect(await app.readCollection("tasks")).toEqual(tasks);
});
