import { parseCalendar } from "@/domain/calendar/parseCalendar";
import { toLocalDate } from "@/domain/time";
import { buildCalendar } from "../../helpers/calendars";

/** Monday 18 January 2027. */
const START = "DTSTART;TZID=Europe/Berlin:20270118T100000";
const DATE_START = "DTSTART;VALUE=DATE:20270118";

function parseSeries(...entries) {
  return parseCalendar(buildCalendar(entries.map((lines) => ["UID:series", ...lines])), Date.now());
}

/** Returns the MM-DD of each occurrence. */
async function listDays(...entries) {
  const { events } = await parseSeries(...entries);
  return events.map((event) => toLocalDate(event.dueAt).slice(5));
}

test.each([
  ["FREQ=DAILY;INTERVAL=2;COUNT=3", ["01-18", "01-20", "01-22"]],
  ["FREQ=DAILY;COUNT=2;ITERATOR=1;", ["01-18", "01-19"]],
  ["FREQ=DAILY;BYDAY=MO,FR;COUNT=3", ["01-18", "01-22", "01-25"]],
  ["FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,TH;COUNT=3", ["01-18", "01-21", "02-01"]],
  ["FREQ=WEEKLY;UNTIL=20270201T090000Z", ["01-18", "01-25", "02-01"]],
  ["FREQ=WEEKLY;UNTIL=20270201T085959Z", ["01-18", "01-25"]],
  ["FREQ=WEEKLY;UNTIL=20270201", ["01-18", "01-25", "02-01"]],
  ["FREQ=MONTHLY;BYDAY=3MO;COUNT=3", ["01-18", "02-15", "03-15"]],
  ["FREQ=MONTHLY;BYDAY=MO;BYSETPOS=3;UNTIL=20270401", ["01-18", "02-15", "03-15"]],
  ["FREQ=MONTHLY;BYMONTHDAY=18;COUNT=3", ["01-18", "02-18", "03-18"]],
])("%s gives %j", async (rule, expectedDays) => {
  expect(await listDays([START, `RRULE:${rule}`])).toEqual(expectedDays);
});

test("a series keeps its local time across a change to summer time", async () => {
  const { events } = await parseSeries(["DTSTART;TZID=Europe/London:20270322T100000", "RRULE:FREQ=WEEKLY;COUNT=2"]);

  expect(events.map((event) => event.dueAt)).toEqual(["2027-03-22T10:00:00.000Z", "2027-03-29T09:00:00.000Z"]);
});

test("a series that began years ago lists its first date and the coming year", async () => {
  const { events } = await parseSeries(["DTSTART;VALUE=DATE:20190301", "RRULE:FREQ=YEARLY"]);

  expect(events.map((event) => event.id)).toEqual(["series#2019-03-01", "series#2027-03-01"]);
});

test("an all-day series includes the day of UNTIL", async () => {
  expect(await listDays([DATE_START, "RRULE:FREQ=DAILY;UNTIL=20270119"])).toEqual(["01-18", "01-19"]);
});

test("RDATE adds occurrences", async () => {
  expect(await listDays([START, "RDATE:20270120T090000Z,20270127T090000Z"])).toEqual(["01-18", "01-20", "01-27"]);
});

test.each(["EXDATE:20270119T090000Z", "EXDATE:20270119T100000", "EXDATE;VALUE=DATE:20270119"])(
  "%s removes the occurrence at 10:00 in Berlin",
  async (exclusion) => {
    expect(await listDays([START, "RRULE:FREQ=DAILY;COUNT=3", exclusion])).toEqual(["01-18", "01-20"]);
  },
);

test("a cancelled occurrence is removed from its series", async () => {
  const cancellation = ["RECURRENCE-ID:20270119T090000Z", "DTSTART:20270119T090000Z", "STATUS:CANCELLED"];

  expect(await listDays([START, "RRULE:FREQ=DAILY;COUNT=3"], cancellation)).toEqual(["01-18", "01-20"]);
});

test("a moved occurrence is listed when the file lacks its series", async () => {
  expect(await listDays(["RECURRENCE-ID:20270119T090000Z", "DTSTART:20270121T090000Z"])).toEqual(["01-21"]);
});

test("the ids of a floating series do not depend on the device's time zone", async () => {
  setTimeZone("Asia/Tokyo");

  const { events } = await parseSeries(["DTSTART:20270118T100000", "RRULE:FREQ=DAILY;COUNT=1"]);

  expect(events).toMatchObject([{ id: "series#2027-01-18T10:00:00" }]);
});

test.each([
  "FREQ=SECONDLY",
  "FREQ=DAILY;BYHOUR=0,1,2,3;BYMINUTE=0,1,2,3",
  "FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30",
  "FREQ=DAILY;INTERVAL=7;BYDAY=TU",
  "FREQ=DAILY;BYDAY=1MO",
  "FREQ=WEEKLY;INTERVAL=999999999999",
  "FREQ=MONTHLY;INTERVAL=24;BYDAY=5MO",
  "FREQ=MONTHLY;BYDAY=MO;BYSETPOS=40",
  "FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30;BYDAY=MO",
  "COUNT=3",
])("%s gives the first date and a warning", async (rule) => {
  expect(await parseSeries([START, `RRULE:${rule}`])).toMatchObject({
    events: [{ dueAt: "2027-01-18T09:00:00.000Z" }],
    warnings: [{ type: "partialSeries", count: 1 }],
  });
});

test("500 daily series from 1900 stop at the file's limit", async () => {
  const series = Array.from({ length: 500 }, (_, index) => [
    `UID:${index}`,
    "DTSTART:19000101T100000Z",
    "RRULE:FREQ=DAILY",
  ]);

  const { warnings } = await parseCalendar(buildCalendar(series), Date.now());

  expect(warnings).toEqual([{ type: "partialSeries", count: 500 }]);
});
