import { MAX_LENGTH } from "./limits";
import { noteSchema } from "./schemas";
import { toTimestamp } from "./time";
import { parseEntity, ValidationError } from "./validation";

/** The color of an untinted note. Every other color that the app writes is an accent name. */
export const DEFAULT_NOTE_COLOR = "default";

/** Returns a note with defaults for the omitted fields, or throws a ValidationError. */
export function buildNewNote({ nowMs, ...fields }) {
  const now = toTimestamp(nowMs);
  return parseEntity(noteSchema, {
    title: "",
    body: "",
    color: DEFAULT_NOTE_COLOR,
    pinned: false,
    ...fields,
    createdAt: now,
    updatedAt: now,
  });
}

/** Returns { title } for text that fits a title and { body } for longer text. Blank text throws a ValidationError. */
export function parseQuickNote(text) {
  const content = text.trim();
  if (content === "") throw new ValidationError("text must not be blank", { messageKey: "common.errors.required" });
  return content.length <= MAX_LENGTH.noteTitle ? { title: content } : { body: content };
}

export function isBlankNote({ title, body }) {
  return title.trim() === "" && body.trim() === "";
}
