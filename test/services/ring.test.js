import { deleteAlarm, listAlarms, saveAlarm, setAlarmEnabled } from "@/services/alarms.service";
import { eraseAllData } from "@/services/erase.service";
import { syncNotifications } from "@/services/notifications.service";
import { cancelFollowUps, cancelSnooze, scheduleSnooze } from "@/services/ring.service";
import { advanceTo, createSyncedContext, listDeliveredIdentifiers, listPendingIdentifiers } from "../helpers/alarms";
import { buildBackupText, importText } from "../helpers/backups";
import { buildAlarm } from "../helpers/builders";

/** The one-off alarm "a" has just fired at 10:00. */
async function createRingingContext(platformOptions) {
  const context = await createSyncedContext({ alarms: [buildAlarm({ id: "a", time: "10:00" })] }, platformOptions);
  await advanceTo("2027-01-14T10:00");
  return context;
}

async function createSnoozedContext(platformOptions) {
  const context = await createRingingContext(platformOptions);
  const [alarm] = await listAlarms(context);
  await scheduleSnooze(context, alarm);
  await cancelFollowUps(context, "a");
  return context;
}

describe("snoozed at 10:00 for 5 min", () => {
  test.each([
    ["switching the alarm off", (context) => setAlarmEnabled(context, "a", false)],
    ["deleting the alarm", (context) => deleteAlarm(context, "a")],
    ["dismissing the snooze", (context) => cancelSnooze(context, "a")],
    ["erasing all data", eraseAllData],
    ["replacing all data", (context) => importText(context, buildBackupText(), "replace")],
  ])("%s at 10:02 leaves nothing pending", async (_, applyChange) => {
    const context = await createSnoozedContext();
    await advanceTo("2027-01-14T10:02");

    await applyChange(context);

    expect(await listPendingIdentifiers(context)).toEqual([]);
  });

  test("editing the alarm at 10:02 cancels the snooze", async () => {
    const context = await createSnoozedContext();
    await advanceTo("2027-01-14T10:02");

    await saveAlarm(context, { id: "a", time: "11:00" });

    expect(await listPendingIdentifiers(context)).toEqual(["alarm:a:once"]);
  });

  test("a restart at 10:02 leaves one ring, at 10:05", async () => {
    const context = await createSnoozedContext();
    await advanceTo("2027-01-14T10:02");

    await syncNotifications(context, { shouldRescheduleAll: true });

    expect(await context.platform.scheduler.listScheduled()).toMatchObject([
      { identifier: "alarm:a:snooze", trigger: { atMs: Date.parse("2027-01-14T10:05") } },
    ]);
  });
});

describe("follow-ups on iOS", () => {
  test("only the soonest alarm has four, 30 s apart", async () => {
    const alarms = [buildAlarm({ id: "a", time: "10:00" }), buildAlarm({ id: "b", time: "07:00" })];

    const context = await createSyncedContext({ alarms }, { os: "ios" });

    expect(await listPendingIdentifiers(context)).toEqual([
      "alarm:a:2027-01-14T10:00:30",
      "alarm:a:2027-01-14T10:01:00",
      "alarm:a:2027-01-14T10:01:30",
      "alarm:a:2027-01-14T10:02:00",
      "alarm:a:once",
      "alarm:b:once",
    ]);
  });

  test("a sync during an unanswered ring keeps them", async () => {
    const context = await createRingingContext({ os: "ios" });

    await syncNotifications(context, { shouldRescheduleAll: true });
    await advanceTo("2027-01-14T11:00");

    expect(listDeliveredIdentifiers(context)).toHaveLength(5);
  });

  test("Dismiss cancels them", async () => {
    const context = await createRingingContext({ os: "ios" });

    await cancelSnooze(context, "a");

    expect(await listPendingIdentifiers(context)).toEqual([]);
  });

  test("Snooze moves them behind the snooze", async () => {
    const context = await createSnoozedContext({ os: "ios" });

    expect(await listPendingIdentifiers(context)).toEqual([
      "alarm:a:2027-01-14T10:05:30",
      "alarm:a:2027-01-14T10:06:00",
      "alarm:a:2027-01-14T10:06:30",
      "alarm:a:2027-01-14T10:07:00",
      "alarm:a:snooze",
    ]);
  });
});
