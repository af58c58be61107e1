import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { InlineError } from "@/components/ui/InlineError";
import { Text } from "@/components/ui/Text";
import { MAX_LENGTH } from "@/domain/limits";
import { isBlankNote } from "@/domain/notes";
import { useCurrentTime } from "@/hooks/useCurrentTime";
import { useLocale } from "@/hooks/useLocale";
import { formatUpdatedAt } from "./noteAppearance";

/** The body length from which the character count is shown, so that a truncated paste does not go unnoticed. */
const COUNTER_THRESHOLD = 0.95 * MAX_LENGTH.noteBody;

/** The autosave state of the editor, and the character count near the limit. */
export function NoteStatus({ savedNote, bodyLength, hasSaveFailed, onRetry }) {
  const locale = useLocale();
  const { t, formatNumber } = locale;
  const nowMs = useCurrentTime();

  if (hasSaveFailed) {
    return (
      <View style={styles.row}>
        <InlineError message={t("common.errors.writeFailed")} style={styles.message} />
        <Button size="small" tone="error" label={t("common.retry")} onPress={onRetry} />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      <Icon name="checkmark-done" size={16} />
      <Text variant="detail" color="textSecondary" style={styles.message}>
        {isBlankNote(savedNote)
          ? t("notes.editor.autosaves")
          : t("notes.editor.saved", { time: formatUpdatedAt(locale, savedNote.updatedAt, nowMs) })}
      </Text>
      {bodyLength >= COUNTER_THRESHOLD && (
        <Text variant="detail" weight="semibold" isTabular>
          {`${formatNumber(bodyLength)} / ${formatNumber(MAX_LENGTH.noteBody)}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 6 },
  message: { flexGrow: 1, flexBasis: "40%" },
});
