import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { AlarmEditor } from "@/components/alarms/AlarmEditor";
import { NotFoundView } from "@/components/ui/NotFoundView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { DEFAULT_ALARM } from "@/domain/alarms";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";

export default function AlarmScreen() {
  const { t } = useLocale();
  const { id } = useLocalSearchParams();
  const storedAlarm = useAppStore("alarms", (state) => state.alarms.find((alarm) => alarm.id === id));
  // Read once, so that a deleted alarm stays on screen while the editor closes.
  const [initialAlarm] = useState(id === "new" ? DEFAULT_ALARM : storedAlarm);

  if (initialAlarm) return <AlarmEditor initialAlarm={initialAlarm} />;

  return (
    <Screen>
      <StackHeader title={t("alarms.editTitle")} />
      <NotFoundView icon="alarm" textKey="alarms.missing" tabName="alarms" />
    </Screen>
  );
}
