import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { getReminderTimeMs } from "@/domain/notificationRequests";
import { useAppStore, usePlatform } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";

/** Says why the reminder in fields will not be delivered. Renders nothing if it will, or if there is none. */
export function ReminderWarning({ fields, nowMs }) {
  const { t } = useLocale();
  const { scheduler } = usePlatform();
  const status = useAppStore("notifications", (state) => state.permission.status);
  const requestPermission = useAppStore("notifications", (state) => state.requestPermission);

  if (fields.dueAt === null || fields.reminderOffsetMin === null) return null;

  if (getReminderTimeMs(fields) <= nowMs) {
    return (
      <Notice
        icon="time"
        tone="amber"
        title={t("tasks.reminder.pastTitle")}
        message={t("tasks.reminder.pastMessage")}
      />
    );
  }
  if (status === "granted") return null;

  return (
    <Notice
      icon="notifications-off"
      tone="amber"
      title={t("tasks.reminder.blockedTitle")}
      message={t("tasks.reminder.blockedMessage")}
    >
      {status === "denied" ? (
        <Button
          size="small"
          tone="amber"
          label={t("common.openSettings")}
          onPress={() => scheduler.openSettings("notifications")}
        />
      ) : (
        <Button size="small" tone="amber" label={t("tasks.reminder.allow")} onPress={requestPermission} />
      )}
    </Notice>
  );
}
