import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";
import { AppState, Platform } from "react-native";
import { createLocale } from "@/i18n";
import { createScheduler } from "@/platform/scheduler";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-linking", () => ({ openSettings: jest.fn() }));
// The constants are the library's own. Its index is not loaded, because that starts push token registration.
jest.mock("expo-notifications", () => ({
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  DEFAULT_ACTION_IDENTIFIER: "expo.modules.notifications.actions.DEFAULT",
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const { t } = createLocale("en", {});
const ALARM = {
  identifier: "alarm:a:mon",
  kind: "alarm",
  title: "Exam",
  body: "7:05 AM",
  trigger: { type: "weekly", weekdayIndex: 0, time: "07:05" },
  data: { alarmId: "a", sound: "bells", vibrate: true, snoozeMin: 5 },
};
const REMINDER = {
  identifier: "reminder:essay",
  kind: "reminder",
  title: "Essay draft",
  body: "Due: Today, 3:00 PM",
  trigger: { type: "instant", atMs: 1_800_000_000_000 },
  data: { taskId: "essay" },
};

let alarmRing;
let scheduler;

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  AppState.currentState = "active";
  alarmRing = Platform.select({
    ios: null,
    android: {
      addListener: jest.fn(() => ({ remove: jest.fn() })),
      canScheduleExactAlarms: () => false,
      canUseFullScreenIntent: () => true,
      getRingingAlarms: jest.fn(() => []),
      openPermissionSettings: jest.fn(),
      stopRinging: jest.fn(),
    },
  });
  scheduler = createScheduler(alarmRing);
});

function toNativeRequest(request) {
  return { identifier: request.identifier, content: { data: { request: JSON.stringify(request) } } };
}

/** Returns the argument that scheduleNotificationAsync received. */
async function scheduleRequest(request) {
  await scheduler.schedule(request, t);
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

function getForegroundBehavior(kind) {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  return handleNotification({ request: toNativeRequest({ ...REMINDER, kind }) });
}

function collectEvents() {
  const events = [];
  scheduler.subscribe((event) => events.push(event));
  return events;
}

test("an alarm has its sound and buttons, is time-sensitive and has no vibrate field", async () => {
  const { identifier, content } = await scheduleRequest(ALARM);

  expect(identifier).toBe("alarm:a:mon");
  expect(content).toStrictEqual({
    title: "Exam",
    body: "7:05 AM",
    sound: "bells.wav",
    categoryIdentifier: "alarm",
    interruptionLevel: "timeSensitive",
    data: { request: JSON.stringify(ALARM) },
  });
});

test("a reminder is an ordinary notification with a date trigger", async () => {
  expect(await scheduleRequest(REMINDER)).toEqual({
    identifier: "reminder:essay",
    content: {
      title: "Essay draft",
      body: "Due: Today, 3:00 PM",
      sound: true,
      data: { request: JSON.stringify(REMINDER) },
    },
    trigger: { type: "date", date: 1_800_000_000_000, channelId: Platform.select({ android: "reminder" }) },
  });
});

test("a phase end has the timer's sound", async () => {
  const { content } = await scheduleRequest({ ...REMINDER, kind: "timer" });

  expect(content.sound).toBe("phase_end.wav");
});

test.each([
  [
    { type: "weekly", weekdayIndex: 0, time: "07:05" },
    { type: "weekly", weekday: 2, hour: 7, minute: 5 },
  ],
  [
    { type: "weekly", weekdayIndex: 5, time: "07:05" },
    { type: "weekly", weekday: 7, hour: 7, minute: 5 },
  ],
  [
    { type: "weekly", weekdayIndex: 6, time: "07:05" },
    { type: "weekly", weekday: 1, hour: 7, minute: 5 },
  ],
  [
    { type: "daily", time: "00:00" },
    { type: "daily", hour: 0, minute: 0 },
  ],
  [
    { type: "wallClock", date: "2027-01-15", time: "07:05" },
    Platform.select({
      android: { type: "date", date: Date.parse("2027-01-15T06:05Z") },
      ios: { type: "calendar", year: 2027, month: 1, day: 15, hour: 7, minute: 5, second: 0 },
    }),
  ],
])("the trigger %j becomes %j", async (trigger, expected) => {
  const channelId = Platform.select({ android: "alarm-bells-vibrate" });

  expect((await scheduleRequest({ ...ALARM, trigger })).trigger).toEqual({ ...expected, channelId });
});

test("two alarms register Snooze and Dismiss once, and only iOS opens the app for them", async () => {
  const options = { opensAppToForeground: Platform.OS === "ios" };

  await scheduleRequest(ALARM);
  await scheduleRequest({ ...ALARM, identifier: "alarm:a:tue" });

  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.setNotificationCategoryAsync).toHaveBeenCalledWith("alarm", [
    { identifier: "snooze", buttonTitle: "Snooze", options },
    { identifier: "dismiss", buttonTitle: "Dismiss", options },
  ]);
});

test("listScheduled returns a request as it was scheduled", async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValueOnce([await scheduleRequest(ALARM)]);

  expect(await scheduler.listScheduled()).toEqual([ALARM]);
});

