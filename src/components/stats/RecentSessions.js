import { StyleSheet, View } from "react-native";
import { openSessionHistory } from "@/components/sessions/sessionLinks";
import { SessionRow } from "@/components/sessions/SessionRow";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { parseLocalDate } from "@/domain/dateRanges";
import { useLocale } from "@/hooks/useLocale";
import { CARD_GAP } from "@/theme/metrics";

export function RecentSessions({ sessions, today }) {
  const { t, formatDateTime } = useLocale();

  return (
    <View style={styles.section}>
      <SectionHeader title={t("stats.sessions.recent")} />
      <RowGroup>
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            {...session}
            startLabel={formatDateTime(session.startedAt, parseLocalDate(today))}
          />
        ))}
        <ListRow icon="time-outline" label={t("stats.sessions.all")} onPress={() => openSessionHistory()} />
      </RowGroup>
    </View>
  );
}

// SectionHeader brings its own top spacing.
const styles = StyleSheet.create({ section: { marginTop: -CARD_GAP } });
