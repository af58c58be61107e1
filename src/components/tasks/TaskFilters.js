import { memo, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "@/components/ui/Chip";
import { ChoiceSheet } from "@/components/ui/ChoiceSheet";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { usePriorityOptions } from "@/hooks/usePriorityOptions";
import { useTheme } from "@/hooks/useTheme";
import { SCREEN_MARGIN } from "@/theme/metrics";

export const TaskFilters = memo(function TaskFiltersContent({ filters, onChange }) {
  const { t } = useLocale();
  const { getHexTone } = useTheme();
  const categories = useAppStore("categories", (state) => state.categories);
  const priorityOptions = usePriorityOptions();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {categories.length > 0 && (
        <FilterChip
          title={t("tasks.fields.category")}
          allLabel={t("tasks.filters.allCategories")}
          options={categories.map(({ id, name, color }) => ({
            value: id,
            label: name,
            dotColor: getHexTone(color).primary,
          }))}
          value={filters.categoryId}
          onSelect={(categoryId) => onChange({ categoryId })}
        />
      )}
      <FilterChip
        title={t("tasks.fields.priority")}
        allLabel={t("tasks.filters.allPriorities")}
        options={priorityOptions}
        value={filters.priority}
        onSelect={(priority) => onChange({ priority })}
      />
      <Chip
        icon="checkmark-done"
        label={t("tasks.groups.completed")}
        isSelected={filters.isCompleted}
        onPress={() => onChange({ isCompleted: !filters.isCompleted })}
      />
    </ScrollView>
  );
});

/** Shows title until one of options is selected. allLabel names the option that clears the filter. */
function FilterChip({ title, allLabel, options, value, onSelect }) {
  const { colors } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? title}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={title}
          options={[{ value: null, label: allLabel, dotColor: colors.border }, ...options]}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The chips scroll to the screen's edges, and the vertical padding holds their touch targets.
  scrollView: { marginHorizontal: -SCREEN_MARGIN, marginVertical: -5 },
  row: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 5 },
});
