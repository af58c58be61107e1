import { useLocalSearchParams } from "expo-router";
import { SessionList } from "@/components/sessions/SessionList";
import { openNewSession } from "@/components/sessions/sessionLinks";
import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { Fab } from "@/components/ui/Fab";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useLocale } from "@/hooks/useLocale";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { listSessions } from "@/services/sessions.service";

const TOPICS = ["sessions", "tasks"];

/** The taskId search parameter limits the history to one task. */
export default function SessionHistoryScreen() {
  const { t } = useLocale();
  const { taskId } = useLocalSearchParams();
  const query = usePagedQuery(listSessions, { taskId }, TOPICS);
  const addAction = { label: t("stats.sessions.add"), onPress: () => openNewSession(taskId) };

  return (
    <Screen fab={query.data?.length > 0 && <Fab {...addAction} />}>
      <StackHeader title={t(taskId ? "stats.history.taskTitle" : "stats.history.title")} />
      <QueryView query={query}>
        {(sessions) =>
          sessions.length > 0 ? (
            <SessionList sessions={sessions} onEndReached={query.loadNextPage} />
          ) : (
            <EmptyView icon="time" title={t("stats.history.emptyTitle")} message={t("stats.history.emptyMessage")}>
              <Button icon="add" {...addAction} />
            </EmptyView>
          )
        }
      </QueryView>
    </Screen>
  );
}
