import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { getMonthStartDate, parseLocalDate } from "@/domain/dateRanges";
import { HEATMAP_LEVELS, HEATMAP_WEEK_COUNT } from "@/domain/heatmap";
import { listWeekdays } from "@/domain/weekdays";
import { useSettings } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";
import { AxisLabel, AxisLabels } from "./AxisLabels";
import { buildRoundedRectPath } from "./roundedRectPath";

// In viewBox units, which scale to the card's width.
const CELL_PITCH = 20;
const CELL_INSET = 1.5;
const CELL_SIZE = CELL_PITCH - 2 * CELL_INSET;
const VIEW_BOX = `0 0 ${HEATMAP_WEEK_COUNT * CELL_PITCH} ${7 * CELL_PITCH}`;

const WEEKDAY_AXIS_WIDTH = 18;

/** cells is the result of buildHeatmapCells. Each level is drawn as one path. */
export function HeatmapCard({ cells }) {
  const { t, formatDate, formatWeekday } = useLocale();
  const { weekStart } = useSettings();
  const { border, primary } = useTheme().colors;
  const levelColors = { inactive: `${border}99`, active: `${primary}4D`, halfGoal: `${primary}99`, goal: primary };

  const summary = t("stats.heatmap.summary", {
    count: cells.filter(({ level }) => level !== "inactive").length,
    weeks: HEATMAP_WEEK_COUNT,
  });
  const goalSummary = t("stats.heatmap.goalDays", { count: cells.filter(({ level }) => level === "goal").length });
  const monthLabels = cells
    .filter(({ localDate }) => localDate === getMonthStartDate(localDate))
    .map(({ localDate, columnIndex }) => ({ text: formatDate(parseLocalDate(localDate), "monthShort"), columnIndex }));

  return (
    <Card>
      <Text role="heading" weight="semibold">
        {t("stats.heatmap.title")}
      </Text>
      <Text variant="detail" color="textSecondary">
        {summary}
      </Text>
      <AxisLabels labels={monthLabels} columnCount={HEATMAP_WEEK_COUNT} style={styles.months} />
      <View aria-hidden style={styles.body}>
        <View style={styles.weekdays}>
          {listWeekdays(weekStart).map((weekdayIndex) => (
            <View key={weekdayIndex} style={styles.weekday}>
              <AxisLabel style={styles.weekdayLabel}>{formatWeekday(weekdayIndex, "weekdayNarrow")}</AxisLabel>
            </View>
          ))}
        </View>
        <View style={styles.grid}>
          <Svg viewBox={VIEW_BOX} width="100%" height="100%">
            {HEATMAP_LEVELS.map((level) => (
              <Path key={level} d={buildLevelPath(cells, level)} fill={levelColors[level]} />
            ))}
          </Svg>
        </View>
      </View>
      <View style={styles.footer}>
        <Text variant="detail" color="textSecondary">
          {goalSummary}
        </Text>
        <View aria-hidden style={styles.legend}>
          <AxisLabel>0</AxisLabel>
          {HEATMAP_LEVELS.map((level) => (
            <View key={level} style={[styles.swatch, { backgroundColor: levelColors[level] }]} />
          ))}
          <AxisLabel>{t("stats.heatmap.goal")}</AxisLabel>
        </View>
      </View>
    </Card>
  );
}

function buildLevelPath(cells, level) {
  return cells
    .filter((cell) => cell.level === level)
    .map(({ columnIndex, rowIndex }) =>
      buildRoundedRectPath({
        x: columnIndex * CELL_PITCH + CELL_INSET,
        y: rowIndex * CELL_PITCH + CELL_INSET,
        width: CELL_SIZE,
        height: CELL_SIZE,
        radius: 4.5,
      }),
    )
    .join("");
}

const styles = StyleSheet.create({
  months: { marginTop: 12, marginBottom: 4, marginLeft: WEEKDAY_AXIS_WIDTH },
  body: { paddingLeft: WEEKDAY_AXIS_WIDTH },
  weekdays: { position: "absolute", top: 0, bottom: 0, left: 0, width: WEEKDAY_AXIS_WIDTH },
  weekday: { flex: 1, justifyContent: "center" },
  weekdayLabel: { fontSize: 10, lineHeight: 12 },
  grid: { width: "100%", aspectRatio: HEATMAP_WEEK_COUNT / 7 },
  footer: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", gap: 6, marginTop: 10 },
  legend: { flexDirection: "row", alignItems: "center", gap: 4 },
  swatch: { width: 11, height: 11, borderRadius: 3 },
});
