import { EVERY_DAY } from "@/domain/alarms";
import {
  deleteAlarm,
  listAlarms,
  restoreAlarm,
  saveAlarm,
  setAlarmEnabled,
  skipNextRing,
} from "@/services/alarms.service";
import { syncNotifications } from "@/services/notifications.service";
import { deleteTask } from "@/services/tasks.service";
import {
  advanceTo,
  createSyncedContext,
  listDeliveredIdentifiers,
  listPendingIdentifiers,
  MONDAY,
  MONDAY_TO_FRIDAY,
} from "../helpers/alarms";
import { buildAlarm, buildTask } from "../helpers/builders";

const createAlarmContext = (fields) => createSyncedContext({ alarms: [buildAlarm({ id: "a", ...fields })] });

describe("editing", () => {
  test.each([
    ["a one-off", 0, ["alarm:a:once"]],
    ["Mon Wed Fri", 0b0010101, ["alarm:a:fri", "alarm:a:mon", "alarm:a:wed"]],
    ["all seven days", EVERY_DAY, ["alarm:a:daily"]],
  ])("saving %s schedules its identifiers and stores them", async (_, repeatDays, expected) => {
    const context = await createSyncedContext();

    await saveAlarm(context, { id: "a", repeatDays });

    expect(await listPendingIdentifiers(context)).toEqual(expected);
    expect(await listAlarms(context)).toMatchObject([{ scheduledIds: expected }]);
  });

  test("a request shows the label, the time and the linked task", async () => {
    const context = await createSyncedContext({ tasks: [buildTask({ id: "essay" })] });

    await saveAlarm(context, { time: "15:00", label: " Library ", taskId: "essay" });

    expect(await context.platform.scheduler.listScheduled()).toMatchObject([
      {
        title: "Library",
        body: "3:00 PM · Essay draft",
        trigger: { type: "wallClock", date: "2027-01-14", time: "15:00" },
      },
    ]);
  });

  test("an edit cancels the requests of the previous days", async () => {
    const context = await createAlarmContext({ repeatDays: MONDAY_TO_FRIDAY });

    await saveAlarm(context, { id: "a", time: "08:15", repeatDays: MONDAY });

    expect(await context.platform.scheduler.listScheduled()).toMatchObject([
      { trigger: { type: "weekly", weekdayIndex: 0, time: "08:15" } },
    ]);
  });

  test("switching an alarm off clears nextFireAt and scheduledIds", async () => {
    const context = await createAlarmContext({ repeatDays: MONDAY });

    await setAlarmEnabled(context, "a", false);

    expect(await listAlarms(context)).toMatchObject([{ enabled: false, nextFireAt: null, scheduledIds: [] }]);
  });

  test.each([
    ["snoozeMin", 0],
    ["snoozeMin", 31],
    ["time", "24:00"],
    ["label", "x".repeat(61)],
  ])("saveAlarm rejects %s of %s", async (field, value) => {
    await expect(saveAlarm(await createSyncedContext(), { [field]: value })).rejects.toMatchObject({ field });
  });

  test("restoreAlarm schedules a deleted alarm again", async () => {
    const context = await createAlarmContext({ repeatDays: MONDAY });

    await restoreAlarm(context, await deleteAlarm(context, "a"));

    expect(await listPendingIdentifiers(context)).toEqual(["alarm:a:mon"]);
  });

  test("restoreAlarm drops the link to a task that was deleted in between", async () => {
    const context = await createSyncedContext({
      tasks: [buildTask({ id: "essay" })],
      alarms: [buildAlarm({ id: "a", taskId: "essay" })],
    });
    const deletedAlarm = await deleteAlarm(context, "a");
    await deleteTask(context, "essay");

    await restoreAlarm(context, deletedAlarm);

    expect(await listAlarms(context)).toMatchObject([{ taskId: null }]);
  });
});

