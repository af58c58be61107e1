import {
  selectNoteAndTodoCounts,
  selectNoteSummaries,
  selectTaskNoteSummaries,
  updateNotePinned,
} from "@/db/notes.queries";
import { deleteRow, selectRow, upsertRows } from "@/db/rows.queries";
import { notesTable, tasksTable } from "@/db/tables";
import { buildNewNote, isBlankNote, parseQuickNote } from "@/domain/notes";
import { noteSchema } from "@/domain/schemas";
import { toSearchText } from "@/domain/search";
import { toTimestamp } from "@/domain/time";
import { parseEntity } from "@/domain/validation";
import { commitChange } from "./changes.service";

/** Returns summaries of the notes that contain every word of searchText: pinned first, then most recently edited. */
export function listNotes(context, { searchText, limit }) {
  return selectNoteSummaries(context.db, toSearchText(searchText).match(/\S+/g) ?? [], limit);
}

export function listTaskNotes(context, { taskId }) {
  return selectTaskNoteSummaries(context.db, taskId);
}

/** Returns { noteCount, openTodoCount, doneTodoCount }. */
export function countNotesAndTodos(context) {
  return selectNoteAndTodoCounts(context.db);
}

/** Returns the whole note, or null. */
export function getNote(context, { noteId }) {
  return selectRow(context.db, notesTable, noteId);
}

export async function createQuickNote(context, text) {
  const note = buildNewNote({ id: context.platform.createId(), nowMs: Date.now(), ...parseQuickNote(text) });
  await saveNote(context, note);
}

/** Stores a whole note with the updatedAt that it has. A blank note is deleted instead, so none is ever left behind. */
export async function saveNote(context, fields) {
  const note = parseEntity(noteSchema, fields);

  await commitChange(context, ["notes"], async (tx) => {
    if (isBlankNote(note)) return deleteRow(tx, notesTable, note.id);

    // The linked task can be deleted while an editor or an Undo holds the note.
    const task = note.taskId && (await selectRow(tx, tasksTable, note.taskId));
    return upsertRows(tx, notesTable, [{ ...note, taskId: task?.id ?? null }]);
  });
}

export function setNotePinned(context, noteId, pinned) {
  return commitChange(context, ["notes"], (tx) => updateNotePinned(tx, noteId, pinned, toTimestamp(Date.now())));
}

/** Returns note, which saveNote restores. It may hold edits that were never stored. */
export async function deleteNote(context, note) {
  await commitChange(context, ["notes"], (tx) => deleteRow(tx, notesTable, note.id));
  return note;
}

export async function deleteNoteById(context, noteId) {
  return deleteNote(context, await getNote(context, { noteId }));
}
