import { StyleSheet, useWindowDimensions, View } from "react-native";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { RANGE } from "@/domain/limits";
import { useLocale } from "@/hooks/useLocale";

const PRESETS_MIN = [null, 15, 30, 60, 120, 180, 240, 480];
/** Four presets to a row at the default text size. */
const PRESET_WIDTH_PERCENT = 22;

export function EstimateSheet({ fields: { estimateMin }, onChange, onClose }) {
  const { t, formatDuration } = useLocale();
  const { fontScale } = useWindowDimensions();

  function handleChangeText(text) {
    const minutes = Math.min(parseInt(text, 10), RANGE.estimateMin.max);
    onChange({ estimateMin: minutes >= RANGE.estimateMin.min ? minutes : null });
  }

  function handleSelectPreset(presetMin) {
    onClose();
    onChange({ estimateMin: presetMin });
  }

  return (
    <BottomSheet title={t("tasks.fields.estimate")} onClose={onClose}>
      <Text color="textSecondary" style={styles.explanation}>
        {t("tasks.estimate.explanation")}
      </Text>
      <View style={styles.presets}>
        {PRESETS_MIN.map((presetMin) => (
          <Chip
            key={String(presetMin)}
            label={presetMin === null ? t("tasks.estimate.none") : formatDuration(presetMin)}
            isSelected={presetMin === estimateMin}
            style={[styles.preset, { flexBasis: `${PRESET_WIDTH_PERCENT * fontScale}%` }]}
            onPress={() => handleSelectPreset(presetMin)}
          />
        ))}
      </View>
      <TextField
        icon="hourglass-outline"
        label={t("tasks.estimate.inputLabel")}
        placeholder={t("tasks.estimate.other")}
        inputMode="numeric"
        selectTextOnFocus
        value={String(estimateMin ?? "")}
        onChangeText={handleChangeText}
        onSubmitEditing={onClose}
      >
        <Text color="textSecondary" style={styles.unit}>
          {t("tasks.estimate.unit")}
        </Text>
      </TextField>
      <Button label={t("common.done")} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: 4 },
  presets: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  preset: { flexGrow: 1, minHeight: 44, justifyContent: "center", paddingHorizontal: 4 },
  unit: { paddingRight: 16 },
});
