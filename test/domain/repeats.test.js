import { getFirstDueAt, getNextDueAt } from "@/domain/repeats";
import { toTimestamp } from "@/domain/time";
import { buildTask } from "../helpers/builders";

const MONDAY_AND_WEDNESDAY = 0b101;

test.each([
  ["daily", 0, "2027-01-14T17:00", "2027-01-15T17:00"],
  ["daily", 0, "2027-01-04T17:00", "2027-01-14T17:00"],
  ["daily", 0, "2027-01-04T08:00", "2027-01-15T08:00"],
  ["daily", 0, "2027-03-27T09:00", "2027-03-28T09:00"],
  ["weekly", MONDAY_AND_WEDNESDAY, "2027-01-18T09:00", "2027-01-20T09:00"],
  ["weekly", MONDAY_AND_WEDNESDAY, "2027-01-06T09:00", "2027-01-18T09:00"],
  ["weekly", 0, "2027-01-15T09:00", "2027-01-22T09:00"],
  ["biweekly", 0, "2026-12-21T09:00", "2027-01-18T09:00"],
  ["monthly", 0, "2026-10-31T09:00", "2027-01-31T09:00"],
])("on 14 January at 09:41, a %s task (days %i) due %s is next due %s", (repeatRule, repeatDays, due, expected) => {
  const task = buildTask({ repeatRule, repeatDays, dueAt: toTimestamp(due) });

  expect(getNextDueAt(task, Date.now())).toBe(toTimestamp(expected));
});

test("a time that daylight saving skips returns on the following day", () => {
  const task = buildTask({
    repeatRule: "daily",
    repeatAnchorAt: toTimestamp("2027-03-27T02:30"),
    dueAt: toTimestamp("2027-03-28T03:30"),
  });

  expect(getNextDueAt(task, Date.now())).toBe(toTimestamp("2027-03-29T02:30"));
});

test("after a move to a time zone with no summer time, a daily task is not repeated on its own day", () => {
  const task = buildTask({
    repeatRule: "daily",
    repeatAnchorAt: toTimestamp("2027-01-14T09:00"),
    dueAt: toTimestamp("2027-07-01T09:00"),
  });
  setTimeZone("Asia/Tokyo");

  expect(getNextDueAt(task, Date.now())).toBe(toTimestamp("2027-07-02T17:00"));
});

test.each([
  ["daily", 0, "2027-01-14T23:59"],
  ["weekly", MONDAY_AND_WEDNESDAY, "2027-01-18T23:59"],
])("an undated %s task (days %i) is first due %s", (repeatRule, repeatDays, expected) => {
  expect(getFirstDueAt({ repeatRule, repeatDays }, Date.now())).toBe(toTimestamp(expected));
});
