import { findQuickEntryTokens, removeTokens } from "@/domain/quickEntry";
import { toTimestamp } from "@/domain/time";
import { buildCategory } from "../helpers/builders";

const categories = [buildCategory({ name: "Économie" }), buildCategory({ name: "Organic Chemistry" })];

/** Parses text on Thursday 14 January 2027 at 15:41. */
function parseTitle(text, options) {
  const nowMs = Date.parse("2027-01-14T15:41");
  const tokens = findQuickEntryTokens(text, { categories, language: "en", regionCode: "US", nowMs, ...options });
  return { title: removeTokens(text, tokens), ...Object.fromEntries(tokens.map(({ field, value }) => [field, value])) };
}

test.each([
  ["en", "Essay draft fri 5pm #History !high 4h"],
  ["en", "Essay draft 4h !HIGH #History fri 5pm"],
  ["en", "Essay draft #History !high fri 5pm 4h"],
  ["fr", "Essay draft ven 17h #History !haute 4h"],
  ["fr", "Essay draft #History !haute vendredi à 17h 4h"],
])("%s: %s sets all four fields", (language, text) => {
  expect(parseTitle(text, { language })).toEqual({
    title: "Essay draft",
    dueAt: "2027-01-15T16:00:00.000Z",
    categoryName: "History",
    priority: "high",
    estimateMin: 240,
  });
});

test.each([
  "Read pages 10-12",
  "Problem set 6",
  "SAT prep",
  "The Sun Also Rises",
  "Register for the SAT",
  "Register for SAT",
  "Model the sun",
  "Problem #6",
  "Learn C#",
  "Exercise 3/4",
  "Read section 3.2",
  "Read section 1.2.28",
  "Read John 3:16",
  "Profile of Theresa May",
  "Read Twelfth Night",
  "Watch High Noon",
  "Watch Apocalypse Now",
  "One page a day",
  "Fast for 2 weeks",
  "Essay on 4 July 1776",
  "Notes from yesterday",
  "Library mon-fri",
  "Run 400m",
  "Climate in 100 years",
  "The universe in 999999999 years",
  "Tomorrow",
  "Friday reading group",
  "Essay #History outline",
])("en: %s stays a plain title", (text) => {
  expect(parseTitle(text)).toEqual({ title: text });
});

test.each([
  "Lire les pages 10-12",
  "Exercices 3 à 5",
  "Chapitre 12",
  "Appeler Sam",
  "Exposé sur la mer",
  "Théorie du jeu",
  "Finir le jeu",
])("fr: %s stays a plain title", (text) => {
  expect(parseTitle(text, { language: "fr" })).toEqual({ title: text });
});

test.each([
  ["en", "tomorrow", "2027-01-15T23:59"],
  ["en", "thu", "2027-01-14T23:59"],
  ["en", "jan 14", "2027-01-14T23:59"],
  ["en", "thu 9am", "2027-01-21T09:00"],
  ["en", "sat", "2027-01-16T23:59"],
  ["en", "by Sat", "2027-01-16T23:59"],
  ["en", "due on Monday", "2027-01-18T23:59"],
  ["en", "Jan 28", "2027-01-28T23:59"],
  ["en", "by 2/12", "2027-02-12T23:59"],
  ["en", "2027-02-12", "2027-02-12T23:59"],
  ["en", "5pm", "2027-01-14T17:00"],
  ["en", "at 5", "2027-01-14T17:00"],
  ["en", "fri at 5", "2027-01-15T17:00"],
  ["en", "fri 5:30", "2027-01-15T17:30"],
  ["en", "fri midnight", "2027-01-15T23:59"],
  ["en", "tomorrow morning", "2027-01-15T06:00"],
  ["en", "in 3 days", "2027-01-17T23:59"],
  ["en", "in 2h", "2027-01-14T17:41"],
  ["fr", "aujourd’hui", "2027-01-14T23:59"],
  ["fr", "vendredi", "2027-01-15T23:59"],
  ["fr", "demain 8h30", "2027-01-15T08:30"],
  ["fr", "vendredi à minuit", "2027-01-15T23:59"],
  ["fr", "demain soir", "2027-01-15T18:00"],
  ["fr", "pour le 12 février à 9h", "2027-02-12T09:00"],
  ["fr", "le 12/02", "2027-02-12T23:59"],
  ["fr", "avant 17h", "2027-01-14T17:00"],
  ["fr", "dans 2h", "2027-01-14T17:41"],
])("%s: Problem set 6 %s is due %s", (language, phrase, localDateTime) => {
  expect(parseTitle(`Problem set 6 ${phrase}`, { language })).toEqual({
    title: "Problem set 6",
    dueAt: toTimestamp(localDateTime),
  });
});

test.each(["Essay, due fri", "Essay - fri"])("the separator in %s leaves the title with the date", (text) => {
  expect(parseTitle(text).title).toBe("Essay");
});

test("a numeric date is day first outside the United States", () => {
  expect(parseTitle("Essay by 2/12", { regionCode: "GB" }).dueAt).toBe("2027-12-02T22:59:00.000Z");
});

test.each([
  ["en", "Essay fri 4h"],
  ["en", "Essay 4h fri"],
  ["fr", "Essay vendredi 4h"],
  ["fr", "Essay 4h vendredi"],
])("%s: the hours in %s are an estimate", (language, text) => {
  expect(parseTitle(text, { language })).toEqual({
    title: "Essay",
    dueAt: "2027-01-15T22:59:00.000Z",
    estimateMin: 240,
  });
});

test.each([
  ["1h30", 90],
  ["1.5h", 90],
  ["1,5h", 90],
  ["45m", 45],
  ["550 min", 550],
  ["0h", undefined],
])("the estimate %s is %s minutes", (phrase, expected) => {
  expect(parseTitle(`Essay ${phrase}`).estimateMin).toBe(expected);
});

test.each([
  ["#economie", "Économie"],
  ["#organic chemistry", "Organic Chemistry"],
])("%s names the existing category %s", (phrase, expected) => {
  expect(parseTitle(`Essay ${phrase}`)).toEqual({ title: "Essay", categoryName: expected });
});

test("a second value for one field stays in the title", () => {
  expect(parseTitle("Essay on Le Mans 24h 2h").title).toBe("Essay on Le Mans 24h");
});

test("importing the module does not load chrono-node", () => {
  const loadModule = jest.fn();
  jest.resetModules();
  jest.doMock("chrono-node/en", loadModule);

  require("@/domain/quickEntry");

  jest.dontMock("chrono-node/en");
  expect(loadModule).not.toHaveBeenCalled();
});
