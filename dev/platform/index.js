import { createChime } from "@/platform/chime";
import { createCorePlatform } from "@/platform/core";
import { seedDatabase } from "../seed";
import { DateTimeInput } from "./DateTimeInput";
import { createPreviewFiles } from "./files";
import { createPreviewScheduler } from "./scheduler";

const doNothing = () => {};

/** searchParams may hold seed (sample or long) and permission (undetermined, denied or limited). */
export function createPreviewPlatform(searchParams) {
  const core = createCorePlatform();

  return {
    ...core,
    async openDatabase() {
      const connection = await core.openDatabase();
      if (searchParams.has("seed")) await seedDatabase(connection, searchParams.get("seed"));
      return connection;
    },
    chime: createChime(),
    dateTimePicker: { Input: DateTimeInput },
    files: createPreviewFiles(),
    haptics: { playImpact: doNothing, playSuccess: doNothing },
    keepAwake: { activate: doNothing, deactivate: doNothing },
    scheduler: createPreviewScheduler(searchParams.get("permission") ?? "granted"),
    setColorScheme: doNothing,
  };
}
