import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { startOfDay } from "date-fns/startOfDay";
import { isPastDue } from "./tasks";
import { MINUTE_MS, toWholeMinutes } from "./time";

// A budget is { dailyGoalMin, studiedMin }: the daily goal, and the minutes already studied today.

const NOON_HOUR = 12;

/** Returns 0 for a task that has no estimate or has reached it. */
export function getRemainingMinutes({ estimateMin, loggedSec }) {
  return estimateMin === null ? 0 : Math.max(0, estimateMin - toWholeMinutes(loggedSec));
}

/**
 * Returns when work on a task can happen: for clockMin more minutes today, and on laterDayCount days after today.
 * Overdue and undated work has no deadline to meet, so its window never ends.
 */
export function getWorkWindow(dueAt, nowMs) {
  const getMinutesUntil = (instant) => Math.floor((instant - nowMs) / MINUTE_MS);
  const clockMin = getMinutesUntil(startOfDay(addDays(nowMs, 1)));
  if (dueAt === null || isPastDue(dueAt, nowMs)) return { clockMin, laterDayCount: Infinity };

  const dueDate = new Date(dueAt);
  const dueDayIndex = differenceInCalendarDays(dueDate, nowMs);
  if (dueDayIndex === 0) return { clockMin: getMinutesUntil(dueDate), laterDayCount: 0 };
  return { clockMin, laterDayCount: dueDate.getHours() < NOON_HOUR ? dueDayIndex - 1 : dueDayIndex };
}

/** Returns the study minutes that fit in a work window. */
export function getCapacityMinutes({ clockMin, laterDayCount }, { dailyGoalMin, studiedMin }) {
  return Math.min(clockMin, Math.max(0, dailyGoalMin - studiedMin)) + laterDayCount * dailyGoalMin;
}

/** Returns the study minutes that fit today before dueAt, or before midnight when dueAt is null. */
export function getTodayCapacityMinutes(dueAt, budget, nowMs) {
  return getCapacityMinutes({ ...getWorkWindow(dueAt, nowMs), laterDayCount: 0 }, budget);
}

/**
 * Returns the first { task, minutes } of today's study plan, or null, without building the plan. sortedTasks must be
 * in compareTasks order.
 */
export function findFirstPlanItem(sortedTasks, budget, nowMs) {
  if (getTodayCapacityMinutes(null, budget, nowMs) === 0) return null;

  for (const task of sortedTasks) {
    const remainingMin = getRemainingMinutes(task);
    if (remainingMin === 0) continue;

    const capacityMin = getTodayCapacityMinutes(task.dueAt, budget, nowMs);
    if (capacityMin > 0) return { task, minutes: Math.min(remainingMin, capacityMin) };
  }
  return null;
}
