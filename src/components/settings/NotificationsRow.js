import { ListRow } from "@/components/ui/ListRow";
import { Tag } from "@/components/ui/Tag";
import { useAppStore, usePlatform } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";

const TONE_BY_STATUS = { granted: "green", limited: "amber", denied: "error", undetermined: "slate" };

export function NotificationsRow() {
  const { t } = useLocale();
  const { scheduler } = usePlatform();
  const permission = useAppStore("notifications", (state) => state.permission);
  const requestPermission = useAppStore("notifications", (state) => state.requestPermission);
  const { status, settingsPage } = describePermission(permission);

  function handlePress() {
    // iOS lists an app's notification settings only after the app has asked once.
    if (status === "undetermined") requestPermission();
    else scheduler.openSettings(settingsPage);
  }

  return (
    <ListRow icon="notifications-outline" label={t("settings.notifications")} onPress={handlePress}>
      <Tag label={t(`settings.notificationStatuses.${status}`)} tone={TONE_BY_STATUS[status]} />
    </ListRow>
  );
}

/** Returns the status to show, and the page of the system settings that can change it. */
function describePermission({ status, canScheduleExactAlarms, canUseFullScreenIntent }) {
  if (status === "granted" && !canScheduleExactAlarms) return { status: "limited", settingsPage: "exactAlarms" };
  if (status === "granted" && !canUseFullScreenIntent) return { status: "limited", settingsPage: "fullScreen" };
  return { status, settingsPage: "notifications" };
}
