import { replaceDate, replaceTime, splitDuration, sumDurationFields } from "@/domain/sessionFields";

const STARTED_AT = "2027-01-13T09:00:37.250Z";

test("splitDuration keeps the seconds", () => {
  expect(splitDuration(4507)).toEqual({ hours: "1", minutes: "15", seconds: "7" });
});

test("sumDurationFields accepts an empty field and more than 59 minutes", () => {
  expect(sumDurationFields({ hours: "", minutes: "90", seconds: "7" })).toBe(5407);
});

test("replaceDate keeps the local time across a daylight saving change", () => {
  expect(replaceDate(STARTED_AT, new Date("2026-10-01T00:00"))).toBe("2026-10-01T08:00:37.250Z");
});

test("replaceTime starts a different time on its whole minute", () => {
  expect(replaceTime(STARTED_AT, new Date("2027-01-13T08:30"))).toBe("2027-01-13T07:30:00.000Z");
});

test.each([
  ["replaceDate", replaceDate],
  ["replaceTime", replaceTime],
])("%s with the displayed value changes nothing, even in a repeated hour", (_, replaceField) => {
  expect(replaceField("2026-10-25T01:30:37.250Z", new Date("2026-10-25T02:30"))).toBe("2026-10-25T01:30:37.250Z");
});
