import { Text as NativeText, StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { getTextStyle, TEXT_VARIANTS } from "@/theme/typography";

/** color is a key of the theme's colors, or a value taken from a tone. isTabular keeps changing digits aligned. */
export function Text({ variant = "body", weight, color = "text", isTabular, isCentered, style, ...props }) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[
        getTextStyle(variant, weight),
        { color: colors[color] ?? color },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ["tabular-nums"] },
  centered: { textAlign: "center" },
});
