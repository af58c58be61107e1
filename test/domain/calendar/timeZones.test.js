import { parseCalendar } from "@/domain/calendar/parseCalendar";
import { buildCalendar, readCalendarFixture } from "../../helpers/calendars";

const buildCalendarAt = (start) => buildCalendar([["UID:1", start]]);

async function listDueDates(text) {
  const { events } = await parseCalendar(text, Date.now());
  return events.map((event) => event.dueAt);
}

afterEach(() => jest.restoreAllMocks());

test("a timetable's TZID with no VTIMEZONE gives the right instant on both sides of a clock change", async () => {
  expect(await listDueDates(readCalendarFixture("timetable"))).toEqual([
    "2027-03-12T15:00:00.000Z",
    "2027-03-15T14:00:00.000Z",
  ]);
});

test.each([
  ["a 45-minute offset", "Asia/Kathmandu:20270201T090000", "2027-02-01T03:15:00.000Z"],
  ["an offset of 14 hours", "Pacific/Kiritimati:20270201T090000", "2027-01-31T19:00:00.000Z"],
  ["a skipped time", "America/New_York:20270314T023000", "2027-03-14T07:30:00.000Z"],
  ["the hour after a skipped time", "America/New_York:20270314T033000", "2027-03-14T07:30:00.000Z"],
  ["a repeated time", "America/New_York:20271107T013000", "2027-11-07T05:30:00.000Z"],
  ["the hour after a repeated time", "America/New_York:20271107T023000", "2027-11-07T07:30:00.000Z"],
])("with no VTIMEZONE, %s (%s) is %s", async (_, value, expected) => {
  expect(await listDueDates(buildCalendarAt(`DTSTART;TZID=${value}`))).toEqual([expected]);
});

test("a TZID needs only format(), which on Hermes may write midnight as 24", async () => {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, "DateTimeFormat").mockImplementation((locale, options) => ({
    format: new DateTimeFormat(locale, { ...options, hour12: undefined, hourCycle: "h24" }).format,
  }));

  const dueDates = await listDueDates(buildCalendarAt("DTSTART;TZID=America/Chicago:20270201T003000"));

  expect(dueDates).toEqual(["2027-02-01T06:30:00.000Z"]);
});

test("Outlook's Windows zone name is resolved by its VTIMEZONE", async () => {
  expect(await listDueDates(readCalendarFixture("outlook"))).toEqual(["2027-04-03T00:00:00.000Z"]);
});

test.each([
  ["an endless rule", "FREQ=YEARLY;BYMONTH=3;BYDAY=2SU", "FREQ=SECONDLY"],
  ["no offsets", /TZOFFSETFROM.*\r\n/g, ""],
])("a VTIMEZONE with %s gives way to the device's database", async (_, pattern, replacement) => {
  const text = readCalendarFixture("blackboard").replace(pattern, replacement);

  expect((await listDueDates(text)).at(-1)).toBe("2027-02-02T04:59:00.000Z");
});

test("a time before a VTIMEZONE's first transition has that transition's TZOFFSETFROM", async () => {
  const text = readCalendarFixture("blackboard").replace("20070311", "20270314").replace("20071104", "20271107");

  expect((await listDueDates(text)).at(-1)).toBe("2027-02-02T04:59:00.000Z");
});

test("a time with no zone is device time", async () => {
  expect(await listDueDates(buildCalendarAt("DTSTART:20270201T090000"))).toEqual(["2027-02-01T08:00:00.000Z"]);
});

test("an unknown TZID is read as device time and reported", async () => {
  expect(await parseCalendar(buildCalendarAt("DTSTART;TZID=Campus Time:20270201T090000"), Date.now())).toMatchObject({
    events: [{ dueAt: "2027-02-01T08:00:00.000Z" }],
    warnings: [{ type: "unknownTimeZones", count: 1, timeZoneId: "Campus Time" }],
  });
});
