import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useAppStore, useServiceContext } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";
import { syncNotifications } from "@/services/notifications.service";
import { RADIUS, TOUCH_TARGET } from "@/theme/metrics";

/** Says why a phase end may not alert outside the app, and offers the remedy. Renders nothing when it will alert. */
export function PhaseAlertNotice({ isPhaseStarted }) {
  const { t } = useLocale();
  const { container, onContainer } = useTheme().tones.amber;
  const problem = useAlertProblem(isPhaseStarted);
  if (!problem) return null;

  const textProps = { variant: "detail", color: onContainer, maxFontSizeMultiplier: 1.4 };
  return (
    <Touchable style={[styles.notice, { backgroundColor: container }]} onPress={problem.onPress}>
      <Icon name="notifications-off" size={18} color={onContainer} />
      <Text {...textProps} style={styles.message}>
        {t(problem.messageKey)}{" "}
        <Text {...textProps} weight="bold">
          {t(problem.actionKey)}
        </Text>
      </Text>
      <Icon name="chevron-forward" size={16} color={onContainer} />
    </Touchable>
  );
}

function useAlertProblem(isPhaseStarted) {
  const context = useServiceContext();
  const { scheduler } = context.platform;
  const { permission, syncError, requestPermission } = useAppStore("notifications", (state) => state);

  if (permission.status === "denied") {
    const onPress = () => scheduler.openSettings("notifications");
    return { messageKey: "timer.alerts.off", actionKey: "timer.alerts.allow", onPress };
  }
  if (!isPhaseStarted) return null;
  if (permission.status === "undetermined") {
    return { messageKey: "timer.alerts.off", actionKey: "timer.alerts.allow", onPress: requestPermission };
  }
  if (syncError) {
    return { messageKey: "timer.alerts.failed", actionKey: "common.retry", onPress: () => syncNotifications(context) };
  }
  if (!permission.canScheduleExactAlarms) {
    const onPress = () => scheduler.openSettings("exactAlarms");
    return { messageKey: "timer.alerts.inexact", actionKey: "common.openSettings", onPress };
  }
  return null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: TOUCH_TARGET,
    marginTop: 10,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  message: { flex: 1 },
});
