// The settings row is the source of truth for theme and accent. This cache styles the frames that render before the
// database opens, so a storage failure costs only that styling and is logged, not thrown.

const STORAGE_KEY = "appearance";
const DEFAULT_APPEARANCE = { theme: "system", accent: "blue" };

export async function readCachedAppearance(platform) {
  try {
    return { ...DEFAULT_APPEARANCE, ...JSON.parse(await platform.storage.getItem(STORAGE_KEY)) };
  } catch (error) {
    console.warn(`Failed to read storage key "${STORAGE_KEY}"`, error);
    return DEFAULT_APPEARANCE;
  }
}

/** The default appearance is stored as an absent key, so resetting the settings leaves nothing in storage. */
export async function cacheAppearance(platform, { theme, accent }) {
  try {
    if (theme === DEFAULT_APPEARANCE.theme && accent === DEFAULT_APPEARANCE.accent) {
      await platform.storage.removeItem(STORAGE_KEY);
    } else {
      await platform.storage.setItem(STORAGE_KEY, JSON.stringify({ theme, accent }));
    }
  } catch (error) {
    console.warn(`Failed to write storage key "${STORAGE_KEY}"`, error);
  }
}
