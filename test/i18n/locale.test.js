import { createLocale } from "@/i18n";
import en from "@/i18n/locales/en.json";
import fr from "@/i18n/locales/fr.json";

const DEVICE_LOCALE = { languageCodes: ["en"], regionCode: "GB", uses24HourClock: false };

/** Maps each dotted key to the sorted placeholders of its text. */
function listPlaceholders(translations, prefix = "") {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, (value.match(/%\{(?!count)\w+\}/g) ?? []).sort()]]
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test("French has the same keys and placeholders as English", () => {
  expect(Object.fromEntries(listPlaceholders(fr))).toEqual(Object.fromEntries(listPlaceholders(en)));
});

test.each([
  ["system", ["fr", "en"], "fr"],
  ["system", ["de", "fr"], "fr"],
  ["system", ["de"], "en"],
  ["fr", ["en"], "fr"],
])("the setting %s with device languages %j selects %s", (setting, languageCodes, expected) => {
  expect(createLocale(setting, { ...DEVICE_LOCALE, languageCodes }).language).toBe(expected);
});

test.each([
  ["2027-01-14T00:05", false, "12:05 AM"],
  ["2027-01-14T17:00", false, "5:00 PM"],
  ["2027-01-14T07:00", true, "07:00"],
])("formatTime(%s) with uses24HourClock %s is %s", (dateTime, uses24HourClock, expected) => {
  expect(createLocale("en", { ...DEVICE_LOCALE, uses24HourClock }).formatTime(dateTime)).toBe(expected);
});

test.each([
  ["2027-01-13T23:59", "Yesterday"],
  ["2027-01-15T00:00", "Tomorrow"],
  ["2027-01-18T09:00", "Mon"],
  ["2027-01-28T09:00", "28 Jan"],
  ["2028-01-28T09:00", "28 Jan 2028"],
])("formatShortDay(%s) on 14 January 2027 is %s", (dateTime, expected) => {
  expect(createLocale("en", DEVICE_LOCALE).formatShortDay(dateTime, Date.now())).toBe(expected);
});

test.each([
  [45, "45 min"],
  [120, "2 h"],
  [275, "4 h 35 min"],
])("formatDuration(%i) is %s", (minutes, expected) => {
  expect(createLocale("en", DEVICE_LOCALE).formatDuration(minutes)).toBe(expected);
});
