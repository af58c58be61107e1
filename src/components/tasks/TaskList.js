import { FlashList } from "@shopify/flash-list";
import { startOfDay } from "date-fns/startOfDay";
import { memo, useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { GoalCard } from "@/components/plan/GoalCard";
import { InlineError } from "@/components/ui/InlineError";
import { LoadError } from "@/components/ui/LoadError";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Skeleton } from "@/components/ui/Skeleton";
import { toSearchText } from "@/domain/search";
import { useLocale } from "@/hooks/useLocale";
import { useTaskActions } from "@/hooks/useTaskActions";
import { useTaskList } from "@/hooks/useTaskList";
import { CARD_GAP, FAB_CLEARANCE, SCREEN_MARGIN } from "@/theme/metrics";
import { TaskFilters } from "./TaskFilters";
import { TaskListEmptyView } from "./TaskListEmptyView";
import { TaskRow } from "./TaskRow";

/** Adding or removing a task moves every mounted row, so few are mounted beyond the screen. */
const DRAW_DISTANCE = 200;

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

/** query is the search field's text, or null while it is closed. */
export const TaskList = memo(function TaskListContent({ query, filters, nowMs, onChangeFilters }) {
  const { t } = useLocale();
  const searchText = toSearchText(query ?? "");
  const { items, isPaged, error, reload, loadNextPage } = useTaskList({ searchText, filters, nowMs });
  const { completeTask, reopenTask, deleteTask, errorMessage } = useTaskActions();
  const todayMs = startOfDay(nowMs).getTime();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToTop();
  }, [query, filters]);

  function renderItem({ item }) {
    const isOverdue = item.group === "overdue";
    if (item.type === "header") {
      return (
        <SectionHeader
          title={t(`tasks.groups.${item.group}`)}
          detail={isPaged ? null : String(item.taskCount)}
          color={isOverdue ? "error" : "text"}
        />
      );
    }

    return (
      <TaskRow
        task={item.task}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isOverdue={isOverdue}
        todayMs={todayMs}
        onToggle={item.task.status === "done" ? reopenTask : completeTask}
        onDelete={deleteTask}
      />
    );
  }

  function renderPlaceholder() {
    if (error) return <LoadError onRetry={reload} />;
    if (items === undefined) return <Skeleton />;
    return <TaskListEmptyView hasSearchText={searchText !== ""} filters={filters} onChangeFilters={onChangeFilters} />;
  }

  return (
    <>
      <InlineError message={errorMessage} style={styles.error} />
      <FlashList
        ref={listRef}
        data={error ? [] : (items ?? [])}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {query === null && <GoalCard />}
            <TaskFilters filters={filters} onChange={onChangeFilters} />
          </View>
        }
        ListEmptyComponent={<View style={styles.placeholder}>{renderPlaceholder()}</View>}
        onEndReached={loadNextPage}
      />
    </>
  );
});

const styles = StyleSheet.create({
  error: { marginHorizontal: SCREEN_MARGIN, marginBottom: 6 },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: FAB_CLEARANCE },
  header: { gap: CARD_GAP },
  // Each placeholder brings its own margins.
  placeholder: { marginHorizontal: -SCREEN_MARGIN, paddingTop: 12 },
});
