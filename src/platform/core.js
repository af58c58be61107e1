import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { getCalendars, getLocales } from "expo-localization";
import { openDatabaseAsync } from "expo-sqlite";
import { AppState } from "react-native";

export const DATABASE_NAME = "carrel.db";

/** Adapters for storage, ids, locale and app state. */
export function createCorePlatform() {
  return {
    openDatabase: () => openDatabaseAsync(DATABASE_NAME),
    storage: AsyncStorage,
    createId: randomUUID,
    getDeviceLocale,
    appState: {
      isForeground: () => AppState.currentState === "active",
      /** Calls listener(isForeground) on each change. Returns the function that unsubscribes. */
      subscribe(listener) {
        const subscription = AppState.addEventListener("change", (state) => listener(state === "active"));
        return () => subscription.remove();
      },
    },
  };
}

function getDeviceLocale() {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    languageCodes: locales.map((locale) => locale.languageCode),
    regionCode: locales[0].regionCode,
    uses24HourClock: calendar.uses24hourClock,
    // An Intl formatter keeps the time zone it was built in, so a changed zone must count as a changed locale.
    timeZone: calendar.timeZone,
  };
}
