import { MAX_LENGTH } from "@/domain/limits";

const FILLER = " and the comparative historiography of nineteenth-century constitutional movements";

const LENGTHS_BY_COLLECTION = {
  categories: { name: MAX_LENGTH.categoryName },
  tasks: { title: MAX_LENGTH.taskTitle, notes: MAX_LENGTH.taskNotes },
  subtasks: { title: MAX_LENGTH.subtaskTitle },
  alarms: { label: MAX_LENGTH.alarmLabel },
  notes: { title: MAX_LENGTH.noteTitle, body: MAX_LENGTH.noteBody },
  todos: { text: MAX_LENGTH.todoText },
};

/** Pads every text field of data to its maximum length, in place. */
export function applyMaximumLengths(data) {
  for (const [collection, lengthsByField] of Object.entries(LENGTHS_BY_COLLECTION)) {
    for (const row of data[collection]) {
      for (const [field, length] of Object.entries(lengthsByField)) row[field] = row[field].padEnd(length, FILLER);
    }
  }
  return data;
}
