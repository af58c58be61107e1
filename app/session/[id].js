import { useLocalSearchParams } from "expo-router";
import { SessionEditor } from "@/components/sessions/SessionEditor";
import { NotFoundView } from "@/components/ui/NotFoundView";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { getNewSessionDetail, getSessionDetail } from "@/services/sessions.service";

/** The editor closes after its own writes. Reloading would show the missing state while a deleted session slides out. */
const NO_TOPICS = [];

/** id is a session id or "new". For a new session, the taskId search parameter preselects the task. */
export default function SessionScreen() {
  const { t } = useLocale();
  const { id, taskId } = useLocalSearchParams();
  const isNew = id === "new";
  const query = useServiceQuery(isNew ? getNewSessionDetail : getSessionDetail, { sessionId: id, taskId }, NO_TOPICS);

  if (query.data) return <SessionEditor key={isNew ? id : query.data.session.id} {...query.data} isNew={isNew} />;

  return (
    <Screen>
      <StackHeader title={t(isNew ? "stats.editor.newTitle" : "stats.editor.title")} />
      <QueryView query={query}>{() => <NotFoundView icon="time" textKey="stats.missing" tabName="stats" />}</QueryView>
    </Screen>
  );
}
