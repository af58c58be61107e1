import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { getDailyAverageSeconds } from "@/domain/stats";
import { useSettings } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { BarChart } from "./BarChart";
import { buildChartBars, formatChartValue } from "./chartBars";
import { GoalLine } from "./GoalLine";

/** The chart of study time per day. Its headline is the period's average, or the value of the selected bar. */
export function StudyTimeCard({ stats }) {
  const locale = useLocale();
  const { t } = locale;
  const { dailyGoalMin } = useSettings();
  const [selectedIndex, setSelectedIndex] = useState(null);

  const bars = buildChartBars(stats, locale);
  const average = formatChartValue(getDailyAverageSeconds(stats), locale);
  const headline = bars[selectedIndex] ?? { value: average, caption: t(`stats.chart.average.${stats.bucketUnit}`) };
  const highestBar = bars.reduce((highest, bar) => (bar.averageSec > highest.averageSec ? bar : highest));
  const summary =
    stats.totalSec > 0
      ? t("stats.chart.summary", { average, goal: dailyGoalMin, highest: highestBar.label })
      : t("stats.noStudyTime");

  return (
    <Card>
      <View accessible role="group" aria-label={summary}>
        <View style={styles.headline}>
          <Text variant="title">{headline.value}</Text>
          <View style={styles.legend}>
            <GoalLine style={styles.legendLine} />
            <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.3}>
              {t("stats.chart.goal", { goal: dailyGoalMin })}
            </Text>
          </View>
        </View>
        <Text variant="detail" color="textSecondary">
          {headline.caption}
        </Text>
      </View>
      <BarChart bars={bars} goalSec={dailyGoalMin * 60} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
    </Card>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  legend: { flexDirection: "row", alignItems: "center", gap: 5 },
  legendLine: { width: 15 },
});
