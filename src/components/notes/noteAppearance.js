import { isSameDay } from "date-fns/isSameDay";
import { DEFAULT_NOTE_COLOR } from "@/domain/notes";
import { MINUTE_MS } from "@/domain/time";
import { ACCENTS } from "@/theme/colors";

/** A backup may hold any string as a note's color. An unknown one displays as the default. */
export function resolveNoteColor(color) {
  return ACCENTS.includes(color) ? color : DEFAULT_NOTE_COLOR;
}

/** Returns { container, primary }: the background of a note with this color, and the color of its icons. */
export function getNoteTone({ colors, tones }, color) {
  return tones[resolveNoteColor(color)] ?? { container: colors.surface, primary: colors.primary };
}

/** Returns "Just now", "10 min ago", a time of today, or a day such as "Yesterday", "Tue" or "8 Jan". */
export function formatUpdatedAt({ t, formatTime, formatShortDay }, updatedAt, nowMs) {
  const minutes = Math.trunc((nowMs - Date.parse(updatedAt)) / MINUTE_MS);
  if (minutes === 0) return t("notes.justNow");
  if (minutes > 0 && minutes < 60) return t("notes.minutesAgo", { minutes });
  return isSameDay(updatedAt, nowMs) ? formatTime(updatedAt) : formatShortDay(updatedAt, nowMs);
}
