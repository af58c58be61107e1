import { toLocalDate, toTimestamp, toWholeMinutes } from "./time";

/** Returns the text of the editor's duration inputs. */
export function splitDuration(durationSec) {
  const totalMinutes = toWholeMinutes(durationSec);
  return {
    hours: String(Math.floor(totalMinutes / 60)),
    minutes: String(totalMinutes % 60),
    seconds: String(durationSec % 60),
  };
}

/** The inverse of splitDuration. An empty field is zero, and a field may exceed 59. */
export function sumDurationFields({ hours, minutes, seconds }) {
  return (Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds);
}

/** Moves timestamp to the day of pickedDate and keeps its local time, seconds included. */
export function replaceDate(timestamp, pickedDate) {
  if (toLocalDate(timestamp) === toLocalDate(pickedDate)) return timestamp;
  return toTimestamp(
    new Date(timestamp).setFullYear(pickedDate.getFullYear(), pickedDate.getMonth(), pickedDate.getDate()),
  );
}

/** Moves timestamp to the time of pickedDate. A picker has no seconds, so confirming the same minute keeps them. */
export function replaceTime(timestamp, pickedDate) {
  const date = new Date(timestamp);
  if (date.getHours() === pickedDate.getHours() && date.getMinutes() === pickedDate.getMinutes()) return timestamp;
  return toTimestamp(date.setHours(pickedDate.getHours(), pickedDate.getMinutes(), 0, 0));
}
