import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { InlineError } from "@/components/ui/InlineError";
import { Text } from "@/components/ui/Text";
import { TextInput } from "@/components/ui/TextInput";
import { splitDuration, sumDurationFields } from "@/domain/sessionFields";
import { useLocale } from "@/hooks/useLocale";
import { useStyles } from "@/hooks/useTheme";
import { RADIUS } from "@/theme/metrics";

const PRESET_MINUTES = [25, 45, 60, 120];

/** Edits fields, the result of splitDuration. The seconds input appears only with hasSeconds. */
export function DurationCard({ fields, hasSeconds, errorMessage, onChange }) {
  const { t, formatDuration } = useLocale();
  const styles = useStyles(createStyles);
  const units = hasSeconds ? ["hours", "minutes", "seconds"] : ["hours", "minutes"];

  return (
    <Card style={styles.card}>
      <Text role="heading" weight="semibold">
        {t("stats.editor.duration")}
      </Text>
      <View style={styles.row}>
        {units.map((unit) => (
          <View key={unit} style={styles.field}>
            <TextInput
              label={t(`stats.editor.units.${unit}`)}
              variant="alarmTime"
              inputMode="numeric"
              maxLength={3}
              placeholder="0"
              selectTextOnFocus
              value={fields[unit]}
              style={[styles.input, errorMessage && styles.invalid]}
              onChangeText={(text) => /^\d*$/.test(text) && onChange({ ...fields, [unit]: text })}
            />
            <Text aria-hidden variant="detail" color="textSecondary" isCentered maxFontSizeMultiplier={1.2}>
              {t(`stats.editor.units.${unit}`)}
            </Text>
          </View>
        ))}
      </View>
      <InlineError message={errorMessage} />
      <View style={[styles.row, styles.presets]}>
        {PRESET_MINUTES.map((minutes) => (
          <Chip
            key={minutes}
            label={formatDuration(minutes)}
            isSelected={sumDurationFields(fields) === minutes * 60}
            style={styles.preset}
            onPress={() => onChange(splitDuration(minutes * 60))}
          />
        ))}
      </View>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: 12 },
    row: { flexDirection: "row", gap: 8 },
    field: { flex: 1, gap: 4 },
    input: {
      height: 76,
      textAlign: "center",
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surfaceVariant,
    },
    invalid: { borderColor: colors.error },
    presets: { flexWrap: "wrap" },
    preset: { flexGrow: 1, justifyContent: "center", paddingHorizontal: 8 },
  });
