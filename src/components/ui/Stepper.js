import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useLocale } from "@/hooks/useLocale";
import { useStyles } from "@/hooks/useTheme";
import { RADIUS } from "@/theme/metrics";
import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** Moves value to the next multiple of step within range, { min, max }. label names the buttons. */
export function Stepper({ label, value, range, step = 1, formatValue = String, onChange }) {
  const { t } = useLocale();
  const styles = useStyles(createStyles);
  const buttonProps = { iconSize: 18, color: "text", hitSlop: 5, style: styles.button };

  function handleChange(nextValue) {
    // Screen reader focus stays on the button, and iOS has no live regions.
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        {...buttonProps}
        icon="remove"
        label={t("common.decrease", { label })}
        disabled={value <= range.min}
        onPress={() => handleChange(Math.max(range.min, (Math.ceil(value / step) - 1) * step))}
      />
      <Text weight="semibold" isTabular isCentered maxFontSizeMultiplier={1.3} style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        {...buttonProps}
        icon="add"
        label={t("common.increase", { label })}
        disabled={value >= range.max}
        onPress={() => handleChange(Math.min(range.max, (Math.floor(value / step) + 1) * step))}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    stepper: {
      flexDirection: "row",
      alignItems: "center",
      borderRadius: RADIUS.chip,
      backgroundColor: colors.surfaceVariant,
    },
    button: { width: 38, height: 38 },
    value: { minWidth: 58 },
  });
