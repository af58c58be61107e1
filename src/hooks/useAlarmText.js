import { isSameYear } from "date-fns/isSameYear";
import { EVERY_DAY, getNextRingMs } from "@/domain/alarms";
import { MINUTE_MS } from "@/domain/time";
import { useSettings } from "./useApp";
import { useLocale } from "./useLocale";

const DAY_MIN = 24 * 60;

/** Returns the formatters that the Alarms tab and the alarm editor share. */
export function useAlarmText() {
  const { t, formatDate, formatDuration, formatWeekdays } = useLocale();
  const { weekStart } = useSettings();

  /** Returns "Once", "Every day" or "Mon Wed Fri". */
  function formatRepeatDays(repeatDays) {
    if (repeatDays === 0) return t("alarms.once");
    if (repeatDays === EVERY_DAY) return t("alarms.everyDay");
    return formatWeekdays(repeatDays, weekStart);
  }

  /** Returns "5 h 19 min" within a day, and "3 days 22 h" beyond. */
  function formatTimeUntil(ringMs, nowMs) {
    const totalMinutes = Math.max(1, Math.floor(ringMs / MINUTE_MS) - Math.floor(nowMs / MINUTE_MS));
    if (totalMinutes < DAY_MIN) return formatDuration(totalMinutes);

    const days = t("alarms.days", { count: Math.floor(totalMinutes / DAY_MIN) });
    const hours = Math.floor((totalMinutes % DAY_MIN) / 60);
    return hours === 0 ? days : `${days} ${t("common.hours", { hours })}`;
  }

  function formatRingsIn(ringMs, nowMs) {
    return t("alarms.ringsIn", { duration: formatTimeUntil(ringMs, nowMs) });
  }

  function formatPause(alarm, nowMs) {
    const ringMs = getNextRingMs(alarm, nowMs);
    const date = formatDate(ringMs, isSameYear(ringMs, nowMs) ? "weekdayDayMonth" : "dayMonthYear");
    return t("alarms.pausedUntil", { date });
  }

  return { formatPause, formatRepeatDays, formatRingsIn, formatTimeUntil };
}
