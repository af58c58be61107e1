import { screen } from "expo-router/testing-library";
import { buildTask } from "../helpers/builders";
import { createScreenPlatform, mountApp, pressButton, pressControl, renderApp } from "../helpers/renderApp";

async function renderUnreadableApp(data) {
  const app = await renderApp({ data });
  app.platform.sqlite.failStatements(() => true);
  await app.restart();
  return app;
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
