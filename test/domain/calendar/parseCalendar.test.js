import { parseCalendar } from "@/domain/calendar/parseCalendar";
import { buildCalendar, buildDeadline, readCalendarFixture } from "../../helpers/calendars";

const parseText = (text) => parseCalendar(text, Date.now());
const listEvents = async (text) => (await parseText(text)).events;
const listFixtureEvents = (name) => listEvents(readCalendarFixture(name));
const listDeadlineTitles = (events) => events.filter((event) => event.isDeadline).map((event) => event.title);

async function findFixtureEvent(name, id) {
  return (await listFixtureEvents(name)).find((event) => event.id === id);
}

describe("Canvas", () => {
  test.each([
    ["Europe/Berlin", "2027-02-12T22:59:00.000Z"],
    ["America/Los_Angeles", "2027-02-13T07:59:00.000Z"],
  ])("a date with a repeated VALUE=DATE and no DTEND is due at 23:59 in %s", async (timeZone, dueAt) => {
    setTimeZone(timeZone);

    expect(await findFixtureEvent("canvas", "event-assignment-101")).toMatchObject({ dueAt, isDeadline: true });
  });

  test("a zero-length UTC assignment is due at its instant", async () => {
    const event = await findFixtureEvent("canvas", "event-assignment-102");

    expect(event).toMatchObject({ dueAt: "2027-01-22T16:00:00.000Z", isDeadline: true });
  });

  test("only the last brackets of the summary are the course", async () => {
    const event = await findFixtureEvent("canvas", "event-assignment-102");

    expect(event).toMatchObject({ title: "Problem set 7 [optional]", course: "MATH 221" });
  });

  test("a zero-length event that is not an assignment is not a deadline", async () => {
    expect(await findFixtureEvent("canvas", "event-calendar-event-55")).toMatchObject({ isDeadline: false });
  });
});

describe("Moodle", () => {
  test("lines folded with a tab are joined", async () => {
    const event = await findFixtureEvent("moodle", "303@moodle.example.edu");

    expect(event.title).toBe(
      "Résumé of the assigned readings on the press, the salons and public opinion in France between the July Monarchy and the Second Republic is due",
    );
  });

  test("a zero-length event is a deadline of the course in CATEGORIES", async () => {
    const event = await findFixtureEvent("moodle", "302@moodle.example.edu");

    expect(event).toMatchObject({ title: "Buffers quiz closes", course: "CHEM-102", isDeadline: true });
  });

  test.each(["Buffers quiz opens", "Buffers (Quiz opens)", "Le test s’ouvre"])(
    "%s is not a deadline",
    async (title) => {
      expect(await listEvents(buildCalendar([buildDeadline({ title })]))).toMatchObject([{ isDeadline: false }]);
    },
  );
});

describe("Blackboard", () => {
  test("only the GradableItem among ten events is a deadline", async () => {
    const events = await listFixtureEvents("blackboard");

    expect(events).toHaveLength(10);
    expect(listDeadlineTitles(events)).toEqual(["Case study 1"]);
  });

  test("a deadline follows its TZID and has no course", async () => {
    const event = await findFixtureEvent("blackboard", "_blackboard.platform.gradebook2.GradableItem-_901_1");

    expect(event).toMatchObject({ dueAt: "2027-02-02T04:59:00.000Z", course: null });
  });
});

describe("Google", () => {
  test("an RRULE with no end stops a year ahead", async () => {
    expect((await listFixtureEvents("google")).at(-1).dueAt).toBe("2028-01-10T09:00:00.000Z");
  });

  test("an EXDATE removes its occurrence", async () => {
    expect(await findFixtureEvent("google", "seminar@google.com#2027-01-25T09:00:00.000Z")).toBeUndefined();
  });

  test("a moved occurrence replaces the original and keeps its id", async () => {
    const events = await listFixtureEvents("google");

    expect(events.slice(0, 3).map(({ id, title, dueAt }) => [id, title, dueAt])).toEqual([
      ["seminar@google.com#2027-01-18T09:00:00.000Z", "Seminar", "2027-01-18T09:00:00.000Z"],
      ["seminar@google.com#2027-02-01T09:00:00.000Z", "Seminar (moved)", "2027-02-03T13:00:00.000Z"],
      ["seminar@google.com#2027-02-08T09:00:00.000Z", "Seminar", "2027-02-08T09:00:00.000Z"],
    ]);
  });

  test("nothing of a VALARM reaches the events", async () => {
    expect(JSON.stringify(await listFixtureEvents("google"))).not.toMatch(/alarm-1|reminder/);
  });

  test("a school calendar of 863 all-day events has no deadline", async () => {
    const formatDate = (day) => new Date(Date.UTC(2026, 0, day)).toISOString().slice(0, 10).replaceAll("-", "");
    const schoolDays = Array.from({ length: 863 }, (_, index) => [
      `UID:day-${index}@google.com`,
      `SUMMARY:Day ${(index % 6) + 1}`,
      `DTSTART;VALUE=DATE:${formatDate(index + 1)}`,
      `DTEND;VALUE=DATE:${formatDate(index + 2)}`,
    ]);

    const events = await listEvents(buildCalendar(schoolDays));

    expect(events).toHaveLength(863);
    expect(listDeadlineTitles(events)).toEqual([]);
  });
});