describe("time", () => {
  test("a one-off is disabled after it fires, with its updatedAt unchanged", async () => {
    const context = await createAlarmContext({ time: "10:00" });
    await advanceTo("2027-01-14T10:01");

    await syncNotifications(context, { shouldRescheduleAll: true });

    expect(await listAlarms(context)).toMatchObject([{ enabled: false, updatedAt: "2027-01-04T08:00:00.000Z" }]);
    expect(await listPendingIdentifiers(context)).toEqual([]);
  });

  test("Mondays at 08:00 in Berlin, last rung on 25 October, rings once on 1 November at 07:00Z", async () => {
    jest.setSystemTime(new Date("2027-10-25T08:01"));
    const context = await createAlarmContext({ time: "08:00", repeatDays: MONDAY });

    await advanceTo("2027-11-07T00:00");

    expect(await listAlarms(context)).toMatchObject([{ nextFireAt: "2027-11-01T07:00:00.000Z" }]);
    expect(listDeliveredIdentifiers(context)).toEqual(["alarm:a:mon"]);
  });

  test.each([
    ["on the evening of 11 January", "2027-01-11T20:00"],
    ["after 07:00 in New York", "2027-01-12T05:00"],
  ])("07:00 set in New York and opened in Los Angeles %s rings on 12 January at 15:00Z", async (_, openedAt) => {
    setTimeZone("America/New_York");
    jest.setSystemTime(new Date("2027-01-11T09:00"));
    const context = await createAlarmContext({ time: "07:00" });
    setTimeZone("America/Los_Angeles");
    jest.setSystemTime(new Date(openedAt));

    await syncNotifications(context);

    expect(await listAlarms(context)).toMatchObject([{ enabled: true, nextFireAt: "2027-01-12T15:00:00.000Z" }]);
  });

  test("a one-off set in Tokyo survives a flight to Los Angeles across the date line", async () => {
    setTimeZone("Asia/Tokyo");
    jest.setSystemTime(new Date("2027-01-11T15:00"));
    const context = await createAlarmContext({ time: "07:00" });
    setTimeZone("America/Los_Angeles");
    jest.setSystemTime(new Date("2027-01-11T20:00"));

    await syncNotifications(context);

    expect(await listAlarms(context)).toMatchObject([{ enabled: true, nextFireAt: "2027-01-12T15:00:00.000Z" }]);
  });

  test("a one-off set in Los Angeles that rang in New York is not scheduled for the next day", async () => {
    setTimeZone("America/New_York");
    jest.setSystemTime(new Date("2027-01-12T07:05"));

    const context = await createAlarmContext({ time: "07:00", nextFireAt: "2027-01-12T15:00:00.000Z" });

    expect(await listPendingIdentifiers(context)).toEqual([]);
  });
});

describe("pausing", () => {
  const HOLIDAY = { repeatDays: MONDAY, pausedUntil: "2027-02-28T06:01:00.000Z" };

  test("Skip next replaces only the skipped weekday with dated requests", async () => {
    const context = await createAlarmContext({ repeatDays: 0b0010001 });

    await skipNextRing(context, "a");

    expect(await listPendingIdentifiers(context)).toEqual([
      "alarm:a:2027-01-22",
      "alarm:a:2027-01-29",
      "alarm:a:mon",
      "notice:a",
    ]);
  });

  test("Skip next twice skips two rings", async () => {
    const context = await createAlarmContext({ repeatDays: EVERY_DAY });

    await skipNextRing(context, "a");
    await skipNextRing(context, "a");
    await advanceTo("2027-01-17T12:00");

    expect(listDeliveredIdentifiers(context)).toEqual(["alarm:a:sun"]);
  });

  test("with the app never opened, a paused alarm rings for 14 days after the pause and then sends a notice", async () => {
    const context = await createAlarmContext(HOLIDAY);

    await advanceTo("2027-04-01T00:00");

    expect(listDeliveredIdentifiers(context)).toEqual(["alarm:a:2027-03-01", "alarm:a:2027-03-08", "notice:a"]);
  });

  test("the first sync after a pause returns to weekly triggers", async () => {
    const context = await createAlarmContext(HOLIDAY);
    await advanceTo("2027-02-28T12:00");

    await syncNotifications(context);

    expect(await listPendingIdentifiers(context)).toEqual(["alarm:a:mon"]);
  });

  test("switching a paused alarm on ends the pause", async () => {
    const context = await createAlarmContext(HOLIDAY);

    await setAlarmEnabled(context, "a", true);

    expect(await listAlarms(context)).toMatchObject([{ pausedUntil: null, nextFireAt: "2027-01-18T06:00:00.000Z" }]);
  });

  test("saving a paused alarm as a one-off ends the pause", async () => {
    const context = await createAlarmContext(HOLIDAY);

    await saveAlarm(context, { ...HOLIDAY, id: "a", repeatDays: 0 });

    expect(await listAlarms(context)).toMatchObject([{ pausedUntil: null }]);
  });
});
