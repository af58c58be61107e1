import { act, screen } from "expo-router/testing-library";
import { buildAlarm, buildTask } from "../helpers/builders";
import { advanceTime, pressButton, pressControl, renderApp, setForeground } from "../helpers/renderApp";
import { shiftClock } from "../helpers/timer";

async function renderRunningTimer(options) {
  const app = await renderApp({ url: "/timer", ...options });
  await pressButton("Start");
  return app;
}

/** Spends all but the last second in the background, where no animation frame has to be simulated. */
async function waitIntoForeground({ platform }, durationSec) {
  await setForeground(platform, false);
  await advanceTime((durationSec - 1) * 1000);
  await setForeground(platform, true);
  await advanceTime(1000);
}

function listHostProps() {
  return screen.UNSAFE_root.findAll((node) => typeof node.type === "string").map((node) => node.props);
}

describe("a tick", () => {
  test("renders only the digits", async () => {
    await renderRunningTimer();
    await advanceTime(1000);
    const previousProps = new Set(listHostProps());

    await advanceTime(1000);

    const renderedProps = listHostProps().filter((props) => !previousProps.has(props));
    expect(renderedProps.map((props) => props.children)).toEqual(["24:58"]);
  });

  test("runs no SQL", async () => {
    const { platform } = await renderRunningTimer();
    const statementCount = platform.sqlite.statements.length;

    await advanceTime(3000);

    expect(platform.sqlite.statements.slice(statementCount)).toEqual([]);
  });

  test("does not reach the hidden Timer tab", async () => {
    await renderRunningTimer();
    const dialDigits = screen.getByRole("timer");
    await pressControl("tab", "Alarms");

    await advanceTime(3000);

    expect(dialDigits).toHaveTextContent("25:00");
  });
});

describe("a phase end", () => {
  test("in the foreground plays one chime and one haptic", async () => {
    const app = await renderRunningTimer();

    await waitIntoForeground(app, 1500);

    expect(app.platform.chime.play).toHaveBeenCalledTimes(1);
    expect(app.platform.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test("shows the minutes added and the distance to the goal", async () => {
    const app = await renderRunningTimer();

    await waitIntoForeground(app, 1500);

    expect(screen.getByRole("button", { name: "25 min added" })).toHaveTextContent(/1 h 35 min to today's goal/);
  });

  test("is announced on another screen", async () => {
    const app = await renderRunningTimer();
    await pressButton("Settings");

    await waitIntoForeground(app, 1500);

    expect(screen.getByText("Focus finished: 25 min added. That's 25 of 120 min today.")).toBeOnTheScreen();
  });

  test("plays no chime over a ringing alarm", async () => {
    const app = await renderRunningTimer({ data: { alarms: [buildAlarm({ time: "10:06" })] } });

    await waitIntoForeground(app, 1500);

    expect(await app.readCollection("sessions")).toHaveLength(1);
    expect(app.platform.chime.play).not.toHaveBeenCalled();
  });

  test("starts the break with auto-start on", async () => {
    const app = await renderRunningTimer({ data: { settings: { autoStartNext: true } } });

    await waitIntoForeground(app, 1500);
    await advanceTime(1000);

    expect(screen.getByRole("timer")).toHaveTextContent("04:59");
  });

  test("that the timeout, a notification tap and a resume all see saves one session", async () => {
    const { platform, readCollection } = await renderRunningTimer();
    await pressControl("tab", "Alarms");
    await setForeground(platform, false);
    await advanceTime(1_500_000);

    act(() => platform.scheduler.tapNotification("timer:phase-end"));
    for (const isForeground of [true, false, true]) act(() => platform.appState.setForeground(isForeground));
    act(() => jest.advanceTimersByTime(5000));
    await advanceTime(0);

    expect(await readCollection("sessions")).toHaveLength(1);
  });

  test("while the app is killed is shown, without a second sound, after a tap on its notification", async () => {
    const app = await renderRunningTimer();
    setTimeout(() => app.platform.scheduler.tapNotification("timer:phase-end"), 3_600_000);

    await app.restart({ downtimeMs: 3_600_000 });

    expect(screen.getByText("25 min added")).toBeOnTheScreen();
    expect(app.platform.chime.play).not.toHaveBeenCalled();
  });

  test("that fails to save shows an error until a retry saves it", async () => {
    const app = await renderRunningTimer();
    app.platform.sqlite.failWrites();
    await waitIntoForeground(app, 1500);
    expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save this phase yet/);

    app.platform.sqlite.stopFailing();
    await advanceTime(5000);

    expect(screen.queryByRole("alert")).toBeNull();
    expect(await app.readCollection("sessions")).toHaveLength(1);
  });
});

describe("Start focus", () => {
  const data = { tasks: [buildTask({ id: "essay", title: "Essay draft" }), buildTask({ title: "Lab report" })] };

  test("runs the timer on the task", async () => {
    await renderApp({ url: "/task/essay", data });

    await pressButton("Start focus");

    expect(screen.getByRole("button", { name: "Linked task: Essay draft" })).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Pause" })).toBeOnTheScreen();
  });

  test.each([
    ["Switch", [{ taskId: "essay", durationSec: 600 }]],
    ["Cancel", []],
  ])("during another task's focus, answered with %s, saves %j", async (answer, expected) => {
    const app = await renderApp({ url: "/task/essay", data });
    await pressButton("Start focus");
    shiftClock(600);
    await pressControl("tab", "Tasks");
    await pressButton(/^Lab report/);
    await pressButton("Start focus");

    await pressButton(answer);

    expect(await app.readCollection("sessions")).toMatchObject(expected);
  });
});

describe("notifications", () => {
  test.each([
    ["denied", /can't alert you/, "notifications"],
    ["limited", /may come late/, "exactAlarms"],
  ])("with the %s permission, a running timer says %s and opens the %s settings", async (permission, name, page) => {
    const { platform } = await renderRunningTimer({ permission, os: "android" });

    await pressButton(name);

    expect(platform.scheduler.openSettings).toHaveBeenCalledWith(page);
  });

  test("the first Start asks for the permission", async () => {
    const { platform } = await renderRunningTimer({ permission: "undetermined" });

    await pressButton("Continue");

    expect(platform.scheduler.requestPermission).toHaveBeenCalledTimes(1);
  });

  test("Resume does not repeat a declined question", async () => {
    await renderRunningTimer({ permission: "undetermined" });
    await pressButton("Not now");
    await pressButton("Pause");

    await pressButton("Resume");

    expect(screen.queryByText("Allow notifications?")).toBeNull();
  });
});

test("the screen stays awake only while the timer runs", async () => {
  const { platform } = await renderRunningTimer();
  expect(platform.keepAwake.isScreenKeptOn()).toBe(true);

  await pressButton("Pause");

  expect(platform.keepAwake.isScreenKeptOn()).toBe(false);
});

test("after a kill, the bar on the Tasks tab opens the running phase", async () => {
  const app = await renderRunningTimer();
  await app.restart({ downtimeMs: 600_000 });

  await pressButton("Open the running timer: Focus");

  expect(screen).toHavePathname("/timer");
  expect(screen.getByRole("timer")).toHaveTextContent("15:00");
});

test("120:00 takes its size from the smallest dial and ignores the font scale", async () => {
  await renderApp({ url: "/timer", data: { settings: { focusMin: 120 } } });

  expect(screen.getByText("120:00")).toHaveStyle({ fontSize: 31 });
  expect(screen.getByText("120:00")).toHaveProp("maxFontSizeMultiplier", 1);
});