test.each([
  ["LF line endings", (text) => text.replaceAll("\r\n", "\n")],
  ["CR line endings", (text) => text.replaceAll("\r\n", "\r")],
  ["spaces after its values", (text) => text.replace(/\r\n(?=[A-Z])/g, "  \r\n")],
  ["a NUL in a title", (text) => text.replaceAll("SUMMARY:", "SUMMARY:\0")],
  ["a byte order mark", (text) => `\uFEFF${text}`],
  ["blank lines around it", (text) => `\r\n${text}\r\n\r\n`],
  ["no final line ending", (text) => text.trimEnd()],
])("a file with %s gives the same result", async (_, transformText) => {
  const text = readCalendarFixture("canvas") + readCalendarFixture("blackboard");

  expect(await parseText(transformText(text))).toEqual(await parseText(text));
});

test("a file that joins two calendars gives the events of both", async () => {
  expect(await listEvents(readCalendarFixture("canvas") + readCalendarFixture("moodle"))).toHaveLength(8);
});

test("a date without VALUE=DATE is still a date", async () => {
  const events = await listEvents(buildCalendar([["UID:1", "DTSTART:20270212"]]));

  expect(events).toMatchObject([{ dueAt: "2027-02-12T22:59:00.000Z" }]);
});

test("an event with a DURATION is not a deadline", async () => {
  expect(listDeadlineTitles(await listFixtureEvents("timetable"))).toEqual([]);
});

test("a to-do is a deadline at its DUE", async () => {
  const text = buildCalendar([["UID:1", "DUE:20270212T100000Z"]]).replaceAll("VEVENT", "VTODO");

  expect(await listEvents(text)).toMatchObject([{ dueAt: "2027-02-12T10:00:00.000Z", isDeadline: true }]);
});

test("a cancelled event is left out", async () => {
  expect(await listEvents(buildCalendar([[...buildDeadline(), "STATUS:CANCELLED"]]))).toEqual([]);
});

test("an event that appears twice is listed once under its UID", async () => {
  expect(await listEvents(buildCalendar([buildDeadline(), buildDeadline()]))).toMatchObject([{ id: "essay" }]);
});

test.each(["lecture", ""])("events at different times with the UID %j are both listed", async (uid) => {
  const text = buildCalendar([buildDeadline({ uid }), buildDeadline({ uid, start: "20270208T110000Z" })]);

  expect(new Set((await listEvents(text)).map((event) => event.id)).size).toBe(2);
});

test.each([
  ["no DTSTART", ["UID:1"]],
  ["30 February", ["UID:1", "DTSTART:20270230T100000Z"]],
  ["a date in another format", ["UID:1", "DTSTART:01/02/2027"]],
  ["a line with no colon", [...buildDeadline({ uid: "1" }), "second line of a description"]],
  ["an invalid RRULE", [...buildDeadline({ uid: "1" }), "RRULE:FREQ=SOMETIMES"]],
])("an event with %s is reported and the others are read", async (_, lines) => {
  expect(await parseText(buildCalendar([lines, buildDeadline()]))).toMatchObject({
    events: [{ id: "essay" }],
    warnings: [{ type: "malformedEntries", count: 1 }],
  });
});

test("text that was not UTF-8 is reported", async () => {
  const text = Buffer.from(readCalendarFixture("moodle"), "latin1").toString("utf8");

  expect((await parseText(text)).warnings).toEqual([{ type: "invalidCharacters", count: 1 }]);
});

test("beyond 5,000 events, a distant deadline is kept and the omission is reported", async () => {
  const holidays = Array.from({ length: 5000 }, (_, index) => [`UID:${index}`, "DTSTART;VALUE=DATE:20270120"]);

  const { events, warnings } = await parseText(buildCalendar([...holidays, buildDeadline()]));

  expect(listDeadlineTitles(events)).toEqual(["Essay"]);
  expect(warnings).toEqual([{ type: "omittedEvents", count: 1 }]);
});

test("a slow read lets a pending timer run before it finishes", async () => {
  const order = [];
  setTimeout(() => order.push("timer"), 0);

  parseText(readCalendarFixture("canvas")).then(() => order.push("read"));
  jest.setSystemTime(Date.now() + 100);
  await jest.runAllTimersAsync();

  expect(order).toEqual(["timer", "read"]);
});

test("importing the module does not load ical.js", () => {
  const loadModule = jest.fn();
  jest.resetModules();
  jest.doMock("ical.js", loadModule);

  require("@/domain/calendar/parseCalendar");

  jest.dontMock("ical.js");
  expect(loadModule).not.toHaveBeenCalled();
});
