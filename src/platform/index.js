import { requireNativeModule } from "expo";
import { Appearance, Platform } from "react-native";
import { createAlarmPlayer } from "./alarmPlayer";
import { createChime } from "./chime";
import { createCorePlatform } from "./core";
import { createDateTimePicker } from "./dateTimePicker";
import { createFiles } from "./files";
import { createHaptics } from "./haptics";
import { createKeepAwake } from "./keepAwake";
import { createRuntime } from "./runtime";
import { createScheduler } from "./scheduler";

/** Returns the adapters through which the app reaches the phone. */
export function createDevicePlatform() {
  const alarmRing = Platform.OS === "android" ? requireNativeModule("AlarmRing") : null;

  return {
    ...createCorePlatform(),
    alarmPlayer: createAlarmPlayer(alarmRing),
    chime: createChime(),
    dateTimePicker: createDateTimePicker(),
    files: createFiles(),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    runtime: createRuntime(),
    scheduler: createScheduler(alarmRing),
    setColorScheme: (theme) => Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
  };
}
