import { StyleSheet, View } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS } from "@/theme/metrics";
import { Text } from "./Text";

/** Colored by hexColor when given, otherwise by tone. */
export function Tag({ label, tone = "accent", hexColor, style }) {
  const { tones, getHexTone } = useTheme();
  const { container, onContainer } = hexColor ? getHexTone(hexColor) : tones[tone];

  return (
    <View style={[styles.tag, { backgroundColor: container }, style]}>
      <Text variant="tag" color={onContainer} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, borderRadius: RADIUS.tag, paddingHorizontal: 8, paddingVertical: 3 },
});
