import { memo, useDeferredValue } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { CARD_GAP, SCREEN_MARGIN } from "@/theme/metrics";
import { CategoryCard } from "./CategoryCard";
import { HeatmapCard } from "./HeatmapCard";
import { RecentSessions } from "./RecentSessions";
import { StatsEmptyView } from "./StatsEmptyView";
import { StatTiles } from "./StatTiles";
import { StudyTimeCard } from "./StudyTimeCard";
import { ThisWeekCard } from "./ThisWeekCard";

/** stats is the result of getStats. Memoized, so that choosing a period renders the cards once, with its data. */
export const StatsCards = memo(function StatsCards({ stats }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatTiles stats={stats} />
      {stats.hasSessions ? (
        <>
          {/* The key clears the selected bar when the bars cover other dates. */}
          <StudyTimeCard key={`${stats.period}:${stats.range.firstDate}`} stats={stats} />
          <CategoryCard categoryTotals={stats.categoryTotals} totalSec={stats.totalSec} />
          <ThisWeekCard totalSec={stats.thisWeekSec} />
          <DeferredMount>
            <HeatmapCard cells={stats.heatmapCells} />
            <RecentSessions sessions={stats.recentSessions} today={stats.today} />
          </DeferredMount>
        </>
      ) : (
        <StatsEmptyView isCompact />
      )}
    </ScrollView>
  );
});

/** Mounts children in a background render, so that cards outside the viewport do not delay the first frame. */
function DeferredMount({ children }) {
  const isReady = useDeferredValue(true, false);
  return isReady ? children : null;
}

const styles = StyleSheet.create({ content: { gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 24 } });
