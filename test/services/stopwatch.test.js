import { getStopwatchMs } from "@/domain/stopwatch";
import { openContext } from "@/services/context.service";
import {
  listStopwatchLaps,
  recordLap,
  resetStopwatch,
  saveStopwatchSession,
  startStopwatch,
  stopStopwatch,
} from "@/services/stopwatch.service";
import { getTimerState, startPomodoro } from "@/services/timer.service";
import { buildTask } from "../helpers/builders";
import { INJECTED_FAILURE_MESSAGE } from "../helpers/constants";
import { createTestContext, readCollection } from "../helpers/testContext";
import { reconcileOnResume, shiftClock } from "../helpers/timer";

let context;

beforeEach(async () => {
  jest.setSystemTime(new Date("2027-01-14T10:00:00Z"));
  context = await createTestContext({ tasks: [buildTask({ id: "essay" })] });
  await startStopwatch(context);
});

async function readElapsedMs() {
  return getStopwatchMs(await getTimerState(context), Date.now());
}

async function recordLapAfter(durationSec) {
  shiftClock(durationSec);
  await recordLap(context);
}

function saveSession(durationSec) {
  return saveStopwatchSession(context, { taskId: "essay", durationSec });
}

test("each lap has its split and the total", async () => {
  await recordLapAfter(10.25);
  await recordLapAfter(4.5);

  expect(await listStopwatchLaps(context)).toMatchObject([
    { index: 1, splitMs: 10_250, totalMs: 10_250 },
    { index: 2, splitMs: 4500, totalMs: 14_750 },
  ]);
});

test("the 100th lap is not recorded", async () => {
  for (let count = 0; count < 100; count++) await recordLapAfter(1);

  expect(await listStopwatchLaps(context)).toHaveLength(99);
});

test("a stopped stopwatch records no lap", async () => {
  await stopStopwatch(context);

  await recordLapAfter(1);

  expect(await listStopwatchLaps(context)).toEqual([]);
});

test("stopped time is not counted", async () => {
  shiftClock(10);
  await stopStopwatch(context);
  shiftClock(600);
  await startStopwatch(context);
  shiftClock(5);

  expect(await readElapsedMs()).toBe(15_000);
});

test("the time and laps survive a kill", async () => {
  await recordLapAfter(10);
  shiftClock(3600);

  context = await openContext(context.platform);

  expect(await readElapsedMs()).toBe(3_610_000);
  expect(await listStopwatchLaps(context)).toMatchObject([{ totalMs: 10_000 }]);
});

test("starting the stopwatch pauses a running Pomodoro", async () => {
  await startPomodoro(context);
  shiftClock(100);

  await startStopwatch(context);

  expect(await getTimerState(context)).toMatchObject({ phaseEndsAt: null, pausedRemainingSec: 1400 });
});

test("Reset deletes the unsaved laps and keeps the saved ones", async () => {
  await recordLapAfter(10);
  await saveSession(10);
  await startStopwatch(context);
  await recordLapAfter(20);

  await resetStopwatch(context);

  expect(await readCollection(context, "laps")).toMatchObject([{ totalMs: 10_000 }]);
});

describe("with the clock set back an hour", () => {
  test("no split is negative", async () => {
    await recordLapAfter(10);
    await recordLapAfter(-3600);

    expect(await listStopwatchLaps(context)).toMatchObject([{ splitMs: 10_000 }, { splitMs: 0 }]);
  });

  test("the count continues instead of waiting for the clock", async () => {
    shiftClock(-3600);
    await reconcileOnResume(context);
    shiftClock(5);

    expect(await readElapsedMs()).toBe(5000);
  });
});

describe("saveStopwatchSession", () => {
  test("stores a session on the task, with the laps", async () => {
    await recordLapAfter(90);

    const { id } = await saveSession(90);

    expect(await readCollection(context, "sessions")).toMatchObject([
      { id, kind: "stopwatch", taskId: "essay", durationSec: 90, completed: true },
    ]);
    expect(await readCollection(context, "laps")).toMatchObject([{ sessionId: id }]);
  });

  test("ends a shortened session durationSec after its start", async () => {
    shiftClock(20 * 3600);

    await saveSession(5400);

    expect(await readCollection(context, "sessions")).toMatchObject([
      { durationSec: 5400, endedAt: "2027-01-14T11:30:00.000Z", localDate: "2027-01-14" },
    ]);
  });

  test.each([0, 11])("refuses a durationSec of %i with 10 s on the stopwatch", async (durationSec) => {
    shiftClock(10);

    await expect(saveSession(durationSec)).rejects.toThrow("durationSec must be between 1 and 10");
  });

  test("called twice at once stores one session", async () => {
    shiftClock(1);

    await Promise.allSettled([saveSession(1), saveSession(1)]);

    expect(await readCollection(context, "sessions")).toMatchObject([{ durationSec: 1 }]);
  });

  test("keeps the time and laps when the write fails", async () => {
    await recordLapAfter(10);
    context.platform.sqlite.failStatements((sql) => sql.startsWith("UPDATE timer_state"));

    await expect(saveSession(10)).rejects.toThrow(INJECTED_FAILURE_MESSAGE);

    expect(await readElapsedMs()).toBe(10_000);
    expect(await listStopwatchLaps(context)).toHaveLength(1);
  });
});
