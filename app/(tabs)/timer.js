import { EmptyView } from "@/components/ui/EmptyView";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";

export default function TimerScreen() {
  const { t, formatDate } = useLocale();
  const nowMs = useCurrentTime();

  return (
    <Screen isTab>
      <TabHeader icon="timer" title={t("common.tabs.timer")} subtitle={formatDate(nowMs, "full")} />
      <EmptyView icon="timer" title={t("timer.empty.title")} message={t("timer.empty.message")} />
    </Screen>
  );
}
