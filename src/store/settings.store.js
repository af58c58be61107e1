import { cacheAppearance } from "@/services/appearance.service";
import { getSettings } from "@/services/settings.service";
import { createDataStore } from "./createDataStore";

export function createSettingsStore(context) {
  return createDataStore(context, ["settings"], async () => {
    const settings = await getSettings(context);
    cacheAppearance(context.platform, settings);
    return { settings };
  });
}
