import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { ImportCalendarButton } from "@/components/tasks/ImportCalendarButton";
import { TaskList } from "@/components/tasks/TaskList";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { Fab } from "@/components/ui/Fab";
import { IconButton } from "@/components/ui/IconButton";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { TabHeader } from "@/components/ui/TabHeader";
import { useAppStore } from "@/hooks/useApp";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";
import { useTaskFilters } from "@/hooks/useTaskFilters";
import { CARD_GAP, SCREEN_MARGIN } from "@/theme/metrics";

export default function TasksScreen() {
  const { t, formatDate } = useLocale();
  const nowMs = useCurrentTime();
  const isListVisible = useAppStore("tasks", (state) => state.hasTasks || state.loadError !== null);
  const { filters, updateFilters } = useTaskFilters();
  // null while the search field is closed.
  const [query, setQuery] = useState(null);

  function handleAdd() {
    // The new task starts in the filtered category, and the other filters would hide its row.
    updateFilters({ priority: null, isCompleted: false });
    setQuery(null);
    router.navigate({ pathname: "/task/[id]", params: { id: "new", categoryId: filters.categoryId ?? undefined } });
  }

  return (
    <Screen isTab fab={isListVisible && <Fab label={t("tasks.add")} onPress={handleAdd} />}>
      <TabHeader icon="checkbox" title={t("common.tabs.tasks")} subtitle={formatDate(nowMs, "full")}>
        {isListVisible && query === null && (
          <IconButton icon="search-outline" label={t("common.search")} onPress={() => setQuery("")} />
        )}
      </TabHeader>
      {isListVisible && query !== null && (
        <SearchField
          autoFocus
          label={t("common.taskPicker.search")}
          value={query}
          style={styles.search}
          onChangeText={setQuery}
          onClose={() => setQuery(null)}
        />
      )}
      {isListVisible ? (
        <TaskList query={query} filters={filters} nowMs={nowMs} onChangeFilters={updateFilters} />
      ) : (
        <EmptyView icon="checkbox" title={t("tasks.empty.title")} message={t("tasks.empty.message")}>
          <Button icon="add" label={t("tasks.add")} onPress={handleAdd} />
          <ImportCalendarButton />
        </EmptyView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: SCREEN_MARGIN, marginBottom: CARD_GAP } });
