import { useCallback, useMemo, useState } from "react";
import { shallow } from "zustand/vanilla/shallow";
import { DEFAULT_TASK_FILTERS } from "@/domain/taskList";
import { useAppStore } from "./useApp";

/** Holds the filters of the task list. A filter on a category ends when that category is deleted. */
export function useTaskFilters() {
  const [selection, setSelection] = useState(DEFAULT_TASK_FILTERS);
  const categoryId = useAppStore(
    "categories",
    (state) => state.categories.find(({ id }) => id === selection.categoryId)?.id ?? null,
  );

  const filters = useMemo(() => ({ ...selection, categoryId }), [selection, categoryId]);
  const updateFilters = useCallback((changes) => {
    setSelection((previousSelection) => {
      const nextSelection = { ...previousSelection, ...changes };
      return shallow(previousSelection, nextSelection) ? previousSelection : nextSelection;
    });
  }, []);

  return { filters, updateFilters };
}
