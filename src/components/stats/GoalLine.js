import { View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { useTheme } from "@/hooks/useTheme";

/** A dashed line as wide as style makes it. */
export function GoalLine({ style }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height={2}>
        <Line x1={0} x2="100%" y1={1} y2={1} stroke={colors.outline} strokeDasharray="3 3" />
      </Svg>
    </View>
  );
}
