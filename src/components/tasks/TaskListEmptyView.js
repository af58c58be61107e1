import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { useLocale } from "@/hooks/useLocale";
import { ImportCalendarButton } from "./ImportCalendarButton";

/** Explains why the list has no rows although tasks exist. */
export function TaskListEmptyView({ hasSearchText, filters, onChangeFilters }) {
  const { t } = useLocale();
  const hasFilter = filters.categoryId !== null || filters.priority !== null;

  if (hasFilter || hasSearchText) {
    return (
      <EmptyView
        icon={hasSearchText ? "search" : "funnel"}
        tone="slate"
        title={t("tasks.noResults.title")}
        message={t(hasFilter ? "tasks.noResults.filterMessage" : "tasks.noResults.searchMessage")}
      >
        {hasFilter && (
          <Button
            variant="tinted"
            label={t("tasks.filters.clear")}
            onPress={() => onChangeFilters({ categoryId: null, priority: null })}
          />
        )}
      </EmptyView>
    );
  }

  return filters.isCompleted ? (
    <EmptyView
      icon="checkmark-done"
      title={t("tasks.noneCompleted.title")}
      message={t("tasks.noneCompleted.message")}
    />
  ) : (
    <EmptyView icon="sunny" tone="green" title={t("tasks.allDone.title")} message={t("tasks.allDone.message")}>
      <ImportCalendarButton />
    </EmptyView>
  );
}
