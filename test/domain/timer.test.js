import { getRoundCount } from "@/domain/pomodoro";
import { rankLaps } from "@/domain/stopwatch";
import { formatCountdown, formatStopwatchParts } from "@/domain/timerClock";

test.each([
  [0, "00:00"],
  [299, "04:59"],
  [7200, "120:00"],
])("formatCountdown(%i) is %s", (totalSec, expected) => {
  expect(formatCountdown(totalSec)).toBe(expected);
});

test.each([
  [0, ["00:00", ".00"]],
  [59_999, ["00:59", ".99"]],
  [1_447_360, ["24:07", ".36"]],
  [3_600_050, ["1:00:00", ".05"]],
])("formatStopwatchParts(%i) is %j", (elapsedMs, expected) => {
  expect(formatStopwatchParts(elapsedMs)).toEqual(expected);
});

test.each([
  [[500], [null]],
  [
    [500, 500],
    [null, null],
  ],
  [
    [500, 400, 700],
    ["slowest", "fastest", null],
  ],
  [
    [400, 400, 700],
    ["slowest", null, "fastest"],
  ],
])("rankLaps ranks the splits %j, newest first, as %j", (splits, expected) => {
  const laps = splits.map((splitMs, index) => ({ index: index + 1, splitMs }));

  expect(rankLaps(laps).map((lap) => lap.rank)).toEqual(expected);
});

test.each([
  ["focus", 2, 4, 4],
  ["focus", 4, 2, 4],
  ["shortBreak", 3, 2, 4],
  ["longBreak", 4, 6, 4],
])("%s in round %i with roundsBeforeLong %i has a round count of %i", (phase, round, roundsBeforeLong, expected) => {
  expect(getRoundCount({ phase, round }, { roundsBeforeLong })).toBe(expected);
});
