import { listAutolinkedModules, readManifest, readOutput, readPermissions } from "./prebuildOutput";

test("only the Android release build drops INTERNET", async () => {
  expect(await readPermissions("main")).toMatchObject({ INTERNET: "requested" });
  expect(await readPermissions("release")).toEqual({ INTERNET: "removed" });
});

test.each(["RECORD_AUDIO", "SYSTEM_ALERT_WINDOW", "READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE"])(
  "the Android manifest removes %s",
  async (permission) => {
    expect(await readPermissions("main")).toMatchObject({ [permission]: "removed" });
  },
);

test.each(["debug", "debugOptimized"])("the Android %s build adds no permission", async (sourceSet) => {
  expect(await readPermissions(sourceSet)).toEqual({});
});

test("Android has no background audio service", () => {
  expect(readOutput("android/app/src/main/AndroidManifest.xml")).not.toMatch(/MEDIA_PLAYBACK|AudioControlsService/);
});

test("Android's cloud backup is off", async () => {
  const { application } = await readManifest("main");

  expect(application[0].$["android:allowBackup"]).toBe("false");
});

test.each(["NSMicrophoneUsageDescription", "UIBackgroundModes", "UIFileSharingEnabled"])(
  "Info.plist has no %s",
  (key) => {
    expect(readOutput("ios/Carrel/Info.plist")).not.toContain(key);
  },
);

test("iOS has no push or iCloud entitlement", () => {
  expect(readOutput("ios/Carrel/Carrel.entitlements")).not.toMatch(/aps-environment|icloud/);
});

test("iOS links the subscriber that excludes the data from iCloud backups", () => {
  expect(listAutolinkedModules("apple")).toContainEqual(
    expect.objectContaining({ appDelegateSubscribers: ["BackupExclusionSubscriber"] }),
  );
});
