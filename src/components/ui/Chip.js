import { StyleSheet } from "react-native";
import { useStyles } from "@/hooks/useTheme";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const HEIGHT = 38;
const HIT_SLOP = { top: (TOUCH_TARGET - HEIGHT) / 2, bottom: (TOUCH_TARGET - HEIGHT) / 2 };

export function Chip({ label, icon, trailingIcon, isSelected = false, style, ...props }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? "onContainer" : "text";

  return (
    <Touchable
      aria-selected={isSelected}
      hitSlop={HIT_SLOP}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text weight="medium" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={color} />}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    chip: {
      flexDirection: "row",
      alignItems: "center",
      gap: 5,
      maxWidth: "100%",
      minHeight: HEIGHT,
      paddingHorizontal: 12,
      borderRadius: RADIUS.chip,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.primary, backgroundColor: colors.container },
    label: { flexShrink: 1, fontSize: 14 },
  });
