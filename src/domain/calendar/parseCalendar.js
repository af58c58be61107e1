import { toTimestamp } from "../time";
import { ValidationError } from "../validation";
import { readEntry } from "./entries";
import { getComponentName, parseComponent, splitComponents } from "./jcal";
import { listOccurrences } from "./occurrences";
import { createRuleExpander } from "./recurrence";
import { createTimeZoneResolver } from "./timeZones";

const MAX_EVENT_COUNT = 5000;
const TIME_SLICE_MS = 40;

/**
 * Reads an iCalendar file, yielding to the event loop as it goes. Rejects with a ValidationError when text is not a
 * whole calendar.
 *
 * Resolves to { events, warnings }. An event is { id, title, description, course, dueAt, isDeadline }, and events are
 * sorted by dueAt. A warning is { type, count, ...details } and reports something that was left out or assumed.
 */
export async function parseCalendar(text, nowMs) {
  assertWholeCalendar(text);

  const yieldWhenDue = createTimeSlicer();
  const { entriesByUid, definitions, malformedCount } = await readComponents(text, yieldWhenDue);
  const timeZones = createTimeZoneResolver(definitions);
  const scope = { timeZones, expandRule: createRuleExpander(), yieldWhenDue, nowMs };
  const candidates = [];
  let partialSeriesCount = 0;

  for (const entries of entriesByUid.values()) {
    const { occurrences, isComplete } = await listOccurrences(entries, scope);
    occurrences.forEach((occurrence) => candidates.push(occurrence));
    if (!isComplete) partialSeriesCount += 1;
  }

  const events = selectCandidates(candidates, nowMs).map(buildEvent);
  const warnings = [
    { type: "malformedEntries", count: malformedCount },
    { type: "partialSeries", count: partialSeriesCount },
    { type: "omittedEvents", count: candidates.length - events.length },
    { type: "unknownTimeZones", count: timeZones.unknownIds.length, timeZoneId: timeZones.unknownIds[0] },
    { type: "invalidCharacters", count: Number(text.includes("\uFFFD")) },
  ];
  return { events, warnings: warnings.filter(({ count }) => count > 0) };
}

function assertWholeCalendar(text) {
  if (!/^\uFEFF?BEGIN:VCALENDAR/im.test(text)) {
    throw new ValidationError("text has no BEGIN:VCALENDAR line", { messageKey: "calendar.errors.notCalendar" });
  }
  if (!/^END:VCALENDAR/im.test(text)) {
    throw new ValidationError("text has no END:VCALENDAR line", { messageKey: "calendar.errors.truncated" });
  }
}

/** Returns a function to await in a long loop, which lets touches through once TIME_SLICE_MS has passed. */
function createTimeSlicer() {
  let sliceStartMs = Date.now();

  return async function yieldWhenDue() {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  };
}

async function readComponents(text, yieldWhenDue) {
  const entriesByUid = new Map();
  const definitions = [];
  let malformedCount = 0;

  function addEntry(entry) {
    if (!entry) return;
    if (!entriesByUid.has(entry.uid)) entriesByUid.set(entry.uid, []);
    entriesByUid.get(entry.uid).push(entry);
  }

  for (const source of splitComponents(text)) {
    try {
      const component = parseComponent(source);
      if (getComponentName(component) === "vtimezone") definitions.push(component);
      else addEntry(readEntry(component));
    } catch {
      malformedCount += 1;
    }
    await yieldWhenDue();
  }
  return { entriesByUid, definitions, malformedCount };
}

/** Keeps MAX_EVENT_COUNT candidates, in order of time: upcoming deadlines first, then those nearest to nowMs. */
function selectCandidates(candidates, nowMs) {
  const getRank = ({ entry, dueMs }) => (entry.isDeadline && dueMs >= nowMs ? 0 : 1);
  const getDistance = ({ dueMs }) => Math.abs(dueMs - nowMs);

  return candidates
    .sort((first, second) => getRank(first) - getRank(second) || getDistance(first) - getDistance(second))
    .slice(0, MAX_EVENT_COUNT)
    .sort((first, second) => first.dueMs - second.dueMs);
}

function buildEvent({ entry: { uid, title, description, course, isDeadline }, key, dueMs }) {
  const id = key === null ? uid : `${uid}#${key}`;
  return { id, title, description, course, dueAt: toTimestamp(dueMs), isDeadline };
}
