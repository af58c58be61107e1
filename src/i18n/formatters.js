import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isSameYear } from "date-fns/isSameYear";
import { padTwoDigits, toWholeMinutes } from "@/domain/time";
import { hasWeekday, listWeekdays } from "@/domain/weekdays";

const DATE_STYLES = {
  weekdayNarrow: { weekday: "narrow" },
  weekdayShort: { weekday: "short" },
  weekdayLong: { weekday: "long" },
  monthShort: { month: "short" },
  monthYear: { month: "long", year: "numeric" },
  dayMonth: { day: "numeric", month: "short" },
  dayMonthYear: { day: "numeric", month: "short", year: "numeric" },
  weekdayDayMonth: { weekday: "short", day: "numeric", month: "short" },
  full: { weekday: "long", day: "numeric", month: "long" },
};

const RELATIVE_DAY_KEYS = { "-1": "common.yesterday", 0: "common.today", 1: "common.tomorrow" };

/** From this length on, formatStudyTime omits the seconds. */
const WHOLE_MINUTES_THRESHOLD_MIN = 10;

/** A date this close to today is unambiguous without its year. */
const RECENT_DAY_COUNT = 182;

/** An instant parameter accepts a Date, epoch milliseconds or a stored timestamp. */
export function createFormatters({ t, languageTag, uses24HourClock }) {
  // Constructing an Intl formatter is slow on Hermes, so each is built once, on first use.
  const dateFormats = {};
  const numberFormats = {};

  /** style is a key of DATE_STYLES. */
  function formatDate(instant, style) {
    dateFormats[style] ??= new Intl.DateTimeFormat(languageTag, DATE_STYLES[style]);
    return dateFormats[style].format(new Date(instant));
  }

  function formatNumber(value, fractionDigits = 0) {
    numberFormats[fractionDigits] ??= new Intl.NumberFormat(languageTag, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    return numberFormats[fractionDigits].format(value);
  }

  function formatWeekday(weekdayIndex, style) {
    // 1 January 2024 was a Monday.
    return formatDate(new Date(2024, 0, 1 + weekdayIndex, 12), style);
  }

  /** Returns "Mon Wed Fri" for a repeatDays mask. */
  function formatWeekdays(repeatDays, weekStart) {
    return listWeekdays(weekStart)
      .filter((weekdayIndex) => hasWeekday(repeatDays, weekdayIndex))
      .map((weekdayIndex) => formatWeekday(weekdayIndex, "weekdayShort"))
      .join(" ");
  }

  /** Returns { digits: "5:00", period: "PM" }. period is null on a 24-hour clock. */
  function formatTimeParts(instant) {
    const date = new Date(instant);
    const hours = date.getHours();
    const minutes = padTwoDigits(date.getMinutes());
    if (uses24HourClock) return { digits: `${padTwoDigits(hours)}:${minutes}`, period: null };
    return { digits: `${hours % 12 || 12}:${minutes}`, period: t(hours < 12 ? "common.am" : "common.pm") };
  }

  function formatTime(instant) {
    const { digits, period } = formatTimeParts(instant);
    return period ? `${digits} ${period}` : digits;
  }

  /** Returns "Yesterday", "Today", "Tomorrow", or the date in style, with the year when it differs from nowMs. */
  function formatDay(instant, nowMs, style = "weekdayDayMonth") {
    const relativeKey = RELATIVE_DAY_KEYS[differenceInCalendarDays(instant, nowMs)];
    if (relativeKey) return t(relativeKey);
    return formatDate(instant, isSameYear(instant, nowMs) ? style : "dayMonthYear");
  }

  /** Like formatDay, but "Mon" within six days of nowMs and "28 Jan" beyond. */
  function formatShortDay(instant, nowMs) {
    const isWithinWeek = Math.abs(differenceInCalendarDays(instant, nowMs)) < 7;
    return formatDay(instant, nowMs, isWithinWeek ? "weekdayShort" : "dayMonth");
  }

  function formatDateTime(instant, nowMs) {
    return `${formatDay(instant, nowMs)}, ${formatTime(instant)}`;
  }

  /** Returns "8 Jan – 14 Jan", with years when the range began long before nowMs. One day is shown once. */
  function formatDateRange(firstInstant, lastInstant, nowMs) {
    const style = differenceInCalendarDays(nowMs, firstInstant) <= RECENT_DAY_COUNT ? "dayMonth" : "dayMonthYear";
    const firstDay = formatDate(firstInstant, style);
    const lastDay = formatDate(lastInstant, style);
    return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
  }

  /** Returns "130 min". */
  function formatMinutes(minutes) {
    return t("common.minutes", { minutes });
  }

  /** Returns "75 of 240 min", or "75 min" for a task with no estimate. */
  function formatTaskProgress({ loggedSec, estimateMin }) {
    const loggedMin = toWholeMinutes(loggedSec);
    return estimateMin === null ? formatMinutes(loggedMin) : t("tasks.estimate.progress", { loggedMin, estimateMin });
  }

  /** Returns "45 min", "2 h" or "2 h 10 min". */
  function formatDuration(totalMinutes) {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) return formatMinutes(minutes);
    return t(minutes === 0 ? "common.hours" : "common.hoursMinutes", { hours, minutes });
  }

  /** Returns "42 s", "1 min 35 s" or "2 h 10 min". */
  function formatStudyTime(totalSec) {
    const minutes = toWholeMinutes(totalSec);
    const seconds = totalSec % 60;
    if (seconds === 0 || minutes >= WHOLE_MINUTES_THRESHOLD_MIN) return formatDuration(minutes);
    return t(minutes === 0 ? "common.seconds" : "common.minutesSeconds", { minutes, seconds });
  }

  return {
    formatDate,
    formatDateRange,
    formatDateTime,
    formatDay,
    formatDuration,
    formatMinutes,
    formatNumber,
    formatShortDay,
    formatStudyTime,
    formatTaskProgress,
    formatTime,
    formatTimeParts,
    formatWeekday,
    formatWeekdays,
  };
}
