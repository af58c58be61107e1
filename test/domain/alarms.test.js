import { changeAlarmTime, EVERY_DAY, getNextRingMs, getSoonestRingMs, isPaused, resolveSound } from "@/domain/alarms";
import { toTimestamp } from "@/domain/time";
import { MONDAY } from "../helpers/alarms";
import { buildAlarm } from "../helpers/builders";

test.each([
  ["a one-off later today", { time: "15:00" }, "2027-01-14T09:41", "2027-01-14T14:00:00.000Z"],
  ["a one-off at the current minute", { time: "09:41" }, "2027-01-14T09:41", "2027-01-15T08:41:00.000Z"],
  ["a Sunday alarm", { time: "09:00", repeatDays: 64 }, "2027-01-14T09:41", "2027-01-17T08:00:00.000Z"],
  [
    "a daily alarm as summer time starts",
    { time: "06:00", repeatDays: EVERY_DAY },
    "2027-03-27T22:00",
    "2027-03-28T04:00:00.000Z",
  ],
  ["a time that summer time skips", { time: "02:30" }, "2027-03-27T22:00", "2027-03-28T01:30:00.000Z"],
  [
    "a daily alarm in the repeated hour",
    { time: "02:30", repeatDays: EVERY_DAY },
    "2027-10-31T00:30Z",
    "2027-11-01T01:30:00.000Z",
  ],
  [
    "a paused alarm",
    { repeatDays: MONDAY, pausedUntil: "2027-01-18T06:01:00.000Z" },
    "2027-01-14T09:41",
    "2027-01-25T06:00:00.000Z",
  ],
  [
    "an alarm paused until exactly its time",
    { repeatDays: MONDAY, pausedUntil: "2027-01-18T06:00:00.000Z" },
    "2027-01-14T09:41",
    "2027-01-18T06:00:00.000Z",
  ],
])("getNextRingMs of %s", (_, fields, now, expected) => {
  expect(toTimestamp(getNextRingMs(buildAlarm(fields), Date.parse(now)))).toBe(expected);
});

test("a pause that skips no ring does not count as a pause", () => {
  const alarm = buildAlarm({ repeatDays: MONDAY, pausedUntil: "2027-01-16T06:01:00.000Z" });

  expect(isPaused(alarm, Date.now())).toBe(false);
});

test("moving a paused alarm to a later time keeps its last skipped day skipped", () => {
  const alarm = buildAlarm({ repeatDays: MONDAY, pausedUntil: "2027-01-18T06:01:00.000Z" });

  expect(changeAlarmTime(alarm, "08:00").pausedUntil).toBe("2027-01-18T07:01:00.000Z");
});

test("getSoonestRingMs counts the snooze of a disabled alarm", () => {
  const alarms = [buildAlarm({ id: "a", enabled: false }), buildAlarm({ time: "15:00" })];
  const snoozeTimes = new Map([["a", Date.parse("2027-01-14T08:45:00.000Z")]]);

  expect(toTimestamp(getSoonestRingMs(alarms, snoozeTimes, Date.now()))).toBe("2027-01-14T08:45:00.000Z");
});

test("an unknown sound resolves to chime", () => {
  expect(resolveSound("radar")).toBe("chime");
});
