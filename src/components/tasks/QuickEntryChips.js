import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { useLocale } from "@/hooks/useLocale";

/** Shows the values recognized in a new task's title. Removing a chip leaves its words in the title. */
export function QuickEntryChips({ tokens, nowMs, onRemove }) {
  const { t, formatDateTime, formatDuration } = useLocale();
  const chipsByField = {
    dueAt: { icon: "calendar-outline", formatValue: (dueAt) => formatDateTime(dueAt, nowMs) },
    categoryName: { icon: "pricetag-outline", formatValue: String },
    priority: { icon: "flag-outline", formatValue: (priority) => t(`tasks.priorities.${priority}`) },
    estimateMin: { icon: "hourglass-outline", formatValue: formatDuration },
  };

  return (
    <View aria-live="polite" style={styles.row}>
      {tokens.map((token) => (
        <Chip
          key={token.field}
          isSelected
          icon={chipsByField[token.field].icon}
          label={chipsByField[token.field].formatValue(token.value)}
          trailingIcon="close"
          accessibilityHint={t("tasks.quickEntry.removeHint", { text: token.text })}
          onPress={() => onRemove(token)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: 8, paddingTop: 4, paddingBottom: 12 },
});
