import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TaskPickerSheet } from "@/components/tasks/TaskPickerSheet";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { toWholeMinutes } from "@/domain/time";
import { formatElapsedTime } from "@/domain/timerClock";
import { useAction } from "@/hooks/useAction";
import { useAppStore, usePlatform } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { saveStopwatchSession } from "@/services/stopwatch.service";
import { StepperRow } from "./StepperRow";

export function SaveSessionSheet({ elapsedSec, lapCount, onClose }) {
  const { t } = useLocale();
  const { haptics } = usePlatform();
  const [durationSec, setDurationSec] = useState(elapsedSec);
  const [taskId, setTaskId] = useState(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const taskTitle = useAppStore("tasks", (state) => state.openTasks.find((task) => task.id === taskId)?.title);
  const setSavedSession = useAppStore("timer", (state) => state.setSavedSession);
  const { run: saveSession, isPending, errorMessage } = useAction(saveStopwatchSession, { isExclusive: true });
  const elapsedMin = toWholeMinutes(elapsedSec);
  const details = [
    durationSec < elapsedSec && t("timer.save.shortenedFrom", { time: formatElapsedTime(elapsedSec) }),
    lapCount > 0 && t("timer.save.lapCount", { count: lapCount }),
  ].filter(Boolean);

  async function handleSave() {
    const { isSuccess, value: session } = await saveSession({ taskId, durationSec });
    if (!isSuccess) return;

    haptics.playSuccess();
    setSavedSession(session);
    onClose();
  }

  return (
    <BottomSheet title={t("timer.save.title")} onClose={onClose}>
      <View style={styles.summary}>
        <Text variant="alarmTime" isTabular isCentered>
          {formatElapsedTime(durationSec)}
        </Text>
        <Text variant="detail" color="textSecondary" isCentered>
          {details.join(" · ") || t("timer.modes.stopwatch")}
        </Text>
      </View>
      {elapsedMin > 1 && (
        <DurationSteppers
          totalMin={toWholeMinutes(durationSec)}
          maxMin={elapsedMin}
          onChange={(totalMin) => setDurationSec(totalMin >= elapsedMin ? elapsedSec : totalMin * 60)}
        />
      )}
      <RowGroup>
        <ListRow
          icon="link-outline"
          label={t("common.taskPicker.title")}
          value={taskTitle ?? t("common.taskPicker.none")}
          onPress={() => setIsPickerOpen(true)}
        />
      </RowGroup>
      <InlineError message={errorMessage} />
      <Button label={t("common.save")} disabled={isPending} onPress={handleSave} />
      {isPickerOpen && <TaskPickerSheet taskId={taskId} onSelect={setTaskId} onClose={() => setIsPickerOpen(false)} />}
    </BottomSheet>
  );
}

/** Edits totalMin from 1 to maxMin. Raising the hours can pass maxMin, which the parent caps. */
function DurationSteppers({ totalMin, maxMin, onChange }) {
  const { t } = useLocale();
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;

  return (
    <>
      <Text variant="detail" color="textSecondary" style={styles.hint}>
        {t("timer.save.shortenHint")}
      </Text>
      <RowGroup>
        {maxMin >= 60 && (
          <StepperRow
            label={t("stats.editor.units.hours")}
            value={hours}
            range={{ min: minutes === 0 ? 1 : 0, max: Math.floor(maxMin / 60) }}
            onChange={(value) => onChange(value * 60 + minutes)}
          />
        )}
        <StepperRow
          label={t("stats.editor.units.minutes")}
          value={totalMin}
          range={{ min: 1, max: maxMin }}
          step={maxMin > 15 ? 5 : 1}
          formatValue={() => String(minutes)}
          onChange={onChange}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: 4 },
  hint: { paddingHorizontal: 4, marginBottom: -4 },
});
