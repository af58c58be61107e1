import { completeTask, reopenTask } from "@/services/taskCompletion.service";
import { deleteTask, restoreTask, saveTask } from "@/services/tasks.service";
import { createTestContext } from "../helpers/testContext";

/** At 14:00 local time, stores a task that is due at 15:00 with a 30 min reminder. */
async function createReminderContext(fields) {
  jest.setSystemTime(Date.parse("2027-01-14T14:00"));
  const context = await createTestContext();
  await saveTask(context, {
    id: "essay",
    title: "Essay draft",
    dueAt: "2027-01-14T14:00:00.000Z",
    reminderOffsetMin: 30,
    ...fields,
  });
  return context;
}

async function listPendingTimes({ platform }) {
  // saveTask resolves before its notification sync has run.
  await jest.advanceTimersByTimeAsync(0);
  const requests = await platform.scheduler.listScheduled();
  return requests.map(({ trigger }) => new Date(trigger.atMs));
}

test("moving the due date moves the reminder", async () => {
  const context = await createReminderContext();

  await saveTask(context, { id: "essay", dueAt: "2027-01-15T08:00:00.000Z" });

  expect(await listPendingTimes(context)).toEqual([new Date("2027-01-15T08:30")]);
});

test("a reminder whose time has passed is not scheduled", async () => {
  const context = await createReminderContext({ reminderOffsetMin: 90 });

  expect(await listPendingTimes(context)).toEqual([]);
});

test.each([
  ["deleting", deleteTask],
  ["completing", completeTask],
])("%s a task cancels its reminder", async (_, changeTask) => {
  const context = await createReminderContext();

  await changeTask(context, "essay");

  expect(await listPendingTimes(context)).toEqual([]);
});

test("undoing a delete schedules one reminder at 14:30", async () => {
  const context = await createReminderContext();

  await restoreTask(context, await deleteTask(context, "essay"));

  expect(await listPendingTimes(context)).toEqual([new Date("2027-01-14T14:30")]);
});

test("reopening a task schedules its reminder again", async () => {
  const context = await createReminderContext();
  await completeTask(context, "essay");

  await reopenTask(context, "essay");

  expect(await listPendingTimes(context)).toEqual([new Date("2027-01-14T14:30")]);
});

test("completing a repeating task schedules the reminder of the next occurrence", async () => {
  const context = await createReminderContext({ repeatRule: "daily" });

  await completeTask(context, "essay");

  expect(await listPendingTimes(context)).toEqual([new Date("2027-01-15T14:30")]);
});
