import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Text } from "@/components/ui/Text";
import { getNextPhase, getPhaseMinutes } from "@/domain/pomodoro";
import { useSettings } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";

export function UpNextRow({ timerState, onAdjust }) {
  const { t, formatMinutes } = useLocale();
  const settings = useSettings();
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
        onPress={onAdjust}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingLeft: 4, marginTop: 6 },
  label: { flex: 1 },
  button: { paddingHorizontal: 4 },
});
