import { updateSettings } from "@/services/settings.service";
import {
  getTimerState,
  pausePomodoro,
  resetPomodoro,
  skipPomodoroPhase,
  startPomodoro,
} from "@/services/timer.service";
import { createTestContext, readCollection } from "../helpers/testContext";
import { finishPhase, readPhase, reconcileOnResume, shiftClock } from "../helpers/timer";

async function createRunningContext(settings) {
  jest.setSystemTime(new Date("2027-01-14T10:00:00Z"));
  const context = await createTestContext({ settings });
  await startPomodoro(context);
  return context;
}

async function repeatAction(count, action) {
  for (let index = 0; index < count; index++) await action();
}

describe("sessions", () => {
  test("a finished focus phase saves a completed session of its full length", async () => {
    const context = await createRunningContext();

    await finishPhase(context);

    expect(await readCollection(context, "sessions")).toMatchObject([
      {
        kind: "pomodoro",
        completed: true,
        durationSec: 1500,
        startedAt: "2027-01-14T10:00:00.000Z",
        endedAt: "2027-01-14T10:25:00.000Z",
      },
    ]);
  });

  test.each([
    ["Reset", 1140, [{ durationSec: 1140, completed: false }], resetPomodoro],
    ["Reset", 60, [{ durationSec: 60, completed: false }], resetPomodoro],
    ["Reset", 59, [], resetPomodoro],
    ["Skip", 60, [{ durationSec: 60, completed: false }], skipPomodoroPhase],
    ["Skip", 59.999, [], skipPomodoroPhase],
  ])("%s after %d s of focus saves %j", async (_, elapsedSec, expected, runControl) => {
    const context = await createRunningContext();
    shiftClock(elapsedSec);

    await runControl(context);

    expect(await readCollection(context, "sessions")).toMatchObject(expected);
  });

  test("paused time is not study time", async () => {
    const context = await createRunningContext();
    shiftClock(100);
    await pausePomodoro(context);
    shiftClock(3600);
    await startPomodoro(context);
    shiftClock(20);

    await resetPomodoro(context);

    expect(await readCollection(context, "sessions")).toMatchObject([{ durationSec: 120 }]);
  });

  test("a phase paused overnight and then reset ends when it was paused", async () => {
    const context = await createRunningContext();
    shiftClock(600);
    await pausePomodoro(context);
    shiftClock(20 * 3600);

    await resetPomodoro(context);

    expect(await readCollection(context, "sessions")).toMatchObject([{ endedAt: "2027-01-14T10:10:00.000Z" }]);
  });

  test("a break is not study time", async () => {
    const context = await createRunningContext();
    await skipPomodoroPhase(context);
    await startPomodoro(context);

    await finishPhase(context);

    expect(await readCollection(context, "sessions")).toEqual([]);
  });

  test("a session that crosses midnight belongs to the day it started", async () => {
    jest.setSystemTime(new Date("2027-01-14T23:50"));
    const context = await createTestContext();
    await startPomodoro(context);

    await finishPhase(context);

    expect(await readCollection(context, "sessions")).toMatchObject([{ localDate: "2027-01-14" }]);
  });

  test("a changed length applies from the next phase", async () => {
    const context = await createRunningContext({ autoStartNext: true });

    await updateSettings(context, { focusMin: 50 });
    await repeatAction(3, () => finishPhase(context));

    expect(await readCollection(context, "sessions")).toMatchObject([{ durationSec: 1500 }, { durationSec: 3000 }]);
  });
});

describe("rounds", () => {
  test.each([
    [1, "shortBreak", 1],
    [2, "focus", 2],
    [6, "focus", 4],
    [7, "longBreak", 4],
    [8, "focus", 1],
  ])("%i skips lead to an idle %s in round %i", async (skipCount, phase, round) => {
    const context = await createRunningContext();

    await repeatAction(skipCount, () => skipPomodoroPhase(context));

    expect(await readPhase(context)).toEqual({ phase, round, status: "idle" });
  });

  test("the focus phase after a skipped long break leads to the short break of round 1", async () => {
    const context = await createRunningContext();
    await repeatAction(8, () => skipPomodoroPhase(context));
    await startPomodoro(context);

    await finishPhase(context);

    expect(await readPhase(context)).toEqual({ phase: "shortBreak", round: 1, status: "idle" });
  });

  test.each([
    [1, 2],
    [2, 1],
  ])("Reset pressed %i times in the running focus of round 2 leads to round %i", async (resetCount, round) => {
    const context = await createRunningContext({ autoStartNext: true });
    await repeatAction(2, () => finishPhase(context));

    await repeatAction(resetCount, () => resetPomodoro(context));

    expect(await readPhase(context)).toEqual({ phase: "focus", round, status: "idle" });
  });

  test("a second Start does not restart the running phase", async () => {
    const context = await createRunningContext();
    shiftClock(10);

    await startPomodoro(context);

    expect(await getTimerState(context)).toMatchObject({ phaseEndsAt: "2027-01-14T10:25:00.000Z" });
  });
});

describe("autoStartNext", () => {
  test("starts the next phase after an end in the foreground", async () => {
    const context = await createRunningContext({ autoStartNext: true });

    await finishPhase(context);

    expect(await readPhase(context)).toEqual({ phase: "shortBreak", round: 1, status: "running" });
  });

  test("leaves the next phase idle after an end in the background", async () => {
    const context = await createRunningContext({ autoStartNext: true });
    shiftClock(1500);

    await reconcileOnResume(context);

    expect(await readPhase(context)).toEqual({ phase: "shortBreak", round: 1, status: "idle" });
  });

  test("stops after a cycle in which no control was touched", async () => {
    const context = await createRunningContext({ autoStartNext: true });

    await repeatAction(8, () => finishPhase(context));

    expect(await readPhase(context)).toEqual({ phase: "focus", round: 1, status: "idle" });
  });

  test.each([
    [1, "running"],
    [2, "idle"],
  ])("with one pause in the first cycle, the focus after cycle %i is %s", async (cycleCount, status) => {
    const context = await createRunningContext({ autoStartNext: true });
    await pausePomodoro(context);
    await startPomodoro(context);

    await repeatAction(cycleCount * 8, () => finishPhase(context));

    expect(await readPhase(context)).toEqual({ phase: "focus", round: 1, status });
  });
});

describe("the phase-end notification", () => {
  test("is scheduled for the end of a started phase", async () => {
    const context = await createRunningContext();

    expect(await context.platform.scheduler.listScheduled()).toMatchObject([
      { identifier: "timer:phase-end", trigger: { atMs: Date.parse("2027-01-14T10:25:00Z") } },
    ]);
  });

  test.each([
    ["Pause", pausePomodoro],
    ["Skip", skipPomodoroPhase],
    ["Reset", resetPomodoro],
  ])("is cancelled by %s", async (_, runControl) => {
    const context = await createRunningContext();

    await runControl(context);

    expect(await context.platform.scheduler.listScheduled()).toEqual([]);
  });

  test("moves by the length of a pause", async () => {
    const context = await createRunningContext();
    await pausePomodoro(context);
    shiftClock(600);

    await startPomodoro(context);

    expect(await context.platform.scheduler.listScheduled()).toMatchObject([
      { trigger: { atMs: Date.parse("2027-01-14T10:35:00Z") } },
    ]);
  });
});
