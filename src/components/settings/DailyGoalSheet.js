import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { InlineError } from "@/components/ui/InlineError";
import { ListRow } from "@/components/ui/ListRow";
import { Stepper } from "@/components/ui/Stepper";
import { Text } from "@/components/ui/Text";
import { RANGE } from "@/domain/limits";
import { useAction } from "@/hooks/useAction";
import { useSettings } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { updateSettings } from "@/services/settings.service";

const PRESET_MINUTES = [30, 60, 90, 120, 180, 240];
/** Three equal columns, and fewer with large text. */
const PRESET_WIDTH_PERCENT = 30;

export function DailyGoalSheet({ onClose }) {
  const { t, formatDuration, formatMinutes } = useLocale();
  const { fontScale } = useWindowDimensions();
  const { dailyGoalMin } = useSettings();
  const updateAction = useAction(updateSettings);
  const saveGoal = (minutes) => updateAction.run({ dailyGoalMin: minutes });

  return (
    <BottomSheet title={t("settings.dailyGoal")} onClose={onClose}>
      <RowGroup>
        <View style={styles.summary}>
          <Text variant="alarmTime" color="primary" isTabular isCentered>
            {formatDuration(dailyGoalMin)}
          </Text>
          <Text variant="detail" color="textSecondary" isCentered>
            {t("settings.dailyGoalHint")}
          </Text>
        </View>
        <ListRow label={t("settings.perDay")}>
          <Stepper
            label={t("settings.dailyGoal")}
            value={dailyGoalMin}
            range={RANGE.dailyGoalMin}
            step={5}
            formatValue={formatMinutes}
            onChange={saveGoal}
          />
        </ListRow>
      </RowGroup>
      <View style={styles.presets}>
        {PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={formatMinutes(minutes)}
            isSelected={minutes === dailyGoalMin}
            style={[styles.preset, { flexBasis: `${PRESET_WIDTH_PERCENT * fontScale}%` }]}
            onPress={() => saveGoal(minutes)}
          />
        ))}
      </View>
      <InlineError message={updateAction.errorMessage} />
      <Button label={t("common.done")} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 2, padding: 16 },
  presets: { flexDirection: "row", flexWrap: "wrap", gap: 10 },
  preset: { flexGrow: 1, justifyContent: "center" },
});
