import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import { InlineError } from "@/components/ui/InlineError";
import { TextInput } from "@/components/ui/TextInput";
import { MAX_LENGTH } from "@/domain/limits";
import { useLocale } from "@/hooks/useLocale";
import { TOUCH_TARGET } from "@/theme/metrics";
import { QuickEntryChips } from "./QuickEntryChips";
import { TitleInput } from "./TitleInput";

/** The title, with what quick entry recognized in it, and the description. */
export function TaskTextFields({ draft, isNew, titleError, nowMs }) {
  const { t } = useLocale();
  const titleRef = useRef(null);

  // Focusing the title also scrolls its error into view.
  useEffect(() => {
    if (titleError) titleRef.current.focus();
  }, [titleError]);

  return (
    <>
      <TitleInput
        ref={titleRef}
        variant="figure"
        label={t("tasks.fields.title")}
        placeholder={t("tasks.fields.title")}
        autoFocus={isNew}
        maxLength={MAX_LENGTH.taskTitle}
        value={draft.titleText}
        style={styles.title}
        onChangeText={(title) => draft.updateFields({ title })}
      />
      <InlineError message={titleError} />
      {draft.tokens.length > 0 && <QuickEntryChips tokens={draft.tokens} nowMs={nowMs} onRemove={draft.ignoreToken} />}
      <TextInput
        multiline
        label={t("tasks.fields.description")}
        placeholder={t("tasks.fields.description")}
        maxLength={MAX_LENGTH.taskNotes}
        value={draft.fields.notes}
        style={styles.description}
        onChangeText={(notes) => draft.updateFields({ notes })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH_TARGET, paddingHorizontal: 4, paddingTop: 10, paddingBottom: 4, fontSize: 26 },
  // A long description scrolls, so that the other fields stay in reach. maxHeight cuts a line in half to show that.
  description: {
    minHeight: 32,
    maxHeight: 141,
    marginBottom: 10,
    paddingHorizontal: 4,
    paddingTop: 2,
    textAlignVertical: "top",
  },
});
