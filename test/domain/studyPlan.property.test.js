import * as fc from "fast-check";
import { PRIORITIES } from "@/domain/schemas";
import { findFirstPlanItem } from "@/domain/studyCapacity";
import { buildStudyPlan, sumMinutes } from "@/domain/studyPlan";
import { compareTasks } from "@/domain/tasks";
import { MINUTE_MS, toTimestamp } from "@/domain/time";
import { buildTask } from "../helpers/builders";

// Times are minutes from the start of today. The reference model shares no code with buildStudyPlan.

const DAY_MIN = 24 * 60;
const TODAY_START_MS = new Date("2027-01-14T00:00").getTime();

const scenarioArbitrary = fc.record({
  nowMin: fc.nat(DAY_MIN - 1),
  dailyGoalMin: fc.integer({ min: 5, max: 720 }),
  studiedMin: fc.nat(200),
  tasks: fc.array(
    fc.record({
      estimateMin: fc.integer({ min: 1, max: 400 }),
      dueMin: fc.option(fc.integer({ min: -DAY_MIN, max: 5 * DAY_MIN })),
      priority: fc.constantFrom(...PRIORITIES),
    }),
    { maxLength: 7 },
  ),
});

const toInstant = (minute) => TODAY_START_MS + minute * MINUTE_MS;

function toPlanArguments({ tasks, nowMin, ...budget }) {
  const openTasks = tasks.map((task, index) =>
    buildTask({
      ...task,
      id: String(index),
      loggedSec: 0,
      dueAt: task.dueMin === null ? null : toTimestamp(toInstant(task.dueMin)),
    }),
  );
  return [openTasks.sort(compareTasks), budget, toInstant(nowMin)];
}

function assertProperty(checkPlan) {
  const property = fc.property(scenarioArbitrary, (scenario) => {
    checkPlan(buildStudyPlan(...toPlanArguments(scenario)), scenario);
  });
  fc.assert(property, { seed: 20270114, numRuns: 300 });
}

/** Returns the minutes of a day that a task due at dueMin may use. */
function getUsableMinutes({ nowMin, dailyGoalMin, studiedMin }, dayIndex, dueMin = Infinity) {
  if (dayIndex === 0) return Math.max(0, Math.min(dailyGoalMin - studiedMin, Math.min(dueMin, DAY_MIN) - nowMin));
  return dueMin >= (dayIndex + 0.5) * DAY_MIN ? dailyGoalMin : 0;
}

/** Hall's condition: an allocation exists when every subset of the tasks fits in the minutes that it can use. */
function hasFeasibleAllocation(scenario) {
  const sumEstimates = (tasks) => tasks.reduce((total, task) => total + task.estimateMin, 0);
  const datedTasks = scenario.tasks.filter((task) => task.dueMin !== null);
  const overdueMin = sumEstimates(datedTasks.filter((task) => task.dueMin <= scenario.nowMin));
  const upcomingTasks = datedTasks.filter((task) => task.dueMin > scenario.nowMin);

  for (let mask = 1; mask < 2 ** upcomingTasks.length; mask++) {
    const subset = upcomingTasks.filter((_, index) => mask & (1 << index));
    let usableMin = 0;
    for (let dayIndex = 0; dayIndex <= 5; dayIndex++) {
      usableMin += Math.max(...subset.map((task) => getUsableMinutes(scenario, dayIndex, task.dueMin)));
    }
    if (overdueMin + sumEstimates(subset) > usableMin) return false;
  }
  return true;
}

test("no day exceeds its capacity", () => {
  assertProperty(({ days }, scenario) => {
    expect(days.filter((day, dayIndex) => sumMinutes(day.items) > getUsableMinutes(scenario, dayIndex))).toEqual([]);
  });
});

test("no work is planned after an upcoming deadline", () => {
  assertProperty(({ days }, scenario) => {
    days.forEach(({ items }, dayIndex) => {
      let endMin = 0;
      for (const { task, minutes } of items) {
        endMin += minutes;
        const isUpcoming = task.dueMin !== null && task.dueMin > scenario.nowMin;
        if (isUpcoming) expect(endMin).toBeLessThanOrEqual(getUsableMinutes(scenario, dayIndex, task.dueMin));
      }
    });
  });
});

test("every estimated minute is either planned or reported short", () => {
  assertProperty(({ plannedMin, shortfalls }, { tasks }) => {
    expect(plannedMin + sumMinutes(shortfalls)).toBe(tasks.reduce((total, task) => total + task.estimateMin, 0));
  });
});

test("a shortfall is reported exactly when no allocation fits after overdue work", () => {
  assertProperty(({ shortfalls }, scenario) => {
    expect(shortfalls.length === 0).toBe(hasFeasibleAllocation(scenario));
  });
});

test("the suggested goal is the smallest multiple of 5 that fits", () => {
  const validGoals = Array.from({ length: 144 }, (_, index) => 5 * (index + 1));

  assertProperty(({ suggestedGoalMin }, scenario) => {
    const smallestGoalMin = validGoals.find((dailyGoalMin) => hasFeasibleAllocation({ ...scenario, dailyGoalMin }));
    expect(suggestedGoalMin).toBe(smallestGoalMin ?? null);
  });
});

test("findFirstPlanItem agrees with the full plan", () => {
  assertProperty(({ days }, scenario) => {
    expect(findFirstPlanItem(...toPlanArguments(scenario))).toEqual(days[0].items[0] ?? null);
  });
});
