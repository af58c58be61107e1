import { selectSessionSummaries } from "@/db/sessions.queries";
import {
  selectActivityBounds,
  selectBucketTotals,
  selectCategoryTotals,
  selectDailyTotals,
  selectRangeTotals,
  selectStreaks,
} from "@/db/stats.queries";
import { countDays } from "@/domain/dateRanges";
import { buildHeatmapCells, getHeatmapRange } from "@/domain/heatmap";
import { getPeriodRange, splitIntoBuckets, sumWeekSeconds } from "@/domain/stats";
import { toLocalDate } from "@/domain/time";

const RECENT_SESSION_COUNT = 3;

export async function getTodayStudySeconds(context) {
  const today = toLocalDate(Date.now());
  const [dailyTotal] = await selectDailyTotals(context.db, { firstDate: today, lastDate: today });
  return dailyTotal?.totalSec ?? 0;
}

/** Returns everything that the Stats tab shows for one of PERIODS, in a fixed number of statements. */
export async function getStats({ db }, { period, weekStart, dailyGoalMin }) {
  const today = toLocalDate(Date.now());
  const activityBounds = await selectActivityBounds(db);
  const range = getPeriodRange(period, today, activityBounds);
  const { unit, buckets } = splitIntoBuckets(range, weekStart);
  const heatmapRange = getHeatmapRange(today, weekStart);
  const dailyTotals = await selectDailyTotals(db, heatmapRange);

  return {
    period,
    today,
    range,
    dayCount: countDays(range),
    hasSessions: activityBounds.firstSessionDate !== null,
    hasCompletedTasks: activityBounds.firstCompletedAt !== null,
    ...(await selectRangeTotals(db, range)),
    ...(await selectStreaks(db, today)),
    bucketUnit: unit,
    buckets: await selectBucketTotals(db, buckets),
    categoryTotals: await selectCategoryTotals(db, period === "all" ? null : range),
    thisWeekSec: sumWeekSeconds(dailyTotals, today, weekStart),
    heatmapCells: buildHeatmapCells(heatmapRange, dailyTotals, dailyGoalMin),
    recentSessions: await selectSessionSummaries(db, { taskId: null, limit: RECENT_SESSION_COUNT }),
  };
}
