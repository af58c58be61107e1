import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { sumMinutes } from "@/domain/studyPlan";
import { useLocale } from "@/hooks/useLocale";

export function TodayHeader({ day, studiedMin }) {
  const { t } = useLocale();
  const plannedMin = sumMinutes(day.items);
  const detailKey = plannedMin > 0 ? "plan.today.doneAndPlanned" : "plan.today.done";

  return <SectionHeader title={t("common.today")} detail={t(detailKey, { studiedMin, plannedMin })} />;
}

export function DayHeader({ day, nowMs }) {
  const { formatDay, formatMinutes } = useLocale();
  const plannedMin = sumMinutes(day.items);
  const isWithinWeek = differenceInCalendarDays(day.dateMs, nowMs) < 7;

  return (
    <SectionHeader
      title={capitalizeText(formatDay(day.dateMs, nowMs, isWithinWeek ? "weekdayLong" : "weekdayDayMonth"))}
      detail={plannedMin > 0 ? formatMinutes(plannedMin) : null}
    />
  );
}

/** French weekday names are lowercase except at the start of a heading. */
function capitalizeText(text) {
  return text[0].toUpperCase() + text.slice(1);
}
