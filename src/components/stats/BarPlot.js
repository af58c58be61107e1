import { StyleSheet } from "react-native";
import Svg, { Line, Path } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";
import { buildRoundedRectPath } from "./roundedRectPath";

export const PLOT_HEIGHT = 116;
/** Leaves room for the minutes above the highest bar. */
const MAX_BAR_HEIGHT = PLOT_HEIGHT - 20;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_WIDTH = 30;
const BAR_WIDTH_RATIO = 0.64;
const BAR_RADIUS_RATIO = 0.3;

export function getBarHeight(valueSec, maxSec) {
  return Math.max(MIN_BAR_HEIGHT, (valueSec / maxSec) * MAX_BAR_HEIGHT);
}

/** Draws the goal line and one path for all the bars of each fill. hasMarker adds a line above the selected bar. */
export function BarPlot({ bars, goalSec, maxSec, selectedIndex, hasMarker, width }) {
  const { colors } = useTheme();
  const columnWidth = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO);
  const getCenterX = (index) => (index + 0.5) * columnWidth;

  const paths = { empty: "", belowGoal: "", atGoal: "", selected: "" };
  bars.forEach(({ averageSec }, index) => {
    const height = getBarHeight(averageSec, maxSec);
    paths[index === selectedIndex ? "selected" : getBarStatus(averageSec, goalSec)] += buildRoundedRectPath({
      x: getCenterX(index) - barWidth / 2,
      y: PLOT_HEIGHT - height,
      width: barWidth,
      height,
      radius: Math.min(barWidth * BAR_RADIUS_RATIO, height / 2),
    });
  });

  return (
    <Svg aria-hidden width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
      <GoalLine y={PLOT_HEIGHT - getBarHeight(goalSec, maxSec)} width={width} />
      <Path d={paths.empty} fill={colors.border} />
      <Path d={paths.belowGoal} fill={colors.primary} fillOpacity={0.5} />
      <Path d={paths.atGoal} fill={colors.primary} />
      <Path d={paths.selected} fill={colors.text} />
      {hasMarker && <Path d={`M${getCenterX(selectedIndex)} 0V${PLOT_HEIGHT}`} stroke={colors.text} />}
    </Svg>
  );
}

export function GoalLine({ y, width }) {
  const { colors } = useTheme();

  return <Line x1={0} x2={width} y1={y} y2={y} stroke={colors.outline} strokeDasharray="3 3" />;
}

function getBarStatus(averageSec, goalSec) {
  if (averageSec === 0) return "empty";
  return averageSec >= goalSec ? "atGoal" : "belowGoal";
}
