import { parseCalendarTime } from "./calendarTime";
import { findProperty, findValue, getComponentName, listProperties } from "./jcal";

const CANVAS_UID_PATTERN = /^event-(assignment|calendar-event)-/;
const CANVAS_COURSE_PATTERN = / \[([^[\]]+)\]$/;
/** Moodle exports the start of a quiz in the same form as its deadline. */
const OPENING_TITLE_PATTERN = /\b(opens|s['’]ouvre)\)?$/i;

/** Reads a jCal VEVENT or VTODO. Returns null for an undated to-do, and throws for a missing or invalid date. */
export function readEntry(component) {
  const readText = (name) => cleanText(findValue(component, name) ?? "");
  const readTimes = (name) => listProperties(component, name).flatMap(parseTimeProperty);

  const isTodo = getComponentName(component) === "vtodo";
  const [start] = readTimes(isTodo ? "due" : "dtstart");
  if (!start && isTodo) return null;
  if (!start) throw new RangeError("VEVENT must have a DTSTART");

  const summary = collapseWhitespace(readText("summary"));
  const uid = readText("uid") || `${summary}@${start.wallMs}`;
  const rule = findValue(component, "rrule");

  return {
    uid,
    ...splitCourse(uid, summary, collapseWhitespace(readText("categories"))),
    description: [readText("description"), readText("location"), readText("url")].filter(Boolean).join("\n\n"),
    isDeadline: isTodo || isDeadlineEvent(uid, summary, isZeroLength(component, start)),
    isActive: !["CANCELLED", "COMPLETED"].includes(readText("status").toUpperCase()),
    start,
    rule,
    ruleEnd: rule?.until ? parseCalendarTime(rule.until, start.timeZoneId) : null,
    extraTimes: readTimes("rdate"),
    excludedTimes: readTimes("exdate"),
    recurrenceId: readTimes("recurrence-id")[0] ?? null,
  };
}

function parseTimeProperty([, { tzid }, type, ...values]) {
  return values.map((value) => parseCalendarTime(type === "period" ? value[0] : value, tzid));
}

/** SQLite ends a string at a NUL character. */
function cleanText(value) {
  return String(value).replace(/\0/g, "").trim();
}

function collapseWhitespace(text) {
  return text.replace(/\s+/g, " ");
}

/** Canvas ends the summary with the course in brackets. Moodle puts the course in CATEGORIES. */
function splitCourse(uid, summary, category) {
  const match = CANVAS_UID_PATTERN.test(uid) && CANVAS_COURSE_PATTERN.exec(summary);
  if (match) return { title: summary.slice(0, match.index), course: match[1].trim() || null };
  return { title: summary, course: category || null };
}

function isDeadlineEvent(uid, summary, hasZeroLength) {
  if (CANVAS_UID_PATTERN.test(uid)) return uid.startsWith("event-assignment-");
  if (uid.startsWith("_blackboard.")) return uid.includes("GradableItem");
  return hasZeroLength && !OPENING_TITLE_PATTERN.test(summary);
}

function isZeroLength(component, start) {
  if (start.isDate) return false;

  const endProperty = findProperty(component, "dtend");
  if (endProperty) return parseTimeProperty(endProperty)[0].wallMs === start.wallMs;
  return !/[1-9]/.test(findValue(component, "duration") ?? "");
}
