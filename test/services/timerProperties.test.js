import * as fc from "fast-check";
import { openContext } from "@/services/context.service";
import { updateSettings } from "@/services/settings.service";
import { startStopwatch, stopStopwatch } from "@/services/stopwatch.service";
import {
  getTimerState,
  linkTimerTask,
  pausePomodoro,
  reconcileTimer,
  resetPomodoro,
  skipPomodoroPhase,
  startPomodoro,
  startTaskFocus,
} from "@/services/timer.service";
import { buildTask } from "../helpers/builders";
import { createTestContext, readCollection } from "../helpers/testContext";
import { reconcileOnResume } from "../helpers/timer";

const RUN_OPTIONS = { seed: 20270114, numRuns: 40 };

const CONTROLS = {
  start: startPomodoro,
  pause: pausePomodoro,
  skip: skipPomodoroPhase,
  reset: resetPomodoro,
  startStopwatch,
  stopStopwatch,
  focusOnEssay: (context) => startTaskFocus(context, "essay"),
  focusOnLab: (context) => startTaskFocus(context, "lab"),
  unlinkTask: (context) => linkTimerTask(context, null),
  lengthenFocus: (context) => updateSettings(context, { focusMin: 7 }),
};

/** What the app does after a wait. An "unnoticed" wait lets the next control meet an expired phase. */
const WAIT_HANDLERS = {
  foreground: (run, waitMs) => reconcileTimer(run.context, { foregroundSinceMs: Date.now() - waitMs }),
  background: (run) => Promise.all([reconcileOnResume(run.context), reconcileOnResume(run.context)]),
  async killed(run) {
    run.context = await openContext(run.context.platform);
    await reconcileOnResume(run.context);
  },
  unnoticed: () => {},
};

const stepArbitrary = fc.oneof(
  fc.record({ control: fc.constantFrom(...Object.keys(CONTROLS)) }),
  fc.record({ waitMs: fc.integer({ min: 0, max: 480_000 }), appState: fc.constantFrom(...Object.keys(WAIT_HANDLERS)) }),
);
const scenarioArbitrary = fc.record({
  autoStartNext: fc.boolean(),
  steps: fc.array(stepArbitrary, { maxLength: 50, size: "max" }),
});

/** Measures, apart from the app's own accounting, how long focus ran during a wait and whether it reached zero. */
async function runWait(run, { waitMs, appState }) {
  const { phase, phaseEndsAt } = await getTimerState(run.context);
  const remainingMs = phase === "focus" && phaseEndsAt !== null ? Date.parse(phaseEndsAt) - Date.now() : 0;
  if (remainingMs > 0) {
    run.runningFocusMs += Math.min(waitMs, remainingMs);
    if (waitMs >= remainingMs) run.focusEndTimes.push(phaseEndsAt);
  }
  jest.setSystemTime(Date.now() + waitMs);
  await WAIT_HANDLERS[appState](run, waitMs);
}

async function runScenario({ autoStartNext, steps }) {
  const context = await createTestContext({
    tasks: [buildTask({ id: "essay" }), buildTask({ id: "lab" })],
    settings: { autoStartNext, focusMin: 5, shortBreakMin: 1, longBreakMin: 5, roundsBeforeLong: 2 },
  });
  const run = { context, runningFocusMs: 0, focusEndTimes: [] };
  for (const step of steps) {
    if (step.control) await CONTROLS[step.control](run.context);
    else await runWait(run, step);
  }
  await reconcileOnResume(run.context);
  return { ...run, sessions: await readCollection(run.context, "sessions") };
}

test("saved time never exceeds the time that focus was running", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { sessions, runningFocusMs } = await runScenario(scenario);

    const savedSec = sessions.reduce((total, session) => total + session.durationSec, 0);
    expect(savedSec * 1000).toBeLessThanOrEqual(runningFocusMs);
  });

  await fc.assert(property, RUN_OPTIONS);
});

test("each finished focus phase is saved exactly once", async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const { sessions, focusEndTimes } = await runScenario(scenario);

    const completedSessions = sessions.filter((session) => session.completed);
    expect(completedSessions.map((session) => session.endedAt)).toEqual(focusEndTimes);
  });

  await fc.assert(property, RUN_OPTIONS);
});
