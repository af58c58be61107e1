import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { RowGroupItem } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SearchField } from "@/components/ui/SearchField";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { toSearchText } from "@/domain/search";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { CARD_GAP, SCREEN_MARGIN } from "@/theme/metrics";
import { CategoryTag } from "./CategoryTag";
import { PriorityBar } from "./PriorityBar";
import { TaskTitle } from "./TaskTitle";

/** A searchable list of open tasks. onSelect receives a task id, or null for "No task". */
export function TaskPickerSheet({ taskId, onSelect, onClose }) {
  const { t } = useLocale();
  const openTasks = useAppStore("tasks", (state) => state.openTasks);
  const [query, setQuery] = useState("");

  const searchText = toSearchText(query);
  const matches = searchText ? openTasks.filter((task) => toSearchText(task.title).includes(searchText)) : openTasks;
  const options = searchText ? matches : [{ id: null, title: t("common.taskPicker.none") }, ...matches];

  function handleSelect(selectedId) {
    onClose();
    onSelect(selectedId);
  }

  return (
    <BottomSheet title={t("common.taskPicker.title")} hasOwnList onClose={onClose}>
      {/* Uncontrolled, because this sheet also opens inside another: see Overlay. */}
      <SearchField label={t("common.taskPicker.search")} style={styles.search} onChangeText={setQuery} />
      <FlashList
        data={options}
        keyExtractor={(task) => String(task.id)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === options.length - 1}>
            <TaskOption task={item} isSelected={item.id === taskId} onPress={() => handleSelect(item.id)} />
          </RowGroupItem>
        )}
        ListFooterComponent={
          matches.length === 0 ? (
            <Text color="textSecondary" isCentered style={styles.emptyMessage}>
              {t(searchText ? "common.taskPicker.noResults" : "common.taskPicker.empty")}
            </Text>
          ) : null
        }
      />
    </BottomSheet>
  );
}

function TaskOption({ task, isSelected, onPress }) {
  return (
    <Touchable role="radio" aria-label={task.title} aria-checked={isSelected} style={styles.row} onPress={onPress}>
      {task.priority && <PriorityBar priority={task.priority} />}
      <TaskTitle task={task} variant="body" weight={isSelected ? "semibold" : "regular"} style={styles.title} />
      <View style={styles.category}>
        <CategoryTag categoryId={task.categoryId} />
      </View>
      {isSelected && <Icon name="checkmark-circle" size={22} color="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginBottom: CARD_GAP },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    minHeight: 54,
    paddingHorizontal: 16,
    paddingVertical: 10,
  },
  title: { flex: 1 },
  category: { maxWidth: "36%" },
  emptyMessage: { padding: 24 },
});
