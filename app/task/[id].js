import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { TaskEditor } from "@/components/tasks/TaskEditor";
import { NotFoundView } from "@/components/ui/NotFoundView";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { DEFAULT_TASK_FIELDS } from "@/domain/tasks";
import { usePlatform } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { getTaskDetail } from "@/services/tasks.service";

const TOPICS = ["tasks", "sessions"];

export default function TaskScreen() {
  const { id, categoryId = null } = useLocalSearchParams();

  return id === "new" ? <NewTask categoryId={categoryId} /> : <StoredTask key={id} taskId={id} />;
}

function NewTask({ categoryId }) {
  const { createId } = usePlatform();
  const [task] = useState(() => ({
    ...DEFAULT_TASK_FIELDS,
    id: createId(),
    categoryId,
    status: "open",
    loggedSec: 0,
    subtasks: [],
  }));

  return <TaskEditor task={task} isNew />;
}

function StoredTask({ taskId }) {
  const { t } = useLocale();
  const query = useServiceQuery(getTaskDetail, { taskId }, TOPICS);
  // The last loaded task keeps the editor mounted through a failed reload, and while it slides out after a delete.
  const [task, setTask] = useState(null);
  if (query.data && query.data !== task) setTask(query.data);

  if (task) return <TaskEditor task={task} />;

  return (
    <Screen>
      <StackHeader title={t("tasks.editor.title")} />
      <QueryView query={query}>
        {() => <NotFoundView icon="checkbox" textKey="tasks.missing" tabName="tasks" />}
      </QueryView>
    </Screen>
  );
}
