import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { NoteEditor } from "@/components/notes/NoteEditor";
import { NotFoundView } from "@/components/ui/NotFoundView";
import { QueryView } from "@/components/ui/QueryView";
import { Screen } from "@/components/ui/Screen";
import { StackHeader } from "@/components/ui/StackHeader";
import { buildNewNote } from "@/domain/notes";
import { usePlatform } from "@/hooks/useApp";
import { useLocale } from "@/hooks/useLocale";
import { useServiceQuery } from "@/hooks/useServiceQuery";
import { getNote } from "@/services/notes.service";

/** The note is read when the screen gains focus, and not after each of its own autosaves. */
const TOPICS = [];

/** With the id "new", the optional taskId parameter links the note to that task. */
export default function NoteScreen() {
  const { t } = useLocale();
  const { createId } = usePlatform();
  const { id, taskId } = useLocalSearchParams();
  const isNew = id === "new";
  // Keeps the editor open for a note that has no row: a new one, or one whose text was erased.
  const [fallbackNote, setFallbackNote] = useState(() =>
    isNew ? buildNewNote({ id: createId(), nowMs: Date.now(), taskId: taskId || null }) : null,
  );
  const query = useServiceQuery(getNote, { noteId: isNew ? fallbackNote.id : id }, TOPICS);
  const note = query.data ?? fallbackNote;

  if (note) return <NoteEditor key={note.id} loadedNote={note} isNew={isNew} onErase={setFallbackNote} />;

  return (
    <Screen>
      <StackHeader title={t("notes.editor.heading")} />
      <QueryView query={query}>
        {() => <NotFoundView icon="document-text" textKey="notes.missing" tabName="notes" />}
      </QueryView>
    </Screen>
  );
}
