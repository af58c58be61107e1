import { StyleSheet, View } from "react-native";
import { useStyles } from "@/hooks/useTheme";
import { ColorDot } from "./ColorDot";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** options is [{ value, label, dotColor }]. label is the accessible name of the group. */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 5, bottom: 5 }}
            style={[styles.segment, options.length <= 3 && styles.equalSegment, isSelected && styles.selected]}
            onPress={() => onChange(option.value)}
          >
            {option.dotColor && <ColorDot color={option.dotColor} size={8} />}
            <Text
              weight="semibold"
              color={isSelected ? "text" : "textSecondary"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: "row",
      flexWrap: "wrap",
      padding: 3,
      borderRadius: 14,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceVariant,
    },
    segment: {
      flexGrow: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "center",
      gap: 5,
      minHeight: 38,
      paddingHorizontal: 2,
      borderRadius: 11,
    },
    equalSegment: { flexBasis: 0 },
    selected: { backgroundColor: colors.raised, boxShadow: `0 1px 3px ${colors.shadow}24` },
    label: { flexShrink: 1, fontSize: 14 },
  });
