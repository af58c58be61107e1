import { getRemainingSeconds } from "@/domain/pomodoro";
import { openContext } from "@/services/context.service";
import { syncNotifications } from "@/services/notifications.service";
import { startStopwatch } from "@/services/stopwatch.service";
import {
  getTimerState,
  pausePomodoro,
  resetPomodoro,
  skipPomodoroPhase,
  startPomodoro,
} from "@/services/timer.service";
import { INJECTED_FAILURE_MESSAGE } from "../helpers/constants";
import { createTestContext, readCollection } from "../helpers/testContext";
import { readPhase, reconcileOnResume, shiftClock } from "../helpers/timer";

const COMPLETED_SESSION = { completed: true, durationSec: 1500, endedAt: "2027-01-14T10:25:00.000Z" };

let context;

beforeEach(async () => {
  jest.setSystemTime(new Date("2027-01-14T10:00:00Z"));
  context = await createTestContext();
  await startPomodoro(context);
});

async function restartAt(timestamp) {
  jest.setSystemTime(new Date(timestamp));
  context = await openContext(context.platform);
  await reconcileOnResume(context);
}

async function readRemainingSeconds() {
  return getRemainingSeconds(await getTimerState(context), Date.now());
}

test("25 min from 10:00, opened at 10:10 after a kill, has 15:00 left", async () => {
  await restartAt("2027-01-14T10:10:00Z");

  expect(await readRemainingSeconds()).toBe(900);
});

test("25 min from 10:00, opened at 11:00 after a kill, is one session that ends at 10:25", async () => {
  await restartAt("2027-01-14T11:00:00Z");

  expect(await readCollection(context, "sessions")).toMatchObject([COMPLETED_SESSION]);
});

test("a paused phase keeps its remaining time through a kill", async () => {
  shiftClock(300);
  await pausePomodoro(context);

  await restartAt("2027-01-15T10:00:00Z");

  expect(await readRemainingSeconds()).toBe(1200);
});

test("three concurrent checks of one phase end save and report it once", async () => {
  shiftClock(1500);

  const results = await Promise.all([1, 2, 3].map(() => reconcileOnResume(context)));

  expect(results.filter((result) => result.hasPhaseEnded)).toHaveLength(1);
  expect(await readCollection(context, "sessions")).toMatchObject([COMPLETED_SESSION]);
});

test("a sync that cancels an overdue notification first does not lose the session", async () => {
  shiftClock(1600);
  await syncNotifications(context, { shouldRescheduleAll: true });

  await reconcileOnResume(context);

  expect(await readCollection(context, "sessions")).toMatchObject([COMPLETED_SESSION]);
});

test.each([
  ["Pause", pausePomodoro],
  ["Skip", skipPomodoroPhase],
  ["Reset", resetPomodoro],
  ["starting the stopwatch", startStopwatch],
])("%s after an unnoticed phase end completes that phase", async (_, runControl) => {
  shiftClock(1510);

  await runControl(context);

  expect(await readCollection(context, "sessions")).toMatchObject([COMPLETED_SESSION]);
  expect(await readPhase(context)).toEqual({ phase: "shortBreak", round: 1, status: "idle" });
});

test("a phase whose session failed to save is completed by the next check", async () => {
  shiftClock(1500);
  context.platform.sqlite.failStatements((sql) => sql.startsWith("INSERT INTO sessions"));
  await expect(reconcileOnResume(context)).rejects.toThrow(INJECTED_FAILURE_MESSAGE);
  context.platform.sqlite.stopFailing();

  await reconcileOnResume(context);

  expect(await readCollection(context, "sessions")).toMatchObject([COMPLETED_SESSION]);
});

describe("with the clock set back an hour", () => {
  test("the remaining time does not exceed the phase length", async () => {
    shiftClock(-3600);

    expect(await readRemainingSeconds()).toBe(1500);
  });

  test("Reset saves no negative duration", async () => {
    shiftClock(-3600);

    await resetPomodoro(context);

    expect(await readCollection(context, "sessions")).toEqual([]);
  });

  test("the countdown continues instead of waiting for the clock", async () => {
    await restartAt("2027-01-14T09:00:00Z");
    shiftClock(60);

    expect(await readRemainingSeconds()).toBe(1440);
  });

  test("a session still starts before it ends", async () => {
    shiftClock(600);
    await pausePomodoro(context);
    shiftClock(-3600);

    await resetPomodoro(context);

    expect(await readCollection(context, "sessions")).toMatchObject([
      { durationSec: 600, startedAt: "2027-01-14T09:00:00.000Z", endedAt: "2027-01-14T09:10:00.000Z" },
    ]);
  });
});
