import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { useAppStore, useServiceContext } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { syncNotifications } from "@/services/notifications.service";
import { CARD_GAP } from "@/theme/metrics";

/** Reports each reason why an alarm may not ring as set, with the action that resolves it. */
export function AlarmNotices({ hasAlarms }) {
  const { t } = useLocale();
  const context = useServiceContext();
  const { permission, syncError, requestPermission } = useAppStore("notifications", (state) => state);

  if (permission.status === "undetermined") {
    return (
      hasAlarms && (
        <Notice
          icon="notifications-off"
          tone="amber"
          title={t("notifications.promptReasons.alarm")}
          style={styles.notice}
        >
          <Button size="small" tone="amber" label={t("alarms.allowNotifications")} onPress={requestPermission} />
        </Notice>
      )
    );
  }

  const missingPages = [
    !permission.canScheduleExactAlarms && "exactAlarms",
    !permission.canUseFullScreenIntent && "fullScreen",
  ].filter(Boolean);

  return (
    <>
      {syncError && (
        <Notice
          icon="warning"
          tone="error"
          title={t("alarms.syncFailed.title")}
          message={t("alarms.syncFailed.message")}
          style={styles.notice}
        >
          <Button
            size="small"
            tone="error"
            label={t("common.retry")}
            onPress={() => syncNotifications(context, { shouldRescheduleAll: true })}
          />
        </Notice>
      )}
      {missingPages.length > 0 && (
        <Notice icon="time" tone="amber" title={t("alarms.limited.title")} style={styles.notice}>
          {missingPages.map((page) => (
            <Button
              key={page}
              size="small"
              tone="amber"
              label={t(`alarms.limited.${page}`)}
              style={styles.action}
              onPress={() => context.platform.scheduler.openSettings(page)}
            />
          ))}
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: CARD_GAP }, action: { flexShrink: 1 } });
