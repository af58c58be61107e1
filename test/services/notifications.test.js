import { EVERY_DAY } from "@/domain/alarms";
import { MINUTE_MS } from "@/domain/time";
import { listAlarms, setAlarmEnabled } from "@/services/alarms.service";
import { eraseAllData } from "@/services/erase.service";
import { syncNotifications } from "@/services/notifications.service";
import { scheduleSnooze } from "@/services/ring.service";
import { deleteTask, setTaskEstimate } from "@/services/tasks.service";
import { reconcileTimer, startPomodoro } from "@/services/timer.service";
import {
  advanceTo,
  createSyncedContext,
  listDeliveredIdentifiers,
  listPendingIdentifiers,
  MONDAY_TO_FRIDAY,
} from "../helpers/alarms";
import { buildAlarm, buildTask } from "../helpers/builders";
import { createTestContext } from "../helpers/testContext";

const buildReminderTask = (fields) => buildTask({ dueAt: "2027-01-14T09:00:00.000Z", reminderOffsetMin: 0, ...fields });

test("eraseAllData removes a delivered reminder from the notification shade", async () => {
  const context = await createSyncedContext({ tasks: [buildReminderTask({ id: "essay" })] });
  await advanceTo("2027-01-14T10:02");
  expect(context.platform.scheduler.listPresentedIdentifiers()).toEqual(["reminder:essay"]);

  await eraseAllData(context);

  expect(context.platform.scheduler.listPresentedIdentifiers()).toEqual([]);
});

describe("a request that is due at 10:00 but delivered at 10:10", () => {
  async function createLateContext(data) {
    const context = await createSyncedContext(data, { deliveryDelayMs: 10 * MINUTE_MS });
    await advanceTo("2027-01-14T10:02");
    return context;
  }

  async function createLatePhaseContext() {
    const context = await createSyncedContext({ settings: { focusMin: 19 } }, { deliveryDelayMs: 10 * MINUTE_MS });
    await startPomodoro(context);
    await advanceTo("2027-01-14T10:02");
    return context;
  }

  test.each([
    ["alarm:a:once", { alarms: [buildAlarm({ id: "a", time: "10:00" })] }],
    ["alarm:a:daily", { alarms: [buildAlarm({ id: "a", time: "10:00", repeatDays: EVERY_DAY })] }],
    ["reminder:essay", { tasks: [buildReminderTask({ id: "essay" })] }],
  ])("%s is delivered once after a restart and a sync at 10:02", async (identifier, data) => {
    const context = await createLateContext(data);

    await syncNotifications(context, { shouldRescheduleAll: true });
    await syncNotifications(context);
    await advanceTo("2027-01-14T12:00");

    expect(listDeliveredIdentifiers(context)).toEqual([identifier]);
  });

  test("a phase end stays pending after a sync at 10:02", async () => {
    const context = await createLatePhaseContext();

    await syncNotifications(context);

    expect(await listPendingIdentifiers(context)).toEqual(["timer:phase-end"]);
  });

  test("a phase end is cancelled once the app has shown it", async () => {
    const context = await createLatePhaseContext();

    await reconcileTimer(context, { foregroundSinceMs: Date.now() });

    expect(await listPendingIdentifiers(context)).toEqual([]);
  });

  test("an alarm is cancelled when the student switches it off", async () => {
    const context = await createLateContext({ alarms: [buildAlarm({ id: "a", time: "10:00" })] });

    await setAlarmEnabled(context, "a", false);

    expect(await listPendingIdentifiers(context)).toEqual([]);
  });

  test("a reminder is cancelled when its task is deleted", async () => {
    const context = await createLateContext({ tasks: [buildReminderTask({ id: "essay" })] });

    await deleteTask(context, "essay");

    expect(await listPendingIdentifiers(context)).toEqual([]);
  });
});

test("a request that is still undelivered after a day is cancelled", async () => {
  const context = await createSyncedContext({ alarms: [buildAlarm({ time: "10:00" })] }, { deliveryDelayMs: Infinity });
  await advanceTo("2027-01-15T10:01");

  await syncNotifications(context);

  expect(await listPendingIdentifiers(context)).toEqual([]);
});

