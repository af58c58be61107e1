import { useState } from "react";
import { StyleSheet } from "react-native";
import { DateTimePrompt } from "@/components/ui/DateTimePrompt";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { getNextRingMs, toClockDate } from "@/domain/alarms";
import { toLocalTime } from "@/domain/triggers";
import { useAlarmText } from "@/hooks/useAlarmText";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";
import { useStyles } from "@/hooks/useTheme";
import { RADIUS } from "@/theme/metrics";
import { ClockText } from "./ClockText";

/** Shows an alarm's time and opens the time picker. onChange receives HH:mm. */
export function AlarmTimeCard({ alarm, onChange }) {
  const { t, formatTime } = useLocale();
  const { formatRingsIn } = useAlarmText();
  const styles = useStyles(createStyles);
  const nowMs = useCurrentTime();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const clockDate = toClockDate(alarm.time);
  const ringsIn = formatRingsIn(getNextRingMs(alarm, nowMs), nowMs);

  return (
    <>
      <Touchable
        aria-label={`${t("alarms.time")}, ${formatTime(clockDate)}, ${ringsIn}`}
        style={styles.card}
        onPress={() => setIsPickerOpen(true)}
      >
        <Icon name="pencil" size={17} color="onContainer" style={styles.editIcon} />
        <ClockText instant={clockDate} variant="clock" color="onContainer" />
        <Text variant="detail" color="textSecondary" isCentered>
          {ringsIn}
        </Text>
      </Touchable>
      {isPickerOpen && (
        <DateTimePrompt
          title={t("alarms.time")}
          mode="time"
          value={clockDate}
          onSelect={(date) => onChange(toLocalTime(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      alignItems: "center",
      paddingTop: 20,
      paddingBottom: 24,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.container,
    },
    editIcon: { position: "absolute", top: 12, right: 12 },
  });
