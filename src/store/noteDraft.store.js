import { createStore } from "zustand/vanilla";
import { toTimestamp } from "@/domain/time";
import { saveNote } from "@/services/notes.service";

const AUTOSAVE_DELAY_MS = 500;

/** Holds and autosaves the note of one open editor. It has unsaved changes while note is not savedNote. */
export function createNoteDraftStore(context, initialNote) {
  let timeoutId = null;

  return createStore((set, get) => ({
    note: initialNote,
    savedNote: initialNote,
    hasSaveFailed: false,
    isPaused: false,

    editNote(changes) {
      set({ note: { ...get().note, ...changes, updatedAt: toTimestamp(Date.now()) } });
      // Later edits do not restart the timeout, so continuous typing is saved too.
      timeoutId ??= setTimeout(get().saveDraft, AUTOSAVE_DELAY_MS);
    },

    /** Writes any unsaved changes now. Resolves to false if the write fails, and never rejects. */
    async saveDraft() {
      clearTimeout(timeoutId);
      timeoutId = null;
      const { note, savedNote, isPaused } = get();
      if (note === savedNote || isPaused) return true;

      try {
        await saveNote(context, note);
        set({ savedNote: note, hasSaveFailed: false });
        return true;
      } catch (error) {
        console.warn(`saveNote failed for note ${note.id}`, error);
        set({ hasSaveFailed: true });
        return false;
      }
    },

    /** Adopts a note read from the database, unless that would overwrite unsaved changes. */
    replaceNote(storedNote) {
      if (get().note === get().savedNote) set({ note: storedNote, savedNote: storedNote });
    },

    /** Blocks writes, which would insert a deleted note again. */
    pauseAutosave() {
      set({ isPaused: true });
    },

    resumeAutosave() {
      set({ isPaused: false });
      return get().saveDraft();
    },
  }));
}