describe("when the first of two alarms fails to schedule", () => {
  async function createFailedContext(onSyncResult = () => {}) {
    const context = await createTestContext({
      tasks: [buildTask({ id: "essay" })],
      alarms: [buildAlarm({ id: "a", time: "10:00" }), buildAlarm({ id: "b", time: "11:00" })],
    });
    context.syncResults.subscribe(onSyncResult);
    context.platform.scheduler.schedule.mockRejectedValueOnce(new Error("Maximum limit of concurrent alarms reached"));
    await syncNotifications(context);
    return context;
  }

  test("the second is scheduled, and only it has scheduledIds", async () => {
    const context = await createFailedContext();

    expect(await listAlarms(context)).toMatchObject([{ scheduledIds: [] }, { scheduledIds: ["alarm:b:once"] }]);
  });

  test("the sync emits the error", async () => {
    const onSyncResult = jest.fn();

    await createFailedContext(onSyncResult);

    expect(onSyncResult.mock.lastCall[0].error.message).toBe("Maximum limit of concurrent alarms reached");
  });

  test("the next write retries it", async () => {
    const context = await createFailedContext();

    await setTaskEstimate(context, "essay", 60);

    expect(await listPendingIdentifiers(context)).toEqual(["alarm:a:once", "alarm:b:once"]);
  });
});

describe("cost", () => {
  async function createIdleContext() {
    const context = await createSyncedContext({
      tasks: [buildReminderTask({ id: "essay" }), buildReminderTask({ id: "lab" })],
      alarms: [buildAlarm({ repeatDays: MONDAY_TO_FRIDAY })],
    });
    jest.clearAllMocks();
    return context;
  }

  test("a task edit that changes no reminder does not read the scheduler", async () => {
    const context = await createIdleContext();

    await setTaskEstimate(context, "essay", 60);

    expect(context.platform.scheduler.listScheduled).not.toHaveBeenCalled();
  });

  test("deleting a task touches only its own reminder", async () => {
    const context = await createIdleContext();

    await deleteTask(context, "essay");

    expect(context.platform.scheduler.cancel.mock.calls).toEqual([["reminder:essay"]]);
    expect(context.platform.scheduler.schedule).not.toHaveBeenCalled();
  });

  test("a sync with nothing to change runs four reads and no write", async () => {
    const context = await createIdleContext();
    const { statements } = context.platform.sqlite;
    const previousCount = statements.length;

    await syncNotifications(context);

    expect(statements.slice(previousCount).map((sql) => sql.trim().split(" ")[0])).toEqual(Array(4).fill("SELECT"));
  });

  test("shouldRescheduleAll schedules all seven unchanged requests and cancels none", async () => {
    const context = await createIdleContext();

    await syncNotifications(context, { shouldRescheduleAll: true });

    expect(context.platform.scheduler.schedule).toHaveBeenCalledTimes(7);
    expect(context.platform.scheduler.cancel).not.toHaveBeenCalled();
  });
});

describe("the iOS limit of 64", () => {
  function createCrowdedContext(alarmCount) {
    const alarms = Array.from({ length: alarmCount }, (_, index) =>
      buildAlarm({ time: `07:${10 + index}`, repeatDays: MONDAY_TO_FRIDAY }),
    );
    const tasks = Array.from({ length: 20 }, (_, index) =>
      buildReminderTask({ id: `day-${29 - index}`, dueAt: `2027-03-${29 - index}T09:00:00.000Z` }),
    );
    return createSyncedContext({ alarms, tasks }, { os: "ios" });
  }

  test("10 weekday alarms and 20 reminders leave all 50 weekly requests among 62", async () => {
    const context = await createCrowdedContext(10);

    const requests = await context.platform.scheduler.listScheduled();

    expect(requests).toHaveLength(62);
    expect(requests.filter((request) => request.trigger.type === "weekly")).toHaveLength(50);
  });

  test("the soonest reminders take the remaining slots", async () => {
    const identifiers = await listPendingIdentifiers(await createCrowdedContext(11));

    expect(identifiers.filter((identifier) => identifier.startsWith("reminder:"))).toEqual([
      "reminder:day-10",
      "reminder:day-11",
      "reminder:day-12",
    ]);
  });

  test("a full list has room for the timer and a snooze", async () => {
    const context = await createCrowdedContext(10);
    const [alarm] = await listAlarms(context);

    await startPomodoro(context);
    await scheduleSnooze(context, alarm);

    expect(await listPendingIdentifiers(context)).toHaveLength(64);
  });

  test("when the alarms alone overflow, a notice comes the day before the first omitted ring", async () => {
    const context = await createCrowdedContext(13);

    const requests = await context.platform.scheduler.listScheduled();

    expect(requests).toHaveLength(62);
    expect(requests.at(-1)).toMatchObject({ identifier: "notice:pending-limit", trigger: { date: "2027-01-20" } });
  });
});
