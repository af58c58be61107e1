import { EmptyView } from "@/components/ui/EmptyView";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";

export default function StatsScreen() {
  const { t, formatDate } = useLocale();
  const nowMs = useCurrentTime();

  return (
    <Screen isTab>
      <TabHeader icon="stats-chart" title={t("common.tabs.stats")} subtitle={formatDate(nowMs, "full")} />
      <EmptyView icon="stats-chart" title={t("stats.empty.title")} message={t("stats.empty.message")} />
    </Screen>
  );
}
