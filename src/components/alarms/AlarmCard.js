import { StyleSheet, View } from "react-native";
import { RowGroup } from "@/components/ui/Card";
import { SwipeRow } from "@/components/ui/SwipeRow";
import { Switch } from "@/components/ui/Switch";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getNextRingMs, isPaused, toClockDate } from "@/domain/alarms";
import { openAlarmEditor } from "@/hooks/useAlarmActions";
import { useAlarmText } from "@/hooks/useAlarmText";
import { useAppStore } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { CARD_GAP } from "@/theme/metrics";
import { AlarmStatusRow } from "./AlarmStatusRow";
import { ClockText } from "./ClockText";
import { LinkedTask } from "./LinkedTask";

/** snoozedUntilMs is undefined unless the alarm is snoozed. The editor offers both swipe actions as buttons. */
export function AlarmCard({ alarm, snoozedUntilMs, nowMs, onSwitch, onSkip, onDelete }) {
  const { t, formatDay, formatTime } = useLocale();
  const { formatPause, formatRepeatDays } = useAlarmText();
  const dismissRing = useAppStore("ring", (state) => state.dismissRing);

  const isSnoozed = snoozedUntilMs !== undefined;
  // A one-off alarm is disabled once it has rung, but it counts as on until its snooze is over.
  const isOn = alarm.enabled || isSnoozed;
  const isRepeating = alarm.repeatDays !== 0;
  const color = isOn ? "text" : "textSecondary";
  const clockDate = toClockDate(alarm.time);
  const label = alarm.label || t("alarms.defaultLabel");
  const name = `${label}, ${formatTime(clockDate)}`;
  const days =
    alarm.enabled && !isRepeating ? formatDay(getNextRingMs(alarm, nowMs), nowMs) : formatRepeatDays(alarm.repeatDays);
  const skipAction = { icon: "play-skip-forward", label: t("alarms.skipNext"), tone: "accent", onTrigger: onSkip };

  return (
    <RowGroup style={styles.card}>
      <SwipeRow
        swipeRightAction={alarm.enabled && isRepeating ? skipAction : undefined}
        swipeLeftAction={{ icon: "trash", label: t("common.delete"), tone: "error", onTrigger: onDelete }}
      >
        <Touchable
          aria-label={[name, days, alarm.taskTitle].filter(Boolean).join(", ")}
          style={styles.summary}
          onPress={() => openAlarmEditor(alarm.id)}
        >
          <ClockText instant={clockDate} variant="alarmTime" weight={isOn ? "semibold" : "regular"} color={color} />
          <View style={styles.labels}>
            <Text weight="semibold" color={color} numberOfLines={2} style={styles.shrinkable}>
              {label}
            </Text>
            <Text variant="detail" color="textSecondary" style={styles.shrinkable}>
              {days}
            </Text>
          </View>
          <LinkedTask title={alarm.taskTitle} variant="detail" color="textSecondary" style={styles.task} />
        </Touchable>
        <View style={styles.switch}>
          <Switch label={name} isOn={isOn} onChange={onSwitch} />
        </View>
      </SwipeRow>
      {isSnoozed && (
        <AlarmStatusRow
          icon="moon"
          message={t("alarms.snoozedUntil", { time: formatTime(snoozedUntilMs) })}
          actionLabel={t("ring.dismiss")}
          onPress={() => dismissRing(alarm)}
        />
      )}
      {alarm.enabled && isPaused(alarm, nowMs) && (
        <AlarmStatusRow
          icon="pause"
          message={formatPause(alarm, nowMs)}
          actionLabel={t("alarms.resume")}
          onPress={() => onSwitch(true)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP },
  summary: { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 14 },
  labels: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 10 },
  shrinkable: { flexShrink: 1 },
  task: { marginTop: 5 },
  switch: { position: "absolute", top: 12, right: 16 },
});
