import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { IconTile } from "@/components/ui/IconTile";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/useLocale";
import { CARD_GAP } from "@/theme/metrics";

/** Names the file, and says what in it was left out or assumed. */
export function FileSummary({ preview: { fileName, items, warnings }, onChooseFile }) {
  const { t, formatNumber } = useLocale();
  const hasWork = items.some(({ section }) => section === "changed" || section === "deadlines");
  const isUpToDate = !hasWork && items.some(({ section }) => section === "imported");

  return (
    <View style={styles.summary}>
      <Card style={styles.file}>
        <IconTile icon="calendar" />
        <View style={styles.labels}>
          <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="detail" color="textSecondary">
            {t("calendar.eventCount", { count: items.length, total: formatNumber(items.length) })}
          </Text>
        </View>
        <IconButton icon="folder-open-outline" label={t("calendar.chooseAnotherFile")} onPress={onChooseFile} />
      </Card>
      {warnings.length > 0 && (
        <Notice icon="warning" tone="amber" title={t("calendar.warningsTitle")} message={formatWarnings(t, warnings)} />
      )}
      {isUpToDate && <Notice icon="checkmark" tone="green" title={t("calendar.upToDate")} />}
      {!hasWork && !isUpToDate && (
        <Notice
          icon="search"
          tone="accent"
          title={t("calendar.noDeadlines.title")}
          message={t("calendar.noDeadlines.message")}
        />
      )}
    </View>
  );
}

export function formatWarnings(t, warnings) {
  return warnings.map(({ type, ...params }) => t(`calendar.warnings.${type}`, params)).join("\n");
}

const styles = StyleSheet.create({
  summary: { gap: CARD_GAP },
  file: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10, paddingRight: 6 },
  labels: { flex: 1 },
});
