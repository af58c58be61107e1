// The u flag makes "." match a whole surrogate pair, so that no emoji is cut in half.

/** Shortens text to at most maxLength with an ellipsis, which replaces the last word unless that is very long. */
export function truncateEnd(text, maxLength) {
  return text.length <= maxLength ? text : text.slice(0, maxLength).replace(/\s+\S{0,20}$|.$/u, "…");
}

/** Shortens text to at most maxLength with an ellipsis before its last suffixLength characters. */
export function truncateMiddle(text, maxLength, suffixLength) {
  if (text.length <= maxLength) return text;

  const suffix = text.slice(-suffixLength - 1).replace(/^./u, "");
  return text.slice(0, maxLength - suffixLength).replace(/\s*.$/u, "…") + suffix;
}
