import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { CategoryPickerSheet } from "@/components/categories/CategoryPickerSheet";
import { RowGroup } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { ListRow } from "@/components/ui/ListRow";
import { Tag } from "@/components/ui/Tag";
import { useAppStore, useSettings } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { CARD_GAP } from "@/theme/metrics";
import { DueSheet } from "./DueSheet";
import { EstimateSheet } from "./EstimateSheet";
import { formatReminderOffset, ReminderSheet } from "./ReminderSheet";
import { ReminderWarning } from "./ReminderWarning";
import { RepeatSheet } from "./RepeatSheet";

const SHEETS = {
  category: CategorySheet,
  due: DueSheet,
  reminder: ReminderSheet,
  repeat: RepeatSheet,
  estimate: EstimateSheet,
};

/** The fields that are edited in a sheet. Repeat and Estimate take a row only once they have a value. */
export function TaskFieldRows({ fields, task, nowMs, onChange }) {
  const { t, formatDateTime, formatTaskProgress, formatWeekdays } = useLocale();
  const { weekStart } = useSettings();
  const { categoryId, categoryName, dueAt, reminderOffsetMin, repeatRule, repeatDays, estimateMin } = fields;
  const category = useAppStore("categories", (state) =>
    state.categories.find(({ id, name }) => (categoryName ? name === categoryName : id === categoryId)),
  );
  const [sheetName, setSheetName] = useState(null);
  const Sheet = SHEETS[sheetName];
  const categoryLabel = categoryName ?? category?.name;

  function getControlProps(name, icon, targetSheetName = name) {
    function handlePress() {
      Keyboard.dismiss();
      setSheetName(targetSheetName);
    }
    return { icon, label: t(`tasks.fields.${name}`), onPress: handlePress };
  }

  function formatRepeat() {
    const hasWeekdays = repeatRule === "weekly" && repeatDays !== 0;
    return hasWeekdays ? formatWeekdays(repeatDays, weekStart) : t(`tasks.repeat.${repeatRule}`);
  }

  return (
    <View style={styles.section}>
      <RowGroup>
        <ListRow
          {...getControlProps("category", "pricetag-outline")}
          value={
            categoryLabel ? <Tag label={categoryLabel} hexColor={category?.color} /> : t("tasks.fields.noCategory")
          }
        />
        <ListRow
          {...getControlProps("due", "calendar-outline")}
          value={dueAt ? formatDateTime(dueAt, nowMs) : t("tasks.groups.noDate")}
        />
        <ListRow
          {...getControlProps("reminder", "notifications-outline", dueAt ? "reminder" : "due")}
          value={dueAt ? formatReminderOffset(reminderOffsetMin, t) : t("tasks.reminder.needsDueDate")}
        />
        {repeatRule !== null && <ListRow {...getControlProps("repeat", "repeat")} value={formatRepeat()} />}
        {estimateMin !== null && (
          <ListRow
            {...getControlProps("estimate", "hourglass-outline")}
            value={formatTaskProgress({ loggedSec: task.loggedSec, estimateMin })}
          />
        )}
      </RowGroup>
      {task.status === "open" && <ReminderWarning fields={fields} nowMs={nowMs} />}
      {(repeatRule === null || estimateMin === null) && (
        <View style={styles.chips}>
          {repeatRule === null && <Chip {...getControlProps("repeat", "repeat")} />}
          {estimateMin === null && <Chip {...getControlProps("estimate", "hourglass-outline")} />}
        </View>
      )}
      {Sheet && (
        <Sheet
          fields={{ ...fields, categoryId: category?.id ?? null }}
          nowMs={nowMs}
          onChange={onChange}
          onClose={() => setSheetName(null)}
        />
      )}
    </View>
  );
}

function CategorySheet({ fields, onChange, onClose }) {
  return (
    <CategoryPickerSheet
      categoryId={fields.categoryId}
      onSelect={(categoryId) => onChange({ categoryId })}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: CARD_GAP },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
});
