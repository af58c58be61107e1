import { StyleSheet } from "react-native";
import { ImportSheet } from "@/components/backup/ImportSheet";
import { SnapshotList } from "@/components/backup/SnapshotList";
import { EmptyView } from "@/components/ui/EmptyView";
import { Notice } from "@/components/ui/Notice";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StackHeader } from "@/components/ui/StackHeader";
import { SNAPSHOT_LIMITS } from "@/domain/snapshots";
import { usePlatform } from "@/hooks/useApp";
import { useImportFlow } from "@/hooks/useImportFlow";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { listSnapshots } from "@/services/snapshots.service";
import { CARD_GAP } from "@/theme/metrics";

const TOPICS = ["backups"];

export default function SnapshotsScreen() {
  const { t } = useLocale();
  const query = useServiceQuery(listSnapshots, {}, TOPICS);
  const importFlow = useImportFlow(usePlatform());

  return (
    <Screen>
      <StackHeader title={t("backup.snapshots.title")} />
      <QueryView query={query}>
        {(snapshots) =>
          snapshots.length === 0 ? (
            <EmptyView
              icon="time"
              title={t("backup.snapshots.emptyTitle")}
              message={t("backup.snapshots.emptyMessage")}
            />
          ) : (
            <ScrollBody contentContainerStyle={styles.content}>
              <Notice
                icon="time"
                tone="accent"
                title={t("backup.snapshots.noticeTitle")}
                message={t("backup.snapshots.noticeMessage", SNAPSHOT_LIMITS)}
              />
              <SnapshotList snapshots={snapshots} onSelect={importFlow.openFile} />
            </ScrollBody>
          )
        }
      </QueryView>
      {importFlow.isActive && <ImportSheet title={t("backup.snapshots.restore")} flow={importFlow} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: CARD_GAP } });
