import { eachDayOfInterval } from "date-fns/eachDayOfInterval";
import { getWeekStartDate, parseLocalDate, shiftDate } from "./dateRanges";
import { MIN_ACTIVE_DAY_SEC } from "./stats";
import { toLocalDate } from "./time";

/** About one semester. */
export const HEATMAP_WEEK_COUNT = 18;
export const HEATMAP_LEVELS = ["inactive", "active", "halfGoal", "goal"];

/** Starts on the first day of a week and ends today. */
export function getHeatmapRange(today, weekStart) {
  return { firstDate: shiftDate(getWeekStartDate(today, weekStart), -7 * (HEATMAP_WEEK_COUNT - 1)), lastDate: today };
}

/** Returns { localDate, columnIndex, rowIndex, level } for each day of range. A column is a week. */
export function buildHeatmapCells(range, dailyTotals, dailyGoalMin) {
  const secondsByDate = new Map(dailyTotals.map(({ localDate, totalSec }) => [localDate, totalSec]));
  const days = eachDayOfInterval({ start: parseLocalDate(range.firstDate), end: parseLocalDate(range.lastDate) });

  return days.map(toLocalDate).map((localDate, index) => ({
    localDate,
    columnIndex: Math.floor(index / 7),
    rowIndex: index % 7,
    level: getHeatmapLevel(secondsByDate.get(localDate) ?? 0, dailyGoalMin * 60),
  }));
}

function getHeatmapLevel(totalSec, goalSec) {
  if (totalSec < MIN_ACTIVE_DAY_SEC) return "inactive";
  if (totalSec >= goalSec) return "goal";
  return totalSec >= goalSec / 2 ? "halfGoal" : "active";
}
