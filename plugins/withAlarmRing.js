const { AndroidConfig, withAndroidManifest, withEntitlementsPlist, withPlugins } = require("expo/config-plugins");

const LIBRARY_RECEIVER = "expo.modules.notifications.service.NotificationsService";

/** expo-notifications uses the first receiver of its action, so modules/alarm-ring must declare the only one. */
function withoutLibraryReceiver(config) {
  return withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherReceivers = (application.receiver ?? []).filter(({ $ }) => $["android:name"] !== LIBRARY_RECEIVER);
    application.receiver = [...otherReceivers, { $: { "android:name": LIBRARY_RECEIVER, "tools:node": "remove" } }];
    return modConfig;
  });
}

/** Lets alarms and phase ends through an iOS Focus. */
function withTimeSensitiveEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    modConfig.modResults["com.apple.developer.usernotifications.time-sensitive"] = true;
    return modConfig;
  });
}

module.exports = (config) => withPlugins(config, [withoutLibraryReceiver, withTimeSensitiveEntitlement]);
