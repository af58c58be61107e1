import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { InlineError } from "@/components/ui/InlineError";
import { Text } from "@/components/ui/Text";
import { useLocale } from "@/hooks/useLocale";
import { useUndoableDelete } from "@/hooks/useUndoableDelete";
import { clearDoneTodos, restoreTodos } from "@/services/todos.service";
import { SCREEN_MARGIN } from "@/theme/metrics";

/** The progress line and "Clear done". Renders nothing without todos. */
export function TodoListHeader({ openCount, doneCount }) {
  const { t } = useLocale();
  const clearedMessage = t("notes.todos.cleared", { count: doneCount });
  const clearAction = useUndoableDelete(clearDoneTodos, restoreTodos, clearedMessage, { isExclusive: true });
  const totalCount = openCount + doneCount;

  if (totalCount === 0) return null;

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text role="heading" weight="semibold" isTabular style={styles.progress}>
          {openCount === 0 ? t("notes.todos.allDone") : t("notes.todos.progress", { doneCount, totalCount })}
        </Text>
        <Button
          variant="plain"
          size="small"
          label={t("notes.todos.clearDone")}
          disabled={doneCount === 0}
          style={styles.button}
          onPress={() => clearAction.run()}
        />
      </View>
      <InlineError message={clearAction.errorMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginHorizontal: SCREEN_MARGIN, marginTop: -8 },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", paddingVertical: 4 },
  progress: { flexGrow: 1, paddingHorizontal: 4 },
  button: { paddingHorizontal: 4 },
});
