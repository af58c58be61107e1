import { screen } from "expo-router/testing-library";
import { Dimensions } from "react-native";
import { buildTask } from "../helpers/builders";
import { advanceTime, pressButton, pressControl, renderApp } from "../helpers/renderApp";
import { shiftClock } from "../helpers/timer";

const DEFAULT_WINDOW = Dimensions.get("window");

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

async function renderRunningStopwatch(data) {
  const app = await renderApp({ url: "/timer", data });
  await pressControl("radio", "Stopwatch");
  await pressButton("Start");
  return app;
}

async function renderStoppedStopwatch(elapsedSec, data) {
  const app = await renderRunningStopwatch(data);
  shiftClock(elapsedSec);
  await pressButton("Stop");
  return app;
}

test("the stopwatch counts in hundredths", async () => {
  await renderRunningStopwatch();

  await advanceTime(1230);

  expect(screen.getByRole("timer")).toHaveTextContent("00:01.23");
});

test("Lap plays a haptic", async () => {
  const { platform } = await renderRunningStopwatch();

  await pressButton("Lap");

  expect(platform.haptics.playImpact).toHaveBeenCalledTimes(1);
});

test("the time and laps are on screen again after a kill", async () => {
  const app = await renderRunningStopwatch();
  shiftClock(10);
  await pressButton("Lap");
  await app.restart({ downtimeMs: 3_600_000 });

  await pressButton("Open the running timer: Stopwatch");

  expect(screen.getByRole("timer")).toHaveTextContent("1:00:10.00");
  expect(screen.getByRole("listitem", { name: "Lap 1, split 00:10.00, total 00:10.00" })).toBeOnTheScreen();
});

test("at 320 dp and font scale 2, a lap row drops its tag and caps its text to keep the columns apart", async () => {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } });
  await renderRunningStopwatch();

  for (const splitSec of [3600, 4000]) {
    shiftClock(splitSec);
    await pressButton("Lap");
  }

  expect(screen.queryByText("Slowest")).toBeNull();
  expect(screen.getByText("2:06:40.00")).toHaveProp("maxFontSizeMultiplier", 1.15);
});

test.each([
  [0.99, true],
  [1, false],
])("after %d s, Save as session has disabled %s", async (elapsedSec, disabled) => {
  await renderStoppedStopwatch(elapsedSec);

  expect(screen.getByRole("button", { name: "Save as session", disabled })).toBeOnTheScreen();
});

test("a stopwatch left running for 3 h 7 min is saved as 2 h 5 min on a task", async () => {
  const app = await renderStoppedStopwatch(11_242, { tasks: [buildTask({ id: "essay" })] });
  await pressButton("Save as session");
  await pressButton("Decrease Hours");
  await pressButton("Decrease Minutes");
  await pressButton("Linked task");
  await pressControl("radio", "Essay draft");

  await pressButton("Save");

  expect(await app.readCollection("sessions")).toMatchObject([{ taskId: "essay", durationSec: 7500 }]);
});

test.each([
  ["Cancel", "01:00.00"],
  ["Reset", "00:00.00"],
])("Reset after a minute asks first, and %s leaves %s", async (answer, expected) => {
  await renderStoppedStopwatch(60);
  await pressButton("Reset");

  await pressButton(answer);

  expect(screen.getByRole("timer")).toHaveTextContent(expected);
});

test.each([
  ["Stopwatch", "Pomodoro", "01:30.00"],
  ["Pomodoro", "Stopwatch", "23:30"],
])("a running %s pauses, once confirmed, when the %s starts", async (firstMode, secondMode, expected) => {
  await renderApp({ url: "/timer" });
  await pressControl("radio", firstMode);
  await pressButton("Start");
  shiftClock(90);
  await pressControl("radio", secondMode);
  await pressButton("Start");

  await pressButton("Pause and start");
  shiftClock(30);
  await pressControl("radio", firstMode);

  expect(screen.getAllByRole("timer")[0]).toHaveTextContent(expected);
});
