import { EmptyView } from "@/components/ui/EmptyView";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";

export default function NotesScreen() {
  const { t, formatDate } = useLocale();
  const nowMs = useCurrentTime();

  return (
    <Screen isTab>
      <TabHeader icon="document-text" title={t("common.tabs.notes")} subtitle={formatDate(nowMs, "full")} />
      <EmptyView icon="document-text" title={t("notes.empty.title")} message={t("notes.empty.message")} />
    </Screen>
  );
}
