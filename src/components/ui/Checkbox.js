import { StyleSheet, View } from "react-native";
import { useStyles } from "@/hooks/useTheme";
import { TOUCH_TARGET } from "@/theme/metrics";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** label is the accessible name. */
export function Checkbox({ label, isChecked, onChange, style }) {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      style={[styles.target, style]}
      onPress={() => onChange(!isChecked)}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}

/** The circle alone, for a row that is a checkbox as a whole. */
export function CheckMark({ isChecked }) {
  const styles = useStyles(createStyles);

  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark" size={15} color="onPrimary" />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    target: { width: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: "center", justifyContent: "center" },
    circle: {
      width: 22,
      height: 22,
      borderRadius: 11,
      borderWidth: 1.5,
      borderColor: colors.outline,
      alignItems: "center",
      justifyContent: "center",
    },
    checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  });
