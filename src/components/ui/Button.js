import { StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TEXT_VARIANT_BY_SIZE = { small: "body", medium: "rowTitle", large: "heading" };

/** variant is "solid", "tinted" or "plain"; size is "small", "medium" or "large"; tone is a key of the theme's tones. */
export function Button({ label, icon, variant = "solid", size = "medium", tone = "accent", style, ...props }) {
  const { primary, onPrimary, container, onContainer } = useTheme().tones[tone];
  const { backgroundColor, color } = {
    solid: { backgroundColor: primary, color: onPrimary },
    tinted: { backgroundColor: container, color: onContainer },
    plain: { backgroundColor: "transparent", color: primary },
  }[variant];

  return (
    <Touchable
      hitSlop={size === "small" ? 4 : 0}
      style={[styles.button, styles[size], { backgroundColor }, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={size === "large" ? 22 : 19} color={color} />}
      <Text
        variant={TEXT_VARIANT_BY_SIZE[size]}
        weight="semibold"
        color={color}
        isCentered
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 8, paddingVertical: 6 },
  small: { minHeight: TOUCH_TARGET - 8, paddingHorizontal: 16, borderRadius: RADIUS.chip, gap: 6 },
  medium: { minHeight: 52, paddingHorizontal: 24, borderRadius: RADIUS.card },
  large: { minHeight: 72, paddingHorizontal: 12, borderRadius: RADIUS.control },
  label: { flexShrink: 1 },
});
