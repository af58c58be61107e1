import { router } from "expo-router";
import { useState } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { ImportSheet } from "@/components/backup/ImportSheet";
import { RowGroup } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useAction } from "@/hooks/useAction";
import { usePlatform } from "@/hooks/useApp";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useImportFlow } from "@/hooks/useImportFlow";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { useTheme } from "@/hooks/useTheme";
import { exportBackup, getLastExportedAt } from "@/services/export.service";
import { EraseSheet } from "./EraseSheet";

const TOPICS = ["backups"];

export function DataCard() {
  const { t } = useLocale();
  const importFlow = useImportFlow(usePlatform());
  const [isEraseOpen, setIsEraseOpen] = useState(false);

  return (
    <>
      <RowGroup>
        <ExportRow />
        <ListRow icon="download-outline" label={t("backup.import")} onPress={importFlow.pickFile} />
        <ListRow
          icon="time-outline"
          label={t("backup.snapshots.title")}
          onPress={() => router.navigate("/snapshots")}
        />
        <ListRow
          icon="trash-outline"
          tone="error"
          label={t("settings.erase.title")}
          onPress={() => setIsEraseOpen(true)}
        />
      </RowGroup>
      <Text variant="detail" color="textSecondary" style={styles.footnote}>
        {t("settings.dataFootnote")}
      </Text>
      {importFlow.isActive && <ImportSheet title={t("backup.import")} flow={importFlow} />}
      {isEraseOpen && <EraseSheet onClose={() => setIsEraseOpen(false)} />}
    </>
  );
}

function ExportRow() {
  const { t, formatDay } = useLocale();
  const { colors } = useTheme();
  const nowMs = useCurrentTime();
  const { data: lastExportedAt } = useServiceQuery(getLastExportedAt, {}, TOPICS);
  const exportAction = useAction(exportBackup, { isExclusive: true });

  function formatDetail() {
    if (lastExportedAt === undefined) return t("common.loading");
    if (lastExportedAt === null) return t("backup.neverExported");
    return t("backup.lastExport", { day: formatDay(lastExportedAt, nowMs, "dayMonth") });
  }

  return (
    <>
      <ListRow
        icon="share-outline"
        label={t("backup.export")}
        detail={formatDetail()}
        aria-busy={exportAction.isPending}
        onPress={() => exportAction.run()}
      >
        {exportAction.isPending && <ActivityIndicator color={colors.primary} />}
      </ListRow>
      <InlineError message={exportAction.errorMessage && t("backup.exportFailed")} style={styles.error} />
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 4, paddingTop: 8 },
  error: { paddingHorizontal: 16, paddingTop: 0, paddingBottom: 12 },
});
