import { EmptyView } from "@/components/ui/EmptyView";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";

export default function AlarmsScreen() {
  const { t, formatDate } = useLocale();
  const nowMs = useCurrentTime();

  return (
    <Screen isTab>
      <TabHeader icon="alarm" title={t("common.tabs.alarms")} subtitle={formatDate(nowMs, "full")} />
      <EmptyView icon="alarm" title={t("alarms.empty.title")} message={t("alarms.empty.message")} />
    </Screen>
  );
}
