import { parseLocalDate } from "@/domain/dateRanges";
import { getDailyAverageSeconds } from "@/domain/stats";

const MAX_DATE_LABEL_COUNT = 4;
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

function describeBucket({ bucketUnit, today }, bucket, { t, formatDate, formatDateRange, formatStudyTime }) {
  const firstDay = parseLocalDate(bucket.firstDate);
  const value = formatStudyTime(getDailyAverageSeconds(bucket));
  if (bucketUnit === "day") {
    const caption = formatDate(firstDay, "full");
    return { value, caption, label: t("stats.labeledValue", { label: caption, value }) };
  }

  const dates =
    bucketUnit === "month"
      ? formatDate(firstDay, "monthYear")
      : formatDateRange(firstDay, parseLocalDate(bucket.lastDate), parseLocalDate(today));
  const params = { dates, value, total: formatStudyTime(bucket.totalSec) };
  return { value, caption: t("stats.chart.groupCaption", params), label: t("stats.chart.groupSummary", params) };
}

/** Returns null for a bar that has no room for a label. */
function formatAxisLabel({ buckets, bucketUnit }, index, { formatDate }) {
  const firstDay = parseLocalDate(buckets[index].firstDate);
  if (bucketUnit === "day" && buckets.length === 7) return formatDate(firstDay, "weekdayNarrow");
  if (bucketUnit === "month" && buckets.length > MAX_NAMED_MONTH_COUNT) {
    return firstDay.getMonth() === 0 ? String(firstDay.getFullYear()) : null;
  }

  const step = Math.ceil(buckets.length / MAX_DATE_LABEL_COUNT);
  if (index % step !== Math.floor((step - 1) / 2)) return null;
  return formatDate(firstDay, bucketUnit === "month" ? "monthShort" : "dayMonth");
}
