import { useMemo, useState } from "react";
import { findQuickEntryTokens } from "@/domain/quickEntry";
import { useAppStore, usePlatform } from "./useApp";
import { useLocale } from "./useLocale";

/** Returns the tokens recognized in text, without those that the student has turned back into plain words. */
export function useQuickEntry(text, nowMs) {
  const { language } = useLocale();
  const { getDeviceLocale } = usePlatform();
  const [{ regionCode }] = useState(getDeviceLocale);
  const categories = useAppStore("categories", (state) => state.categories);
  const [ignoredTexts, setIgnoredTexts] = useState([]);

  const tokens = useMemo(
    () => findQuickEntryTokens(text, { categories, language, regionCode, nowMs }),
    [text, categories, language, regionCode, nowMs],
  );

  return {
    tokens: tokens.filter((token) => !ignoredTexts.includes(token.text)),
    ignoreToken: (token) => setIgnoredTexts([...ignoredTexts, token.text]),
  };
}
