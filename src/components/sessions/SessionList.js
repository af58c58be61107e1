import { FlashList } from "@shopify/flash-list";
import { memo, useMemo } from "react";
import { StyleSheet } from "react-native";
import { RowGroupItem } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { SwipeRow } from "@/components/ui/SwipeRow";
import { parseLocalDate } from "@/domain/dateRanges";
import { buildHistoryItems } from "@/domain/sessions";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useDeleteSession } from "@/hooks/useDeleteSession";
import { useLocale } from "@/hooks/useLocale";
import { FAB_CLEARANCE, SCREEN_MARGIN } from "@/theme/metrics";
import { SessionRow } from "./SessionRow";

/** Lists the rows of listSessions under a header for each day. */
export function SessionList({ sessions, onEndReached }) {
  const { formatDay, formatStudyTime } = useLocale();
  const nowMs = useCurrentTime();
  const deletion = useDeleteSession();
  const items = useMemo(() => buildHistoryItems(sessions), [sessions]);

  function renderItem({ item }) {
    if (item.type === "session") {
      return <SessionItem {...item.session} isFirst={item.isFirst} isLast={item.isLast} onDelete={deletion.run} />;
    }
    const day = formatDay(parseLocalDate(item.localDate), nowMs);
    return <SectionHeader title={day} detail={formatStudyTime(item.dayTotalSec)} />;
  }

  return (
    <>
      <InlineError message={deletion.errorMessage} style={styles.error} />
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        onEndReached={onEndReached}
        onEndReachedThreshold={1}
      />
    </>
  );
}

const SessionItem = memo(function SessionItem({ isFirst, isLast, onDelete, ...session }) {
  const { t, formatTime } = useLocale();
  const handleDelete = () => onDelete(session.id);

  return (
    <RowGroupItem isFirst={isFirst} isLast={isLast}>
      <SwipeRow swipeLeftAction={{ icon: "trash", label: t("common.delete"), tone: "error", onTrigger: handleDelete }}>
        <SessionRow {...session} startLabel={formatTime(session.startedAt)} onDelete={handleDelete} />
      </SwipeRow>
    </RowGroupItem>
  );
});

const styles = StyleSheet.create({
  error: { marginHorizontal: SCREEN_MARGIN },
  list: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: FAB_CLEARANCE },
});
