import { useMemo, useState } from "react";
import { findQuickEntryTokens, removeTokens } from "@/domain/quickEntry";
import { useAppStore, usePlatform } from "./useApp";
import { useLocale } from "./useLocale";

/** Returns the tokens recognized in text, without those that the student has turned back into plain words. */
export function useQuickEntry(text, nowMs) {
  const { language } = useLocale();
  const { getDeviceLocale } = usePlatform();
  const [{ regionCode }] = useState(getDeviceLocale);
  const categories = useAppStore("categories", (state) => state.categories);
  const [ignoredTexts, setIgnoredTexts] = useState([]);

  const options = useMemo(
    () => ({ categories, language, regionCode, nowMs }),
    [categories, language, regionCode, nowMs],
  );
  const allTokens = useMemo(() => findQuickEntryTokens(text, options), [text, options]);
  const tokens = allTokens.filter((token) => !ignoredTexts.includes(token.text));

  /** Returns text without deletedTokens. Plain words that become trailing as a result stay plain. */
  function deleteTokens(deletedTokens) {
    const nextText = removeTokens(text, deletedTokens);
    const plainTexts = findQuickEntryTokens(nextText, options)
      .map((token) => token.text)
      .filter((tokenText) => !tokens.some((token) => token.text === tokenText));
    setIgnoredTexts(plainTexts);
    return nextText;
  }

  return { tokens, deleteTokens, ignoreToken: (token) => setIgnoredTexts([...ignoredTexts, token.text]) };
}
