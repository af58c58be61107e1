import { TextInput as NativeTextInput, StyleSheet } from "react-native";
import { useTheme } from "@/hooks/useTheme";
import { getTextStyle, TEXT_VARIANTS } from "@/theme/typography";

/** A themed input with no frame. label is the accessible name. */
export function TextInput({ label, variant = "body", weight, style, ...props }) {
  const { colors, isDark } = useTheme();
  // iOS draws the text of a single-line input off-center when it has a lineHeight.
  const { lineHeight, ...textStyle } = getTextStyle(variant, weight);

  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.outline}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={isDark ? "dark" : "light"}
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[styles.input, textStyle, { color: colors.text }, props.multiline && { lineHeight }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ input: { minWidth: 0, padding: 0 } });
