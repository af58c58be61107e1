import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useTheme } from "@/hooks/useTheme";

/** One bar per round. remainingFraction is the shared value of the focus phase under way, or null during a break. */
export function RoundProgress({ roundCount, finishedCount, remainingFraction, tone, width }) {
  const { colors, tones } = useTheme();
  const { primary } = tones[tone];

  return (
    <View aria-hidden style={[styles.row, { width }]}>
      {Array.from({ length: roundCount }, (_, index) => (
        <View key={index} style={[styles.bar, { backgroundColor: index < finishedCount ? primary : colors.border }]}>
          {index === finishedCount && remainingFraction && (
            <BarFill remainingFraction={remainingFraction} color={primary} />
          )}
        </View>
      ))}
    </View>
  );
}

function BarFill({ remainingFraction, color }) {
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: 1 - remainingFraction.get() }] }));

  return <Animated.View style={[styles.fill, { backgroundColor: color }, scaleStyle]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 4 },
  bar: { flex: 1, height: 6, borderRadius: 3, overflow: "hidden" },
  fill: { flex: 1, transformOrigin: "left" },
});
