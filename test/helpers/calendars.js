import { readFileSync } from "node:fs";
import path from "node:path";

/** Returns the text of test/fixtures/<name>.ics. */
export function readCalendarFixture(name) {
  return readFileSync(path.join(__dirname, "../fixtures", `${name}.ics`), "utf8");
}

/** Returns the text of a calendar. Each of events is an array of content lines. */
export function buildCalendar(events) {
  const eventLines = events.flatMap((lines) => ["BEGIN:VEVENT", ...lines, "END:VEVENT"]);
  return ["BEGIN:VCALENDAR", "VERSION:2.0", ...eventLines, "END:VCALENDAR", ""].join("\r\n");
}

/** Returns the content lines of a zero-length event. */
export function buildDeadline({ uid = "essay", title = "Essay", start = "20270201T110000Z", course } = {}) {
  const lines = [`UID:${uid}`, `SUMMARY:${title}`, `DTSTART:${start}`, `DTEND:${start}`];
  return course ? [...lines, `CATEGORIES:${course}`] : lines;
}
