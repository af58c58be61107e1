import { createLocale } from "@/i18n";

const createEnglishLocale = () => createLocale("en", { regionCode: "GB" });

test.each([
  [0, "0 min"],
  [42, "42 s"],
  [95, "1 min 35 s"],
  [1147, "19 min"],
  [7800, "2 h 10 min"],
])("formatStudyTime(%i) is %s", (totalSec, expected) => {
  expect(createEnglishLocale().formatStudyTime(totalSec)).toBe(expected);
});

test.each([
  ["2027-01-14T00:00", "14 Jan"],
  ["2026-12-16T00:00", "16 Dec – 14 Jan"],
  ["2026-01-20T00:00", "20 Jan 2026 – 14 Jan 2027"],
])("formatDateRange from %s to 14 January 2027 is %s", (firstDay, expected) => {
  expect(createEnglishLocale().formatDateRange(firstDay, Date.now(), Date.now())).toBe(expected);
});
