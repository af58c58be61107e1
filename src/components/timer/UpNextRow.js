import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { getNextPhase, getPhaseMinutes } from "@/domain/pomodoro";
import { useSettings } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { PomodoroSettingsSheet } from "./PomodoroSettingsSheet";

export function UpNextRow({ timerState }) {
  const { t, formatMinutes } = useLocale();
  const settings = useSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { phase } = getNextPhase(timerState, settings);
  const duration = formatMinutes(getPhaseMinutes(phase, settings));

  return (
    <View style={styles.row}>
      <Text variant="detail" color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.label}>
        {t("timer.upNext", { phase: t(`timer.phases.${phase}`), duration })}
      </Text>
      <Button
        variant="plain"
        size="small"
        icon="options-outline"
        label={t("timer.adjust")}
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PomodoroSettingsSheet onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: 4, paddingVertical: 4 },
  label: { flex: 1 },
  button: { paddingHorizontal: 4 },
});
