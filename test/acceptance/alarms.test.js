import { screen } from "expo-router/testing-library";
import { Platform } from "react-native";
import { MINUTE_MS } from "@/domain/time";
import { MONDAY_TO_FRIDAY } from "../helpers/alarms";
import { buildAlarm, buildTask } from "../helpers/builders";
import {
  advanceTime,
  mountApp,
  pickDateTime,
  pressButton,
  pressControl,
  renderApp,
  setForeground,
  typeText,
  unmountApp,
} from "../helpers/renderApp";

function renderAlarms(fields, options) {
  return renderApp({ url: "/alarms", data: { alarms: [buildAlarm({ id: "a", ...fields })] }, ...options });
}

/** Kills the app for durationMs. Then Android's full-screen intent, or a tap on the iOS notification, starts it. */
async function waitForRing({ platform }, durationMs) {
  await setForeground(platform, false);
  await unmountApp();
  await advanceTime(durationMs);
  if (Platform.OS === "ios") platform.scheduler.tapNotification(platform.scheduler.deliveredRequests.at(-1).identifier);
  await mountApp(platform);
}

test("check 8: a weekday alarm opens the ring screen with the app killed, and again 5 min after Snooze", async () => {
  const app = await renderApp({ url: "/alarms" });
  await pressButton("Add alarm");
  await pressButton(/^Time/);
  await pickDateTime(app.platform, "2027-01-14T09:43");
  for (const day of ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"]) await pressControl("checkbox", day);
  await typeText("Label", "Exam");
  await pressButton("Save");
  expect(screen.getByText("Mon Tue Wed Thu Fri")).toBeOnTheScreen();

  await waitForRing(app, 2 * MINUTE_MS);
  expect(screen).toHavePathname("/ring");
  expect(screen.getByText("9:43")).toBeOnTheScreen();
  expect(app.platform.alarmPlayer.getPlayback()).toEqual({ sound: "chime", vibrate: true });

  await pressButton("Snooze 5 min");
  expect(app.platform.alarmPlayer.getPlayback()).toBeNull();

  await waitForRing(app, 5 * MINUTE_MS);
  expect(screen.getByRole("heading", { name: "Exam" })).toBeOnTheScreen();
  expect(screen.getByText("9:48")).toBeOnTheScreen();
});

test("check 9: with notifications denied, a blocking card opens the system settings", async () => {
  const { platform } = await renderAlarms({}, { permission: "denied" });

  await pressButton("Open settings");

  expect(platform.scheduler.openSettings).toHaveBeenCalledWith("notifications");
  expect(screen.queryByRole("switch")).toBeNull();
});

test("the banner opens the page of each missing permission", async () => {
  const { platform } = await renderAlarms({}, { permission: "limited" });

  await pressButton("Exact alarms");
  await pressButton("Full screen");

  expect(platform.scheduler.openSettings.mock.calls).toEqual([["exactAlarms"], ["fullScreen"]]);
});

test.each([
  ["denied", "Notifications are off"],
  ["limited", "Alarms may be late or show as normal notifications — allow in settings"],
])("the warning for a %s permission clears when the student returns with it granted", async (permission, warning) => {
  const { platform } = await renderAlarms({}, { permission });
  expect(screen.getByText(warning)).toBeOnTheScreen();

  platform.scheduler.setPermission("granted");
  await setForeground(platform, true);

  expect(screen.queryByText(warning)).toBeNull();
});

test("declining the permission prompt of the first alarm leaves a warning and no confirmation", async () => {
  await renderApp({ url: "/alarms", permission: "undetermined" });
  await pressButton("Add alarm");
  await pressButton("Save");

  await pressButton("Not now");

  expect(screen.getByRole("button", { name: "Allow notifications" })).toBeOnTheScreen();
  expect(screen.queryByText(/rings in/i)).toBeNull();
});

test("a failed sync shows a notice until Retry succeeds", async () => {
  const { platform } = await renderAlarms({ enabled: false });
  platform.scheduler.schedule.mockRejectedValueOnce(new Error("Failed to schedule the notification"));
  await pressControl("switch", "Wake up, 7:00 AM");
  expect(screen.getByText("Alarms or reminders may not ring")).toBeOnTheScreen();

  await pressButton("Retry");

  expect(screen.queryByText("Alarms or reminders may not ring")).toBeNull();
});

test("only iOS warns that silent mode mutes alarms", async () => {
  await renderAlarms();

  expect(screen.queryAllByText(/^Silent mode mutes alarms/)).toHaveLength(Platform.select({ ios: 1, android: 0 }));
});

test("a failed save shows an error and keeps the label", async () => {
  const { platform } = await renderApp({ url: "/alarm/new" });
  await typeText("Label", "Exam");
  platform.sqlite.failWrites();

  await pressButton("Save");

  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't save that/);
  expect(screen.getByLabelText("Label")).toHaveDisplayValue("Exam");
});

test("the editor stores the vibration, snooze and linked task", async () => {
  const app = await renderApp({ url: "/alarm/new", data: { tasks: [buildTask({ id: "essay" })] } });
  await pressControl("switch", "Vibrate");
  await pressButton("Increase Snooze");
  await pressButton(/Linked task/);
  await pressControl("radio", "Essay draft");

  await pressButton("Save");

  expect(await app.readCollection("alarms")).toMatchObject([{ vibrate: false, snoozeMin: 6, taskId: "essay" }]);
});

test("a chosen sound plays until its sheet closes", async () => {
  const { platform } = await renderApp({ url: "/alarm/new" });
  await pressButton(/Sound/);
  await pressControl("radio", /Marimba/);
  expect(platform.alarmPlayer.getPlayback()).toEqual({ sound: "marimba", vibrate: false });

  await pressButton("Done");

  expect(platform.alarmPlayer.getPlayback()).toBeNull();
});

test("Skip next shows the following ring in the list", async () => {
  await renderAlarms({ repeatDays: MONDAY_TO_FRIDAY });
  await pressButton(/^Wake up/);

  await pressButton(/Skip next/);
  await pressButton("Save");

  expect(screen.getByText("Paused until Mon 18 Jan")).toBeOnTheScreen();
  expect(screen.getByText("Next rings in 3 days 21 h")).toBeOnTheScreen();
});

test("Pause until resumes on the chosen date", async () => {
  const app = await renderAlarms({ repeatDays: MONDAY_TO_FRIDAY }, { url: "/alarm/a" });

  await pressButton("Pause until…");
  await pickDateTime(app.platform, "2027-02-02T12:00");
  await pressButton("Save");

  expect(await app.readCollection("alarms")).toMatchObject([{ nextFireAt: "2027-02-02T06:00:00.000Z" }]);
});

test("the editor of a deleted alarm leads back to the list", async () => {
  await renderApp({ url: "/alarm/missing" });

  await pressButton("Go to Alarms");

  expect(screen).toHavePathname("/alarms");
});

test("after a time zone change, JavaScript reloads on the first return with no editor open", async () => {
  const { platform } = await renderAlarms();
  await pressButton("Add alarm");
  setTimeZone("America/Los_Angeles");
  await setForeground(platform, true);
  expect(platform.runtime.reload).not.toHaveBeenCalled();

  await pressButton("Back");
  await setForeground(platform, true);

  expect(platform.runtime.reload).toHaveBeenCalledTimes(1);
});
