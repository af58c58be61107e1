import { router } from "expo-router";
import { fireEvent, screen } from "expo-router/testing-library";
import { Modal } from "react-native";
import { buildCategory, buildTask } from "../helpers/builders";
import {
  advanceTime,
  createScreenPlatform,
  mountApp,
  pressButton,
  pressControl,
  renderApp,
} from "../helpers/renderApp";

async function renderUnreadableApp(data) {
  const app = await renderApp({ data });
  app.platform.sqlite.failStatements(() => true);
  await app.restart();
  return app;
}

async function openNestedOverlay() {
  await renderApp({ url: "/categories", data: { categories: [buildCategory({ name: "History" })] } });
  await pressButton(/History/);
  await pressButton("Delete category");
}

test("Retry opens a database that failed to open, with its rows intact", async () => {
  const app = await renderUnreadableApp({ tasks: [buildTask()] });
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();

  app.platform.sqlite.stopFailing();
  await pressButton("Retry");

  expect(screen.getByRole("heading", { name: "Tasks" })).toBeOnTheScreen();
  expect(await app.readCollection("tasks")).toHaveLength(1);
});

test("the database error screen uses the cached theme", async () => {
  await renderUnreadableApp({ settings: { theme: "dark" } });

  expect(screen.getByText("Couldn't open your data")).toHaveStyle({ color: "#F1F5F9" });
});

test("a database from a newer version asks for an update", async () => {
  const platform = createScreenPlatform();
  const connection = await platform.openDatabase();
  await connection.execAsync("PRAGMA user_version = 99");

  await mountApp(platform);

  expect(screen.getByText("Update Carrel to continue")).toBeOnTheScreen();
});

test("an unknown route leads back to Tasks", async () => {
  await renderApp({ url: "/missing" });

  await pressButton("Go to Tasks");

  expect(screen).toHavePathname("/");
});

test("opening a tab closes the screen that a link launched the app on", async () => {
  await renderApp({ url: "/task/deleted" });

  await pressButton("Go to Tasks");

  expect(router.canGoBack()).toBe(false);
});

test("Retry shows the app again after a render error", async () => {
  const platform = createScreenPlatform();
  const logError = jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(platform, "createId").mockImplementation(() => {
    throw new Error("createId failed");
  });
  await mountApp(platform);
  await pressButton("Add task");
  logError.mockRestore();
  expect(screen.getByText("Something went wrong")).toBeOnTheScreen();

  await pressButton("Retry");

  expect(screen.getByRole("heading", { name: "Tasks" })).toBeOnTheScreen();
});

test("a dialog shares the modal window of the sheet that opened it", async () => {
  await openNestedOverlay();

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test("Back closes a dialog and keeps the sheet under it", async () => {
  await openNestedOverlay();

  fireEvent(screen.getByRole("heading", { name: "Delete “History”?" }), "requestClose");
  await advanceTime(1000);

  expect(screen.queryByText("Delete “History”?")).not.toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Edit category" })).toBeOnTheScreen();
});

test("the app follows a French device language", async () => {
  await renderApp({ deviceLocale: { languageCodes: ["fr"] } });

  expect(screen.getByRole("heading", { name: "Tâches" })).toBeOnTheScreen();
});

test("a failed theme change shows an error and keeps the previous theme", async () => {
  const { platform } = await renderApp({ url: "/settings" });
  platform.sqlite.failWrites();

  await pressControl("radio", "Dark");

  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save that/);
  expect(screen.getByRole("radio", { name: "System" })).toBeChecked();
});
