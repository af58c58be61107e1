import { StyleSheet, View } from "react-native";
import { BottomSheet } from "@/components/ui/BottomSheet";
import { Button } from "@/components/ui/Button";
import { Chip } from "@/components/ui/Chip";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { RANGE } from "@/domain/limits";
import { useLocale } from "@/hooks/useLocale";

const PRESETS_MIN = [null, 15, 30, 60, 120, 180, 240, 480];

export function EstimateSheet({ fields: { estimateMin }, onChange, onClose }) {
  const { t, formatDuration } = useLocale();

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
            style={styles.preset}
            onPress={() => handleSelectPreset(presetMin)}
          />
        ))}
      </View>
      <TextField
        icon="hourglass-outline"
        label={t("tasks.estimate.minutes")}
        placeholder={t("tasks.estimate.minutes")}
        inputMode="numeric"
        selectTextOnFocus
        value={String(estimateMin ?? "")}
        onChangeText={handleChangeText}
        onSubmitEditing={onClose}
      >
        <Text color="textSecondary" style={styles.duration}>
          {estimateMin && formatDuration(estimateMin)}
        </Text>
      </TextField>
      <Button label={t("common.done")} onPress={onClose} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: 4 },
  presets: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  preset: { flexGrow: 1, minWidth: "22%", minHeight: 44, justifyContent: "center", paddingHorizontal: 4 },
  duration: { paddingRight: 16 },
});
