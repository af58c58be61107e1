import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";

/** Hermes caches the time zone for the life of its runtime, and React Native never resets that cache. */
export function createRuntime() {
  const getTimeZone = () => getCalendars()[0].timeZone;
  const launchTimeZone = getTimeZone();

  return {
    hasStaleTimeZone: () => getTimeZone() !== launchTimeZone,
    reload: () => reloadAppAsync("The time zone changed"),
  };
}
