import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TaskPickerSheet } from "@/components/tasks/TaskPickerSheet";
import { RowGroup } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Stepper } from "@/components/ui/Stepper";
import { Switch } from "@/components/ui/Switch";
import { Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import { resolveSound } from "@/domain/alarms";
import { MAX_LENGTH, RANGE } from "@/domain/limits";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { getTaskSummary } from "@/services/tasks.service";
import { SoundSheet } from "./SoundSheet";

const TASK_TOPICS = ["tasks"];

/** Edits an alarm's label, sound, vibration, snooze and task. onChange receives the changed fields. */
export function AlarmOptions({ alarm, onChange }) {
  const { t, formatMinutes } = useLocale();
  const [openSheet, setOpenSheet] = useState(null);
  const { data: task } = useServiceQuery(getTaskSummary, { taskId: alarm.taskId }, TASK_TOPICS);
  const selectedSound = resolveSound(alarm.sound);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <RowGroup>
        <View style={styles.labelRow}>
          <Icon name="text-outline" />
          <Text aria-hidden>{t("alarms.label")}</Text>
          <TextInput
            label={t("alarms.label")}
            placeholder={t("alarms.defaultLabel")}
            value={alarm.label}
            maxLength={MAX_LENGTH.alarmLabel}
            enterKeyHint="done"
            style={styles.labelInput}
            onChangeText={(label) => onChange({ label })}
          />
        </View>
        <ListRow
          icon="musical-notes-outline"
          label={t("alarms.sound")}
          value={t(`alarms.sounds.${selectedSound}`)}
          onPress={() => setOpenSheet("sound")}
        />
        <ListRow icon="phone-portrait-outline" label={t("alarms.vibrate")}>
          <Switch label={t("alarms.vibrate")} isOn={alarm.vibrate} onChange={(vibrate) => onChange({ vibrate })} />
        </ListRow>
        <ListRow icon="moon-outline" label={t("alarms.snooze")}>
          <Stepper
            label={t("alarms.snooze")}
            value={alarm.snoozeMin}
            range={RANGE.snoozeMin}
            formatValue={formatMinutes}
            onChange={(snoozeMin) => onChange({ snoozeMin })}
          />
        </ListRow>
        <ListRow
          icon="link-outline"
          label={t("common.taskPicker.title")}
          value={task === null ? t("alarms.noTask") : task?.title}
          onPress={() => setOpenSheet("task")}
        />
      </RowGroup>
      {openSheet === "sound" && (
        <SoundSheet sound={selectedSound} onSelect={(sound) => onChange({ sound })} onClose={closeSheet} />
      )}
      {openSheet === "task" && (
        <TaskPickerSheet taskId={alarm.taskId} onSelect={(taskId) => onChange({ taskId })} onClose={closeSheet} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: "row", alignItems: "center", gap: 12, paddingHorizontal: 16 },
  labelInput: { flex: 1, minHeight: 50, textAlign: "right" },
});
