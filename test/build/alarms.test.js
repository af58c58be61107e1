import { ALARM_SOUNDS } from "@/domain/alarms";
import { listAutolinkedModules, listOutput, readManifest, readOutput, readPermissions } from "./prebuildOutput";

test.each(["SCHEDULE_EXACT_ALARM", "USE_FULL_SCREEN_INTENT", "VIBRATE"])(
  "the Android manifest requests %s",
  async (permission) => {
    expect(await readPermissions("main")).toMatchObject({ [permission]: "requested" });
  },
);

test("the Android manifest removes the receiver of expo-notifications", async () => {
  const [application] = (await readManifest("main")).application;

  expect(application.receiver).toEqual([
    { $: { "android:name": "expo.modules.notifications.service.NotificationsService", "tools:node": "remove" } },
  ]);
});

test("no activity shows over the lock screen by default", () => {
  expect(readOutput("android/app/src/main/AndroidManifest.xml")).not.toContain("showWhenLocked");
});

test("Android links the alarm module and its lifecycle package", () => {
  const alarmRing = listAutolinkedModules("android").find(({ packageName }) => packageName === "alarm-ring");

  expect(alarmRing.projects).toMatchObject([
    {
      modules: [{ classifier: "app.carrel.alarmring.AlarmRingModule" }],
      packages: ["app.carrel.alarmring.AlarmRingPackage"],
    },
  ]);
});

test("iOS has the time-sensitive entitlement", () => {
  expect(readOutput("ios/Carrel/Carrel.entitlements")).toMatch(/usernotifications\.time-sensitive<\/key>\s*<true\/>/);
});

test.each([...ALARM_SOUNDS, "phase_end"])("both platforms embed %s.wav", (sound) => {
  expect(listOutput("android/app/src/main/res/raw")).toContain(`${sound}.wav`);
  expect(readOutput("ios/Carrel.xcodeproj/project.pbxproj")).toContain(`${sound}.wav in Resources`);
});
