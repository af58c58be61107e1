import { startOfDay } from "date-fns/startOfDay";
import { startOfMinute } from "date-fns/startOfMinute";
import { toDateOnlyDueAt } from "./tasks";
import { toTimestamp } from "./time";

const MAX_YEARS_AHEAD = 10;

/** Announces a date, and is removed from the title with it. */
const PREPOSITION = /^(?:(?:due|by|before|pour|avant|le(?= \d)) +)+/i;
const ARTICLE = /^(?:the|a|le|la|un|du|de|en)$/i;
/** Weekday abbreviations that are also words or names: "SAT", "Sun", "Sam". */
const WEEKDAY_HOMONYM = /^(?:sat|sun|sam|mer|jeu|weekend)$/i;
const RELATIVE_DATE = /^(?:in|next|dans) |prochaine?$/i;
const TIME_OF_DAY = /\d ?[ap]m|\d[h:]|\bat \d|noon|midnight/i;
/** With no day, "3:16" may be a verse and "noon" a title. */
const STANDALONE_TIME = /\d ?[ap]m$|^(?:at|à|ce) /i;
/** French writes "17h" for a time and "4h" for a duration. Without "à", an hour before 7 is a duration. */
const DURATION = /(?:^|[^à] )[0-6]h/i;
/** chrono reads "at 5" and "fri 5:30" as morning times. */
const AFTERNOON_TIME = /(?:\bat [1-6]| [1-6]:\d\d)$/i;
const PART_OF_DAY_TAGS = ["morning", "noon", "afternoon", "evening"].map((name) => `casualReference/${name}`);

/** Returns the dueAt that the whole of phrase names, or null when it is not clearly a date from today on. */
export function parseDuePhrase(phrase, { previousWord, language, regionCode, nowMs }) {
  const text = normalizePhrase(phrase, language);
  const parseText = (reference) => getParser(language, regionCode).parse(text, reference, { forwardDate: true })[0];

  const result = parseText(new Date(nowMs));
  if (result?.text !== text || result.end || !isWithinHorizon(result.date(), nowMs)) return null;
  if (!isDeadline(result, { previousWord, hasPreposition: PREPOSITION.test(phrase) })) return null;

  // chrono puts a date with no time at noon, so in the afternoon it would move today's date a week or a year ahead.
  const dueAt = hasTime(result)
    ? toTimestamp(startOfMinute(result.date()))
    : toDateOnlyDueAt(parseText(startOfDay(nowMs)).date());
  return Date.parse(dueAt) >= startOfDay(nowMs) ? dueAt : null;
}

/** Also false for an invalid date, which chrono returns for "in 999999999 years". */
function isWithinHorizon(date, nowMs) {
  return date.getFullYear() <= new Date(nowMs).getFullYear() + MAX_YEARS_AHEAD;
}

function normalizePhrase(phrase, language) {
  const text = phrase.replace(PREPOSITION, "").replace("’", "'");
  return language === "en" && AFTERNOON_TIME.test(text) ? `${text}pm` : text;
}

/** chrono-node builds its parsers when it loads, so it is required on first use. */
function getParser(language, regionCode) {
  if (language === "fr") return require("chrono-node/fr").casual;

  const { casual: monthFirstParser, GB: dayFirstParser } = require("chrono-node/en");
  return regionCode === "US" ? monthFirstParser : dayFirstParser;
}

/** chrono also finds dates in ordinary titles: "Chapter 3/4", "Apple a day", "Theresa May", "Study the Sun". */
function isDeadline(result, { previousWord, hasPreposition }) {
  const { text, start } = result;

  if (result.tags().has("result/relativeDate")) return RELATIVE_DATE.test(text);
  if (start.isCertain("hour") && (!TIME_OF_DAY.test(text) || DURATION.test(text))) return false;
  if (WEEKDAY_HOMONYM.test(text)) return hasPreposition || (text === text.toLowerCase() && !ARTICLE.test(previousWord));
  // In "Problem set 6 Jan 28", 28 is the day and not the year.
  if (/^\d+ \S+ \d\d(?: |$)/.test(text) && start.isCertain("year")) return false;
  if (/^[\d./-]+$/.test(text)) return hasPreposition || /\d{4}/.test(text);
  if (start.isCertain("day") || start.isCertain("weekday")) return true;
  return STANDALONE_TIME.test(text) || (hasPreposition && start.isCertain("hour"));
}

/** "Friday midnight" means the end of Friday, like a date with no time. */
function hasTime(result) {
  const tags = result.tags();
  if (tags.has("casualReference/midnight")) return false;
  return result.start.isCertain("hour") || PART_OF_DAY_TAGS.some((tag) => tags.has(tag));
}
