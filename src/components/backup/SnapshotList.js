import { useState } from "react";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { useLocale } from "@/hooks/useLocale";
import { formatFileSize } from "./backupText";

const ICON_BY_KIND = { daily: "time-outline", import: "download-outline" };

export function SnapshotList({ snapshots, onSelect }) {
  const locale = useLocale();
  const { t, formatDateTime } = locale;
  const [nowMs] = useState(Date.now);

  return (
    <RowGroup>
      {snapshots.map((snapshot) => (
        <ListRow
          key={snapshot.name}
          icon={ICON_BY_KIND[snapshot.kind]}
          label={formatDateTime(snapshot.createdAtMs, nowMs)}
          detail={`${t(`backup.snapshots.kinds.${snapshot.kind}`)} · ${formatFileSize(snapshot.sizeBytes, locale)}`}
          onPress={() => onSelect(snapshot)}
        />
      ))}
    </RowGroup>
  );
}
