import { sumMinutes } from "@/domain/studyPlan";
import { compareTasks } from "@/domain/tasks";

const COLLAPSED_SHORTFALL_COUNT = 3;

export const ESTIMATES_KEY = "estimates";

export function getDayKey(dayIndex) {
  return `day-${dayIndex}`;
}

/** Flattens a study plan into the rows of one virtualized list. Each row has a type and a unique key. */
export function buildPlanRows(plan, { areShortfallsExpanded }) {
  const shortMinByTask = new Map(plan.shortfalls.map(({ task, minutes }) => [task, minutes]));
  const [todayRows, ...laterDayRows] = plan.days.map((day, dayIndex) => buildDayRows(day, dayIndex, shortMinByTask));
  const estimateEntries = plan.unestimatedTasks.map((task) => ({ task }));
  const unlistedMin = plan.plannedMin - sumMinutes(plan.days.flatMap((day) => day.items));

  return [
    { type: "status", key: "status" },
    ...buildShortfallRows(plan.shortfalls, areShortfallsExpanded),
    { type: "week", key: "week" },
    ...todayRows,
    estimateEntries.length > 0 && plan.plannedMin > 0 && { type: "estimatesLink", key: "estimates-link" },
    ...laterDayRows.flat(),
    unlistedMin > 0 && { type: "unlistedWork", key: "unlisted-work", minutes: unlistedMin },
    estimateEntries.length > 0 && { type: "estimatesHeader", key: ESTIMATES_KEY },
    ...buildGroupRows("estimate", ESTIMATES_KEY, estimateEntries),
  ].filter(Boolean);
}

function buildShortfallRows(shortfalls, isExpanded) {
  // The status notice names a single shortfall itself.
  if (shortfalls.length < 2) return [];

  const visibleShortfalls = isExpanded ? shortfalls : shortfalls.slice(0, COLLAPSED_SHORTFALL_COUNT);
  const entries = visibleShortfalls.map(({ task, minutes }) => ({ task, shortMin: minutes }));
  const rows = buildGroupRows("shortfall", "shortfalls", entries);
  return entries.length < shortfalls.length ? [...rows, { type: "expandShortfalls", key: "expand-shortfalls" }] : rows;
}

/** A task has one row in a day, whether it has work, its deadline or both on that day. */
function buildDayRows(day, dayIndex, shortMinByTask) {
  const minutesByTask = new Map(day.items.map(({ task, minutes }) => [task, minutes]));
  const dueTasks = new Set(day.dueTasks);
  const entries = [...new Set([...minutesByTask.keys(), ...dueTasks])].map((task) => ({
    task,
    minutes: minutesByTask.get(task) ?? 0,
    isDue: dueTasks.has(task),
    shortMin: dueTasks.has(task) ? shortMinByTask.get(task) : undefined,
  }));

  const key = getDayKey(dayIndex);
  if (dayIndex === 0) {
    const rows = buildGroupRows("todayTask", key, entries);
    return [{ type: "todayHeader", key, day }, ...(rows.length > 0 ? rows : [{ type: "todayEmpty", key: "empty" }])];
  }
  if (entries.length === 0) return [];

  // Today leads with its work, but a later day reads in time order, with a morning deadline first.
  entries.sort((first, second) => compareTasks(first.task, second.task));
  return [{ type: "dayHeader", key, day }, ...buildGroupRows("dayTask", key, entries)];
}

function buildGroupRows(type, groupKey, entries) {
  return entries.map((entry, index) => ({
    type,
    key: `${groupKey}-${entry.task.id}`,
    props: { ...entry, isFirst: index === 0, isLast: index === entries.length - 1 },
  }));
}
