import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { toWholeMinutes } from "@/domain/time";
import { useStyles } from "@/hooks/useTheme";
import { AxisLabels } from "./AxisLabels";
import { BarPlot, getBarHeight, PLOT_HEIGHT } from "./BarPlot";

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

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-8, 8])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => onSelect(Math.min(bars.length - 1, Math.max(0, Math.floor((x / width) * bars.length)))));

  return (
    <View style={styles.chart}>
      <GestureDetector gesture={dragGesture} touchAction="pan-y">
        <View
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.plot}
        >
          {width > 0 && (
            <BarPlot
              bars={bars}
              goalSec={goalSec}
              maxSec={maxSec}
              selectedIndex={selectedIndex}
              hasMarker={selectedIndex !== null && !hasValueLabels}
              width={width}
            />
          )}
          {bars.map(({ key, label, averageSec }, index) => (
            <Touchable
              key={key}
              aria-label={label}
              aria-selected={index === selectedIndex}
              style={[styles.column, { paddingBottom: getBarHeight(averageSec, maxSec) }]}
              onPress={() => onSelect(index === selectedIndex ? null : index)}
            >
              {hasValueLabels && toWholeMinutes(averageSec) > 0 && (
                <Text variant="tag" color="textSecondary" isTabular maxFontSizeMultiplier={1.1} style={styles.minutes}>
                  {toWholeMinutes(averageSec)}
                </Text>
              )}
            </Touchable>
          ))}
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

const createStyles = (colors) =>
  StyleSheet.create({
    chart: { gap: 6, marginTop: 6 },
    plot: { flexDirection: "row", height: PLOT_HEIGHT },
    column: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
    // The background hides the goal line where it passes behind the digits.
    minutes: { marginBottom: 2, paddingHorizontal: 2, backgroundColor: colors.surface },
  });
