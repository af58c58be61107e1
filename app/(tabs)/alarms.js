import { AlarmList } from "@/components/alarms/AlarmList";
import { NotificationsBlockedCard } from "@/components/alarms/NotificationsBlockedCard";
import { Fab } from "@/components/ui/Fab";
import { LoadError } from "@/components/ui/LoadError";
import { Screen } from "@/components/ui/Screen";
import { TabHeader } from "@/components/ui/TabHeader";
import { getSoonestRingMs } from "@/domain/alarms";
import { openAlarmEditor } from "@/hooks/useAlarmActions";
import { useAlarmText } from "@/hooks/useAlarmText";
import { useAppStore } from "@/hooks/useApp";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";

export default function AlarmsScreen() {
  const { t, formatDate } = useLocale();
  const { formatTimeUntil } = useAlarmText();
  const nowMs = useCurrentTime();
  const { alarms, loadError, reloadState } = useAppStore("alarms", (state) => state);
  const snoozeTimes = useAppStore("notifications", (state) => state.snoozeTimes);
  const status = useAppStore("notifications", (state) => state.permission.status);

  function getSubtitle() {
    if (alarms.length === 0) return formatDate(nowMs, "full");
    if (status !== "granted") return t("alarms.cannotRing");

    const ringMs = getSoonestRingMs(alarms, snoozeTimes, nowMs);
    return ringMs === null ? t("alarms.allOff") : t("alarms.nextRingsIn", { duration: formatTimeUntil(ringMs, nowMs) });
  }

  function renderContent() {
    if (status === "denied") return <NotificationsBlockedCard alarmCount={alarms.length} />;
    if (loadError) return <LoadError onRetry={reloadState} />;
    return <AlarmList alarms={alarms} snoozeTimes={snoozeTimes} nowMs={nowMs} />;
  }

  return (
    <Screen isTab fab={status !== "denied" && <Fab label={t("alarms.add")} onPress={() => openAlarmEditor("new")} />}>
      <TabHeader icon="alarm" title={t("common.tabs.alarms")} subtitle={getSubtitle()} />
      {renderContent()}
    </Screen>
  );
}
