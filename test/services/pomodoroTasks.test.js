import { startStopwatch } from "@/services/stopwatch.service";
import { deleteTask } from "@/services/tasks.service";
import {
  getTimerState,
  linkTimerTask,
  pausePomodoro,
  setTimerMode,
  skipPomodoroPhase,
  startPomodoro,
  startTaskFocus,
} from "@/services/timer.service";
import { buildTask } from "../helpers/builders";
import { createTestContext, readCollection } from "../helpers/testContext";
import { finishPhase, readPhase, shiftClock } from "../helpers/timer";

let context;

beforeEach(async () => {
  jest.setSystemTime(new Date("2027-01-14T10:00:00Z"));
  context = await createTestContext({ tasks: [buildTask({ id: "essay" }), buildTask({ id: "lab" })] });
});

describe("startTaskFocus", () => {
  test("leaves the task's own running phase as it is", async () => {
    await startTaskFocus(context, "essay");
    shiftClock(600);

    await startTaskFocus(context, "essay");

    expect(await getTimerState(context)).toMatchObject({ taskId: "essay", phaseEndsAt: "2027-01-14T10:25:00.000Z" });
  });

  test("resumes the task's own paused phase", async () => {
    await startTaskFocus(context, "essay");
    shiftClock(600);
    await pausePomodoro(context);
    shiftClock(60);

    await startTaskFocus(context, "essay");

    expect(await getTimerState(context)).toMatchObject({ phaseEndsAt: "2027-01-14T10:26:00.000Z" });
  });

  test.each(["essay", null])("leaves the minutes already spent with taskId %s", async (taskId) => {
    await startTaskFocus(context, taskId);
    shiftClock(600);

    await startTaskFocus(context, "lab");
    await finishPhase(context);

    expect(await readCollection(context, "sessions")).toMatchObject([
      { taskId, durationSec: 600, completed: false },
      { taskId: "lab", durationSec: 1500, completed: true },
    ]);
  });

  test("ends a break and starts the next round", async () => {
    await skipPomodoroPhase(context);
    await startPomodoro(context);

    await startTaskFocus(context, "essay");

    expect(await readPhase(context)).toEqual({ phase: "focus", round: 2, status: "running" });
  });

  test("pauses the stopwatch with its time kept, and selects the Pomodoro", async () => {
    await setTimerMode(context, "stopwatch");
    await startStopwatch(context);
    shiftClock(90);

    await startTaskFocus(context, "essay");

    expect(await getTimerState(context)).toMatchObject({
      mode: "pomodoro",
      stopwatchResumedAt: null,
      stopwatchAccumulatedMs: 90_000,
    });
  });
});

describe("linkTimerTask", () => {
  test.each([
    ["that has no task", null, 600],
    ["in its first minute", "essay", 59],
  ])("gives the new task the whole of a phase %s", async (_, previousTaskId, elapsedSec) => {
    await startTaskFocus(context, previousTaskId);
    shiftClock(elapsedSec);

    await linkTimerTask(context, "lab");
    await finishPhase(context);

    expect(await readCollection(context, "sessions")).toMatchObject([
      { taskId: "lab", startedAt: "2027-01-14T10:00:00.000Z", durationSec: 1500 },
    ]);
  });

  test("saves the minutes of a running phase to the previous task", async () => {
    await startTaskFocus(context, "essay");
    shiftClock(600);

    await linkTimerTask(context, "lab");
    await finishPhase(context);

    expect(await readCollection(context, "sessions")).toMatchObject([
      { taskId: "essay", durationSec: 600 },
      { taskId: "lab", durationSec: 1500 },
    ]);
  });

  test("does not start a paused phase", async () => {
    await startTaskFocus(context, "essay");
    shiftClock(600);
    await pausePomodoro(context);

    await linkTimerTask(context, "lab");

    expect(await readPhase(context)).toEqual({ phase: "focus", round: 1, status: "idle" });
  });
});

test.each([
  ["startTaskFocus", startTaskFocus],
  ["linkTimerTask", linkTimerTask],
])("%s completes an unnoticed phase end for the previous task", async (_, changeTask) => {
  await startTaskFocus(context, "essay");
  shiftClock(2000);

  await changeTask(context, "lab");

  expect(await readCollection(context, "sessions")).toMatchObject([
    { taskId: "essay", durationSec: 1500, completed: true },
  ]);
});

test("a phase whose task was deleted is saved without a task", async () => {
  await startTaskFocus(context, "essay");
  await deleteTask(context, "essay");

  await finishPhase(context);

  expect(await readCollection(context, "sessions")).toMatchObject([{ taskId: null, durationSec: 1500 }]);
});
