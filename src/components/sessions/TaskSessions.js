import { View } from "react-native";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { getTaskSessionOverview } from "@/services/sessions.service";
import { SESSION_ICONS } from "./sessionIcons";
import { openNewSession, openSession, openSessionHistory } from "./sessionLinks";

const TOPICS = ["sessions"];
const VISIBLE_SESSION_COUNT = 5;

/** The task editor's section that lists the latest sessions of a saved task. */
export function TaskSessions({ taskId }) {
  const { t, formatDateTime, formatStudyTime } = useLocale();
  const nowMs = useCurrentTime();
  const query = useServiceQuery(getTaskSessionOverview, { taskId, limit: VISIBLE_SESSION_COUNT }, TOPICS);
  const { sessions = [], sessionCount = 0, totalSec } = query.data ?? {};

  return (
    <View>
      <SectionHeader title={t("stats.sessions.title")} detail={sessionCount > 0 && formatStudyTime(totalSec)} />
      <RowGroup>
        {query.error && (
          <ListRow
            icon="refresh"
            label={t("common.loadError.title")}
            value={t("common.retry")}
            onPress={query.reload}
          />
        )}
        {sessions.map((session) => (
          <ListRow
            key={session.id}
            icon={SESSION_ICONS[session.kind]}
            label={formatDateTime(session.startedAt, nowMs)}
            detail={!session.completed && t("stats.sessions.endedEarly")}
            value={formatStudyTime(session.durationSec)}
            onPress={() => openSession(session.id)}
          />
        ))}
        {sessionCount > sessions.length && (
          <ListRow
            icon="time-outline"
            label={t("stats.sessions.showAll", { total: sessionCount })}
            onPress={() => openSessionHistory(taskId)}
          />
        )}
        <ListRow icon="add" tone="accent" label={t("stats.sessions.add")} onPress={() => openNewSession(taskId)} />
      </RowGroup>
    </View>
  );
}
