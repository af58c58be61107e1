import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { ColorDot } from "@/components/ui/ColorDot";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";
import { CARD_GAP } from "@/theme/metrics";

const MAX_DOT_COUNT = 3;
const MAX_FONT_SCALE = 1.3;

/** The first seven of days, with a dot for each deadline. onSelect receives a day's index. */
export function WeekStrip({ days, onSelect }) {
  return (
    <Card style={styles.card}>
      {days.slice(0, 7).map((day, dayIndex) => (
        <DayButton key={dayIndex} day={day} isToday={dayIndex === 0} onPress={() => onSelect(dayIndex)} />
      ))}
    </Card>
  );
}

function DayButton({ day: { dateMs, items, dueTasks }, isToday, onPress }) {
  const { t, formatDate } = useLocale();
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={t("plan.dayLabel", { date: formatDate(dateMs, "full"), count: dueTasks.length })}
      disabled={!isToday && items.length === 0 && dueTasks.length === 0}
      style={styles.day}
      onPress={onPress}
    >
      <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {formatDate(dateMs, "weekdayNarrow")}
      </Text>
      <View style={[styles.date, isToday && { backgroundColor: colors.primary }]}>
        <Text weight="semibold" color={isToday ? "onPrimary" : "text"} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {new Date(dateMs).getDate()}
        </Text>
      </View>
      <View style={styles.dots}>
        {dueTasks.slice(0, MAX_DOT_COUNT).map((task) => (
          <ColorDot key={task.id} color={colors.primary} size={5} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", marginTop: CARD_GAP, paddingHorizontal: 4, paddingVertical: 0 },
  day: { flex: 1, alignItems: "center", gap: 3, paddingVertical: 10 },
  date: { width: 36, height: 36, borderRadius: 13, alignItems: "center", justifyContent: "center" },
  dots: { flexDirection: "row", gap: 3, height: 5 },
});
