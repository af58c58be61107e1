import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { RANGE } from "./limits";
import { getCapacityMinutes, getRemainingMinutes, getTodayCapacityMinutes, getWorkWindow } from "./studyCapacity";
import { compareTasks } from "./tasks";
import { toWholeMinutes } from "./time";

const PLAN_DAY_COUNT = 28;
const GOAL_STEP_MIN = 5;

/**
 * Allocates the remaining work of open tasks to days, earliest deadline first. budget is { dailyGoalMin, studiedMin }.
 *
 * Returns:
 * - days: PLAN_DAY_COUNT of { dateMs, items: [{ task, minutes }], dueTasks }, starting today
 * - plannedMin: all allocated work, which may run past the last of days
 * - shortfalls: [{ task, minutes }], the work that does not fit before its deadline, however distant
 * - suggestedGoalMin: the smallest daily goal with no shortfall, or null when no valid goal is enough
 * - unestimatedTasks: the dated tasks that have no estimate or have reached it
 */
export function buildStudyPlan(tasks, budget, nowMs) {
  const sortedTasks = [...tasks].sort(compareTasks);
  const datedTasks = sortedTasks.filter((task) => task.dueAt !== null);
  const demands = sortedTasks
    .filter((task) => getRemainingMinutes(task) > 0)
    .map((task) => ({ task, minutes: getRemainingMinutes(task), workWindow: getWorkWindow(task.dueAt, nowMs) }));
  const { allocations, shortfalls } = allocateMinutes(demands, budget);
  const itemsByDay = splitIntoDays(allocations, budget, nowMs);
  const dueTasksByDay = groupByDueDay(datedTasks, nowMs);

  return {
    days: itemsByDay.map((items, dayIndex) => ({
      dateMs: addDays(nowMs, dayIndex).getTime(),
      items,
      dueTasks: dueTasksByDay[dayIndex],
    })),
    plannedMin: sumMinutes(allocations),
    shortfalls,
    suggestedGoalMin: findSmallestGoal(demands, budget.studiedMin),
    unestimatedTasks: datedTasks.filter((task) => getRemainingMinutes(task) === 0),
  };
}

export function sumMinutes(items) {
  return items.reduce((total, item) => total + item.minutes, 0);
}

/** Returns the estimateMin that leaves remainingMin of work after the time already logged on task. */
export function getEstimateForRemaining(task, remainingMin) {
  return toWholeMinutes(task.loggedSec) + remainingMin;
}

/** Every window opens now, so a task can use what its window holds less what earlier tasks have taken. */
function allocateMinutes(demands, budget) {
  const allocations = [];
  const shortfalls = [];
  let allocatedMin = 0;

  for (const { task, minutes, workWindow } of demands) {
    const freeMin = Math.max(0, getCapacityMinutes(workWindow, budget) - allocatedMin);
    const taskMin = Math.min(minutes, freeMin);
    if (taskMin > 0) allocations.push({ task, minutes: taskMin });
    if (taskMin < minutes) shortfalls.push({ task, minutes: minutes - taskMin });
    allocatedMin += taskMin;
  }
  return { allocations, shortfalls };
}

function splitIntoDays(allocations, budget, nowMs) {
  const itemsByDay = createDayLists();
  let dayIndex = 0;
  let freeMin = getTodayCapacityMinutes(null, budget, nowMs);

  for (const allocation of allocations) {
    let pendingMin = allocation.minutes;
    while (pendingMin > 0 && dayIndex < PLAN_DAY_COUNT) {
      const minutes = Math.min(pendingMin, freeMin);
      if (minutes > 0) itemsByDay[dayIndex].push({ task: allocation.task, minutes });
      pendingMin -= minutes;
      freeMin -= minutes;
      if (freeMin === 0) {
        dayIndex += 1;
        freeMin = budget.dailyGoalMin;
      }
    }
  }
  return itemsByDay;
}

function groupByDueDay(sortedTasks, nowMs) {
  const tasksByDay = createDayLists();
  for (const task of sortedTasks) {
    const dayIndex = differenceInCalendarDays(task.dueAt, nowMs);
    if (dayIndex >= PLAN_DAY_COUNT) break;
    if (dayIndex >= 0) tasksByDay[dayIndex].push(task);
  }
  return tasksByDay;
}

function createDayLists() {
  return Array.from({ length: PLAN_DAY_COUNT }, () => []);
}

/** A larger goal never shrinks a window, so one pass that raises the goal as needed finds the minimum. */
function findSmallestGoal(demands, studiedMin) {
  let dailyGoalMin = RANGE.dailyGoalMin.min;
  let requiredMin = 0;

  for (const { minutes, workWindow } of demands) {
    requiredMin += minutes;
    while (getCapacityMinutes(workWindow, { dailyGoalMin, studiedMin }) < requiredMin) {
      dailyGoalMin += GOAL_STEP_MIN;
      if (dailyGoalMin > RANGE.dailyGoalMin.max) return null;
    }
  }
  return dailyGoalMin;
}
