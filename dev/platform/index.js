import { createAlarmPlayer } from "@/platform/alarmPlayer";
import { createChime } from "@/platform/chime";
import { createCorePlatform } from "@/platform/core";
import { seedDatabase } from "../seed";
import { DateTimeInput } from "./DateTimeInput";
import { createPreviewFiles } from "./files";
import { createPreviewScheduler } from "./scheduler";

const doNothing = () => {};
// expo-localization does not report the clock format in a browser.
const uses24HourClock = !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12;

/** searchParams may hold seed (sample or long), permission (undetermined, denied or limited) and database (damaged). */
export function createPreviewPlatform(searchParams) {
  const core = createCorePlatform();
  let isDatabaseDamaged = searchParams.get("database") === "damaged";

  return {
    ...core,
    async openDatabase() {
      if (isDatabaseDamaged) throw new Error("database disk image is malformed");

      const connection = await core.openDatabase();
      if (searchParams.has("seed")) await seedDatabase(connection, searchParams.get("seed"));
      return connection;
    },
    alarmPlayer: createAlarmPlayer(null),
    chime: createChime(),
    dateTimePicker: { Input: DateTimeInput },
    files: createPreviewFiles({ onArchiveDatabase: () => (isDatabaseDamaged = false) }),
    getDeviceLocale: () => ({ ...core.getDeviceLocale(), uses24HourClock }),
    haptics: { playImpact: doNothing, playSuccess: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    runtime: { hasStaleTimeZone: () => false, reload: doNothing },
    scheduler: createPreviewScheduler(searchParams.get("permission") ?? "granted"),
    setColorScheme: doNothing,
  };
}
