import { useState } from "react";
import { StyleSheet } from "react-native";
import { openSessionHistory } from "@/components/sessions/sessionLinks";
import { StatsCards } from "@/components/stats/StatsCards";
import { StatsEmptyView } from "@/components/stats/StatsEmptyView";
import { IconButton } from "@/components/ui/IconButton";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { TabHeader } from "@/components/ui/TabHeader";
import { parseLocalDate } from "@/domain/dateRanges";
import { PERIODS } from "@/domain/stats";
import { useSettings } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { getStats } from "@/services/stats.service";
import { CARD_GAP, SCREEN_MARGIN } from "@/theme/metrics";

const TOPICS = ["sessions", "tasks", "categories", "clock"];

export default function StatsScreen() {
  const { t, formatDate, formatDateRange } = useLocale();
  const { weekStart, dailyGoalMin } = useSettings();
  const [period, setPeriod] = useState("week");
  const query = useServiceQuery(getStats, { period, weekStart, dailyGoalMin }, TOPICS);

  function formatSubtitle(stats) {
    const firstDay = parseLocalDate(stats.range.firstDate);
    if (stats.period === "all") return t("stats.since", { date: formatDate(firstDay, "dayMonthYear") });
    return formatDateRange(firstDay, parseLocalDate(stats.range.lastDate), parseLocalDate(stats.today));
  }

  function renderStats(stats) {
    if (!stats.hasSessions && !stats.hasCompletedTasks) return <StatsEmptyView />;

    return (
      <>
        <SegmentedControl
          label={t("stats.period")}
          options={PERIODS.map((value) => ({ value, label: t(`stats.periods.${value}`) }))}
          value={period}
          style={styles.periods}
          onChange={setPeriod}
        />
        <StatsCards stats={stats} />
      </>
    );
  }

  return (
    <Screen isTab>
      <TabHeader
        icon="stats-chart"
        title={t("common.tabs.stats")}
        subtitle={query.data ? formatSubtitle(query.data) : t(`stats.periods.${period}`)}
      >
        <IconButton icon="time-outline" label={t("stats.history.title")} onPress={() => openSessionHistory()} />
      </TabHeader>
      <QueryView query={query}>{renderStats}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ periods: { marginHorizontal: SCREEN_MARGIN, marginBottom: CARD_GAP } });
