const fs = require("node:fs/promises");
const path = require("node:path");
const { withDangerousMod, withEntitlementsPlist, withPlugins } = require("expo/config-plugins");

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/** Writes the manifest overlays of Android's build types, which no Expo mod reaches. */
function withBuildTypeManifests(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src");
      await removeOverlayPermission(sourceDirectory);
      await removeReleaseInternetPermission(sourceDirectory);
      return modConfig;
    },
  ]);
}

/** The template's debug manifests request SYSTEM_ALERT_WINDOW, and they outrank android.blockedPermissions. */
async function removeOverlayPermission(sourceDirectory) {
  const buildTypes = (await fs.readdir(sourceDirectory)).filter((name) => name.startsWith("debug"));
  for (const buildType of buildTypes) {
    const manifestPath = path.join(sourceDirectory, buildType, "AndroidManifest.xml");
    const manifest = await fs.readFile(manifestPath, "utf8");
    await fs.writeFile(manifestPath, manifest.replace(/<uses-permission[^>]*SYSTEM_ALERT_WINDOW[^>]*>/, ""));
  }
}

/** Development builds keep INTERNET, because they load JavaScript from Metro. */
async function removeReleaseInternetPermission(sourceDirectory) {
  await fs.mkdir(path.join(sourceDirectory, "release"), { recursive: true });
  await fs.writeFile(path.join(sourceDirectory, "release/AndroidManifest.xml"), RELEASE_MANIFEST);
}

/** Mods run in reverse order, so app.json lists this plugin before expo-notifications, which adds the entitlement. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });
}

module.exports = (config) => withPlugins(config, [withBuildTypeManifests, withoutPushEntitlement]);
