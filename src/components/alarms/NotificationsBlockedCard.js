import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { EmptyView } from "@/components/ui/EmptyView";
import { usePlatform } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { SCREEN_MARGIN } from "@/theme/metrics";

/** Replaces the list, whose switches would promise rings that cannot happen. */
export function NotificationsBlockedCard({ alarmCount }) {
  const { t } = useLocale();
  const { scheduler } = usePlatform();
  const message = alarmCount === 0 ? t("alarms.blocked.message") : t("alarms.blocked.saved", { count: alarmCount });

  return (
    <Card style={styles.card}>
      <EmptyView icon="notifications-off" tone="amber" title={t("alarms.blocked.title")} message={message}>
        <Button label={t("common.openSettings")} onPress={() => scheduler.openSettings("notifications")} />
      </EmptyView>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flex: 1, margin: SCREEN_MARGIN, marginTop: 0, padding: 0 } });
