import { toSearchText } from "./search";

/** Compares two category names, ignoring case, accents and surrounding whitespace. */
export function isSameName(firstName, secondName) {
  return toSearchText(firstName) === toSearchText(secondName);
}

/** Returns the first hex color of palette among those that the fewest categories have. */
export function findLeastUsedColor(categories, palette) {
  const useCounts = palette.map((hex) => categories.filter(({ color }) => color === hex).length);
  return palette[useCounts.indexOf(Math.min(...useCounts))];
}
