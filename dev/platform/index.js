import { CORRUPTION_MESSAGE } from "@/db/connection";
import { createAlarmPlayer } from "@/platform/alarmPlayer";
import { createChime } from "@/platform/chime";
import { createCorePlatform } from "@/platform/core";
import { SchemaVersionError } from "@/services/context.service";
import { seedDatabase } from "../seed";
import { DateTimeInput } from "./DateTimeInput";
import { createPreviewFiles } from "./files";
import { createPreviewScheduler } from "./scheduler";

const doNothing = () => {};
// expo-localization does not report the clock format in a browser.
const uses24HourClock = !new Intl.DateTimeFormat(undefined, { hour: "numeric" }).resolvedOptions().hour12;

/**
 * searchParams may hold seed (sample or long), permission (undetermined, denied or limited), scheduler (ios or
 * failing) and database (damaged or newer, which do not open, or damaged-notes, whose notes cannot be listed).
 */
export function createPreviewPlatform(searchParams) {
  const core = createCorePlatform();
  let databaseFault = searchParams.get("database");

  return {
    ...core,
    async openDatabase() {
      if (databaseFault === "damaged") throw new Error(CORRUPTION_MESSAGE);
      if (databaseFault === "newer") throw new SchemaVersionError(99);

      const connection = await core.openDatabase();
      if (searchParams.has("seed")) await seedDatabase(connection, searchParams.get("seed"));
      if (databaseFault === "damaged-notes") failNoteQueries(connection);
      return connection;
    },
    alarmPlayer: createAlarmPlayer(null),
    chime: createChime(),
    dateTimePicker: { Input: DateTimeInput },
    files: createPreviewFiles({ onArchiveDatabase: () => (databaseFault = null) }),
    getDeviceLocale: () => ({ ...core.getDeviceLocale(), uses24HourClock }),
    haptics: { playImpact: doNothing, playSuccess: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    runtime: { hasStaleTimeZone: () => false, reload: doNothing },
    scheduler: createPreviewScheduler(searchParams.get("permission") ?? "granted", searchParams.get("scheduler")),
    setColorScheme: doNothing,
  };
}

function failNoteQueries(connection) {
  const getAllAsync = connection.getAllAsync.bind(connection);
  connection.getAllAsync = async (sql, params) => {
    if (sql.includes("FROM notes")) throw new Error(CORRUPTION_MESSAGE);
    return getAllAsync(sql, params);
  };
}
