import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { RowGroup } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/useLocale";
import { formatFileSize } from "./backupText";

const COUNTED_COLLECTIONS = ["tasks", "sessions", "notes", "todos", "alarms", "categories"];

/** The date and row counts of a backup. file is a picked file or a snapshot. */
export function BackupSummary({ file, backup }) {
  const locale = useLocale();
  const { t, formatDateTime, formatNumber } = locale;
  const [nowMs] = useState(Date.now);
  const source = file.kind ? t(`backup.snapshots.kinds.${file.kind}`) : file.name;

  return (
    <RowGroup>
      <View accessible style={styles.header}>
        <IconTile icon={file.kind ? "time" : "document-text"} />
        <View style={styles.titles}>
          <Text variant="rowTitle">{formatDateTime(backup.exportedAt, nowMs)}</Text>
          <Text variant="detail" color="textSecondary" numberOfLines={2}>
            {source} · {formatFileSize(file.sizeBytes, locale)}
          </Text>
        </View>
      </View>
      <View style={styles.counts}>
        {COUNTED_COLLECTIONS.map((collection) => {
          const count = backup.collections[collection].length;
          const label = t(`backup.counts.${collection}`, { count });
          return (
            <View key={collection} accessible aria-label={`${count} ${label}`} style={styles.count}>
              <Text variant="heading" weight="bold" isTabular maxFontSizeMultiplier={1.2}>
                {formatNumber(count)}
              </Text>
              <Text variant="detail" color="textSecondary" isCentered maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </View>
          );
        })}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  titles: { flex: 1 },
  counts: { flexDirection: "row", flexWrap: "wrap", rowGap: 12, paddingVertical: 14 },
  count: { width: "33.3%", alignItems: "center" },
});
