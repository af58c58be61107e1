import { parseLocalDate } from "@/domain/dateRanges";
import { getDailyAverageSeconds } from "@/domain/stats";
import { toWholeMinutes } from "@/domain/time";

/** Where the date labels are, as fractions of the axis. */
const DATE_LABEL_POSITIONS = [1 / 8, 3 / 8, 5 / 8, 7 / 8];
/** With more months than this, the axis names years. */
const MAX_NAMED_MONTH_COUNT = 18;

/** Returns the bars of BarChart for the result of getStats. value and caption are the headline of a selected bar. */
export function buildChartBars(stats, locale) {
  return stats.buckets.map((bucket, index) => ({
    ...describeBucket(stats, bucket, locale),
    key: bucket.firstDate,
    averageSec: getDailyAverageSeconds(bucket),
    axisLabel: formatAxisLabel(stats, index, locale),
    isToday: stats.bucketUnit === "day" && bucket.firstDate === stats.today,
  }));
}

/** The chart is in minutes. Less than a minute is shown in seconds, so that it does not read as zero. */
export function formatChartValue(valueSec, { formatMinutes, formatStudyTime }) {
  return valueSec < 60 ? formatStudyTime(valueSec) : formatMinutes(toWholeMinutes(valueSec));
}

function describeBucket({ bucketUnit, today }, bucket, locale) {
  const { t, formatDate, formatDateRange, formatStudyTime } = locale;
  const firstDay = parseLocalDate(bucket.firstDate);
  const value = formatChartValue(getDailyAverageSeconds(bucket), locale);
  if (bucketUnit === "day") {
    const caption = formatDate(firstDay, "full");
    return { value, caption, label: t("stats.labeledValue", { label: caption, value }) };
  }

  const dates =
    bucketUnit === "month"
      ? formatDate(firstDay, "monthYear")
      : formatDateRange(firstDay, parseLocalDate(bucket.lastDate), parseLocalDate(today));
  const params = { dates, value, total: formatStudyTime(bucket.totalSec) };
  return {
    value: t("stats.chart.groupValue", params),
    caption: t("stats.chart.groupCaption", params),
    label: t("stats.chart.groupSummary", params),
  };
}

/** Returns null for a bar that has no room for a label. */
function formatAxisLabel({ buckets, bucketUnit }, index, { formatDate }) {
  const firstDay = parseLocalDate(buckets[index].firstDate);
  if (bucketUnit === "day" && buckets.length === 7) return formatDate(firstDay, "weekdayNarrow");
  if (bucketUnit === "month" && buckets.length > MAX_NAMED_MONTH_COUNT) {
    return firstDay.getMonth() === 0 ? String(firstDay.getFullYear()) : null;
  }

  if (!DATE_LABEL_POSITIONS.some((position) => Math.floor(position * buckets.length) === index)) return null;
  return formatDate(firstDay, bucketUnit === "month" ? "monthShort" : "dayMonth");
}
