import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { toRoundedHours } from "@/domain/stats";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";

const NARROW_WINDOW_WIDTH = 375;

export function StatTiles({ stats }) {
  const { t, formatNumber } = useLocale();
  const streakUnit = t("stats.tiles.streakUnit", { count: stats.currentStreakDays });
  const streaks = { current: formatNumber(stats.currentStreakDays), best: formatNumber(stats.bestStreakDays) };

  return (
    <View style={styles.grid}>
      <StatTile
        tone="blue"
        icon="time"
        label={t("stats.tiles.hours")}
        value={formatNumber(toRoundedHours(stats.totalSec), 1)}
        unit={t("stats.tiles.hoursUnit")}
      />
      <StatTile
        tone="green"
        icon="checkmark-done"
        label={t("stats.tiles.tasks")}
        value={formatNumber(stats.completedTaskCount)}
      />
      <StatTile
        tone="orange"
        icon="flame"
        label={t("stats.tiles.streak", streaks)}
        value={streaks.current}
        unit={streakUnit}
        aria-label={t("stats.tiles.streakSummary", { ...streaks, unit: streakUnit })}
      />
      <StatTile
        tone="violet"
        icon="calendar"
        label={t("stats.tiles.activeDays")}
        value={formatNumber(stats.activeDayCount)}
        unit={t("stats.tiles.activeDaysUnit", { total: formatNumber(stats.dayCount) })}
      />
    </View>
  );
}

function StatTile({ tone, icon, label, value, unit, ...props }) {
  const { t } = useLocale();
  const { onContainer } = useTheme().tones[tone];
  const { width } = useWindowDimensions();
  const summary = t("stats.labeledValue", { label, value: unit ? `${value} ${unit}` : value });

  return (
    <Card accessible role="group" aria-label={summary} tone={tone} style={styles.tile} {...props}>
      <View style={styles.top}>
        <View style={styles.figure}>
          <Text
            variant={getFigureVariant(value, width)}
            weight="bold"
            color={onContainer}
            maxFontSizeMultiplier={1.1}
            style={styles.value}
          >
            {value}
          </Text>
          {unit ? (
            <Text variant="detail" weight="semibold" color={onContainer} maxFontSizeMultiplier={1.3}>
              {unit}
            </Text>
          ) : null}
        </View>
        <IconTile icon={icon} tone={tone} size={30} />
      </View>
      <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Card>
  );
}

/** Years of totals, such as "4,812.5", must fit beside the icon. */
function getFigureVariant(value, windowWidth) {
  const maxFigureLength = windowWidth < NARROW_WINDOW_WIDTH ? 4 : 6;
  if (value.length <= maxFigureLength) return "figure";
  return value.length === maxFigureLength + 1 ? "title" : "heading";
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  tile: {
    flexGrow: 1,
    flexBasis: "40%",
    justifyContent: "space-between",
    gap: 2,
    paddingTop: 11,
    paddingBottom: 12,
    paddingLeft: 14,
    paddingRight: 12,
  },
  top: { flexDirection: "row", gap: 2 },
  value: { lineHeight: 34 },
  figure: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 4 },
});
