import fs from "node:fs";
import path from "node:path";
import { RING_TIMEOUT_MS } from "@/domain/alarms";

// Nothing here compiles Kotlin. These tests compare source text, to catch a library upgrade or a rename on one side.

const MODULE_DIRECTORY = "modules/alarm-ring/android/src/main";
const NOTIFICATIONS_DIRECTORY = "node_modules/expo-notifications/android/src/main";
const CORE_DIRECTORY = "node_modules/expo-modules-core/android/src/main";

/** Puts each declaration on one line, whatever its formatting. */
function readSource(filePath) {
  return fs.readFileSync(filePath, "utf8").replace(/\s+/g, " ").replace(/\( /g, "(").replace(/,? \)/g, ")");
}

function readDirectory(directory, extension) {
  const fileNames = fs.readdirSync(directory).filter((name) => name.endsWith(extension));
  return fileNames.map((name) => readSource(path.join(directory, name))).join(" ");
}

function listMatches(source, pattern) {
  return [...new Set([...source.matchAll(pattern)].map((match) => match[1]))].sort();
}

const readModuleClass = (name) => readSource(`${MODULE_DIRECTORY}/java/app/carrel/alarmring/${name}.kt`);
const readLibraryFile = (name) => readSource(`${NOTIFICATIONS_DIRECTORY}/java/expo/modules/notifications/${name}`);
const moduleSource = readDirectory(`${MODULE_DIRECTORY}/java/app/carrel/alarmring`, ".kt");
const adapterSource = readDirectory("src/platform", ".js");

test("expo-notifications is pinned to the installed version", () => {
  const { version } = require("expo-notifications/package.json");

  expect(require("../../package.json").dependencies["expo-notifications"]).toBe(version);
});

test.each(listMatches(moduleSource, /import (expo\.modules\.[\w.]+)/g))("%s exists and is public", (className) => {
  const segments = className.split(".");
  const name = segments.pop();
  const root = segments[2] === "notifications" ? NOTIFICATIONS_DIRECTORY : CORE_DIRECTORY;
  const directory = path.join(root, "java", ...segments);

  expect(readDirectory(directory, ".kt") + readDirectory(directory, ".java")).toMatch(
    new RegExp(`(?<!internal |private )(class |interface |object |fun Module\\.)${name}\\b`),
  );
});

describe.each([
  ["AlarmNotificationsService", "service/NotificationsService.kt", "open fun"],
  ["AlarmPresentationDelegate", "service/delegates/ExpoPresentationDelegate.kt", "override fun"],
  ["AlarmSchedulingDelegate", "service/interfaces/SchedulingDelegate.kt", "fun"],
  ["AlarmHandlingDelegate", "service/interfaces/HandlingDelegate.kt", "fun"],
])("%s", (className, baseFile, modifiers) => {
  const signatures = listMatches(readModuleClass(className), /override fun (\w+\([^)]*\)(?:: \w+)?)/g);

  test.each(signatures)("can override %s", (signature) => {
    expect(readLibraryFile(baseFile)).toContain(`${modifiers} ${signature}`);
  });
});

describe.each(
  Object.entries({
    "service/NotificationsService.kt": [
      "open class NotificationsService : BroadcastReceiver()",
      "open fun onSetupScheduledNotifications(context: Context, intent: Intent)",
      "fun present(context: Context, notification: Notification, behavior: NotificationBehaviorRecord? = null,",
      "fun receive(context: Context, notification: Notification, receiver: ResultReceiver? = null)",
      "fun createNotificationTrigger(context: Context, identifier: String): PendingIntent",
      "fun createNotificationResponseIntent(context: Context, notification: Notification, action: NotificationAction)",
      // The delegates block on the main thread, which would deadlock if the receiver ran on it.
      "val pendingIntent = goAsync() thread {",
    ],
    "service/delegates/ExpoPresentationDelegate.kt": [
      "open class ExpoPresentationDelegate(protected val context: Context,",
      "protected open suspend fun createNotification(notification: Notification, notificationBehavior: NotificationBehaviorRecord?)",
    ],
    "service/delegates/ExpoSchedulingDelegate.kt": ["class ExpoSchedulingDelegate(protected val context: Context)"],
    "service/delegates/ExpoHandlingDelegate.kt": [
      "class ExpoHandlingDelegate(protected val context: Context)",
      "*/ fun getMainActivityLauncher(context: Context): Intent?",
    ],
    "notifications/triggers/NotificationTriggers.kt": [
      "class DateTrigger(override val channelId: String?, val timestamp: Long)",
    ],
    "notifications/model/NotificationRequest.java": [
      "public NotificationRequest(String identifier, INotificationContent content, NotificationTrigger trigger)",
    ],
    "notifications/model/NotificationAction.java": [
      "public NotificationAction(String identifier, String title, boolean opensAppToForeground)",
    ],
    "notifications/SoundResolver.kt": ["fun resolve(filename: String?): Uri?"],
  }),
)("%s", (fileName, declarations) => {
  test.each(declarations)("contains %s", (declaration) => {
    expect(readLibraryFile(fileName)).toContain(declaration);
  });
});

test.each([
  "createReactActivityLifecycleListeners(Context activityContext)",
  "void onCreate(Activity activity, Bundle savedInstanceState)",
  "void onResume(Activity activity)",
])("expo-modules-core declares %s", (declaration) => {
  expect(readDirectory(`${CORE_DIRECTORY}/java/expo/modules/core/interfaces`, ".java")).toContain(declaration);
});

test("the module's receiver has every action of the library's, and three more", () => {
  function listReceiverActions(directory) {
    const [receiver] = readSource(`${directory}/AndroidManifest.xml`).match(/<receiver.*<\/receiver>/);
    return listMatches(receiver, /<action android:name="([^"]+)"/g);
  }
  const expectedActions = [
    ...listReceiverActions(NOTIFICATIONS_DIRECTORY),
    "android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED",
    "android.intent.action.TIMEZONE_CHANGED",
    "android.intent.action.TIME_SET",
  ];

  expect(listReceiverActions(MODULE_DIRECTORY)).toEqual(expectedActions.sort());
});

test.each([
  ["module name", /requireNativeModule\("(\w+)"/g, / Name\("(\w+)"/g],
  ["functions", /(?:alarmRing\??|output)\.(?!addListener)(\w+)\(/g, /Function(?:<\w+>)?\("(\w+)"/g],
  ["events", /alarmRing\.addListener\("(\w+)"/g, /Events\("(\w+)"/g],
  ["button identifiers", /identifier: "(\w+)", buttonTitle/g, /_ACTION = "(\w+)"/g],
])("JavaScript and Kotlin agree on the %s", (_, adapterPattern, modulePattern) => {
  const names = listMatches(moduleSource, modulePattern);

  expect(names).not.toEqual([]);
  expect(listMatches(adapterSource, adapterPattern)).toEqual(names);
});

test("JavaScript and Kotlin agree on the ring timeout", () => {
  const [, literal] = moduleSource.match(/RING_TIMEOUT_MS = ([\d_]+)L/);

  expect(Number(literal.replaceAll("_", ""))).toBe(RING_TIMEOUT_MS);
});
