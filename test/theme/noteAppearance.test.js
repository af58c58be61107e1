import { formatUpdatedAt, getNoteTone } from "@/components/notes/noteAppearance";
import { createLocale } from "@/i18n";
import { createTheme } from "@/theme/colors";

test.each([
  ["amber", "#FFF8E1"],
  ["default", "#FFFFFF"],
  ["#FFEB3B", "#FFFFFF"],
  ["error", "#FFFFFF"],
  ["constructor", "#FFFFFF"],
])("a note with the color %j has the background %s", (color, expected) => {
  expect(getNoteTone(createTheme("light", "blue"), color).container).toBe(expected);
});

test.each([
  ["2027-01-14T09:40:01", "Just now"],
  ["2027-01-14T09:41:30", "Just now"],
  ["2027-01-14T08:42", "59 min ago"],
  ["2027-01-14T08:41", "8:41 AM"],
  ["2027-01-14T10:00", "10:00 AM"],
  ["2027-01-13T20:00", "Yesterday"],
])("formatUpdatedAt(%s) at 09:41 on 14 January 2027 is %s", (updatedAt, expected) => {
  expect(formatUpdatedAt(createLocale("en", {}), updatedAt, Date.now())).toBe(expected);
});
