import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { listWeekdays } from "@/domain/weekdays";
import { useSettings } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";

/** The total of the calendar week, which differs from the Week period's last seven days. */
export function ThisWeekCard({ totalSec }) {
  const { t, formatStudyTime, formatWeekday } = useLocale();
  const [firstWeekdayIndex] = listWeekdays(useSettings().weekStart);
  const label = t("stats.thisWeek.title");
  const value = formatStudyTime(totalSec);

  return (
    <Card accessible role="group" aria-label={t("stats.labeledValue", { label, value })} style={styles.card}>
      <View>
        <Text weight="semibold">{label}</Text>
        <Text variant="detail" color="textSecondary">
          {t("stats.thisWeek.since", { weekday: formatWeekday(firstWeekdayIndex, "weekdayLong") })}
        </Text>
      </View>
      <Text variant="title" color="primary">
        {value}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: 12,
  },
});
