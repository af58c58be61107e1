import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { MINUTE_MS } from "@/domain/time";
import { listPendingIdentifiers } from "../helpers/alarms";
import { buildAlarm, buildTask } from "../helpers/builders";
import { INJECTED_FAILURE_MESSAGE } from "../helpers/constants";
import {
  advanceTime,
  flushEffects,
  mountApp,
  pressButton,
  pressControl,
  renderApp,
  setForeground,
  typeText,
  unmountApp,
} from "../helpers/renderApp";

// The halo pulses without end, so each simulated minute of ringing would run thousands of animation frames.
jest.mock("@/components/alarms/RingHalo", () => ({ RingHalo: () => null }));

/** Rings one minute after the tests' start time. */
const buildDueAlarm = (fields) => buildAlarm({ id: "a", time: "09:42", label: "Exam", ...fields });

function renderDueAlarm(url = "/notes") {
  return renderApp({ url, data: { alarms: [buildDueAlarm()] } });
}

async function renderRing() {
  const app = await renderDueAlarm();
  await advanceMinutes(1);
  return app;
}

async function advanceMinutes(minuteCount) {
  await advanceTime(minuteCount * MINUTE_MS);
  await flushEffects();
}

async function runAction(action) {
  await act(async () => action());
  await flushEffects();
}

test("Dismiss returns to the previous screen with nothing playing, pending or presented", async () => {
  const app = await renderRing();
  expect(app.platform.keepAwake.isScreenKeptOn()).toBe(true);

  await pressButton("Dismiss");

  expect(screen).toHavePathname("/notes");
  expect(app.platform.alarmPlayer.getPlayback()).toBeNull();
  expect(app.platform.keepAwake.isScreenKeptOn()).toBe(false);
  expect(await listPendingIdentifiers(app)).toEqual([]);
  expect(app.platform.scheduler.listPresentedIdentifiers()).toEqual([]);
});

test("an ignored alarm and the next one show in turn, and the second Dismiss leaves no sound", async () => {
  const alarms = [buildDueAlarm(), buildAlarm({ time: "09:43", label: "Leave", sound: "pulse" })];
  const { platform } = await renderApp({ data: { alarms } });
  await advanceMinutes(2);
  expect(screen.getByRole("heading", { name: "Exam" })).toBeOnTheScreen();

  await pressButton("Dismiss");
  expect(screen.getByRole("heading", { name: "Leave" })).toBeOnTheScreen();
  expect(platform.alarmPlayer.getPlayback()).toMatchObject({ sound: "pulse" });

  await pressButton("Dismiss");
  await advanceMinutes(3);
  expect(platform.alarmPlayer.getPlayback()).toBeNull();
});

test("Dismiss on the notification stops the sound and closes the ring screen", async () => {
  const { platform } = await renderRing();

  await runAction(() => platform.scheduler.pressNotificationAction("alarm:a:once", "dismiss"));

  expect(platform.alarmPlayer.getPlayback()).toBeNull();
  expect(screen).toHavePathname("/notes");
});

test("Snooze on the notification with the app killed shows in the list", async () => {
  const { platform } = await renderDueAlarm();
  await unmountApp();
  await advanceMinutes(1);

  platform.scheduler.pressNotificationAction("alarm:a:once", "snooze");
  await mountApp(platform, "/alarms");

  expect(screen.getByText("Snoozed until 9:47 AM")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Exam, 9:42 AM" })).toBeChecked();
});

test("an old notification of a deleted alarm opens the Alarms tab in silence", async () => {
  const app = await renderDueAlarm();
  await app.restart({ url: "/alarm/a", downtimeMs: 30 * MINUTE_MS });
  await pressButton("Delete alarm");

  await runAction(() => app.platform.scheduler.tapNotification("alarm:a:once"));

  expect(screen).toHavePathname("/alarms");
  expect(app.platform.alarmPlayer.getPlayback()).toBeNull();
});

test("an unanswered alarm stops after 10 minutes", async () => {
  const { platform } = await renderRing();
  await advanceMinutes(9);
  expect(screen).toHavePathname("/ring");

  await advanceMinutes(1);

  expect(screen).toHavePathname("/notes");
  expect(platform.alarmPlayer.getPlayback()).toBeNull();
});

test("in the background the ring screen leaves the sound to the notification", async () => {
  const { platform } = await renderRing();

  await setForeground(platform, false);

  expect(platform.alarmPlayer.getPlayback()).toBeNull();
  expect(platform.scheduler.listPresentedIdentifiers()).toEqual(["alarm:a:once"]);
});

test.each([
  ["Back", () => router.back()],
  ["a link to another screen", () => router.navigate("/settings")],
  ["a link to a tab", () => router.navigate("/notes")],
])("%s does not leave the ring screen", async (_, navigate) => {
  await renderRing();

  await runAction(navigate);

  expect(screen).toHavePathname("/ring");
});

test("an alarm over an editor closes its sheet and keeps its unsaved text", async () => {
  await renderDueAlarm("/alarm/new");
  await typeText("Label", "Seminar");
  await pressButton(/Sound/);

  await advanceMinutes(1);
  await pressButton("Dismiss");

  expect(screen.queryByRole("radio")).toBeNull();
  expect(screen.getByLabelText("Label")).toHaveDisplayValue("Seminar");
});

test("an alarm replaces a sound preview", async () => {
  const { platform } = await renderDueAlarm("/alarm/new");
  await pressButton(/Sound/);
  await pressControl("radio", /Marimba/);

  await advanceMinutes(1);

  expect(platform.alarmPlayer.getPlayback()).toEqual({ sound: "chime", vibrate: true });
});

test("a sheet with unsaved text is hidden during a ring and comes back with it", async () => {
  await renderDueAlarm("/task/new");
  await pressButton(/Category/);
  await typeText("New category", "Latin");

  await advanceMinutes(1);
  expect(screen.queryByLabelText("New category", { includeHiddenElements: true })).toBeNull();
  await pressButton("Dismiss");

  expect(screen.getByLabelText("New category")).toHaveDisplayValue("Latin");
});

test("a failed snooze says so and keeps ringing", async () => {
  const { platform } = await renderRing();
  platform.scheduler.schedule.mockRejectedValueOnce(new Error(INJECTED_FAILURE_MESSAGE));

  await pressButton("Snooze 5 min");

  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't snooze/);
  expect(platform.alarmPlayer.getPlayback()).not.toBeNull();
});

test("after Dismiss, an alarm with a linked task offers to start focus on it", async () => {
  const data = { tasks: [buildTask({ id: "essay" })], alarms: [buildDueAlarm({ taskId: "essay" })] };
  const app = await renderApp({ data });
  await advanceMinutes(1);
  await pressButton("Dismiss");

  await pressButton("Start focus");

  expect(screen).toHavePathname("/timer");
  expect(await listPendingIdentifiers(app)).toEqual(["timer:phase-end"]);
});

test("a link to the ring screen rings nothing", async () => {
  const { platform } = await renderDueAlarm("/ring");

  expect(screen.getByText("No alarm is ringing")).toBeOnTheScreen();
  expect(platform.alarmPlayer.getPlayback()).toBeNull();
});
