import { deleteRow } from "@/db/rows.queries";
import { tasksTable } from "@/db/tables";
import {
  deleteSession,
  findOverlappingSession,
  getNewSessionDetail,
  getTaskSessionOverview,
  listSessions,
  restoreSession,
  saveSession,
} from "@/services/sessions.service";
import { buildSession, buildTask } from "../helpers/builders";
import { DEFAULT_NOW } from "../helpers/constants";
import { createTestContext, readCollection } from "../helpers/testContext";

const tasks = [buildTask({ id: "essay" })];

/** 19 min 7 s of study and 10 min of pauses. */
const pausedSession = buildSession({
  startedAt: "2027-01-13T09:00:37.250Z",
  endedAt: "2027-01-13T09:29:44.250Z",
  durationSec: 1147,
  completed: false,
});

async function correctSession(session, changes) {
  const context = await createTestContext({ tasks, sessions: [session] });
  await saveSession(context, session, changes);
  const [storedSession] = await readCollection(context, "sessions");
  return storedSession;
}

describe("adding", () => {
  async function addSession(params) {
    const context = await createTestContext({ tasks, settings: { focusMin: 50 } });
    const { session } = await getNewSessionDetail(context, params);
    await saveSession(context, session, {});
    return readCollection(context, "sessions");
  }

  test("a new session defaults to one focus length that ends now", async () => {
    expect(await addSession({ taskId: "essay" })).toMatchObject([
      { taskId: "essay", startedAt: "2027-01-14T07:51:00.000Z", endedAt: DEFAULT_NOW, durationSec: 3000 },
    ]);
  });

  test("a new session for a task that no longer exists is saved without a task", async () => {
    expect(await addSession({ taskId: "deleted" })).toMatchObject([{ taskId: null }]);
  });
});

describe("correcting", () => {
  test("a new task changes nothing else", async () => {
    expect(await correctSession(pausedSession, { taskId: "essay" })).toEqual({
      ...pausedSession,
      taskId: "essay",
      updatedAt: DEFAULT_NOW,
    });
  });

  test("a save without changes keeps updatedAt", async () => {
    expect(await correctSession(pausedSession, {})).toEqual(pausedSession);
  });

  test("a new start moves the end and the date and keeps the duration", async () => {
    expect(await correctSession(pausedSession, { startedAt: "2027-01-11T23:30:00.000Z" })).toMatchObject({
      endedAt: "2027-01-11T23:49:07.000Z",
      localDate: "2027-01-12",
      durationSec: 1147,
    });
  });

  test("a session that was paused overnight can move to the morning on which it ended", async () => {
    const session = buildSession({ startedAt: "2027-01-13T20:00:00.000Z", endedAt: "2027-01-14T08:25:00.000Z" });

    expect(await correctSession(session, { startedAt: "2027-01-14T08:00:00.000Z" })).toMatchObject({
      endedAt: "2027-01-14T08:25:00.000Z",
      localDate: "2027-01-14",
    });
  });

  test.each([
    [1087, "2027-01-13T09:18:44.250Z"],
    [3600, "2027-01-13T10:00:37.250Z"],
  ])("a new duration of %i s keeps the start and ends at %s", async (durationSec, expectedEndedAt) => {
    expect(await correctSession(pausedSession, { durationSec })).toMatchObject({
      startedAt: "2027-01-13T09:00:37.250Z",
      endedAt: expectedEndedAt,
    });
  });

  test("a new duration keeps the date of a session from another time zone", async () => {
    const session = buildSession({ startedAt: "2027-01-12T04:00:00.000Z", localDate: "2027-01-11" });

    expect(await correctSession(session, { durationSec: 600 })).toMatchObject({ localDate: "2027-01-11" });
  });

  test("a session cannot end in the future", async () => {
    const correction = correctSession(buildSession(), { startedAt: "2027-01-14T08:16:01.000Z" });

    await expect(correction).rejects.toMatchObject({ name: "ValidationError", field: "endedAt" });
  });

  test.each([0, 86_401])("a duration of %i s is refused", async (durationSec) => {
    await expect(correctSession(pausedSession, { durationSec })).rejects.toMatchObject({ field: "durationSec" });
  });

  test("a session that already ends in the future can change its task", async () => {
    const session = buildSession({ startedAt: "2027-01-14T09:00:00.000Z" });

    expect(await correctSession(session, { taskId: "essay" })).toMatchObject({ taskId: "essay" });
  });

  test.each([
    ["starts before another ends", { startedAt: "2027-01-14T07:24:00.000Z" }, true],
    ["starts as another ends", { startedAt: "2027-01-14T07:25:00.000Z" }, false],
    ["ends as another starts", { startedAt: "2027-01-14T06:35:00.000Z" }, false],
    ["is the stored session itself", { id: "stored" }, false],
  ])("overlap of a session that %s", async (_, overrides, expectedOverlap) => {
    const context = await createTestContext({ sessions: [buildSession({ id: "stored" })] });

    const overlap = await findOverlappingSession(context, buildSession(overrides));

    expect(overlap !== null).toBe(expectedOverlap);
  });
});

describe("deleting", () => {
  const session = buildSession({ id: "timed", kind: "stopwatch", taskId: "essay" });
  const lap = { id: "lap", sessionId: "timed", index: 1, splitMs: 4200, totalMs: 4200 };

  test("restoreSession brings back the session and its laps", async () => {
    const context = await createTestContext({ tasks, sessions: [session], laps: [lap] });

    await restoreSession(context, await deleteSession(context, "timed"));

    expect(await readCollection(context, "sessions")).toEqual([session]);
    expect(await readCollection(context, "laps")).toEqual([lap]);
  });

  test("restoreSession drops the link to a task that was deleted in between", async () => {
    const context = await createTestContext({ tasks, sessions: [session] });
    const detail = await deleteSession(context, "timed");
    await deleteRow(context.db, tasksTable, "essay");

    await restoreSession(context, detail);

    expect(await readCollection(context, "sessions")).toMatchObject([{ id: "timed", taskId: null }]);
  });
});

describe("listing", () => {
  const sessions = [
    buildSession({ id: "morning", startedAt: "2027-01-13T08:00", durationSec: 600, taskId: "essay" }),
    buildSession({ id: "evening", startedAt: "2027-01-13T20:00", durationSec: 300 }),
    buildSession({ id: "oldest", startedAt: "2027-01-12T21:00", durationSec: 60, taskId: "essay" }),
  ];

  test("listSessions returns the newest sessions up to the limit", async () => {
    const context = await createTestContext({ tasks, sessions });

    expect(await listSessions(context, { limit: 2 })).toMatchObject([{ id: "evening" }, { id: "morning" }]);
  });

  test("a day's total includes sessions beyond the limit", async () => {
    const context = await createTestContext({ tasks, sessions });

    expect(await listSessions(context, { limit: 1 })).toMatchObject([{ dayTotalSec: 900 }]);
  });

  test("a task filter applies to the rows and to their day totals", async () => {
    const context = await createTestContext({ tasks, sessions });

    expect(await listSessions(context, { taskId: "essay", limit: 40 })).toMatchObject([
      { id: "morning", dayTotalSec: 600 },
      { id: "oldest", dayTotalSec: 60 },
    ]);
  });

  test("a task's overview totals the sessions beyond the limit too", async () => {
    const context = await createTestContext({ tasks, sessions });

    expect(await getTaskSessionOverview(context, { taskId: "essay", limit: 1 })).toMatchObject({
      sessions: [{ id: "morning" }],
      sessionCount: 2,
      totalSec: 660,
    });
  });
});
