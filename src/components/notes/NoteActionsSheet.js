import { BottomSheet } from "@/components/ui/BottomSheet";
import { RowGroup } from "@/components/ui/Card";
import { InlineError } from "@/components/ui/InlineError";
import { ListRow } from "@/components/ui/ListRow";
import { useAction } from "@/hooks/useAction";
import { useLocale } from "@/hooks/useLocale";
import { useUndoableDelete } from "@/hooks/useUndoableDelete";
import { deleteNoteById, saveNote, setNotePinned } from "@/services/notes.service";

/** Pins or deletes a note without opening it. note is a summary from listNotes. */
export function NoteActionsSheet({ note, onClose }) {
  const { t } = useLocale();
  const pinAction = useAction(setNotePinned);
  const deleteAction = useUndoableDelete(deleteNoteById, saveNote, t("notes.deleted"), { isExclusive: true });

  async function handleTogglePin() {
    const { isSuccess } = await pinAction.run(note.id, !note.pinned);
    if (isSuccess) onClose();
  }

  async function handleDelete() {
    const { isSuccess } = await deleteAction.run(note.id);
    if (isSuccess) onClose();
  }

  return (
    <BottomSheet title={note.title || note.excerpt || t("notes.untitled")} onClose={onClose}>
      <RowGroup>
        <ListRow
          tone="accent"
          icon="bookmark-outline"
          label={t(note.pinned ? "notes.unpin" : "notes.pin")}
          onPress={handleTogglePin}
        />
        <ListRow tone="error" icon="trash-outline" label={t("notes.delete")} onPress={handleDelete} />
      </RowGroup>
      <InlineError message={pinAction.errorMessage ?? deleteAction.errorMessage} />
    </BottomSheet>
  );
}
