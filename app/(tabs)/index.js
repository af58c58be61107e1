import { EmptyView } from "@/components/ui/EmptyView";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";

export default function TasksScreen() {
  const { t, formatDate } = useLocale();
  const nowMs = useCurrentTime();

  return (
    <Screen isTab>
      <TabHeader icon="checkbox" title={t("common.tabs.tasks")} subtitle={formatDate(nowMs, "full")} />
      <EmptyView icon="checkbox" title={t("tasks.empty.title")} message={t("tasks.empty.message")} />
    </Screen>
  );
}
