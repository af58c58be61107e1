// A weekday index runs from 0 (Monday) to 6 (Sunday) and is the bit position in a repeatDays mask.

export function getWeekdayIndex(instant) {
  return (new Date(instant).getDay() + 6) % 7;
}

export function hasWeekday(repeatDays, weekdayIndex) {
  return (repeatDays & (1 << weekdayIndex)) !== 0;
}

export function toggleWeekday(repeatDays, weekdayIndex) {
  return repeatDays ^ (1 << weekdayIndex);
}

/** Returns the seven weekday indexes in display order for a weekStart of "mon" or "sun". */
export function listWeekdays(weekStart) {
  return weekStart === "sun" ? [6, 0, 1, 2, 3, 4, 5] : [0, 1, 2, 3, 4, 5, 6];
}
