import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import { useScrollOffset } from "react-native-reanimated";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { TextInput } from "@/components/ui/TextInput";
import { MAX_LENGTH } from "@/domain/limits";
import { useLocale } from "@/hooks/useLocale";
import { useTheme } from "@/hooks/useTheme";
import { SubtaskList } from "./SubtaskList";

/** subtaskDraft comes from useSubtaskDraft, and scrollRef is the animated ref of the enclosing ScrollBody. */
export function SubtaskSection({ subtaskDraft, scrollRef, onCheck }) {
  const { t } = useLocale();
  const { colors } = useTheme();
  const inputRef = useRef(null);
  const cardHeight = useRef(0);
  const scrollOffset = useScrollOffset(scrollRef);
  const { subtasks, newTitle, setSubtasks, setNewTitle, submitNewTitle } = subtaskDraft;
  const doneCount = subtasks.filter((subtask) => subtask.done).length;

  function handleSubmit() {
    if (newTitle.trim() === "") inputRef.current.blur();
    submitNewTitle();
  }

  /** Scrolls by the height of each new row, so that the focused field keeps its position above the keyboard. */
  function handleLayout({ nativeEvent: { layout } }) {
    const addedHeight = layout.height - cardHeight.current;
    cardHeight.current = layout.height;
    if (inputRef.current?.isFocused())
      scrollRef.current.scrollTo({ y: scrollOffset.get() + addedHeight, animated: false });
  }

  return (
    <>
      <SectionHeader
        title={t("tasks.subtasks.title")}
        detail={subtasks.length > 0 && `${doneCount}/${subtasks.length}`}
      />
      <Card style={styles.card} onLayout={handleLayout}>
        {subtasks.length > 0 && (
          <SubtaskList subtasks={subtasks} scrollRef={scrollRef} onChange={setSubtasks} onCheck={onCheck} />
        )}
        <View style={styles.addRow}>
          <Icon name="add" color="primary" style={styles.addIcon} />
          <TextInput
            ref={inputRef}
            label={t("tasks.subtasks.add")}
            placeholder={t("tasks.subtasks.add")}
            placeholderTextColor={colors.primary}
            weight={newTitle === "" ? "semibold" : "regular"}
            maxLength={MAX_LENGTH.subtaskTitle}
            enterKeyHint="done"
            submitBehavior="submit"
            value={newTitle}
            style={styles.addInput}
            onChangeText={setNewTitle}
            onSubmitEditing={handleSubmit}
          />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  addRow: { justifyContent: "center" },
  // The input spans the row and covers the icon, so that a tap on either focuses it.
  addIcon: { position: "absolute", left: 16, pointerEvents: "none" },
  addInput: { minHeight: 50, paddingLeft: 48, paddingRight: 16 },
});
