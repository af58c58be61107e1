import { isCalendarDate, normalizeTimestamp } from "@/domain/timestamps";

test.each([
  ["2027-01-14T08:41:00.000Z", "2027-01-14T08:41:00.000Z"],
  ["2028-02-29T08:41:00.000Z", "2028-02-29T08:41:00.000Z"],
  ["2027-01-14T08:41Z", "2027-01-14T08:41:00.000Z"],
  ["2027-01-14T14:11:00+05:30", "2027-01-14T08:41:00.000Z"],
  ["2027-01-14T00:41:00-0800", "2027-01-14T08:41:00.000Z"],
  ["2027-01-14 09:41:00.123456+01", "2027-01-14T08:41:00.123Z"],
  ["20270114T084100Z", "2027-01-14T08:41:00.000Z"],
  ["2027-01-14T09:41:00", "2027-01-14T08:41:00.000Z"],
])("normalizeTimestamp(%s) in Berlin is %s", (text, expected) => {
  expect(normalizeTimestamp(text)).toBe(expected);
});

test.each([
  "",
  "20",
  "2027-01-14",
  "01/02/2027 09:00",
  "2027-02-29T08:41:00.000Z",
  "2027-04-31T08:41:00.000Z",
  "2027-01-14T25:00:00.000Z",
  "2027-01-14T09:41:00+1",
  "2027-01-14T09:41:00+01:00 CET",
])("normalizeTimestamp(%j) is null", (text) => {
  expect(normalizeTimestamp(text)).toBeNull();
});

test.each([
  ["2027-01-31", true],
  ["2027-02-31", false],
  ["20270131", false],
])("isCalendarDate(%s) is %s", (text, expected) => {
  expect(isCalendarDate(text)).toBe(expected);
});
