import { screen } from "expo-router/testing-library";
import { pressButton, pressControl, renderApp } from "../helpers/renderApp";

test("check 12: the dark theme and green accent persist on every tab after a restart", async () => {
  const app = await renderApp();
  await pressButton("Settings");
  await pressControl("radio", "Dark");
  await pressControl("radio", "Green");

  await app.restart();

  for (const name of ["Tasks", "Timer", "Alarms", "Notes", "Stats"]) {
    await pressControl("tab", name);
    expect(screen.getByRole("heading", { name })).toHaveStyle({ color: "#F1F5F9" });
    expect(screen.getAllByText(name).at(-1)).toHaveStyle({ color: "#5FDC93" });
  }
});
