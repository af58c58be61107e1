import { isSameName } from "./categories";
import { MAX_LENGTH } from "./limits";
import { parseDuePhrase } from "./quickEntryDate";

const MAX_PHRASE_WORDS = 7;
/** Precedes a token, as in "Essay fri", "Essay, fri" and "Essay - fri". */
const TRAILING_SEPARATOR = /(?:,| [-–—])?\s+$/;

const PRIORITY_BY_TOKEN = new Map([
  ["!low", "low"],
  ["!medium", "medium"],
  ["!high", "high"],
  ["!urgent", "urgent"],
  ["!basse", "low"],
  ["!moyenne", "medium"],
  ["!haute", "high"],
  ["!urgente", "urgent"],
]);

/** Each parser takes (phrase, options) and returns the value of its field, or null. */
const PARSERS_BY_FIELD = {
  categoryName: parseCategoryName,
  priority: (phrase) => PRIORITY_BY_TOKEN.get(phrase.toLowerCase()) ?? null,
  estimateMin: parseEstimate,
  dueAt: parseDuePhrase,
};

/**
 * Recognizes the trailing words of a title such as "Essay draft fri 5pm #History !high 4h". It reads from the end,
 * takes each field once and stops at the first plain word. The first word always belongs to the title.
 *
 * options is { categories, language, regionCode, nowMs }. Returns [{ field, value, text, index }] in text order.
 */
export function findQuickEntryTokens(text, options) {
  const tokens = [];
  let words = [...text.matchAll(/\S+/g)];
  let fields = Object.keys(PARSERS_BY_FIELD);

  while (true) {
    const token = findLastToken(text, words, fields, options);
    if (token === null) return tokens;

    tokens.unshift(token);
    words = words.filter((word) => word.index < token.index);
    fields = fields.filter((field) => field !== token.field);
  }
}

/** Returns text without tokens, which are in text order. */
export function removeTokens(text, tokens) {
  return tokens.reduceRight(
    (result, token) =>
      result.slice(0, token.index).replace(TRAILING_SEPARATOR, "") + result.slice(token.index + token.text.length),
    text,
  );
}

/** Returns the longest phrase at the end of words that is a value of one of fields, or null. */
function findLastToken(text, words, fields, options) {
  for (let start = Math.max(1, words.length - MAX_PHRASE_WORDS); start < words.length; start++) {
    const { index } = words[start];
    const lastWord = words.at(-1);
    const phrase = text.slice(index, lastWord.index + lastWord[0].length);

    for (const field of fields) {
      const value = PARSERS_BY_FIELD[field](phrase, { ...options, previousWord: words[start - 1][0] });
      if (value !== null) return { field, value, text: phrase, index };
    }
  }
  return null;
}

/** An existing category may have any name. A new one is a single word that is not a number, as in "Problem #6". */
function parseCategoryName(phrase, { categories }) {
  if (!phrase.startsWith("#")) return null;

  const name = phrase.slice(1);
  const category = categories.find((candidate) => isSameName(candidate.name, name));
  if (category) return category.name;
  return /^[^\d\s]\S*$/.test(name) && name.length <= MAX_LENGTH.categoryName ? name : null;
}

/** Accepts "4h", "1.5h", "1h30", "45m", "45min" and "45 min". "400m" is a distance. */
function parseEstimate(phrase) {
  if (/^(\d{1,2}m|\d{1,3} ?min)$/i.test(phrase)) return parseInt(phrase, 10) || null;

  const match = phrase.match(/^(\d{1,3})(?:[.,](\d{1,2})h|h(?:([0-5]\d)(?:m|min)?)?)$/i);
  if (!match) return null;

  const [, hours, hourFraction = 0, minutes = 0] = match;
  return Math.round(Number(`${hours}.${hourFraction}`) * 60) + Number(minutes) || null;
}
