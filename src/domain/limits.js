/** Maximum lengths of text fields, in characters. */
export const MAX_LENGTH = {
  categoryName: 30,
  taskTitle: 120,
  taskNotes: 5000,
  subtaskTitle: 120,
  alarmLabel: 60,
  noteTitle: 120,
  noteBody: 20000,
  todoText: 200,
};

/** Inclusive ranges of integer fields. */
export const RANGE = {
  focusMin: { min: 5, max: 120 },
  shortBreakMin: { min: 1, max: 30 },
  longBreakMin: { min: 5, max: 60 },
  roundsBeforeLong: { min: 2, max: 8 },
  dailyGoalMin: { min: 5, max: 720 },
  snoozeMin: { min: 1, max: 30 },
  estimateMin: { min: 1, max: 60000 },
  repeatDays: { min: 0, max: 127 },
};
