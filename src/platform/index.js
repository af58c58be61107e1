import { Appearance } from "react-native";
import { createChime } from "./chime";
import { createCorePlatform } from "./core";
import { createDateTimePicker } from "./dateTimePicker";
import { createFiles } from "./files";
import { createHaptics } from "./haptics";
import { createKeepAwake } from "./keepAwake";
import { createScheduler } from "./scheduler";

/** Returns the adapters through which the app reaches the phone. */
export function createDevicePlatform() {
  return {
    ...createCorePlatform(),
    chime: createChime(),
    dateTimePicker: createDateTimePicker(),
    files: createFiles(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    scheduler: createScheduler(),
    setColorScheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  };
}
