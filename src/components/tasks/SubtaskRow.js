import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Sortable from "react-native-sortables";
import { Checkbox } from "@/components/ui/Checkbox";
import { IconButton } from "@/components/ui/IconButton";
import { MAX_LENGTH } from "@/domain/limits";
import { useLocale } from "@/hooks/useLocale";
import { useStyles } from "@/hooks/useTheme";
import { TitleInput } from "./TitleInput";

/** isSelected marks the row that was edited last, which shows its delete button. */
export function SubtaskRow({ subtask, isSelected, onSelect, onCheck, onRename, onDelete, onOpenMenu }) {
  const { t } = useLocale();
  const styles = useStyles(createStyles);
  // Sortable.Grid passes new props one render late, and a native input with a stale value undoes the keystroke.
  const [title, setTitle] = useState(subtask.title);

  function handleChangeTitle(nextTitle) {
    setTitle(nextTitle);
    onRename(nextTitle);
  }

  return (
    <View style={styles.row}>
      <Checkbox label={title} isChecked={subtask.done} onChange={onCheck} />
      <TitleInput
        label={t("tasks.subtasks.name")}
        placeholder={t("tasks.subtasks.name")}
        maxLength={MAX_LENGTH.subtaskTitle}
        value={title}
        style={[styles.title, subtask.done && styles.doneTitle]}
        onFocus={onSelect}
        onChangeText={handleChangeTitle}
      />
      {isSelected && (
        <IconButton icon="trash-outline" iconSize={19} label={t("tasks.subtasks.delete")} onPress={onDelete} />
      )}
      <Sortable.Handle>
        {/* The drag starts on touch and cancels a press, so onTap serves a finger and onPress a screen reader. */}
        <Sortable.Touchable onTap={onOpenMenu}>
          <IconButton icon="reorder-two-outline" label={t("tasks.subtasks.menu", { title })} onPress={onOpenMenu} />
        </Sortable.Touchable>
      </Sortable.Handle>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: 2,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    title: { flex: 1, marginLeft: -2, paddingTop: 14, paddingBottom: 15 },
    doneTitle: { color: colors.textSecondary, textDecorationLine: "line-through" },
  });
