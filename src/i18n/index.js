import { I18n } from "i18n-js";
import { createFormatters } from "./formatters";
import en from "./locales/en.json";
import fr from "./locales/fr.json";

const TRANSLATIONS = { en, fr };

/**
 * Returns { language, t, ...formatters }. languageSetting is "system" or a language code, and deviceLocale is the
 * result of platform.getDeviceLocale().
 */
export function createLocale(languageSetting, { languageCodes, regionCode, uses24HourClock }) {
  const preferredCodes = languageSetting === "system" ? languageCodes : [languageSetting];
  const language = preferredCodes.find((code) => code in TRANSLATIONS) ?? "en";

  const i18n = new I18n(TRANSLATIONS, { locale: language, missingBehavior: "error" });
  // French uses the singular for zero.
  i18n.pluralization.register("fr", (_, count) => [count < 2 ? "one" : "other"]);
  const t = i18n.t.bind(i18n);

  const languageTag = regionCode ? `${language}-${regionCode}` : language;
  return { language, t, ...createFormatters({ t, languageTag, uses24HourClock }) };
}
