import { FlashList } from "@shopify/flash-list";
import { useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useLocale } from "@/hooks/useLocale";
import { useQuickEstimate } from "@/hooks/useQuickEstimate";
import { useStartFocus } from "@/hooks/useStartFocus";
import { CARD_GAP, FAB_CLEARANCE, SCREEN_MARGIN } from "@/theme/metrics";
import { DayHeader, TodayHeader } from "./DayHeaders";
import { EstimateRow } from "./EstimateRow";
import { buildPlanRows, ESTIMATES_KEY, getDayKey } from "./planRows";
import { PlanStatus } from "./PlanStatus";
import { DayTaskRow, ShortfallRow, TodayTaskRow } from "./PlanTaskRows";
import { WeekStrip } from "./WeekStrip";

export function PlanList({ plan, budget, nowMs }) {
  const { t, formatDate, formatDuration } = useLocale();
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const focus = useStartFocus();
  const estimate = useQuickEstimate();
  const [areShortfallsExpanded, setAreShortfallsExpanded] = useState(false);
  const rows = useMemo(() => buildPlanRows(plan, { areShortfallsExpanded }), [plan, areShortfallsExpanded]);
  const isGoalReached = budget.studiedMin >= budget.dailyGoalMin;

  function scrollToRow(key) {
    listRef.current.scrollToIndex({ index: rows.findIndex((row) => row.key === key), animated: !isMotionReduced });
  }

  const renderersByType = {
    status: () => (
      <PlanStatus plan={plan} budget={budget} nowMs={nowMs} onShowEstimates={() => scrollToRow(ESTIMATES_KEY)} />
    ),
    shortfall: (row) => <ShortfallRow {...row.props} nowMs={nowMs} />,
    expandShortfalls: () => (
      <Button
        variant="plain"
        size="small"
        label={t("plan.shortfall.showAll", { total: plan.shortfalls.length })}
        style={styles.expandButton}
        onPress={() => setAreShortfallsExpanded(true)}
      />
    ),
    week: () => <WeekStrip days={plan.days} onSelect={(dayIndex) => scrollToRow(getDayKey(dayIndex))} />,
    todayHeader: (row) => <TodayHeader day={row.day} studiedMin={budget.studiedMin} />,
    todayTask: (row) => <TodayTaskRow {...row.props} nowMs={nowMs} onFocus={focus.startFocus} />,
    todayEmpty: () => (
      <RowGroup>
        <ListRow
          icon={isGoalReached ? "checkmark-circle-outline" : "cafe-outline"}
          label={t(isGoalReached ? "plan.today.goalReached" : "plan.today.empty")}
        />
      </RowGroup>
    ),
    estimatesLink: () => (
      <RowGroup style={styles.estimatesLink}>
        <ListRow
          icon="hourglass-outline"
          label={t("plan.estimates.link", { count: plan.unestimatedTasks.length })}
          onPress={() => scrollToRow(ESTIMATES_KEY)}
        />
      </RowGroup>
    ),
    dayHeader: (row) => <DayHeader day={row.day} nowMs={nowMs} />,
    dayTask: (row) => <DayTaskRow {...row.props} />,
    unlistedWork: (row) => (
      <SectionHeader
        title={t("plan.unlisted.title", { date: formatDate(plan.days.at(-1).dateMs, "dayMonth") })}
        detail={t("plan.unlisted.detail", { duration: formatDuration(row.minutes) })}
      />
    ),
    estimatesHeader: () => <SectionHeader title={t("plan.estimates.title")} detail={t("plan.estimates.detail")} />,
    estimate: (row) => <EstimateRow {...row.props} nowMs={nowMs} onEstimate={estimate.setRemainingMinutes} />,
  };

  return (
    <>
      <InlineError message={focus.errorMessage ?? estimate.errorMessage} style={styles.error} />
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => renderersByType[item.type](item)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // A snackbar floats where other screens have their action button.
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: FAB_CLEARANCE },
  error: { marginHorizontal: SCREEN_MARGIN },
  expandButton: { marginTop: 4 },
  estimatesLink: { marginTop: CARD_GAP },
});
