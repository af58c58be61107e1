import { createContext, useContext } from "react";

export const LocaleContext = createContext(null);

/** Returns t and the formatters of src/i18n/formatters.js. */
export function useLocale() {
  return useContext(LocaleContext);
}
