import { StyleSheet, View } from "react-native";
import { hasWeekday, listWeekdays, toggleWeekday } from "@/domain/weekdays";
import { useSettings } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useStyles } from "@/hooks/useTheme";
import { TOUCH_TARGET } from "@/theme/metrics";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** Edits a repeatDays mask. A selected day changes both shape and fill. */
export function WeekdayToggles({ repeatDays, onChange }) {
  const { formatWeekday } = useLocale();
  const { weekStart } = useSettings();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      {listWeekdays(weekStart).map((weekdayIndex) => {
        const isSelected = hasWeekday(repeatDays, weekdayIndex);
        return (
          <Touchable
            key={weekdayIndex}
            role="checkbox"
            aria-label={formatWeekday(weekdayIndex, "weekdayLong")}
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => onChange(toggleWeekday(repeatDays, weekdayIndex))}
          >
            <View style={[styles.day, isSelected && styles.selected]}>
              <Text weight="semibold" color={isSelected ? "onPrimary" : "text"} maxFontSizeMultiplier={1.4}>
                {formatWeekday(weekdayIndex, "weekdayNarrow")}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: { flexDirection: "row", marginHorizontal: -3 },
    target: { flex: 1, minHeight: TOUCH_TARGET, alignItems: "center", justifyContent: "center", paddingHorizontal: 3 },
    day: {
      width: "100%",
      maxWidth: 56,
      aspectRatio: 1,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: 28,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selected: { borderRadius: 14, borderColor: colors.primary, backgroundColor: colors.primary },
  });
