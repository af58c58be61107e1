import {
  alarmSchema,
  calendarEventSchema,
  categorySchema,
  lapSchema,
  noteSchema,
  sessionSchema,
  settingsSchema,
  subtaskSchema,
  taskSchema,
  todoSchema,
} from "@/domain/schemas";
import { toSearchText } from "@/domain/search";

export function toColumn(field) {
  return `"${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}"`;
}

/**
 * Maps a table's snake_case columns to an entity's camelCase fields.
 * searchFields are folded into the write-only search_text column.
 */
function defineTable(name, fields, { booleanFields = [], jsonFields = [], searchFields } = {}) {
  const writtenFields = searchFields ? [...fields, "searchText"] : fields;

  return {
    name,
    fields,
    booleanFields,
    jsonFields,
    columns: writtenFields.map(toColumn),
    selectList: fields.map((field) => `${name}.${toColumn(field)} AS "${field}"`).join(", "),
    /** Returns an entity's values in the order of columns. */
    toValues(entity) {
      const values = fields.map((field) =>
        jsonFields.includes(field) ? JSON.stringify(entity[field]) : entity[field],
      );
      if (searchFields) values.push(toSearchText(searchFields.map((field) => entity[field]).join("\n")));
      return values;
    },
    /** Converts a row read with selectList to an entity, in place. */
    toEntity(row) {
      for (const field of booleanFields) row[field] = row[field] === 1;
      for (const field of jsonFields) row[field] = JSON.parse(row[field]);
      return row;
    },
  };
}

const listFields = (schema) => Object.keys(schema.entries);

export const categoriesTable = defineTable("categories", listFields(categorySchema));
export const tasksTable = defineTable("tasks", listFields(taskSchema), {
  booleanFields: ["hasSuccessor"],
  searchFields: ["title", "notes"],
});
export const subtasksTable = defineTable("subtasks", listFields(subtaskSchema), { booleanFields: ["done"] });
export const sessionsTable = defineTable("sessions", listFields(sessionSchema), { booleanFields: ["completed"] });
export const lapsTable = defineTable("laps", listFields(lapSchema));
export const alarmsTable = defineTable("alarms", [...listFields(alarmSchema), "scheduledIds", "nextFireAt"], {
  booleanFields: ["enabled", "vibrate"],
  jsonFields: ["scheduledIds"],
});
export const notesTable = defineTable("notes", listFields(noteSchema), {
  booleanFields: ["pinned"],
  searchFields: ["title", "body"],
});
export const todosTable = defineTable("todos", listFields(todoSchema), { booleanFields: ["done"] });
const calendarEventsTable = defineTable("calendar_events", listFields(calendarEventSchema));
export const settingsTable = defineTable("settings", listFields(settingsSchema), { booleanFields: ["autoStartNext"] });
export const timerStateTable = defineTable(
  "timer_state",
  [
    "mode",
    "phase",
    "round",
    "phaseEndsAt",
    "pausedRemainingSec",
    "taskId",
    "sessionId",
    "phaseStartedAt",
    "phaseLengthSec",
    "hasCycleInteraction",
    "stopwatchStartedAt",
    "stopwatchResumedAt",
    "stopwatchAccumulatedMs",
  ],
  { booleanFields: ["hasCycleInteraction"] },
);

/** The multi-row tables by their key in a backup, parents before children. */
export const COLLECTION_TABLES = {
  categories: categoriesTable,
  tasks: tasksTable,
  subtasks: subtasksTable,
  sessions: sessionsTable,
  laps: lapsTable,
  alarms: alarmsTable,
  notes: notesTable,
  todos: todosTable,
  calendarEvents: calendarEventsTable,
};
