import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { TitleInput } from "@/components/tasks/TitleInput";
import { IconButton } from "@/components/ui/IconButton";
import { InlineError } from "@/components/ui/InlineError";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { StackHeader } from "@/components/ui/StackHeader";
import { TextInput } from "@/components/ui/TextInput";
import { MAX_LENGTH } from "@/domain/limits";
import { isBlankNote } from "@/domain/notes";
import { useLocale } from "@/hooks/useLocale";
import { useNoteDraft } from "@/hooks/useNoteDraft";
import { useTheme } from "@/hooks/useTheme";
import { getNoteTone } from "./noteAppearance";
import { NoteColorSheet } from "./NoteColorSheet";
import { NoteStatus } from "./NoteStatus";
import { NoteTaskLink } from "./NoteTaskLink";

const TEXT_MARGIN = 20;

export function NoteEditor({ loadedNote, isNew, onErase }) {
  const { t } = useLocale();
  const theme = useTheme();
  const { note, editNote, ...draft } = useNoteDraft(loadedNote, onErase);
  const [isColorSheetOpen, setIsColorSheetOpen] = useState(false);
  const bodyRef = useRef(null);
  const { container, primary } = getNoteTone(theme, note.color);

  return (
    <Screen backgroundColor={container}>
      <StackHeader title={t("notes.editor.heading")}>
        <IconButton
          icon={note.pinned ? "bookmark" : "bookmark-outline"}
          color={note.pinned ? primary : "textSecondary"}
          label={t(note.pinned ? "notes.unpin" : "notes.pin")}
          onPress={() => editNote({ pinned: !note.pinned })}
        />
        <IconButton
          icon="color-palette-outline"
          label={t("notes.editor.color")}
          onPress={() => setIsColorSheetOpen(true)}
        />
        <IconButton
          icon="trash-outline"
          label={t("notes.delete")}
          disabled={draft.isDeleting || (isNew && isBlankNote(note))}
          style={styles.lastAction}
          onPress={draft.deleteAndClose}
        />
      </StackHeader>
      {/* Outside the scrolling body, so that a failed save is visible anywhere in a long note. */}
      <View style={styles.status}>
        <NoteStatus
          savedNote={draft.savedNote}
          bodyLength={note.body.length}
          hasSaveFailed={draft.hasSaveFailed}
          onRetry={draft.saveDraft}
        />
        {!draft.hasSaveFailed && <InlineError message={draft.deleteErrorMessage} />}
      </View>
      <ScrollBody keyboardDismissMode="interactive" contentContainerStyle={styles.content}>
        <TitleInput
          variant="figure"
          label={t("notes.editor.title")}
          placeholder={t("notes.editor.title")}
          value={note.title}
          maxLength={MAX_LENGTH.noteTitle}
          autoFocus={isNew}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={(title) => editNote({ title })}
          onSubmitEditing={() => bodyRef.current.focus()}
        />
        <NoteTaskLink taskId={note.taskId} onChange={(taskId) => editNote({ taskId })} />
        <TextInput
          ref={bodyRef}
          label={t("notes.editor.body")}
          placeholder={t("notes.editor.bodyPlaceholder")}
          placeholderTextColor={theme.colors.textSecondary}
          value={note.body}
          maxLength={MAX_LENGTH.noteBody}
          multiline
          scrollEnabled={false}
          textAlignVertical="top"
          style={styles.body}
          onChangeText={(body) => editNote({ body })}
        />
      </ScrollBody>
      {isColorSheetOpen && (
        <NoteColorSheet
          color={note.color}
          onSelect={(color) => editNote({ color })}
          onClose={() => setIsColorSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  lastAction: { marginRight: -10 },
  status: { paddingHorizontal: TEXT_MARGIN, paddingBottom: 10 },
  content: { flexGrow: 1, gap: 10, paddingHorizontal: TEXT_MARGIN },
  body: { flexGrow: 1, minHeight: 200, fontSize: 16, lineHeight: 25 },
});
