/** Folds case, accents, the œ ligature and typographic apostrophes, so that "resume" matches "Résumé". */
export function toSearchText(text) {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .replace(/œ/g, "oe")
    .replace(/’/g, "'")
    .trim();
}
