import { useMemo } from "react";
import { filterTasks, groupTasksByDueDate, toListItems } from "@/domain/taskList";
import { searchTasks } from "@/services/tasks.service";
import { useAppStore } from "./useApp";
import { usePagedQuery } from "./usePagedQuery";

const TOPICS = ["tasks", "sessions"];

/** The tasks store has neither descriptions nor completed tasks, so these views are read from the database. */
function needsQuery({ searchText, isCompleted }) {
  return searchText !== "" || isCompleted;
}

async function searchTasksIfNeeded(context, params) {
  return needsQuery(params) ? searchTasks(context, params) : undefined;
}

/** Returns the items of the task list, which are undefined while they load. */
export function useTaskList({ searchText, filters, nowMs }) {
  const { openTasks, loadError, reloadState } = useAppStore("tasks", (state) => state);
  const params = { ...filters, searchText };
  const query = usePagedQuery(searchTasksIfNeeded, params, TOPICS);
  const isQueried = needsQuery(params);

  const items = useMemo(() => {
    const tasks = isQueried ? query.data : filterTasks(openTasks, filters);
    return tasks && toListItems(groupTasksByDueDate(tasks, nowMs));
  }, [isQueried, query.data, openTasks, filters, nowMs]);

  return isQueried
    ? { items, isPaged: true, error: query.error, reload: query.reload, loadNextPage: query.loadNextPage }
    : { items, isPaged: false, error: loadError, reload: reloadState };
}
