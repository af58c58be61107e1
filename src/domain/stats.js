import { countDays, getMonthStartDate, getWeekStartDate, shiftDate } from "./dateRanges";
import { toLocalDate } from "./time";

export const PERIODS = ["week", "month", "all"];
export const MIN_ACTIVE_DAY_SEC = 60;

const DAY_COUNT_BY_PERIOD = { week: 7, month: 30 };
const MAX_DAY_COUNT_BY_UNIT = { day: 31, week: 26 * 7 };
/** Five years of months. More bars than this would be too narrow to see. */
const MAX_BUCKET_COUNT = 60;

function getRangeEndingOn(lastDate, dayCount) {
  return { firstDate: shiftDate(lastDate, 1 - dayCount), lastDate };
}

/**
 * "week" and "month" end today. "all" spans today and every session and completion, which can reach past today
 * after westward travel.
 */
export function getPeriodRange(period, today, activityBounds) {
  if (period !== "all") return getRangeEndingOn(today, DAY_COUNT_BY_PERIOD[period]);

  const { firstSessionDate, lastSessionDate, firstCompletedAt, lastCompletedAt } = activityBounds;
  const completionDates = [firstCompletedAt, lastCompletedAt].filter(Boolean).map(toLocalDate);
  const dates = [today, firstSessionDate, lastSessionDate, ...completionDates].filter(Boolean).sort();
  return { firstDate: dates[0], lastDate: dates.at(-1) };
}

/**
 * Splits a period into the ranges of the chart's bars, oldest first. Returns { unit, buckets }, where unit is "day",
 * "week" or "month". A period shorter than a week is extended to one.
 */
export function splitIntoBuckets(range, weekStart) {
  const dayCount = Math.max(countDays(range), DAY_COUNT_BY_PERIOD.week);
  const unit = getBucketUnit(dayCount);
  const chartRange = getRangeEndingOn(range.lastDate, dayCount);

  const buckets = [];
  let { lastDate } = chartRange;
  while (lastDate >= chartRange.firstDate && buckets.length < MAX_BUCKET_COUNT) {
    const unitStartDate = getUnitStartDate(unit, lastDate, weekStart);
    const firstDate = unitStartDate < chartRange.firstDate ? chartRange.firstDate : unitStartDate;
    buckets.unshift({ firstDate, lastDate, dayCount: countDays({ firstDate, lastDate }) });
    lastDate = shiftDate(firstDate, -1);
  }
  return { unit, buckets };
}

function getBucketUnit(dayCount) {
  if (dayCount <= MAX_DAY_COUNT_BY_UNIT.day) return "day";
  return dayCount <= MAX_DAY_COUNT_BY_UNIT.week ? "week" : "month";
}

function getUnitStartDate(unit, localDate, weekStart) {
  if (unit === "day") return localDate;
  return unit === "week" ? getWeekStartDate(localDate, weekStart) : getMonthStartDate(localDate);
}

/** Sums the calendar week that contains today. dailyTotals must end today. */
export function sumWeekSeconds(dailyTotals, today, weekStart) {
  const firstDate = getWeekStartDate(today, weekStart);
  return dailyTotals.filter(({ localDate }) => localDate >= firstDate).reduce((sum, { totalSec }) => sum + totalSec, 0);
}

export function getDailyAverageSeconds({ totalSec, dayCount }) {
  return Math.floor(totalSec / dayCount);
}

/** Returns hours rounded half up to one decimal place, so that the result does not depend on the platform's Intl. */
export function toRoundedHours(totalSec) {
  return Math.round(totalSec / 360) / 10;
}
