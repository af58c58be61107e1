import { screen } from "expo-router/testing-library";
import { buildTask } from "../helpers/builders";
import { advanceTime, pressButton, pressControl, renderApp, setForeground } from "../helpers/renderApp";
import { shiftClock } from "../helpers/timer";

const listLapLabels = () => screen.getAllByRole("listitem").map((row) => row.props["aria-label"]);

test("check 4: a 5-minute focus that ends in the background notifies, and shows on its task and in Stats", async () => {
  const { platform } = await renderApp({ url: "/timer", data: { tasks: [buildTask({ title: "Essay draft" })] } });
  await pressButton("Adjust");
  for (let count = 0; count < 4; count++) await pressButton("Decrease Focus");
  await pressButton("Done");
  await pressButton("Link a task");
  await pressControl("radio", "Essay draft");
  await pressButton("Start");

  await setForeground(platform, false);
  await advanceTime(299_999);
  expect(platform.scheduler.deliveredRequests).toEqual([]);
  await advanceTime(1);
  expect(platform.scheduler.deliveredRequests).toMatchObject([{ title: "Focus finished" }]);

  await setForeground(platform, true);
  await pressControl("tab", "Stats");
  expect(screen.getByRole("group", { name: "Hours studied: 0.1 h" })).toBeOnTheScreen();

  await pressControl("tab", "Tasks");
  await pressButton(/^Essay draft/);
  expect(screen.getByRole("button", { name: "Today, 9:41 AM" })).toHaveTextContent(/5 min/);
});

test.each([
  [30, []],
  [120, [{ durationSec: 120, completed: false }]],
])("check 5: Reset after %i s of focus saves %j", async (elapsedSec, expected) => {
  const app = await renderApp({ url: "/timer" });
  await pressButton("Start");
  shiftClock(elapsedSec);

  await pressButton("Reset");

  expect(await app.readCollection("sessions")).toMatchObject(expected);
});

test("check 6: a stopwatch with 3 laps is saved as a session that keeps its laps and counts in Stats", async () => {
  const expectedLaps = [
    "Lap 3, split 15:00.00, total 30:00.75, Slowest",
    "Lap 2, split 05:00.50, total 15:00.75, Fastest",
    "Lap 1, split 10:00.25, total 10:00.25",
  ];
  const app = await renderApp({ url: "/timer" });
  await pressControl("radio", "Stopwatch");
  await pressButton("Start");
  for (const splitSec of [600.25, 300.5, 900]) {
    shiftClock(splitSec);
    await pressButton("Lap");
  }
  await pressButton("Stop");
  expect(listLapLabels()).toEqual(expectedLaps);

  await pressButton("Save as session");
  await pressButton("Save");
  expect(await app.readCollection("sessions")).toMatchObject([{ kind: "stopwatch", durationSec: 1800 }]);

  await pressButton("30 min added");
  expect(listLapLabels()).toEqual(expectedLaps);

  await pressButton("Back");
  await pressControl("tab", "Stats");
  expect(screen.getByRole("group", { name: "Hours studied: 0.5 h" })).toBeOnTheScreen();
});
