import { useEffect } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { InlineError } from "@/components/ui/InlineError";
import { Text } from "@/components/ui/Text";
import { useAlarmPlayback } from "@/hooks/useAlarmPlayback";
import { useAppStore } from "@/hooks/useApp";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useKeepAwake } from "@/hooks/useKeepAwake";
import { useLocale } from "@/hooks/useLocale";
import { useStyles } from "@/hooks/useTheme";
import { CARD_GAP, RADIUS } from "@/theme/metrics";
import { ClockText } from "./ClockText";
import { LinkedTask } from "./LinkedTask";
import { RingHalo } from "./RingHalo";

const MIN_TALL_SCREEN_HEIGHT = 700;

/** Plays and shows an entry of the ring store until it is answered or times out. */
export function RingView({ ring: { alarm, endsAtMs, hasSnoozeFailed } }) {
  const { t, formatDate, formatMinutes, formatTime } = useLocale();
  const styles = useStyles(createStyles);
  const nowMs = useCurrentTime();
  const isTall = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const { snoozeRing, dismissRing, stopRing } = useAppStore("ring", (state) => state);

  useAlarmPlayback(alarm.sound, alarm.vibrate);
  useKeepAwake(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => stopRing(alarm.id), endsAtMs - Date.now());
    return () => clearTimeout(timeoutId);
  }, [alarm.id, endsAtMs, stopRing]);

  return (
    <>
      <ScrollView contentContainerStyle={styles.content}>
        <RingHalo size={isTall ? 148 : 96} />
        <View accessible aria-label={formatTime(nowMs)} style={isTall ? styles.tallClock : styles.clock}>
          <ClockText instant={nowMs} variant="clock" digitsStyle={isTall && styles.tallDigits} />
        </View>
        <Text color="textSecondary" isCentered>
          {formatDate(nowMs, "full")}
        </Text>
        <Text role="heading" variant={isTall ? "figure" : "title"} isCentered style={styles.label}>
          {alarm.label || t("alarms.defaultLabel")}
        </Text>
        <LinkedTask title={alarm.taskTitle} weight="medium" color="text" numberOfLines={2} style={styles.task} />
      </ScrollView>
      <View style={styles.actions}>
        <InlineError message={hasSnoozeFailed && t("ring.snoozeFailed")} />
        <Button
          variant="tinted"
          size="large"
          icon="moon"
          label={t("ring.snoozeFor", { duration: formatMinutes(alarm.snoozeMin) })}
          onPress={() => snoozeRing(alarm)}
        />
        <Button size="large" label={t("ring.dismiss")} onPress={() => dismissRing(alarm)} />
      </View>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    content: {
      flexGrow: 1,
      alignItems: "center",
      justifyContent: "center",
      paddingHorizontal: 24,
      paddingVertical: 16,
    },
    clock: { marginTop: 12 },
    tallClock: { marginTop: 36, marginBottom: 8 },
    tallDigits: { fontSize: 92, lineHeight: 104, letterSpacing: -3 },
    label: { marginTop: 24 },
    task: {
      maxWidth: "100%",
      marginTop: 12,
      paddingHorizontal: 12,
      paddingVertical: 7,
      borderRadius: RADIUS.chip,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    actions: { gap: CARD_GAP, padding: 24, paddingTop: 8 },
  });
