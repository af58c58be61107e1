export const SESSION_ICONS = { pomodoro: "timer-outline", stopwatch: "stopwatch-outline" };
