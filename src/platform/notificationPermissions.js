import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Linking from "expo-linking";
import * as Notifications from "expo-notifications";

const REQUESTED_STORAGE_KEY = "hasRequestedNotifications";

/** A permission is { status, canScheduleExactAlarms, canUseFullScreenIntent }; status is granted, denied or undetermined. */
export function createPermissions(alarmRing) {
  async function toPermission(response) {
    return {
      status: await getStatus(response),
      canScheduleExactAlarms: alarmRing?.canScheduleExactAlarms() ?? true,
      canUseFullScreenIntent: alarmRing?.canUseFullScreenIntent() ?? true,
    };
  }

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      const response = await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
      await AsyncStorage.setItem(REQUESTED_STORAGE_KEY, "true");
      return toPermission(response);
    },
    /** page is "notifications", "exactAlarms" or "fullScreen". iOS has one page for the whole app. */
    openSettings: (page) => (alarmRing ? alarmRing.openPermissionSettings(page) : Linking.openSettings()),
  };
}

/** On Android 13 and later, expo-notifications reports "denied" both before the first request and after one refusal. */
async function getStatus({ status, canAskAgain }) {
  if (status !== "denied" || !canAskAgain) return status;
  return (await AsyncStorage.getItem(REQUESTED_STORAGE_KEY)) === null ? "undetermined" : "denied";
}
