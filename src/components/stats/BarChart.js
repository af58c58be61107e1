import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { toWholeMinutes } from "@/domain/time";
import { useStyles } from "@/hooks/useTheme";
import { RADIUS } from "@/theme/metrics";
import { AxisLabels } from "./AxisLabels";
import { GoalLine } from "./GoalLine";

const PLOT_HEIGHT = 116;
/** Leaves room for the minutes above the highest bar. */
const MAX_BAR_HEIGHT = PLOT_HEIGHT - 20;
const MIN_BAR_HEIGHT = 3;
/** Up to this many bars have room to show their minutes. */
const MAX_LABELED_BAR_COUNT = 8;

/**
 * bars is [{ key, label, averageSec, axisLabel, isToday }]. A tap selects a bar or clears the selection. Bars can be
 * narrower than a finger, so a horizontal drag also moves the selection.
 */
export function BarChart({ bars, goalSec, selectedIndex, onSelect }) {
  const styles = useStyles(createStyles);
  const [width, setWidth] = useState(0);
  const maxSec = Math.max(goalSec, ...bars.map((bar) => bar.averageSec));
  const hasValueLabels = bars.length <= MAX_LABELED_BAR_COUNT;
  const getBarHeight = (valueSec) => Math.max(MIN_BAR_HEIGHT, (valueSec / maxSec) * MAX_BAR_HEIGHT);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => onSelect(Math.min(bars.length - 1, Math.max(0, Math.floor((x / width) * bars.length)))));

  function renderBar({ key, label, averageSec }, index) {
    const isSelected = index === selectedIndex;
    const fillStyle = isSelected ? styles.selected : styles[getBarStatus(averageSec, goalSec)];
    return (
      <Touchable
        key={key}
        aria-label={label}
        aria-selected={isSelected}
        style={styles.column}
        onPress={() => onSelect(isSelected ? null : index)}
      >
        {hasValueLabels && toWholeMinutes(averageSec) > 0 && (
          <Text variant="tag" color="textSecondary" isTabular maxFontSizeMultiplier={1.1} style={styles.minutes}>
            {toWholeMinutes(averageSec)}
          </Text>
        )}
        {!hasValueLabels && isSelected && <View style={[styles.marker, fillStyle]} />}
        <View style={[styles.bar, fillStyle, { height: getBarHeight(averageSec) }]} />
      </Touchable>
    );
  }

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          <GoalLine style={[styles.goalLine, { bottom: getBarHeight(goalSec) - 1 }]} />
          {bars.map(renderBar)}
        </View>
      </GestureDetector>
      <AxisLabels
        columnCount={bars.length}
        labels={bars.flatMap(({ axisLabel, isToday }, columnIndex) =>
          axisLabel ? [{ text: axisLabel, columnIndex, isEmphasized: isToday }] : [],
        )}
      />
    </View>
  );
}

function getBarStatus(averageSec, goalSec) {
  if (averageSec === 0) return "empty";
  return averageSec >= goalSec ? "atGoal" : "belowGoal";
}

const createStyles = (colors) =>
  StyleSheet.create({
    chart: { gap: 6, marginTop: 6 },
    plot: { flexDirection: "row", height: PLOT_HEIGHT },
    goalLine: { position: "absolute", left: 0, right: 0 },
    column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
    // The background hides the goal line where it passes behind the digits.
    minutes: { marginBottom: 2, paddingHorizontal: 2, backgroundColor: colors.surface },
    marker: { flex: 1, width: 1 },
    bar: { width: "64%", maxWidth: 30, borderRadius: RADIUS.tag },
    empty: { backgroundColor: colors.border },
    belowGoal: { backgroundColor: colors.primary, opacity: 0.5 },
    atGoal: { backgroundColor: colors.primary },
    selected: { backgroundColor: colors.text },
  });