test("cancel passes its identifier to expo-notifications", async () => {
  await scheduler.cancel("alarm:a:mon");

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("alarm:a:mon");
});

test("dismissAll dismisses every delivered notification", async () => {
  await scheduler.dismissAll();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ["alarm", false],
  ["timer", false],
  ["reminder", true],
])("in the foreground, shouldShowBanner for kind %s is %s", async (kind, expected) => {
  scheduler.subscribe(jest.fn());

  expect(await getForegroundBehavior(kind)).toMatchObject({ shouldShowBanner: expected, shouldPlaySound: expected });
});

test.each(["alarm", "timer"])("while the app is inactive, a notification of kind %s shows and sounds", async (kind) => {
  scheduler.subscribe(jest.fn());

  AppState.currentState = "inactive";

  expect(await getForegroundBehavior(kind)).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test("with no subscriber to ring it, an alarm's notification shows and sounds in the foreground", async () => {
  const unsubscribe = scheduler.subscribe(jest.fn());

  unsubscribe();

  expect(await getForegroundBehavior("alarm")).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test.each([
  ["expo.modules.notifications.actions.DEFAULT", "opened"],
  ["snooze", "snooze"],
])("the launch response %s becomes the event %s, with its date in milliseconds", (actionIdentifier, type) => {
  const date = Platform.select({ ios: 1_800_000_000, android: 1_800_000_000_000 });
  const notification = { request: toNativeRequest(ALARM), date };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ actionIdentifier, notification });

  expect(collectEvents()).toEqual([{ type, request: ALARM, deliveredAtMs: 1_800_000_000_000 }]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

if (Platform.OS === "android") {
  test.each([
    ["alarm-bells-vibrate", true, { name: "Alarms: Bells, with vibration", vibrationPattern: [0, 700, 900] }],
    ["alarm-bells", false, { name: "Alarms: Bells" }],
  ])("the channel %s has high importance and plays on the alarm stream", async (channelId, vibrate, expected) => {
    await scheduleRequest({ ...ALARM, data: { ...ALARM.data, vibrate } });

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(channelId, {
      ...expected,
      importance: Notifications.AndroidImportance.HIGH,
      sound: "bells.wav",
      audioAttributes: { usage: 4 },
      enableVibrate: vibrate,
    });
  });

  test("denied with canAskAgain is undetermined until the permission has been requested", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: true });
    Notifications.requestPermissionsAsync.mockResolvedValue({ status: "denied", canAskAgain: true });
    expect(await scheduler.getPermission()).toMatchObject({ status: "undetermined" });

    await scheduler.requestPermission();

    expect(await scheduler.getPermission()).toMatchObject({ status: "denied" });
  });

  test("getPermission includes the module's two permissions", async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: "granted" });

    expect(await scheduler.getPermission()).toEqual({
      status: "granted",
      canScheduleExactAlarms: false,
      canUseFullScreenIntent: true,
    });
  });

  test("openSettings passes the page to the module", () => {
    scheduler.openSettings("exactAlarms");

    expect(alarmRing.openPermissionSettings).toHaveBeenCalledWith("exactAlarms");
  });

  test("a ring that began before JavaScript started is received, and its end is stopped", () => {
    const ring = { request: JSON.stringify(ALARM), deliveredAtMs: 1000 };
    alarmRing.getRingingAlarms.mockReturnValue([{ ...ring, isRinging: true }]);
    const events = collectEvents();
    const [, handleRingChange] = alarmRing.addListener.mock.lastCall;

    handleRingChange({ ...ring, isRinging: false });

    expect(events).toEqual([
      { type: "received", request: ALARM, deliveredAtMs: 1000 },
      { type: "stopped", request: ALARM, deliveredAtMs: 1000 },
    ]);
  });
} else {
  test("openSettings opens the app's page", () => {
    scheduler.openSettings("notifications");

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test("stopRinging dismisses only that alarm's notifications", async () => {
    const notifications = [ALARM, REMINDER].map((request) => ({ request: toNativeRequest(request) }));
    Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce(notifications);

    await scheduler.stopRinging("a");

    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([["alarm:a:mon"]]);
  });
}
