import { Button } from "@/components/ui/Button";
import { EmptyView } from "@/components/ui/EmptyView";
import { Screen } from "@/components/ui/Screen";
import { openTab } from "@/hooks/navigation";
import { useLocale } from "@/hooks/useLocale";

/** Shown by the editor and ring routes when they have no alarm to show. */
export function NoAlarmScreen({ title, message }) {
  const { t } = useLocale();

  return (
    <Screen>
      <EmptyView icon="alarm" tone="slate" title={title} message={message}>
        <Button label={t("alarms.goToAlarms")} onPress={() => openTab("/alarms")} />
      </EmptyView>
    </Screen>
  );
}
